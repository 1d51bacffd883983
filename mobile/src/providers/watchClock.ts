import { MINUTE_MS, SECOND_MS } from '@tsumoru/domain/days';
import { isRunning } from '@tsumoru/domain/timer';
import { refreshGoalStatuses } from '../store/actions/goals';
import { extendRepeatRules } from '../store/actions/plans';
import { checkpointTimer, tickTimer } from '../store/actions/timer';
import type { AppStore } from '../store/createAppStore';
import { combineSubscriptions, watchAppState, watchFields, type Unsubscribe } from './watchFields';

/** Ticks on every second of a running timer, and otherwise on every minute, including midnight. */
export function watchClock(store: AppStore): Unsubscribe {
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function handleTick() {
    const run = tickTimer(store);
    store.refreshClock();
    if (store.getState().hasWriteFailed) void store.flush();
    const delayMs =
      run && isRunning(run)
        ? SECOND_MS - (run.phaseElapsedMs % SECOND_MS)
        : MINUTE_MS - (store.now() % MINUTE_MS);
    clearTimeout(timeout);
    timeout = setTimeout(handleTick, delayMs);
  }

  return combineSubscriptions(
    watchFields(store, ['timer'], handleTick),
    watchFields(store, ['today'], () => refreshGoalStatuses(store)),
    watchFields(store, ['today', 'plusStatus'], () => extendRepeatRules(store)),
    watchAppState('active', handleTick),
    watchAppState('background', () => checkpointTimer(store)),
    () => clearTimeout(timeout),
  );
}
