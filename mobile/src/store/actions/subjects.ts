import {
  deleteOrArchiveSubject,
  getNextSortOrder,
  isSameName,
  listSubjects,
  moveSubject,
} from '@tsumoru/domain/subjects';
import type { Draft, Subject } from '@tsumoru/schema';
import type { AppStore } from '../createAppStore';
import { createId } from '../createId';

export type SubjectInput = Pick<Subject, 'name' | 'color'>;

/** Skips names that already exist, for example after a restore during onboarding. */
export function createSubjects(store: AppStore, inputs: SubjectInput[]): Draft<Subject>[] {
  const state = store.getState();
  return inputs
    .filter((input) => !listSubjects(state).some(({ name }) => isSameName(name, input.name)))
    .map(({ name, color }, index) => ({
      id: createId(),
      name,
      color,
      sortOrder: getNextSortOrder(state) + index,
      archived: false,
      createdAt: store.now(),
    }));
}

export function saveSubject(store: AppStore, existing: Subject | undefined, input: SubjectInput) {
  const subjects = existing ? [{ ...existing, ...input }] : createSubjects(store, [input]);
  store.commit({ save: { subjects } });
}

export function restoreSubject(store: AppStore, subject: Subject): void {
  const sortOrder = getNextSortOrder(store.getState());
  store.commit({ save: { subjects: [{ ...subject, archived: false, sortOrder }] } });
}

export function reorderSubject(store: AppStore, subject: Subject, offset: -1 | 1): void {
  store.commit(moveSubject(store.getState(), subject, offset));
}

export function removeSubject(store: AppStore, subject: Subject): void {
  store.commit(deleteOrArchiveSubject(store.getState(), subject));
}
