import { getDayOfMonth } from '@tsumoru/domain/days';
import type { Day, NumberRange } from '@tsumoru/schema';
import { MIN_TOUCH_SIZE, radii, spacing } from '@tsumoru/theme';
import { View } from 'react-native';
import { formatDay, formatDuration } from '../../i18n/format';
import { createThemedStyles, Text, Touchable } from '../../ui';

/** Slightly under one seventh, so rounding cannot wrap a week onto a second line. */
export const CELL_WIDTH = '14.28%';

interface CalendarDayProps {
  day: Day;
  minutes: number;
  /** The shortest and longest studied days of the month, which set the scale of the shading. */
  minutesRange: NumberRange;
  isOutlined: boolean;
  onPress?: (day: Day) => void;
}

function getShade(minutes: number, { min, max }: NumberRange) {
  if (minutes === 0) return 'none';
  const third = (max - min) / 3;
  if (minutes >= max - third) return 'high';
  return minutes >= min + third ? 'medium' : 'low';
}

const TEXT_TONES = { none: 'muted', low: 'text', medium: 'text', high: 'onBrand' } as const;

export function CalendarDay({ day, minutes, minutesRange, isOutlined, onPress }: CalendarDayProps) {
  const styles = useStyles();
  const shade = getShade(minutes, minutesRange);
  const tile = (
    <View style={[styles.tile, styles[shade], isOutlined && styles.outlined]}>
      <Text
        variant={minutes > 0 ? 'label' : 'caption'}
        tone={TEXT_TONES[shade]}
        maxFontSizeMultiplier={1.4}
      >
        {getDayOfMonth(day)}
      </Text>
    </View>
  );
  if (!onPress) return <View style={styles.cell}>{tile}</View>;

  return (
    <Touchable
      aria-label={`${formatDay(day, 'monthDay')}, ${formatDuration(minutes)}`}
      onPress={() => onPress(day)}
      style={styles.cell}
    >
      {tile}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { width: CELL_WIDTH, height: MIN_TOUCH_SIZE, padding: spacing.xxs },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
  none: {},
  low: { backgroundColor: colors.heatLow },
  medium: { backgroundColor: colors.heatMedium },
  high: { backgroundColor: colors.brand },
  outlined: { borderWidth: 2, borderColor: colors.text },
}));
