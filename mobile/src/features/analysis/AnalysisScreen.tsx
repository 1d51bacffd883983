import { summarizeDays } from '@tsumoru/domain/analysis';
import { addDays, listDaysEndingOn } from '@tsumoru/domain/days';
import { listDayLogs } from '@tsumoru/domain/totals';
import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AdSlot } from '../../components/AdSlot';
import { useTranslation } from '../../i18n/TranslationProvider';
import { useStateFields } from '../../store/StoreContext';
import { Screen, SegmentedControl, TabHeader } from '../../ui';
import { DailyTimeCard } from './DailyTimeCard';
import { ScoreSection } from './ScoreSection';
import { SubjectShareCard } from './SubjectShareCard';

const PERIOD_LENGTHS = [7, 30];

/** The score charts start below the visible area, so they must not delay the first frame. */
function DeferredScoreSection() {
  const isFirstFrameDrawn = useDeferredValue(true, false);
  return isFirstFrameDrawn ? <ScoreSection /> : null;
}

export function AnalysisScreen() {
  const { t } = useTranslation();
  const data = useStateFields('logs', 'subjects', 'today');
  // `offset` counts periods from the current one, and is 0 or negative.
  const [{ dayCount, offset }, setPeriod] = useState({ dayCount: 7, offset: 0 });
  const lastDay = addDays(data.today, offset * dayCount);
  const days = listDaysEndingOn(lastDay, dayCount);

  const header = (
    <TabHeader title={t('tabs.Analysis')}>
      <SegmentedControl
        label={t('analysis.period')}
        values={PERIOD_LENGTHS}
        selectedValue={dayCount}
        getLabel={(count) => t('common.dayCount', { count })}
        onSelect={(newDayCount) => setPeriod({ dayCount: newDayCount, offset: 0 })}
        style={styles.periodControl}
      />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      <DailyTimeCard
        days={summarizeDays(data, days)}
        lastDay={lastDay}
        onStep={(step) => setPeriod({ dayCount, offset: offset + step })}
      />
      <SubjectShareCard logs={days.flatMap((day) => listDayLogs(data.logs, day))} />
      <DeferredScoreSection />
      <AdSlot />
    </Screen>
  );
}

const styles = StyleSheet.create({
  periodControl: { width: 168 },
});
