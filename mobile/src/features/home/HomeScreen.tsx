import { AdSlot } from '../../components/AdSlot';
import { BackupNotice } from '../../components/BackupNotice';
import { PlusNotice } from '../../components/PlusNotice';
import { Screen } from '../../ui';
import { ExamCountdown } from './ExamCountdown';
import { HomeHeader } from './HomeHeader';
import { QuarantineBanner } from './QuarantineBanner';
import { Shortcuts } from './Shortcuts';
import { TodayCard } from './TodayCard';
import { TodayLists } from './TodayLists';
import { UploadIndicator } from './UploadIndicator';

export function HomeScreen() {
  return (
    <Screen header={<HomeHeader />}>
      <QuarantineBanner />
      <TodayCard />
      <PlusNotice />
      <BackupNotice />
      <ExamCountdown />
      <Shortcuts />
      <TodayLists />
      <AdSlot />
      <UploadIndicator />
    </Screen>
  );
}
