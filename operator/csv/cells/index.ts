export * from './Cell';
export * from './dayCell';
export * from './identifierCells';
export * from './quantityCells';
export * from './textCells';
export * from './momentCell';
