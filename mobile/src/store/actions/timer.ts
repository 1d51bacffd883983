import { getProfile } from '@tsumoru/domain/data';
import { saveLog, toActivity } from '@tsumoru/domain/logs';
import {
  advanceTimer,
  reduceTimer,
  startTimer,
  type TimerEvent,
  type TimerSetup,
} from '@tsumoru/domain/timer';
import { compensateClockJump } from '@tsumoru/domain/timerClock';
import type { Activity, Draft, StudyLog, TimerRun } from '@tsumoru/schema';
import type { AppStore } from '../createAppStore';
import { createId } from '../createId';
import type { AppState } from '../state';

function readTimer(store: AppStore): { run: TimerRun | null; now: number } {
  const { timer } = store.getState();
  const { previous, current } = store.readClock();
  return { run: timer && compensateClockJump(timer, previous, current), now: current.wallMs };
}

/** The setup of a one-tap start: the last used mode and the default lengths. */
export function getQuickSetup(state: AppState, activity: Activity): TimerSetup {
  return { activity, mode: state.preferences.timerMode, settings: getProfile(state).timerSettings };
}

/** Does nothing while another run exists, so unlogged work cannot be replaced. */
export function startRun(store: AppStore, setup: TimerSetup): void {
  const { run, now } = readTimer(store);
  if (!run) store.commit({ documents: { timer: startTimer(setup, now, createId()) } });
}

export function dispatchTimerEvent(store: AppStore, event: TimerEvent): void {
  const { run, now } = readTimer(store);
  if (run) store.commit({ documents: { timer: reduceTimer(run, event, now) } });
}

/** Returns the run as of now. Writes only after a phase end or a clock jump. */
export function tickTimer(store: AppStore): TimerRun | null {
  const { run, now } = readTimer(store);
  if (!run) return null;
  const advanced = advanceTimer(run, now);
  const hasClockJumped = run !== store.getState().timer || now < run.checkpointAt;
  if (hasClockJumped || advanced.phase !== run.phase) {
    store.commit({ documents: { timer: advanced } });
  }
  return advanced;
}

/** Stores the time counted so far, so a clock change while the app is closed cannot erase it. */
export function checkpointTimer(store: AppStore): void {
  store.commit({ documents: { timer: tickTimer(store) } });
}

/** Saves the log and closes its confirmation in one change, so it cannot be saved twice. */
export function saveTimerLog(store: AppStore, log: Draft<StudyLog>): void {
  const { run, now } = readTimer(store);
  if (!run?.isConfirming || run.pendingLog?.id !== log.id) return;
  const activity = { ...toActivity(log), planItemId: log.planItemId };
  store.commit({
    ...saveLog(store.getState(), log, now),
    documents: { timer: reduceTimer({ ...run, activity }, { type: 'resolveLog' }, now) },
  });
}
