import { getProfile } from '@tsumoru/domain/data';
import { MINUTE_MS } from '@tsumoru/domain/days';
import { parseNumber } from '@tsumoru/domain/input';
import { saveLog, toActivity } from '@tsumoru/domain/logs';
import {
  advanceTimer,
  reduceTimer,
  startTimer,
  type TimerEvent,
  type TimerSetup,
} from '@tsumoru/domain/timer';
import { compensateClockJump } from '@tsumoru/domain/timerClock';
import {
  recordSchemas,
  type Activity,
  type Draft,
  type PendingLog,
  type StudyLog,
  type TimerRun,
} from '@tsumoru/schema';
import type { AppStore } from '../createAppStore';
import { createId } from '../createId';
import type { AppState } from '../state';

/** Above every field's limit. It stops a huge paste from making the stored timer unreadable. */
const MAX_DRAFT_LENGTH = 5000;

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

function updatePendingLog(store: AppStore, fields: Partial<PendingLog>): void {
  const { timer } = store.getState();
  if (!timer?.pendingLog) return;
  store.commit({
    documents: { timer: { ...timer, pendingLog: { ...timer.pendingLog, ...fields } } },
  });
}

/** Keeps what was typed in the confirmation through a relaunch or "Log later". */
export function saveConfirmationDraft(
  store: AppStore,
  editedFields: [name: string, text: string][],
): void {
  const draft = Object.fromEntries(
    editedFields.map(([name, text]) => [name, text.slice(0, MAX_DRAFT_LENGTH)]),
  );
  updatePendingLog(store, { draft });
}

/** Corrected minutes replace the measured time, so that the next round adds to them. */
export function deferTimerLog(store: AppStore): void {
  const { minutes: minutesText = '', ...draft } = store.getState().timer?.pendingLog?.draft ?? {};
  const minutes = recordSchemas.logs.shape.minutes.safeParse(parseNumber(minutesText)).data;
  updatePendingLog(store, minutes ? { draft, workMs: minutes * MINUTE_MS } : { draft });
  dispatchTimerEvent(store, { type: 'deferLog' });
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
