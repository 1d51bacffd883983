import { compareText, groupBy } from '@tsumoru/domain/collections';
import { compareLogsNewestFirst, sumMinutes } from '@tsumoru/domain/totals';
import type { Day, StudyLog } from '@tsumoru/schema';
import { spacing } from '@tsumoru/theme';
import { memo, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration, formatRelativeDay } from '../i18n/format';
import { useTranslation } from '../i18n/TranslationProvider';
import { useToday } from '../store/StoreContext';
import { ListCardItem, ListScreen, SectionHeader, Text } from '../ui';
import { LogRow } from './LogRow';

/** Days are sorted and turned into list items a page at a time, as the student scrolls. */
const DAYS_PER_PAGE = 31;

type ListItem =
  | { type: 'day'; key: string; day: Day; minutes: number }
  | { type: 'log'; key: string; log: StudyLog; isFirst: boolean; isLast: boolean };

function createDayItems([day, logs]: [Day, StudyLog[]]): ListItem[] {
  const logItems = [...logs].sort(compareLogsNewestFirst).map((log, index): ListItem => ({
    type: 'log',
    key: log.id,
    log,
    isFirst: index === 0,
    isLast: index === logs.length - 1,
  }));
  return [{ type: 'day', key: day, day, minutes: sumMinutes(logs) }, ...logItems];
}

const DayHeader = memo(function DayHeader({ day, minutes }: { day: Day; minutes: number }) {
  useTranslation();
  return (
    <View testID={`day-${day}`} style={styles.dayHeader}>
      <SectionHeader title={formatRelativeDay(day, useToday())}>
        <Text variant="bodyBold">{formatDuration(minutes)}</Text>
      </SectionHeader>
    </View>
  );
});

function renderItem({ item }: { item: ListItem }) {
  if (item.type === 'day') return <DayHeader day={item.day} minutes={item.minutes} />;
  return (
    <ListCardItem isFirst={item.isFirst} isLast={item.isLast}>
      <LogRow log={item.log} />
    </ListCardItem>
  );
}

interface LogListScreenProps {
  logs: readonly StudyLog[];
  header: ReactNode;
  intro?: ReactElement;
  emptyState: ReactElement;
  footer?: ReactElement;
  /** The number of day headers and logs that fit on the screen below `intro`. */
  initialNumToRender?: number;
}

/** Lists `logs` by day, newest first, with a total for each day. */
export function LogListScreen({ logs, emptyState, footer, ...screenProps }: LogListScreenProps) {
  const [dayCount, setDayCount] = useState(DAYS_PER_PAGE);
  const days = useMemo(
    () => [...groupBy(logs, (log) => log.date)].sort(([left], [right]) => compareText(right, left)),
    [logs],
  );
  const items = useMemo(() => days.slice(0, dayCount).flatMap(createDayItems), [days, dayCount]);

  function showNextPage() {
    if (dayCount < days.length) setDayCount(dayCount + DAYS_PER_PAGE);
  }

  return (
    <ListScreen
      {...screenProps}
      data={items}
      renderItem={renderItem}
      onEndReached={showNextPage}
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  dayHeader: { paddingTop: spacing.md, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.lg },
});
