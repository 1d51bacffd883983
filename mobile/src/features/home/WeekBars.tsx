import { splitBySubject } from '@tsumoru/domain/analysis';
import { sumBy } from '@tsumoru/domain/collections';
import { listWeekDays } from '@tsumoru/domain/days';
import { getDayMinutes, listDayLogs } from '@tsumoru/domain/totals';
import type { Day } from '@tsumoru/schema';
import { spacing } from '@tsumoru/theme';
import { memo } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useSubjectLookup } from '../../components/useSubjectLookup';
import { formatDay, formatDuration } from '../../i18n/format';
import { useTranslation } from '../../i18n/TranslationProvider';
import { useAppState, useStateFields, useToday } from '../../store/StoreContext';
import { createThemedStyles, Text } from '../../ui';

const MAX_BAR_HEIGHT = 52;
const MIN_BAR_HEIGHT = 5;
/** The scale never drops below this, so ten minutes do not look like a full day. */
const MIN_SCALE_MINUTES = 60;

const SubjectBlocks = memo(function SubjectBlocks({ day }: { day: Day }) {
  const styles = useStyles();
  const getSubject = useSubjectLookup();
  const logs = useAppState(useShallow((state) => listDayLogs(state.logs, day)));
  return splitBySubject(useStateFields('subjects'), logs).map(({ subjectId, minutes }) => (
    <View
      key={subjectId}
      style={[styles.block, { flex: minutes, backgroundColor: getSubject(subjectId).color }]}
    />
  ));
});

const WeekdayLabel = memo(function WeekdayLabel({ day }: { day: Day }) {
  useTranslation();
  const isToday = day === useToday();
  return (
    <Text
      variant={isToday ? 'tinyBold' : 'tiny'}
      tone={isToday ? 'text' : 'muted'}
      align="center"
      maxFontSizeMultiplier={1}
    >
      {formatDay(day, 'weekdayNarrow')}
    </Text>
  );
});

/** A save can rescale every bar, so the parts that do not depend on the scale are memoized. */
const DayBar = memo(function DayBar({ day, heightRatio }: { day: Day; heightRatio: number }) {
  const styles = useStyles();
  const height = Math.max(MIN_BAR_HEIGHT, heightRatio * MAX_BAR_HEIGHT);
  return (
    <View style={styles.column}>
      <View style={[styles.bar, heightRatio === 0 && styles.emptyBar, { height }]}>
        <SubjectBlocks day={day} />
      </View>
      <WeekdayLabel day={day} />
    </View>
  );
});

export function WeekBars() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { logs, today } = useStateFields('logs', 'today');
  const days = listWeekDays(today).map((day) => ({ day, minutes: getDayMinutes(logs, day) }));
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...days.map(({ minutes }) => minutes));
  const total = formatDuration(sumBy(days, ({ minutes }) => minutes));

  return (
    <View accessible role="img" aria-label={t('home.weekSummary', { total })} style={styles.chart}>
      {days.map(({ day, minutes }) => (
        <DayBar key={day} day={day} heightRatio={minutes / scaleMinutes} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    maxWidth: 126,
    height: MAX_BAR_HEIGHT + 18,
  },
  column: { flex: 1, gap: spacing.xxs },
  bar: { flexDirection: 'column-reverse', gap: 1, marginHorizontal: spacing.xxs },
  emptyBar: { borderRadius: 3, backgroundColor: colors.well },
  block: { borderRadius: 3 },
}));
