import { useNavigation } from '@react-navigation/native';
import { formatTimerClock } from '@tsumoru/domain/timerClock';
import type { TimerRun } from '@tsumoru/schema';
import { applyOpacity, radii } from '@tsumoru/theme';
import Coffee from 'lucide-react-native/icons/coffee';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import { memo } from 'react';
import { useTranslation } from '../../i18n/TranslationProvider';
import { useAppState } from '../../store/StoreContext';
import { createThemedStyles, Icon, Text, Touchable } from '../../ui';
import { getPhaseLabel } from './timerText';
import { useLiveTimer } from './useLiveTimer';

export const TIMER_BUTTON_SIZE = 66;

const PHASE_ICONS = { work: Timer, break: Coffee, ready: Play, stopped: NotebookPen };

function getRunIcon(run: TimerRun) {
  if (run.isConfirming) return NotebookPen;
  return run.isPaused ? Pause : PHASE_ICONS[run.phase];
}

function ButtonClock() {
  const { t } = useTranslation();
  const text = useLiveTimer((run) =>
    run.isConfirming ? t('timer.unsaved') : formatTimerClock(run),
  );
  return (
    <Text testID="tab-clock" variant="label" tone="onBrand" maxFontSizeMultiplier={1}>
      {text}
    </Text>
  );
}

export const TimerTabButton = memo(function TimerTabButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const run = useAppState((state) => state.timer);
  return (
    <Touchable
      ignoresSecondTap
      aria-label={t('timer.title')}
      accessibilityHint={run ? getPhaseLabel(run) : undefined}
      onPress={() => navigation.navigate('Timer')}
      style={styles.button}
    >
      <Icon icon={run ? getRunIcon(run) : Timer} size={run ? 18 : 28} tone="onBrand" />
      {run && <ButtonClock />}
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: TIMER_BUTTON_SIZE,
    height: TIMER_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
    boxShadow: `0 6px 16px ${applyOpacity(colors.brand, 0.35)}`,
  },
}));
