import type { Subject } from '@tsumoru/schema';
import type { Change } from './change';
import { memoizeByReference } from './collections';
import type { AppData, Tables } from './data';
import { normalizeText } from './input';
import { findRow, listRows, type Table } from './table';

export const SUBJECT_REFERENCING_COLLECTIONS = [
  'textbooks',
  'goals',
  'results',
  'plans',
  'logs',
] as const;

const sortSubjects = memoizeByReference((subjects: Table<Subject>) => {
  const all = [...listRows(subjects)].sort(
    (left, right) => left.sortOrder - right.sortOrder || left.createdAt - right.createdAt,
  );
  return { all, active: all.filter((subject) => !subject.archived) };
});

/** In the student's order, including archived subjects. */
export function listSubjects(data: Pick<Tables, 'subjects'>): readonly Subject[] {
  return sortSubjects(data.subjects).all;
}

export function listActiveSubjects(data: Pick<Tables, 'subjects'>): readonly Subject[] {
  return sortSubjects(data.subjects).active;
}

export function sortBySubjectOrder<Item extends { subjectId: string }>(
  data: Pick<Tables, 'subjects'>,
  items: readonly Item[],
): Item[] {
  const getOrder = (item: Item) => findRow(data.subjects, item.subjectId)?.sortOrder ?? 0;
  return [...items].sort((left, right) => getOrder(left) - getOrder(right));
}

export function isSameName(left: string, right: string): boolean {
  return normalizeText(left) === normalizeText(right);
}

export function getNextSortOrder(data: Pick<Tables, 'subjects'>): number {
  return (listSubjects(data).at(-1)?.sortOrder ?? -1) + 1;
}

export function findLeastUsedColor(palette: readonly string[], usedColors: readonly string[]) {
  const countUses = (color: string) => usedColors.filter((used) => used === color).length;
  return palette.reduce((best, color) => (countUses(color) < countUses(best) ? color : best));
}

export function isSubjectReferenced(data: AppData, subjectId: string): boolean {
  return (
    data.timer?.activity.subjectId === subjectId ||
    SUBJECT_REFERENCING_COLLECTIONS.some((collection) =>
      listRows<{ subjectId?: string }>(data[collection]).some((row) => row.subjectId === subjectId),
    )
  );
}

export function deleteOrArchiveSubject(data: AppData, subject: Subject): Change {
  return isSubjectReferenced(data, subject.id)
    ? { save: { subjects: [{ ...subject, archived: true }] } }
    : { remove: { subjects: [subject.id] } };
}

/** Moves an active subject one position up (`offset` -1) or down (`offset` 1). */
export function moveSubject(data: AppData, subject: Subject, offset: -1 | 1): Change {
  const subjects = listActiveSubjects(data);
  const index = subjects.findIndex(({ id }) => id === subject.id);
  const reordered = subjects.toSpliced(index, 1).toSpliced(Math.max(0, index + offset), 0, subject);
  const moved = reordered.flatMap((item, sortOrder) =>
    item.sortOrder === sortOrder ? [] : [{ ...item, sortOrder }],
  );
  return { save: { subjects: moved } };
}
