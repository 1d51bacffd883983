import { listRows } from '@tsumoru/domain/table';
import { i18n } from '../i18n';
import type { AccountService } from '../services/cloud';
import { resolveSyncConflict, signOut } from '../store/actions/account';
import type { AppStore } from '../store/createAppStore';
import { confirmAction, showDialog } from '../ui';

async function confirmLosingUnsentChanges(store: AppStore): Promise<boolean> {
  const count = listRows(store.getState().outbox).length;
  if (count === 0) return true;
  return confirmAction({
    title: i18n.t('backup.conflict.unsentTitle', { count }),
    message: i18n.t('backup.conflict.unsentMessage'),
    confirmLabel: i18n.t('backup.conflict.replace'),
    isDestructive: true,
  });
}

export async function askAboutSyncConflict(
  store: AppStore,
  service: AccountService,
): Promise<void> {
  const { syncStatus } = store.getState();
  if (syncStatus.type !== 'conflict') return;
  const choice = await showDialog({
    title: i18n.t(`backup.conflict.${syncStatus.cause}`),
    message: i18n.t('backup.conflict.message'),
    choices: [
      { value: 'merge', label: i18n.t('backup.conflict.merge'), kind: 'primary' },
      { value: 'replace', label: i18n.t('backup.conflict.replace'), kind: 'destructive' },
    ],
    cancelLabel: i18n.t('backup.conflict.cancel'),
  });
  if (!choice) return signOut(store, service);
  if (choice === 'replace' && !(await confirmLosingUnsentChanges(store)))
    return askAboutSyncConflict(store, service);
  resolveSyncConflict(store, choice);
}
