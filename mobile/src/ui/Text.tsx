import { typography, type Colors } from '@tsumoru/theme';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { createThemedStyles } from './theme';

/** The system's text size may enlarge text up to this size; larger text stays as designed. */
const MAX_SCALED_FONT_SIZE = 30;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: keyof Colors;
  align?: 'center' | 'right';
  /** Takes the free space of a row. */
  fill?: boolean;
}

export function Text({ variant = 'body', tone = 'text', align, fill, style, ...props }: TextProps) {
  const toneStyles = useToneStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={Math.max(1, MAX_SCALED_FONT_SIZE / typography[variant].fontSize)}
      style={[
        styles.base,
        variantStyles[variant],
        align && styles[align],
        fill && styles.fill,
        toneStyles[tone],
        style,
      ]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(typography);

const useToneStyles = createThemedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, { color }])),
);

const styles = StyleSheet.create({
  base: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  fill: { flex: 1, minWidth: 0 },
});
