import type { Day, StudyLog } from '@tsumoru/schema';
import { groupBy, sumBy } from './collections';
import type { Tables } from './data';
import { listDaysEndingOn } from './days';
import { normalizeText } from './input';
import { sortBySubjectOrder } from './subjects';
import { getDayMinutes, listDayLogs, sumMinutes } from './totals';

export interface SubjectMinutes {
  subjectId: string;
  minutes: number;
}

export interface DaySummary {
  day: Day;
  minutes: number;
  subjects: SubjectMinutes[];
}

/** In the student's subject order. */
export function splitBySubject(
  data: Pick<Tables, 'subjects'>,
  logs: readonly StudyLog[],
): SubjectMinutes[] {
  const shares = [...groupBy(logs, (log) => log.subjectId)].map(([subjectId, group]) => ({
    subjectId,
    minutes: sumMinutes(group),
  }));
  return sortBySubjectOrder(data, shares);
}

/** Longest first. Contents that differ only in width or case count as one. */
export function splitByContent(logs: readonly StudyLog[]) {
  return [...groupBy(logs, (log) => normalizeText(log.content)).values()]
    .map((group) => ({ content: group[0]?.content ?? '', minutes: sumMinutes(group) }))
    .sort((left, right) => right.minutes - left.minutes);
}

export function summarizeDays(data: Pick<Tables, 'logs' | 'subjects'>, days: Day[]): DaySummary[] {
  return days.map((day) => {
    const logs = listDayLogs(data.logs, day);
    return { day, minutes: sumMinutes(logs), subjects: splitBySubject(data, logs) };
  });
}

/** Minutes per day over the seven days ending on `lastDay`, counting days without study. */
export function getWeeklyAverage(data: Pick<Tables, 'logs'>, lastDay: Day): number {
  return Math.round(
    sumBy(listDaysEndingOn(lastDay, 7), (day) => getDayMinutes(data.logs, day)) / 7,
  );
}

/** The latest of the longest days, or `undefined` if no day has a log. */
export function findBestDay(days: DaySummary[]): DaySummary | undefined {
  const maxMinutes = Math.max(...days.map((day) => day.minutes));
  return maxMinutes > 0 ? days.findLast((day) => day.minutes === maxMinutes) : undefined;
}

/** Whole percentages that add up to 100, by the largest remainder method. */
export function toWholePercentages(values: number[]): number[] {
  const total = sumBy(values, (value) => value);
  const shares = values.map((value) => ({
    percent: Math.floor((value * 100) / total),
    remainder: (value * 100) % total,
  }));
  const missingPercent = 100 - sumBy(shares, (share) => share.percent);
  const byRemainder = [...shares].sort((left, right) => right.remainder - left.remainder);
  for (const share of byRemainder.slice(0, missingPercent)) share.percent++;
  return shares.map((share) => share.percent);
}
