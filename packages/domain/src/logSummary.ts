import type { LogSummary, StudyLog } from '@tsumoru/schema';
import { getDayOfMonth } from './days';
import type { Shard } from './table';

function summarizeLogs(logs: readonly StudyLog[]): LogSummary {
  const days = new Set(logs.map((log) => log.date));
  const planItemMinutes: LogSummary['planItemMinutes'] = [];
  for (const { planItemId, minutes } of logs) {
    if (planItemId) planItemMinutes.push([planItemId, minutes]);
  }
  return { daysOfMonth: [...days].map(getDayOfMonth), planItemMinutes };
}

/** Does not decode `shard`. */
export function getLogSummary(shard: Shard<StudyLog>): LogSummary {
  return shard.storedSummary ?? summarizeLogs(shard.rows);
}
