import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from '../../i18n/TranslationProvider';
import { selectIsBackupPending } from '../../store/state';
import { useAppState } from '../../store/StoreContext';
import { Badge, Row } from '../../ui';

/** Last on Home, so a routine upload moves nothing. `BackupNotice` reports a failed one. */
export function UploadIndicator() {
  const { t } = useTranslation();
  const isWaiting = useAppState(
    (state) => selectIsBackupPending(state) && state.syncStatus.type !== 'failed',
  );
  if (!isWaiting) return null;

  return (
    <Row justify="centered">
      <Badge tone="muted" icon={CloudUpload} label={t('backup.pending')} />
    </Row>
  );
}
