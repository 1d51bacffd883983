import type { DaySummary } from '@tsumoru/domain/analysis';
import { createMinutesAxis } from '@tsumoru/domain/axis';
import type { Day } from '@tsumoru/schema';
import { BarChart } from 'react-native-gifted-charts';
import { useSubjectLookup } from '../../components/useSubjectLookup';
import { formatDay, formatDuration, formatHours } from '../../i18n/format';
import { ChartFrame } from './ChartFrame';
import { AXIS_WIDTH, PLOT_HEIGHT, useChartLayout } from './useChartLayout';

const BAR_WIDTH_RATIO = 0.66;
const BLOCK_GAP = 1.5;
/** The chart requires at least one block in every bar. */
const EMPTY_BLOCKS = [{ value: 0, color: 'transparent' }];

interface DailyBarsProps {
  days: DaySummary[];
  selectedDay: Day | undefined;
  onSelectDay: (day: Day | undefined) => void;
}

export function DailyBars({ days, selectedDay, onSelectDay }: DailyBarsProps) {
  const getSubject = useSubjectLookup();
  const axis = createMinutesAxis(Math.max(...days.map((day) => day.minutes)));
  const { plotWidth, columnWidth, chartProps } = useChartLayout(days.length, axis, formatHours);
  const barWidth = columnWidth * BAR_WIDTH_RATIO;
  const barGap = columnWidth - barWidth;
  const isWeek = days.length === 7;

  const stackData = days.map(({ subjects }) => {
    const blocks = subjects.map(({ subjectId, minutes }) => ({
      value: minutes,
      color: getSubject(subjectId).color,
      borderRadius: barWidth / 5,
      // The gap is taken from the block's own height, so it must not erase a short block.
      marginBottom: Math.min(BLOCK_GAP, ((minutes / axis.max) * PLOT_HEIGHT) / 4),
    }));
    return { stacks: blocks.length > 0 ? blocks : EMPTY_BLOCKS };
  });

  const columns = days.map(({ day, minutes }) => ({
    key: day,
    label: formatDay(day, isWeek ? 'weekday' : 'monthDayCompact'),
    description: `${formatDay(day, 'weekdayMonthDay')}: ${formatDuration(minutes)}`,
  }));

  return (
    <ChartFrame
      columns={columns}
      columnWidth={columnWidth}
      minLabelDistance={isWeek ? 1 : 50}
      selectedKey={selectedDay}
      onSelect={onSelectDay}
    >
      <BarChart
        {...chartProps}
        stackData={stackData}
        barWidth={barWidth}
        spacing={barGap}
        // `initialSpacing` is applied by two nested views, so the axis is widened instead.
        initialSpacing={0}
        yAxisLabelWidth={AXIS_WIDTH + barGap / 2}
        rulesLength={plotWidth - barGap}
        xAxisLength={plotWidth - barGap}
        disablePress
      />
    </ChartFrame>
  );
}
