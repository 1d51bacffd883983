export * from './cloud';
export * from './documents';
export * from './limits';
export * from './logSummary';
export * from './primitives';
export * from './records';
export * from './timer';
