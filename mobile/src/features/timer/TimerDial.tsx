import { getLocalTime, MINUTE_MS } from '@tsumoru/domain/days';
import { getPhaseDurationMs, getPhaseEndsAt, isRunning } from '@tsumoru/domain/timer';
import { formatTimerClock } from '@tsumoru/domain/timerClock';
import type { TimerRun } from '@tsumoru/schema';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { i18n } from '../../i18n';
import { Text, useColors } from '../../ui';
import { getPhaseLabel } from './timerText';
import { useLiveTimer } from './useLiveTimer';

const MIN_SIZE = 180;
/** The height of everything else on the running timer's screen. */
const SURROUNDING_HEIGHT = 390;
const MIN_SIZE_FOR_LARGE_CLOCK = 240;
const MAX_SIZE = 292;
const STROKE_WIDTH = 14;
const STOPWATCH_LAP_MS = 60 * MINUTE_MS;

/** The remaining share of a phase; for a stopwatch, the elapsed share of the current hour. */
function getRingRatio(run: TimerRun): number {
  if (run.mode === 'stopwatch') return (run.phaseElapsedMs % STOPWATCH_LAP_MS) / STOPWATCH_LAP_MS;
  return 1 - run.phaseElapsedMs / getPhaseDurationMs(run);
}

function getCaption(run: TimerRun): string {
  if (run.mode === 'stopwatch')
    return i18n.t('timer.startedAt', { time: run.pendingLog?.startTime });
  if (!isRunning(run)) return i18n.t('timer.notCounting');
  const time = getLocalTime(getPhaseEndsAt(run));
  return i18n.t(run.phase === 'work' ? 'timer.breakAt' : 'timer.endsAt', { time });
}

function Ring({ size, color }: { size: number; color: string }) {
  const colors = useColors();
  const ratio = useLiveTimer(getRingRatio) ?? 0;
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };
  return (
    <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
      <Circle {...circleProps} stroke={colors.well} />
      <Circle
        {...circleProps}
        stroke={color}
        strokeLinecap="round"
        strokeDasharray={[circumference * ratio, circumference]}
        transform={`rotate(-90 ${center} ${center})`}
      />
    </Svg>
  );
}

function Clock({ isSmall }: { isSmall: boolean }) {
  const text = useLiveTimer(formatTimerClock) ?? '';
  const hasHours = text.length > '00:00'.length;
  return (
    <Text testID="timer-clock" role="timer" variant={hasHours || isSmall ? 'total' : 'clock'}>
      {text}
    </Text>
  );
}

export function TimerDial({ run, color }: { run: TimerRun; color: string }) {
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const size = Math.max(MIN_SIZE, Math.min(MAX_SIZE, width * 0.76, height - SURROUNDING_HEIGHT));
  return (
    <View style={[styles.dial, { width: size, height: size }]}>
      <Ring size={size} color={isRunning(run) ? color : colors.muted} />
      <Text variant="overline" tone="muted">
        {getPhaseLabel(run)}
      </Text>
      <Clock isSmall={size < MIN_SIZE_FOR_LARGE_CLOCK} />
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
        {getCaption(run)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center' },
});
