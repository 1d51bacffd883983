import type { TimerRun } from '@tsumoru/schema';
import { getLiveTimer } from '../../store/state';
import { useAppState } from '../../store/StoreContext';

/** Re-renders only when the selected primitive changes. Returns `undefined` without a run. */
export function useLiveTimer<Value extends string | number>(select: (run: TimerRun) => Value) {
  return useAppState((state) => {
    const run = getLiveTimer(state);
    return run ? select(run) : undefined;
  });
}
