import * as z from 'zod';

/** What Home needs from a shard of old logs, so that launch does not have to decode its rows. */
export const logSummarySchema = z.object({
  /** The days of the month that have a log. */
  daysOfMonth: z.array(z.int().min(1).max(31)),
  /** One `[planItemId, minutes]` pair for each log that is linked to a plan item. */
  planItemMinutes: z.array(z.tuple([z.string(), z.int().min(1)])),
});

export type LogSummary = z.infer<typeof logSummarySchema>;
