export * from './cloud';
export * from './documents';
export * from './limits';
export * from './primitives';
export * from './records';
export * from './timer';
