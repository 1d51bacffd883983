import Bell from 'lucide-react-native/icons/bell';
import { NotificationBanner } from '../../components/NotificationBanner';
import { useTranslation } from '../../i18n/TranslationProvider';
import { useServices } from '../../services/ServicesContext';
import { requestNotificationPermission } from '../../store/actions/notifications';
import { useAppState, useAppStore } from '../../store/StoreContext';
import { Button } from '../../ui';

/** Offers whatever is missing for phase-end alerts to arrive on time. */
export function TimerAlertNotice() {
  const { t } = useTranslation();
  const store = useAppStore();
  const { notifications } = useServices();
  const permission = useAppState((state) => state.notificationAccess?.permission);
  if (permission !== 'undetermined') return <NotificationBanner />;

  return (
    <Button
      kind="link"
      icon={Bell}
      label={t('timer.enableAlerts')}
      onPress={() => void requestNotificationPermission(store, notifications)}
    />
  );
}
