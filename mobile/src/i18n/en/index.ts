export * from './cloud';
export * from './common';
export * from './legal';
export * from './planning';
export * from './recording';
export * from './results';
export * from './settings';
