import * as z from 'zod';
import { MAX_LENGTH, RANGES } from './limits';
import {
  createIntegerSchema,
  daySchema,
  idSchema,
  timeOfDaySchema,
  timestampSchema,
} from './primitives';

export const timerSettingsSchema = z.object({
  work: createIntegerSchema(RANGES.phaseMinutes),
  short: createIntegerSchema(RANGES.phaseMinutes),
  long: createIntegerSchema(RANGES.phaseMinutes),
  roundsBeforeLong: createIntegerSchema(RANGES.rounds),
});

/** What is being studied. Shared by logs, plan items and the timer. */
export const activitySchema = z.object({
  subjectId: idSchema,
  content: z.string().max(MAX_LENGTH.content),
  textbookId: idSchema.optional(),
  planItemId: idSchema.optional(),
});

export const TIMER_MODES = ['pomodoro', 'stopwatch'] as const;

/** Work that is not logged yet. `id` is the future log's id, which makes saving idempotent. */
const pendingLogSchema = z.object({
  id: idSchema,
  date: daySchema,
  startTime: timeOfDaySchema,
  workMs: z.int().min(0),
  /** Unvalidated text of the confirmation's edited fields, by field name. */
  draft: z.record(z.string(), z.string()).optional(),
});

export const timerRunSchema = z.object({
  mode: z.enum(TIMER_MODES),
  activity: activitySchema,
  settings: timerSettingsSchema,
  round: z.int().min(1),
  /** `ready` waits for the tap that starts `round`; `stopped` waits for the confirmation. */
  phase: z.enum(['work', 'break', 'ready', 'stopped']),
  isPaused: z.boolean(),
  /** The instant up to which `phaseElapsedMs`, `totalWorkMs` and `pendingLog` are counted. */
  checkpointAt: timestampSchema,
  phaseElapsedMs: z.int().min(0),
  totalWorkMs: z.int().min(0),
  pendingLog: pendingLogSchema.optional(),
  isConfirming: z.boolean(),
});

export type TimerSettings = z.infer<typeof timerSettingsSchema>;
export type Activity = z.infer<typeof activitySchema>;
export type PendingLog = z.infer<typeof pendingLogSchema>;
export type TimerRun = z.infer<typeof timerRunSchema>;
export type TimerMode = TimerRun['mode'];
