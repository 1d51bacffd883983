import type { Activity } from '@tsumoru/schema';
import { MIN_TOUCH_SIZE, radii } from '@tsumoru/theme';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';
import { useTranslation } from '../i18n/TranslationProvider';
import { createThemedStyles, Icon, Touchable } from '../ui';
import { useStartTimer } from './useStartTimer';

export function PlayButton({ title, activity }: { title: string; activity: Activity }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const startTimer = useStartTimer();
  return (
    <Touchable
      aria-label={t('timer.startFor', { title })}
      onPress={() => startTimer(activity)}
      style={styles.target}
    >
      <View style={styles.circle}>
        <Icon icon={Play} size={14} tone="brand" isFilled />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, marginRight: -4, padding: 4 },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.brandTint,
  },
}));
