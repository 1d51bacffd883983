import { useTranslation } from 'react-i18next';
import { NotificationBanner } from '../../components/NotificationBanner';
import { Screen, ScreenHeader } from '../../ui';
import { DisplaySection } from './DisplaySection';
import { ReminderSection } from './ReminderSection';
import { StudySection } from './StudySection';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <NotificationBanner />
      <StudySection />
      <ReminderSection />
      <DisplaySection />
    </Screen>
  );
}
