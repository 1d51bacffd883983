import { spacing } from '@tsumoru/theme';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: 'start' | 'center' | 'end' | 'stretch' | 'baseline';
  /** Takes the free space of the parent. */
  fill?: boolean;
}

interface RowProps extends LayoutProps {
  justify?: 'spaceBetween' | 'centered';
  wrap?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wrap,
  fill,
  style,
  ...props
}: RowProps) {
  return (
    <View
      style={[
        styles.row,
        styles[align],
        justify && styles[justify],
        wrap && styles.wrap,
        fill && styles.fill,
        gapStyles[gap],
        style,
      ]}
      {...props}
    />
  );
}

export function Column({ gap, align, fill, style, ...props }: LayoutProps) {
  return (
    <View
      style={[align && styles[align], fill && styles.fill, gap && gapStyles[gap], style]}
      {...props}
    />
  );
}

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(spacing).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
  start: { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  end: { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
  baseline: { alignItems: 'baseline' },
  spaceBetween: { justifyContent: 'space-between' },
  centered: { justifyContent: 'center' },
});
