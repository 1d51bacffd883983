import type { Subject } from '@tsumoru/schema';
import { createDerivedDeletion, type Change } from './change';
import { compareText, groupBy } from './collections';
import type { AppData } from './data';
import { toLocalDate } from './days';
import { getGoalScopeKey } from './goals';
import { normalizeText } from './input';
import { isDeletionMarker, type RecordBatch } from './merge';
import { isSubjectReferenced, SUBJECT_REFERENCING_COLLECTIONS } from './subjects';
import { findRow, getPartition, listPartitionRows, listRows, SHARD_CAPACITY } from './table';
import { listTextbookLogs, setCurrentPage } from './textbooks';

// Two phones can each make valid edits whose merge breaks a rule. Every repair is deterministic,
// so phones that hold the same records repair them in the same way.

function findDuplicates<T>(rows: readonly T[], getKey: (row: T) => string): T[] {
  return [...groupBy(rows, getKey).values()].find((group) => group.length > 1) ?? [];
}

/** The oldest subject remains, so redirects cannot form a cycle. */
function mergeSameNameSubjects(data: AppData): Change | undefined {
  const [oldest, ...others] = findDuplicates(listRows(data.subjects), ({ name }) =>
    normalizeText(name),
  ).sort((left, right) => left.createdAt - right.createdAt || compareText(left.id, right.id));
  if (!oldest) return undefined;
  const needsRestoring = oldest.archived && others.some((subject) => !subject.archived);
  return {
    derive: { subjects: needsRestoring ? [{ ...oldest, archived: false }] : [] },
    deriveDeletions: others.map((subject) => ({
      ...createDerivedDeletion('subjects', subject),
      mergedIntoId: oldest.id,
    })),
  };
}

function redirectMergedSubjects(data: AppData): Change | undefined {
  const markers = listPartitionRows(getPartition(data.deletions, 'subjects'));
  const redirects = new Map<string | undefined, string>();
  for (const { id, mergedIntoId } of markers) if (mergedIntoId) redirects.set(id, mergedIntoId);
  if (redirects.size === 0) return undefined;

  const { timer } = data;
  const subjectId = redirects.get(timer?.activity.subjectId);
  if (timer && subjectId)
    return { documents: { timer: { ...timer, activity: { ...timer.activity, subjectId } } } };

  for (const collection of SUBJECT_REFERENCING_COLLECTIONS) {
    const records = listRows<{ subjectId?: string }>(data[collection])
      .filter((record) => redirects.has(record.subjectId))
      .slice(0, SHARD_CAPACITY)
      .map((record) => ({ ...record, subjectId: redirects.get(record.subjectId) }));
    if (records.length > 0) return { derive: { [collection]: records } };
  }
  return undefined;
}

function removeDuplicateGoals(data: AppData): Change | undefined {
  const [newest, ...others] = findDuplicates(listRows(data.goals), getGoalScopeKey).sort(
    (left, right) => right.updatedAt - left.updatedAt || compareText(left.id, right.id),
  );
  return newest && { deriveDeletions: others.map((goal) => createDerivedDeletion('goals', goal)) };
}

function advanceTextbookToLogs(data: AppData): Change | undefined {
  for (const textbook of listRows(data.textbooks)) {
    const [furthestLog] = listTextbookLogs(data.logs, textbook.id)
      .map(({ date, pageTo = 0 }) => ({ date, page: Math.min(pageTo, textbook.total) }))
      .filter(({ page }) => page > textbook.current)
      .sort((left, right) => right.page - left.page);
    if (!furthestLog) continue;
    const reachedAt = toLocalDate(furthestLog.date).getTime();
    return { derive: { textbooks: [setCurrentPage(textbook, furthestLog.page, reachedAt)] } };
  }
  return undefined;
}

/** Call repeatedly after a merge until it returns `undefined`. Each change fits one journal. */
export function findNextRepair(data: AppData): Change | undefined {
  return (
    mergeSameNameSubjects(data) ??
    redirectMergedSubjects(data) ??
    removeDuplicateGoals(data) ??
    advanceTextbookToLogs(data)
  );
}

/** Archived versions that outrank the batch's deletions of subjects still in use on this phone. */
export function listRetainedSubjects(data: AppData, batch: RecordBatch): Subject[] {
  if (batch.collection !== 'subjects') return [];
  return batch.versions.filter(isDeletionMarker).flatMap((marker) => {
    const subject = findRow(data.subjects, marker.id);
    if (!subject || marker.mergedIntoId || marker.updatedAt < subject.updatedAt) return [];
    if (!isSubjectReferenced(data, subject.id)) return [];
    return [{ ...subject, archived: true, updatedAt: marker.updatedAt + 1 }];
  });
}
