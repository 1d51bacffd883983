import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from '../i18n/TranslationProvider';
import { selectIsBackupPending, selectPendingDeletion } from '../store/state';
import { useAppState } from '../store/StoreContext';
import { Banner } from '../ui';

/** Reports a restore in progress, or a sync that has failed. A routine upload shows nothing. */
export function BackupNotice() {
  const { t } = useTranslation();
  const status = useAppState((state) => state.syncStatus);
  const isPending = useAppState(selectIsBackupPending);
  const hasPendingDeletion = useAppState((state) => selectPendingDeletion(state) !== undefined);
  const isRestoreUnfinished = useAppState(
    ({ backup }) => backup.userId !== undefined && backup.link?.stage !== 'synced',
  );

  if (hasPendingDeletion) {
    return (
      <Banner
        icon={CloudOff}
        title={t('backup.deletionPending')}
        message={t('backup.deletionPendingMessage')}
      />
    );
  }
  if (status.type === 'restoring') {
    return <Banner tone="brand" icon={CloudDownload} title={t('backup.restoring', status)} />;
  }
  if (status.type === 'failed' && (isPending || isRestoreUnfinished)) {
    return (
      <Banner
        icon={CloudOff}
        title={t(isPending ? 'backup.pending' : 'backup.restoreUnfinished')}
        message={t(
          status.errorCode === 'newerFormat' ? 'account.error.newerFormat' : 'backup.willRetry',
        )}
      />
    );
  }
  return null;
}
