import { radii } from '@tsumoru/theme';
import { memo } from 'react';
import { View } from 'react-native';
import { MotionView, useMotionStyle } from './motion';
import { createThemedStyles } from './theme';

interface SegmentProps {
  /** A share of the track's width. */
  ratio: number;
  color: string;
}

interface ProgressBarProps {
  /** Drawn left to right. */
  segments: SegmentProps[];
  /** The position of a target marker, as a share of the track's width. */
  markerRatio?: number;
  height?: number;
}

function toPercent(ratio: number) {
  return `${Math.min(Math.max(ratio, 0), 1) * 100}%` as const;
}

const Segment = memo(function Segment({ ratio, color }: SegmentProps) {
  const styles = useStyles();
  const growMotion = useMotionStyle('grow');
  return (
    <MotionView
      style={[styles.segment, { width: toPercent(ratio), backgroundColor: color }, growMotion]}
    />
  );
});

/** Decorative: callers show the same figures as text beside it. */
export function ProgressBar({ segments, markerRatio, height = 8 }: ProgressBarProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.track, { height }]}>
      {segments.map((segment, index) => (
        <Segment key={index} {...segment} />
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
