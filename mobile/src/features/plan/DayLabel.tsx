import { getDayOfMonth } from '@tsumoru/domain/days';
import type { Day } from '@tsumoru/schema';
import { MIN_TOUCH_SIZE, radii } from '@tsumoru/theme';
import { View } from 'react-native';
import { formatDay } from '../../i18n/format';
import { createThemedStyles, Text } from '../../ui';

export function DayLabel({ day, emphasis }: { day: Day; emphasis: 'none' | 'tinted' | 'filled' }) {
  const styles = useStyles();
  const isFilled = emphasis === 'filled';
  return (
    <View style={[styles.label, styles[emphasis]]}>
      <Text variant="tiny" tone={isFilled ? 'onBrand' : 'muted'} maxFontSizeMultiplier={1.3}>
        {formatDay(day, 'weekday')}
      </Text>
      <Text variant="bodyBold" tone={isFilled ? 'onBrand' : 'text'} maxFontSizeMultiplier={1.3}>
        {getDayOfMonth(day)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radii.tile,
  },
  none: {},
  tinted: { backgroundColor: colors.brandTint },
  filled: { backgroundColor: colors.brand },
}));
