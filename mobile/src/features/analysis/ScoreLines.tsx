import type { Axis } from '@tsumoru/domain/axis';
import { groupBy } from '@tsumoru/domain/collections';
import type { ScorePoint } from '@tsumoru/domain/scoreTrends';
import { useState } from 'react';
import { LineChart, type DataSet } from 'react-native-gifted-charts';
import { formatDay, joinDetails } from '../../i18n/format';
import { Column, Text, useColors } from '../../ui';
import { ChartFrame } from './ChartFrame';
import { chooseLabelSide, type Plot, type Point } from './labelPlacement';
import { PLOT_HEIGHT, useChartLayout } from './useChartLayout';

const POINT_RADIUS = 4.5;
const VALUE_FONT_SIZE = 11;
const VALUE_SHIFTS = { above: -7, below: 20 };
/** The average glyph width at `VALUE_FONT_SIZE`, used to centre a value over its point. */
const VALUE_GLYPH_WIDTH = 5.8;

interface ScoreLinesProps {
  points: ScorePoint[];
  target: number | undefined;
  axis: Axis;
  getColor: (seriesKey: string) => string;
  formatValue: (value: number) => string;
}

export function ScoreLines({ points, target, axis, getColor, formatValue }: ScoreLinesProps) {
  const colors = useColors();
  const { plotWidth, columnWidth, chartProps } = useChartLayout(points.length, axis, String);
  const [selectedId, setSelectedId] = useState<string>();
  const selected = points.find((point) => point.resultId === selectedId);

  const getY = (value: number) => ((value - axis.min) * PLOT_HEIGHT) / (axis.max - axis.min);
  const getPosition = (point: ScorePoint): Point => ({
    x: (points.indexOf(point) + 0.5) * columnWidth,
    y: getY(point.value),
  });
  const pointsBySeries = groupBy(points, (point) => point.seriesKey);
  const seriesLines = [...pointsBySeries.values()].map((series) => series.map(getPosition));
  const targetLine =
    target === undefined ? [] : [0, plotWidth].map((x) => ({ x, y: getY(target) }));
  const plot: Plot = { height: PLOT_HEIGHT, lines: [...seriesLines, targetLine] };

  function createDataPoint(point: ScorePoint) {
    const text = formatValue(point.value);
    const textWidth = text.length * VALUE_GLYPH_WIDTH;
    return {
      value: point.value - axis.min,
      dataPointText: text,
      textShiftX: POINT_RADIUS - textWidth / 2,
      textShiftY: VALUE_SHIFTS[chooseLabelSide(getPosition(point), textWidth, plot)],
    };
  }

  // The chart interpolates a missing value, which carries a line past other organizers' columns.
  function createSeries(seriesKey: string): DataSet {
    const isMember = (point: ScorePoint) => point.seriesKey === seriesKey;
    return {
      data: points.map((point) =>
        isMember(point) ? createDataPoint(point) : { hideDataPoint: true },
      ),
      startIndex: points.findIndex(isMember),
      endIndex: points.findLastIndex(isMember),
      color: getColor(seriesKey),
      dataPointsColor: getColor(seriesKey),
    };
  }

  const columns = points.map(({ resultId, test, value }) => ({
    key: resultId,
    label: formatDay(test.date, 'monthDayCompact'),
    description: `${test.name}: ${formatValue(value)}`,
  }));

  return (
    <>
      <ChartFrame
        columns={columns}
        columnWidth={columnWidth}
        minLabelDistance={40}
        selectedKey={selectedId}
        onSelect={setSelectedId}
      >
        <LineChart
          // The chart caches per-series state at mount, so it is remounted for other series.
          key={points.map((point) => point.seriesKey).join('/')}
          {...chartProps}
          dataSet={[...pointsBySeries.keys()].map(createSeries)}
          extrapolateMissingValues={false}
          spacing={columnWidth}
          initialSpacing={columnWidth / 2}
          thickness={2.5}
          dataPointsRadius={POINT_RADIUS}
          textColor={colors.text}
          textFontSize={VALUE_FONT_SIZE}
          showReferenceLine1={target !== undefined}
          referenceLine1Position={(target ?? 0) - axis.min}
          referenceLine1Config={{
            type: 'dashed',
            color: colors.warning,
            thickness: 1.5,
            dashWidth: 4,
            dashGap: 4,
            width: plotWidth,
          }}
          referenceLinesOverChartContent={false}
        />
      </ChartFrame>
      {selected && (
        <Column testID="chart-selection">
          <Text variant="label">
            {joinDetails(selected.test.name, formatValue(selected.value))}
          </Text>
          <Text variant="caption" tone="muted">
            {joinDetails(formatDay(selected.test.date, 'yearMonthDay'), selected.test.organizer)}
          </Text>
        </Column>
      )}
    </>
  );
}
