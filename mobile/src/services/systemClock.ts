import type { Clock } from './types';

// React Native implements this global but its TypeScript definitions omit it.
declare const performance: { now(): number };

export const systemClock: Clock = {
  now: () => Date.now(),
  getMonotonicTime: () => performance.now(),
};
