import { LegalLinks } from '../../components/LegalLinks';
import { NotificationBanner } from '../../components/NotificationBanner';
import { useTranslation } from '../../i18n/TranslationProvider';
import { Screen, ScreenHeader } from '../../ui';
import { AccountSection } from './AccountSection';
import { DataSection } from './DataSection';
import { DisplaySection } from './DisplaySection';
import { PlusSection } from './PlusSection';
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
      <PlusSection />
      <AccountSection />
      <DataSection />
      <LegalLinks />
    </Screen>
  );
}
