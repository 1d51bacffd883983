export * from './common';
export * from './planning';
export * from './recording';
export * from './settings';
