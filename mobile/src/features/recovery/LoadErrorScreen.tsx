import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useTranslation } from '../../i18n/TranslationProvider';
import { useAppStore } from '../../store/StoreContext';
import { RecoveryScreen } from './RecoveryScreen';

export function LoadErrorScreen({ cause }: { cause: 'readFailed' | 'newerFormat' }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const retryAction = { label: t('common.tryAgain'), onPress: () => void store.load() };
  return (
    <RecoveryScreen
      icon={DatabaseZap}
      title={t(`recovery.${cause}.title`)}
      message={t(`recovery.${cause}.message`)}
      action={cause === 'readFailed' ? retryAction : undefined}
    />
  );
}
