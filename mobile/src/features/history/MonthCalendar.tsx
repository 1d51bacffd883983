import { sumBy } from '@tsumoru/domain/collections';
import {
  addMonths,
  getMonth,
  getMonthStart,
  getWeekday,
  listMonthDays,
  WEEKDAYS,
  type Month,
} from '@tsumoru/domain/days';
import { getBestStreak, getDayMinutes } from '@tsumoru/domain/totals';
import type { Day } from '@tsumoru/schema';
import { spacing } from '@tsumoru/theme';
import Flame from 'lucide-react-native/icons/flame';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { PeriodStepper } from '../../components/PeriodStepper';
import { formatDuration, formatMonth, formatWeekday, joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/TranslationProvider';
import { useStateFields } from '../../store/StoreContext';
import { Card, Column, Icon, Row, Text } from '../../ui';
import { CalendarDay, CELL_WIDTH } from './CalendarDay';

interface MonthCalendarProps {
  month: Month;
  subjectId: string;
  selectedDay: Day | undefined;
  onSelectMonth: (month: Month) => void;
  onPressDay: (day: Day) => void;
}

export function MonthCalendar({
  month,
  subjectId,
  selectedDay,
  onSelectMonth,
  onPressDay,
}: MonthCalendarProps) {
  const { t } = useTranslation();
  const { logs, today } = useStateFields('logs', 'today');
  const bestStreak = useMemo(() => getBestStreak(logs), [logs]);
  const days = listMonthDays(month).map((day) => ({
    day,
    minutes: getDayMinutes(logs, day, subjectId),
  }));
  const dayTotals = days.map(({ minutes }) => minutes).filter((minutes) => minutes > 0);
  const minutesRange = { min: Math.min(...dayTotals), max: Math.max(...dayTotals) };
  const leadingWeekdays = WEEKDAYS.slice(0, getWeekday(getMonthStart(month)) - 1);

  return (
    <Card>
      <Row gap="xxs">
        <Column fill>
          <Text role="heading" variant="heading">
            {formatMonth(month)}
          </Text>
          <Text testID="month-summary" variant="caption" tone="muted">
            {joinDetails(
              formatDuration(sumBy(days, ({ minutes }) => minutes)),
              t('history.daysStudied', { count: dayTotals.length }),
            )}
          </Text>
        </Column>
        <PeriodStepper
          kind="plain"
          unit="month"
          hasNext={month < getMonth(today)}
          onStep={(offset) => onSelectMonth(addMonths(month, offset))}
        />
      </Row>
      <View style={styles.grid}>
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} variant="tinyBold" tone="muted" align="center" style={styles.cell}>
            {formatWeekday(weekday, 'weekdayNarrow')}
          </Text>
        ))}
        {leadingWeekdays.map((weekday) => (
          <View key={weekday} style={styles.cell} />
        ))}
        {days.map(({ day, minutes }) => (
          <CalendarDay
            key={day}
            day={day}
            minutes={minutes}
            minutesRange={minutesRange}
            isOutlined={day === (selectedDay ?? today)}
            onPress={day <= today ? onPressDay : undefined}
          />
        ))}
      </View>
      {bestStreak > 0 && (
        <Row gap="xs">
          <Icon icon={Flame} size={15} tone="warning" />
          <Text testID="best-streak" variant="label" tone="warning">
            {t('history.bestStreak', { count: bestStreak })}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xxs },
  cell: { width: CELL_WIDTH, paddingBottom: spacing.xs },
});
