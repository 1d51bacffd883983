import type { TimerEvent } from '@tsumoru/domain/timer';
import type { TimerRun } from '@tsumoru/schema';
import { radii } from '@tsumoru/theme';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import { View } from 'react-native';
import { useTranslation } from '../../i18n/TranslationProvider';
import { dispatchTimerEvent } from '../../store/actions/timer';
import { createId } from '../../store/createId';
import { useAppStore } from '../../store/StoreContext';
import {
  createThemedStyles,
  Icon,
  Row,
  showToast,
  Text,
  Touchable,
  type IconComponent,
} from '../../ui';

interface ControlProps {
  label: string;
  icon: IconComponent;
  isPrimary?: boolean;
  onPress: () => void;
}

function Control({ label, icon, isPrimary, onPress }: ControlProps) {
  const styles = useStyles();
  return (
    <Touchable ignoresSecondTap onPress={onPress} style={styles.control}>
      <View style={[styles.circle, isPrimary && styles.primaryCircle]}>
        <Icon
          icon={icon}
          size={isPrimary ? 30 : 22}
          tone={isPrimary ? 'onBrand' : 'text'}
          isFilled
        />
      </View>
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

export function TimerControls({ run, onStopped }: { run: TimerRun; onStopped: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const store = useAppStore();
  const dispatch = (event: TimerEvent) => dispatchTimerEvent(store, event);

  function getPrimaryControl(): ControlProps {
    if (run.phase === 'ready') {
      const onPress = () => dispatch({ type: 'startRound', logId: createId() });
      return { label: t('timer.start'), icon: Play, onPress };
    }
    return run.isPaused
      ? { label: t('timer.resume'), icon: Play, onPress: () => dispatch({ type: 'resume' }) }
      : { label: t('timer.pause'), icon: Pause, onPress: () => dispatch({ type: 'pause' }) };
  }

  function stopRun() {
    dispatch({ type: 'stop' });
    const isTooShortToLog = run.phase === 'work' && store.getState().timer === null;
    if (isTooShortToLog) showToast({ kind: 'info', message: t('timer.tooShortToLog') });
    onStopped();
  }

  return (
    <Row justify="centered" gap="lg">
      <Control label={t('timer.stop')} icon={Square} onPress={stopRun} />
      <Control isPrimary {...getPrimaryControl()} />
      {run.mode === 'pomodoro' && run.phase !== 'ready' ? (
        <Control
          label={t('timer.skip')}
          icon={SkipForward}
          onPress={() => dispatch({ type: 'skip' })}
        />
      ) : (
        <View style={styles.control} />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  control: { flex: 1, maxWidth: 98, alignItems: 'center', gap: 6 },
  circle: {
    width: 60,
    height: 60,
    marginVertical: 10,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.well,
  },
  primaryCircle: { width: 80, height: 80, marginVertical: 0, backgroundColor: colors.brand },
}));
