import { AdSlot } from '../../components/AdSlot';
import { Screen } from '../../ui';
import { ExamCountdown } from './ExamCountdown';
import { HomeHeader } from './HomeHeader';
import { QuarantineBanner } from './QuarantineBanner';
import { Shortcuts } from './Shortcuts';
import { TodayCard } from './TodayCard';
import { TodayLogs } from './TodayLogs';
import { TodayPlan } from './TodayPlan';

export function HomeScreen() {
  return (
    <Screen header={<HomeHeader />}>
      <QuarantineBanner />
      <TodayCard />
      <ExamCountdown />
      <Shortcuts />
      <TodayPlan />
      <TodayLogs />
      <AdSlot />
    </Screen>
  );
}
