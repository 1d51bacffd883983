import type { Day, StudyLog } from '@tsumoru/schema';
import { compareText, memoizeByReference, sumBy } from './collections';
import { listDayRows } from './datedRows';
import { addDays, getDayOfMonth, getLocalTime, getMonth, getMonthStart, type Month } from './days';
import { getLogSummary } from './logSummary';
import { getPartition, listPartitionRows, type Partition, type Table } from './table';

type Logs = Table<StudyLog>;

const getStudiedDaysOfMonth = memoizeByReference(
  (partition: Partition<StudyLog>) =>
    new Set(partition.flatMap((shard) => getLogSummary(shard).daysOfMonth)),
);

function getSortTime(log: StudyLog): string {
  return log.startTime ?? getLocalTime(log.createdAt);
}

export function compareLogsNewestFirst(left: StudyLog, right: StudyLog): number {
  return (
    compareText(right.date, left.date) ||
    compareText(getSortTime(right), getSortTime(left)) ||
    right.createdAt - left.createdAt
  );
}

export function sumMinutes(logs: Iterable<StudyLog>): number {
  return sumBy(logs, (log) => log.minutes);
}

export function filterBySubject(
  logs: readonly StudyLog[],
  subjectId?: string,
): readonly StudyLog[] {
  return subjectId ? logs.filter((log) => log.subjectId === subjectId) : logs;
}

/** In unspecified order. */
export function listMonthLogs(logs: Logs, month: Month): readonly StudyLog[] {
  return listPartitionRows(getPartition(logs, month));
}

/** In unspecified order. */
export function listDayLogs(logs: Logs, day: Day): readonly StudyLog[] {
  return listDayRows(logs, day);
}

export function getDayMinutes(logs: Logs, day: Day, subjectId?: string): number {
  return sumMinutes(filterBySubject(listDayLogs(logs, day), subjectId));
}

/** Months that have at least one log, oldest first. */
export function listStudiedMonths(logs: Logs): Month[] {
  return Object.keys(logs)
    .filter((month) => getStudiedDaysOfMonth(getPartition(logs, month)).size > 0)
    .sort();
}

function countStreakEndingOn(logs: Logs, lastDay: Day): number {
  const month = getMonth(lastDay);
  const studiedDays = getStudiedDaysOfMonth(getPartition(logs, month));
  const lastDayOfMonth = getDayOfMonth(lastDay);
  let dayCount = 0;
  while (studiedDays.has(lastDayOfMonth - dayCount)) dayCount++;

  const reachesMonthStart = dayCount === lastDayOfMonth;
  if (!reachesMonthStart) return dayCount;
  return dayCount + countStreakEndingOn(logs, addDays(getMonthStart(month), -1));
}

/** Consecutive studied days up to `today`, or up to yesterday while `today` has no log. */
export function getStreak(logs: Logs, today: Day): number {
  return countStreakEndingOn(logs, today) || countStreakEndingOn(logs, addDays(today, -1));
}

export function getBestStreak(logs: Logs): number {
  let bestStreak = 0;
  const streaksByMonth = new Map<Month, number[]>();
  for (const month of listStudiedMonths(logs)) {
    const studiedDays = getStudiedDaysOfMonth(getPartition(logs, month));
    const previousDay = addDays(getMonthStart(month), -1);
    // streaks[n] is the streak ending on day n; index 0 is the previous month's last day.
    const streaks = [streaksByMonth.get(getMonth(previousDay))?.[getDayOfMonth(previousDay)] ?? 0];
    for (let dayOfMonth = 1; dayOfMonth <= 31; dayOfMonth++) {
      streaks.push(studiedDays.has(dayOfMonth) ? (streaks.at(-1) ?? 0) + 1 : 0);
    }
    streaksByMonth.set(month, streaks);
    bestStreak = Math.max(bestStreak, ...streaks);
  }
  return bestStreak;
}
