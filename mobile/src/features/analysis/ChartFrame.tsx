import { applyOpacity, spacing } from '@tsumoru/theme';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { createThemedStyles, Text } from '../../ui';
import { AXIS_WIDTH } from './useChartLayout';

const LABEL_BOX_WIDTH = 60;

interface ChartColumn {
  key: string;
  label: string;
  /** The column's value in words, for screen readers. */
  description: string;
}

interface ChartFrameProps {
  columns: ChartColumn[];
  columnWidth: number;
  /** Labels are skipped so that those shown are at least this far apart. */
  minLabelDistance: number;
  selectedKey: string | undefined;
  onSelect: (key: string | undefined) => void;
  children: ReactNode;
}

/** Adds x-axis labels and a full-height touch target per column to a chart. */
export function ChartFrame({
  columns,
  columnWidth,
  minLabelDistance,
  selectedKey,
  onSelect,
  children,
}: ChartFrameProps) {
  const styles = useStyles();
  const labelInterval = Math.ceil(minLabelDistance / columnWidth);
  const hasLabel = (index: number) => (columns.length - 1 - index) % labelInterval === 0;

  return (
    <View style={styles.frame}>
      <View aria-hidden testID="chart" style={styles.chart}>
        {children}
      </View>
      <View style={styles.columns}>
        {columns.map(
          ({ key, label }, index) =>
            hasLabel(index) && (
              <Text
                key={key}
                aria-hidden
                variant="tiny"
                tone="muted"
                align="center"
                maxFontSizeMultiplier={1}
                style={[styles.label, { left: (index + 0.5) * columnWidth - LABEL_BOX_WIDTH / 2 }]}
              >
                {label}
              </Text>
            ),
        )}
        {columns.map(({ key, description }) => (
          <Pressable
            key={key}
            role="button"
            aria-label={description}
            onPress={() => onSelect(key === selectedKey ? undefined : key)}
            style={({ pressed }) => [
              styles.column,
              (pressed || key === selectedKey) && styles.selectedColumn,
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { paddingBottom: spacing.lg },
  chart: { pointerEvents: 'none' },
  columns: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: AXIS_WIDTH,
    right: 0,
    flexDirection: 'row',
  },
  column: { flex: 1, borderRadius: spacing.sm },
  selectedColumn: { backgroundColor: applyOpacity(colors.brand, 0.12) },
  label: { position: 'absolute', bottom: 0, width: LABEL_BOX_WIDTH },
}));
