import type { AddCommands } from '../AddCommands';

export const addCatalogueCommands: AddCommands = () => {};
