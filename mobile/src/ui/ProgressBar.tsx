import { radii } from '@tsumoru/theme';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useMotionStyle } from './motion';
import { createThemedStyles } from './theme';

interface ProgressBarProps {
  /** Drawn left to right. Each `ratio` is a share of the track's width. */
  segments: { ratio: number; color: string }[];
  /** The position of a target marker, as a share of the track's width. */
  markerRatio?: number;
  height?: number;
}

function toPercent(ratio: number) {
  return `${Math.min(Math.max(ratio, 0), 1) * 100}%` as const;
}

/** Decorative: callers show the same figures as text beside it. */
export function ProgressBar({ segments, markerRatio, height = 8 }: ProgressBarProps) {
  const styles = useStyles();
  const growMotion = useMotionStyle('grow');
  return (
    <View aria-hidden style={[styles.track, { height }]}>
      {segments.map(({ ratio, color }, index) => (
        <Animated.View
          key={index}
          style={[styles.segment, { width: toPercent(ratio), backgroundColor: color }, growMotion]}
        />
      ))}
      {markerRatio !== undefined && (
        <View style={[styles.marker, { left: toPercent(markerRatio) }]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', gap: 2, borderRadius: radii.pill, backgroundColor: colors.well },
  segment: { flexShrink: 1, borderRadius: 4 },
  marker: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    width: 3,
    marginLeft: -2,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
}));
