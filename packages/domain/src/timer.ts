import {
  RANGES,
  type Activity,
  type Day,
  type PendingLog,
  type TimerMode,
  type TimerRun,
  type TimerSettings,
} from '@tsumoru/schema';
import { getLocalDay, getLocalTime, MINUTE_MS } from './days';

export interface TimerSetup {
  mode: TimerMode;
  activity: Activity;
  settings: TimerSettings;
}

export function isLongBreak({ round, settings }: TimerRun): boolean {
  return round % settings.roundsBeforeLong === 0;
}

/** The position of the current round between two long breaks, starting at 1. */
export function getRoundInCycle({ round, settings }: TimerRun): number {
  return ((round - 1) % settings.roundsBeforeLong) + 1;
}

export function getBreakMinutes(run: TimerRun): number {
  return isLongBreak(run) ? run.settings.long : run.settings.short;
}

/** `Infinity` for a stopwatch. */
export function getPhaseDurationMs(run: TimerRun): number {
  if (run.mode === 'stopwatch') return Infinity;
  return (run.phase === 'break' ? getBreakMinutes(run) : run.settings.work) * MINUTE_MS;
}

export function getRemainingMs(run: TimerRun): number {
  return getPhaseDurationMs(run) - run.phaseElapsedMs;
}

/** The end timestamp of a running phase. */
export function getPhaseEndsAt(run: TimerRun): number {
  return run.checkpointAt + getRemainingMs(run);
}

export function isRunning(run: TimerRun): boolean {
  return !run.isPaused && (run.phase === 'work' || run.phase === 'break');
}

/** Unlogged work, summed over rounds and then rounded down once. */
export function getPendingMinutes(run: TimerRun): number {
  return Math.floor((run.pendingLog?.workMs ?? 0) / MINUTE_MS);
}

export function getOfferedMinutes(run: TimerRun): number {
  return Math.min(getPendingMinutes(run), RANGES.logMinutes.max);
}

export function canDeferLog(run: TimerRun, today: Day): boolean {
  return run.phase !== 'stopped' && run.pendingLog?.date === today;
}

function createPendingLog(id: string, now: number): PendingLog {
  return { id, date: getLocalDay(now), startTime: getLocalTime(now), workMs: 0 };
}

function addElapsedTime(run: TimerRun, elapsedMs: number): TimerRun {
  const workMs = run.phase === 'work' ? elapsedMs : 0;
  return {
    ...run,
    checkpointAt: run.checkpointAt + elapsedMs,
    phaseElapsedMs: run.phaseElapsedMs + elapsedMs,
    totalWorkMs: run.totalWorkMs + workMs,
    pendingLog: run.pendingLog && { ...run.pendingLog, workMs: run.pendingLog.workMs + workMs },
  };
}

function finishPhase(run: TimerRun): TimerRun {
  const reset = { ...run, isPaused: false, phaseElapsedMs: 0 };
  return run.phase === 'work'
    ? { ...reset, phase: 'break', isConfirming: getPendingMinutes(run) > 0 }
    : { ...reset, phase: 'ready', round: run.round + 1 };
}

/** Counts the time up to `now`, passing through every phase end in between. */
export function advanceTimer(run: TimerRun, now: number): TimerRun {
  if (!isRunning(run)) return run;
  if (now < run.checkpointAt) return { ...run, checkpointAt: now };
  if (now < getPhaseEndsAt(run)) return addElapsedTime(run, now - run.checkpointAt);
  return advanceTimer(finishPhase(addElapsedTime(run, getRemainingMs(run))), now);
}

export function startTimer(setup: TimerSetup, now: number, logId: string): TimerRun {
  return {
    ...setup,
    round: 1,
    phase: 'work',
    isPaused: false,
    checkpointAt: now,
    phaseElapsedMs: 0,
    totalWorkMs: 0,
    pendingLog: createPendingLog(logId, now),
    isConfirming: false,
  };
}

function startRound(run: TimerRun, now: number, logId: string): TimerRun {
  if (run.phase !== 'ready' || run.isConfirming) return run;
  const carriedLog = canDeferLog(run, getLocalDay(now)) ? run.pendingLog : undefined;
  // Minutes from an earlier day must be logged to that day before a new round adds to them.
  if (!carriedLog && getPendingMinutes(run) > 0) return { ...run, isConfirming: true };
  const pendingLog = carriedLog ?? createPendingLog(logId, now);
  return { ...run, phase: 'work', checkpointAt: now, pendingLog };
}

export type TimerEvent =
  | { type: 'pause' | 'resume' | 'skip' | 'stop' | 'deferLog' | 'resolveLog' }
  | { type: 'startRound'; logId: string };

/** Returns `null` when the run is over. An event that does not apply to the phase is ignored. */
export function reduceTimer(stored: TimerRun, event: TimerEvent, now: number): TimerRun | null {
  const run = advanceTimer(stored, now);
  switch (event.type) {
    case 'pause':
      return isRunning(run) ? { ...run, isPaused: true } : run;
    case 'resume':
      return run.isPaused ? { ...run, isPaused: false, checkpointAt: now } : run;
    case 'skip':
      return run.phase === 'work' || run.phase === 'break' ? finishPhase(run) : run;
    case 'startRound':
      return startRound(run, now, event.logId);
    case 'stop':
      if (getPendingMinutes(run) === 0) return null;
      return { ...run, phase: 'stopped', isPaused: false, isConfirming: true };
    case 'deferLog':
      return canDeferLog(run, getLocalDay(now)) ? { ...run, isConfirming: false } : run;
    case 'resolveLog':
      if (!run.isConfirming) return run;
      if (run.phase === 'stopped') return null;
      return { ...run, isConfirming: false, pendingLog: undefined };
  }
}
