import type { Activity, Day, Draft, StudyLog, Textbook } from '@tsumoru/schema';
import type { Change } from './change';
import { groupBy, memoizeByReference, sumBy } from './collections';
import type { Tables } from './data';
import { addDays, countDaysBetween } from './days';
import {
  findRow,
  listPartitionRows,
  listPartitionsDescending,
  listRows,
  type Partition,
  type Table,
} from './table';
import { sumMinutes } from './totals';

const PACE_WINDOW_DAYS = 14;
const MIN_PACE_SAMPLE_DAYS = 2;

function findHighestPage(logs: readonly StudyLog[]): number {
  return logs.reduce((highest, log) => Math.max(highest, log.pageTo ?? 0), 0);
}

const summarizeMonthByTextbook = memoizeByReference((partition: Partition<StudyLog>) => {
  const groups = groupBy(listPartitionRows(partition), (log) => log.textbookId);
  return new Map(
    [...groups].map(([textbookId, logs]) => [textbookId, { logs, minutes: sumMinutes(logs) }]),
  );
});

function listMonthlySummaries(logs: Table<StudyLog>, textbookId: string) {
  return listPartitionsDescending(logs).flatMap(
    (partition) => summarizeMonthByTextbook(partition).get(textbookId) ?? [],
  );
}

/** Newest month first; unspecified order within a month. */
export function listTextbookLogs(logs: Table<StudyLog>, textbookId: string): StudyLog[] {
  return listMonthlySummaries(logs, textbookId).flatMap((summary) => summary.logs);
}

export function getTextbookMinutes(logs: Table<StudyLog>, textbookId: string): number {
  return sumBy(listMonthlySummaries(logs, textbookId), (summary) => summary.minutes);
}

export function getHighestLoggedPage(logs: Table<StudyLog>, textbookId: string): number {
  return findHighestPage(listTextbookLogs(logs, textbookId));
}

const sortTextbooks = memoizeByReference((textbooks: Table<Textbook>) =>
  [...listRows(textbooks)].sort((left, right) => left.createdAt - right.createdAt),
);

export function listTextbooks(data: Pick<Tables, 'textbooks'>): readonly Textbook[] {
  return sortTextbooks(data.textbooks);
}

export function getTextbookActivity({ id, subjectId }: Textbook): Activity {
  return { subjectId, content: '', textbookId: id };
}

type Progress = Pick<Textbook, 'current' | 'total'>;

export function isFinished({ current, total }: Progress): boolean {
  return current >= total;
}

/** Rounded down, so 100 always means finished. */
export function getProgressPercent({ current, total }: Progress): number {
  return Math.floor((current * 100) / total);
}

export function getNextPage(textbook: Progress): number | undefined {
  return isFinished(textbook) ? undefined : textbook.current + 1;
}

/** Sets `current` and keeps `completedAt` consistent with it. */
export function setCurrentPage<Book extends Draft<Textbook>>(
  textbook: Book,
  page: number,
  reachedAt: number,
): Book {
  const current = Math.min(page, textbook.total);
  const completedAt = current === textbook.total ? (textbook.completedAt ?? reachedAt) : undefined;
  return { ...textbook, current, completedAt };
}

export interface ProgressRollback {
  textbook: Textbook;
  page: number;
}

/** Call after `previousLog` was edited or deleted, to see whether it alone supported `current`. */
export function findProgressRollback(
  data: Pick<Tables, 'textbooks' | 'logs'>,
  previousLog: StudyLog,
): ProgressRollback | undefined {
  const textbook = findRow(data.textbooks, previousLog.textbookId);
  if (!textbook || previousLog.pageTo !== textbook.current) return undefined;
  const page = Math.max(textbook.manualCurrent, getHighestLoggedPage(data.logs, textbook.id));
  return page < textbook.current ? { textbook, page } : undefined;
}

/** Extrapolates the new pages of the last 14 days. Requires page logs on two of those days. */
export function estimateFinishDay(
  logs: Table<StudyLog>,
  textbook: Textbook,
  today: Day,
): Day | undefined {
  if (isFinished(textbook)) return undefined;
  const windowStart = addDays(today, 1 - PACE_WINDOW_DAYS);
  const pageLogs = listTextbookLogs(logs, textbook.id).filter((log) => log.pageTo !== undefined);
  const earlierLogs = pageLogs.filter((log) => log.date < windowStart);
  const recentLogs = pageLogs.filter((log) => log.date >= windowStart && log.date <= today);
  const recentDays = [...new Set(recentLogs.map((log) => log.date))].sort();
  const [firstRecentDay] = recentDays;
  if (!firstRecentDay || recentDays.length < MIN_PACE_SAMPLE_DAYS) return undefined;

  const firstRecentPage = Math.min(...recentLogs.map((log) => log.pageFrom ?? log.pageTo ?? 1));
  const pageAtWindowStart = Math.max(findHighestPage(earlierLogs), firstRecentPage - 1);
  const newPageCount = findHighestPage(recentLogs) - pageAtWindowStart;
  if (newPageCount <= 0) return undefined;

  // Days before the first page was logged would understate the pace of a new textbook.
  const dayCount =
    earlierLogs.length > 0 ? PACE_WINDOW_DAYS : countDaysBetween(firstRecentDay, today) + 1;
  return addDays(today, Math.ceil(((textbook.total - textbook.current) * dayCount) / newPageCount));
}

export function createNextPass(textbook: Textbook, id: string, now: number): Draft<Textbook> {
  return {
    ...setCurrentPage(textbook, 0, now),
    id,
    manualCurrent: 0,
    pass: textbook.pass + 1,
    createdAt: now,
  };
}

export function findNextPass(data: Pick<Tables, 'textbooks'>, textbook: Textbook) {
  return listTextbooks(data).find(
    ({ title, subjectId, pass }) =>
      title === textbook.title && subjectId === textbook.subjectId && pass === textbook.pass + 1,
  );
}

/** Logs and plan items keep the id; readers treat a missing textbook as no textbook. */
export function deleteTextbook(data: Pick<Tables, 'goals'>, textbookId: string): Change {
  const goals = listRows(data.goals).filter((goal) => goal.textbookId === textbookId);
  return { remove: { textbooks: [textbookId], goals: goals.map((goal) => goal.id) } };
}
