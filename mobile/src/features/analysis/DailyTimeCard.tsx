import { useNavigation } from '@react-navigation/native';
import { findBestDay, getWeeklyAverage, type DaySummary } from '@tsumoru/domain/analysis';
import { sumBy } from '@tsumoru/domain/collections';
import { addDays } from '@tsumoru/domain/days';
import type { Day } from '@tsumoru/schema';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';
import { Figure } from '../../components/Figure';
import { PeriodStepper } from '../../components/PeriodStepper';
import { useSubjectLookup } from '../../components/useSubjectLookup';
import { formatDay, formatDayRange, formatDuration, joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/TranslationProvider';
import { useStateFields } from '../../store/StoreContext';
import { Card, Column, EmptyState, Row, Text } from '../../ui';
import { DailyBars } from './DailyBars';

function DayDetails({ day, minutes, subjects }: DaySummary) {
  const getSubject = useSubjectLookup();
  const shares = subjects.map(
    (share) => `${getSubject(share.subjectId).name} ${formatDuration(share.minutes)}`,
  );
  return (
    <Column testID="chart-selection">
      <Text variant="label">
        {joinDetails(formatDay(day, 'weekdayMonthDay'), formatDuration(minutes))}
      </Text>
      <Text variant="caption" tone="muted">
        {joinDetails(...shares)}
      </Text>
    </Column>
  );
}

interface DailyTimeCardProps {
  days: DaySummary[];
  lastDay: Day;
  onStep: (offset: -1 | 1) => void;
}

export function DailyTimeCard({ days, lastDay, onStep }: DailyTimeCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const data = useStateFields('logs', 'today');
  const [selectedDay, setSelectedDay] = useState<Day>();
  const selected = days.find(({ day }) => day === selectedDay);
  const bestDay = findBestDay(days);

  return (
    <Card testID="daily-time">
      <Row gap="xxs">
        <Column fill>
          <Text role="heading" variant="heading">
            {formatDayRange(addDays(lastDay, 1 - days.length), lastDay)}
          </Text>
          <Text variant="caption" tone="muted">
            {t('analysis.total', { duration: formatDuration(sumBy(days, (day) => day.minutes)) })}
          </Text>
        </Column>
        <PeriodStepper kind="plain" unit="period" hasNext={lastDay < data.today} onStep={onStep} />
      </Row>
      {bestDay ? (
        <>
          <DailyBars days={days} selectedDay={selectedDay} onSelectDay={setSelectedDay} />
          {selected && <DayDetails {...selected} />}
          <Row align="start">
            <Figure
              testID="weekly-average"
              label={t('analysis.weeklyAverage')}
              value={formatDuration(getWeeklyAverage(data, lastDay))}
              caption={t('analysis.perDay', {
                range: formatDayRange(addDays(lastDay, -6), lastDay),
              })}
            />
            <Figure
              testID="best-day"
              label={t('analysis.bestDay')}
              value={formatDuration(bestDay.minutes)}
              caption={formatDay(bestDay.day, 'weekdayMonthDay')}
            />
          </Row>
        </>
      ) : (
        <EmptyState
          isCompact
          icon={ChartColumn}
          title={t('analysis.daily.emptyTitle')}
          message={t('analysis.daily.emptyMessage')}
          action={{ label: t('home.addLog'), onPress: () => navigation.navigate('LogForm') }}
        />
      )}
    </Card>
  );
}
