import { findProgressRollback } from '@tsumoru/domain/textbooks';
import type { StudyLog } from '@tsumoru/schema';
import { formatTextbookTitle } from '../../components/textbookText';
import { i18n } from '../../i18n';
import { commitLog, deleteLog, rollBackProgress } from '../../store/actions/logs';
import type { AppStore } from '../../store/createAppStore';
import { confirmAction, showToast } from '../../ui';

/** Textbook progress never falls by itself, so ask when `previousLog` no longer supports it. */
export async function offerProgressRollback(store: AppStore, previousLog: StudyLog): Promise<void> {
  const rollback = findProgressRollback(store.getState(), previousLog);
  if (!rollback) return;
  const { textbook, page } = rollback;
  const isConfirmed = await confirmAction({
    title: i18n.t('logs.rollback.title'),
    message: i18n.t('logs.rollback.message', {
      title: formatTextbookTitle(textbook),
      current: `${textbook.current}/${textbook.total}`,
      target: `${page}/${textbook.total}`,
    }),
    confirmLabel: i18n.t('logs.rollback.confirm'),
    cancelLabel: i18n.t('logs.rollback.keep'),
  });
  if (isConfirmed) rollBackProgress(store, rollback);
}

export async function deleteLogWithUndo(store: AppStore, log: StudyLog): Promise<void> {
  deleteLog(store, log.id);
  await offerProgressRollback(store, log);
  showToast({
    message: i18n.t('logs.deleted'),
    action: { label: i18n.t('common.undo'), onPress: () => commitLog(store, log) },
  });
}
