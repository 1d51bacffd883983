import { saveLog } from '@tsumoru/domain/logs';
import { setCurrentPage, type ProgressRollback } from '@tsumoru/domain/textbooks';
import type { Draft, StudyLog } from '@tsumoru/schema';
import type { AppStore } from '../createAppStore';

export function commitLog(store: AppStore, log: Draft<StudyLog>): void {
  store.commit(saveLog(store.getState(), log, store.now()));
}

export function deleteLog(store: AppStore, logId: string): void {
  store.commit({ remove: { logs: [logId] } });
}

export function rollBackProgress(store: AppStore, { textbook, page }: ProgressRollback): void {
  store.commit({ save: { textbooks: [setCurrentPage(textbook, page, store.now())] } });
}
