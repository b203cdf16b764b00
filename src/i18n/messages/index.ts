// Each export is a namespace: `useTranslation('share')`.
export * from './billing';
export * from './common';
export * from './contacts';
export * from './crash';
export * from './home';
export * from './movements';
export * from './places';
export * from './plan';
export * from './prospect';
export * from './settings';
export * from './share';
export * from './shareHistory';
export * from './signIn';
export * from './support';
