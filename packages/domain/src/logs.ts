import type { Activity, Draft, PlanItem, StudyLog, Textbook } from '@tsumoru/schema';
import type { Change } from './change';
import { memoizeByReference } from './collections';
import type { Tables } from './data';
import { getLocalDay, toLocalDate } from './days';
import { normalizeSearchText } from './input';
import { getLoggedMinutes, setPlanItemDone } from './plans';
import { listActiveSubjects } from './subjects';
import {
  findRow,
  listPartitionRows,
  listPartitionsDescending,
  listRows,
  type Partition,
} from './table';
import { setCurrentPage } from './textbooks';

/** Bounds the scan for suggestions, so its cost does not grow with the history. */
const RECENT_LOG_COUNT = 100;

function advanceTextbook(data: Tables, log: Draft<StudyLog>, now: number): Textbook[] {
  const textbook = findRow(data.textbooks, log.textbookId);
  if (!textbook || log.pageTo === undefined || log.pageTo <= textbook.current) return [];
  const reachedAt = log.date === getLocalDay(now) ? now : toLocalDate(log.date).getTime();
  return [setCurrentPage(textbook, log.pageTo, reachedAt)];
}

function completePlanItem(data: Tables, log: Draft<StudyLog>, now: number): PlanItem[] {
  const item = findRow(data.plans, log.planItemId);
  if (!item || item.done) return [];
  const previousLog = findRow(data.logs, log.id);
  const replacedMinutes = previousLog?.planItemId === item.id ? previousLog.minutes : 0;
  const loggedMinutes = getLoggedMinutes(data.logs, item.id) - replacedMinutes + log.minutes;
  return loggedMinutes >= item.plannedMinutes ? [setPlanItemDone(item, true, now)] : [];
}

/** Saves `log` together with the textbook progress and plan item completion that follow from it. */
export function saveLog(data: Tables, log: Draft<StudyLog>, now: number): Change {
  return {
    save: { logs: [log], plans: completePlanItem(data, log, now) },
    derive: { textbooks: advanceTextbook(data, log, now) },
  };
}

const sortByCreationDescending = memoizeByReference((partition: Partition<StudyLog>) =>
  [...listPartitionRows(partition)].sort((left, right) => right.createdAt - left.createdAt),
);

type LogsAndSubjects = Pick<Tables, 'logs' | 'subjects'>;

/** The latest logs of active subjects, newest first. */
function listRecentLogs(data: LogsAndSubjects): StudyLog[] {
  const activeIds = new Set(listActiveSubjects(data).map((subject) => subject.id));
  const recentLogs: StudyLog[] = [];
  for (const partition of listPartitionsDescending(data.logs)) {
    const missingCount = RECENT_LOG_COUNT - recentLogs.length;
    if (missingCount === 0) break;
    recentLogs.push(...sortByCreationDescending(partition).slice(0, missingCount));
  }
  return recentLogs.filter((log) => activeIds.has(log.subjectId));
}

/** The subject of the latest log, else the first active subject, else an empty string. */
export function getDefaultSubjectId(data: LogsAndSubjects): string {
  return listRecentLogs(data)[0]?.subjectId ?? listActiveSubjects(data)[0]?.id ?? '';
}

export function listRecentContents(data: LogsAndSubjects, subjectId: string): string[] {
  const contents = listRecentLogs(data)
    .filter((log) => log.subjectId === subjectId && log.content !== '')
    .map((log) => log.content);
  return [...new Set(contents)];
}

/** The activity that studies the same thing again, without the link to a plan item. */
export function toActivity({ subjectId, content, textbookId }: Activity): Activity {
  return { subjectId, content, textbookId };
}

export function getActivityKey({ subjectId, content, textbookId }: Activity): string {
  return `${subjectId}/${textbookId ?? ''}/${content}`;
}

export function listRecentActivities(data: LogsAndSubjects, limit: number): Activity[] {
  const activities = new Map(listRecentLogs(data).map((log) => [getActivityKey(log), log]));
  return [...activities.values()].slice(0, limit).map(toActivity);
}

/** Logs whose content, note and textbook title together contain every word of `query`. */
export function searchLogs(data: Pick<Tables, 'logs' | 'textbooks'>, query: string): StudyLog[] {
  const words = normalizeSearchText(query).split(/\s+/);
  const titles = new Map(listRows(data.textbooks).map(({ id, title }) => [id, title]));
  // Students repeat the same few contents, and normalization is the expensive step.
  const normalizedTexts = new Map<string, string>();

  function containsWord(text: string | undefined, word: string): boolean {
    if (!text) return false;
    const normalized = normalizedTexts.get(text) ?? normalizeSearchText(text);
    normalizedTexts.set(text, normalized);
    return normalized.includes(word);
  }

  return listRows(data.logs).filter((log) =>
    words.every(
      (word) =>
        containsWord(log.content, word) ||
        containsWord(log.note, word) ||
        containsWord(log.textbookId && titles.get(log.textbookId), word),
    ),
  );
}
