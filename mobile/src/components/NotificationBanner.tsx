import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from '../i18n/TranslationProvider';
import { useServices } from '../services/ServicesContext';
import { useAppState } from '../store/StoreContext';
import { Banner } from '../ui';

/** Explains a system setting that blocks or delays notifications, and links to it. */
export function NotificationBanner() {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const access = useAppState((state) => state.notificationAccess);

  if (access?.permission === 'denied') {
    return (
      <Banner
        icon={BellOff}
        title={t('notifications.denied.title')}
        message={t('notifications.denied.message')}
        action={{
          label: t('notifications.denied.action'),
          onPress: () => void notifications.openSettings(),
        }}
      />
    );
  }
  if (access?.permission === 'granted' && !access.allowsExactAlarms) {
    return (
      <Banner
        icon={Clock}
        title={t('notifications.inexact.title')}
        message={t('notifications.inexact.message')}
        action={{
          label: t('notifications.inexact.action'),
          onPress: () => void notifications.openExactAlarmSettings(),
        }}
      />
    );
  }
  return null;
}
