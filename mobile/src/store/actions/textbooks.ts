import { createNextPass, deleteTextbook, setCurrentPage } from '@tsumoru/domain/textbooks';
import { findRow } from '@tsumoru/domain/table';
import type { Textbook } from '@tsumoru/schema';
import type { AppStore } from '../createAppStore';
import { createId } from '../createId';

type TextbookInput = Pick<Textbook, 'id' | 'title' | 'subjectId' | 'unit' | 'total' | 'current'>;

export function saveTextbook(store: AppStore, input: TextbookInput): void {
  const now = store.now();
  const previous = findRow(store.getState().textbooks, input.id);
  const manualCurrent =
    previous?.current === input.current ? previous.manualCurrent : input.current;
  const textbook = { pass: 1, createdAt: now, ...previous, ...input, manualCurrent };
  store.commit({ save: { textbooks: [setCurrentPage(textbook, input.current, now)] } });
}

export function removeTextbook(store: AppStore, textbookId: string): void {
  store.commit(deleteTextbook(store.getState(), textbookId));
}

/** Returns the id of the new textbook record. */
export function startNextPass(store: AppStore, textbook: Textbook): string {
  const nextPass = createNextPass(textbook, createId(), store.now());
  store.commit({ save: { textbooks: [nextPass] } });
  return nextPass.id;
}
