import type { Axis } from '@tsumoru/domain/axis';
import { spacing, typography } from '@tsumoru/theme';
import { useWindowDimensions } from 'react-native';
import { useColors } from '../../ui';

export const AXIS_WIDTH = 32;
export const PLOT_HEIGHT = 130;
/** The screen's gutter plus the card's padding and border, on one side. */
const CARD_INSET = spacing.lg * 2 + 1;

/** Chart values must be given relative to `axis.min`. */
export function useChartLayout(
  columnCount: number,
  axis: Axis,
  formatTick: (value: number) => string,
) {
  const colors = useColors();
  const plotWidth = useWindowDimensions().width - CARD_INSET * 2 - AXIS_WIDTH;
  const ticks = Array.from(
    { length: axis.sectionCount + 1 },
    (_, index) => axis.min + index * axis.step,
  );
  return {
    plotWidth,
    columnWidth: plotWidth / columnCount,
    chartProps: {
      width: plotWidth,
      height: PLOT_HEIGHT,
      maxValue: axis.max - axis.min,
      noOfSections: axis.sectionCount,
      yAxisLabelTexts: ticks.map(formatTick),
      yAxisLabelWidth: AXIS_WIDTH,
      yAxisTextStyle: { fontSize: typography.tiny.fontSize, color: colors.muted },
      yAxisThickness: 0,
      xAxisColor: colors.line,
      xAxisLength: plotWidth,
      xAxisLabelsHeight: 0,
      rulesColor: colors.line,
      rulesType: 'solid',
      rulesLength: plotWidth,
      endSpacing: 0,
      disableScroll: true,
      allowFontScaling: false,
    },
  };
}
