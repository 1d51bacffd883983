import type { TimerRun } from '@tsumoru/schema';
import { MINUTE_MS, padTwoDigits, SECOND_MS } from './days';
import { getBreakMinutes, getPhaseEndsAt, getRemainingMs, isRunning } from './timer';

/** Smaller differences between the two clocks are drift or rounding. */
const CLOCK_JUMP_THRESHOLD_MS = 2 * SECOND_MS;

export interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

/**
 * Shifts the checkpoint by the amount that the wall clock was set back between two readings.
 * A forward difference is left alone: the monotonic clock also stops while a phone sleeps.
 */
export function compensateClockJump(
  run: TimerRun,
  previous: ClockReading,
  current: ClockReading,
): TimerRun {
  const jumpMs = Math.floor(
    current.monotonicMs - previous.monotonicMs - (current.wallMs - previous.wallMs),
  );
  if (jumpMs < CLOCK_JUMP_THRESHOLD_MS || !isRunning(run)) return run;
  return { ...run, checkpointAt: run.checkpointAt - jumpMs };
}

/** Remaining time as `17:42`; for a stopwatch, elapsed time as `17:42` or `2:17:42`. */
export function formatTimerClock(run: TimerRun): string {
  const isStopwatch = run.mode === 'stopwatch';
  const totalSeconds = isStopwatch
    ? Math.floor(run.phaseElapsedMs / SECOND_MS)
    : Math.ceil(getRemainingMs(run) / SECOND_MS);
  const hours = isStopwatch ? Math.floor(totalSeconds / 3600) : 0;
  const minutes = Math.floor(totalSeconds / 60) - hours * 60;
  const clock = `${padTwoDigits(minutes)}:${padTwoDigits(totalSeconds % 60)}`;
  return hours > 0 ? `${hours}:${clock}` : clock;
}

interface PhaseEnd {
  phase: 'work' | 'break';
  endsAt: number;
}

/** The phase ends that will occur without further input. */
export function listPhaseEnds(run: TimerRun): PhaseEnd[] {
  if (!isRunning(run) || run.mode === 'stopwatch') return [];
  const endsAt = getPhaseEndsAt(run);
  if (run.phase === 'break') return [{ phase: 'break', endsAt }];
  return [
    { phase: 'work', endsAt },
    { phase: 'break', endsAt: endsAt + getBreakMinutes(run) * MINUTE_MS },
  ];
}
