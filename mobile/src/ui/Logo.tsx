import { logoColors } from '@tsumoru/theme';
import { StyleSheet, View } from 'react-native';
import { MotionView, useMotionStyle } from './motion';

const BARS = [
  { color: logoColors.top, widthRatio: 0.27, delayMs: 360 },
  { color: logoColors.middle, widthRatio: 0.46, delayMs: 180 },
  { color: logoColors.bottom, widthRatio: 0.64, delayMs: 0 },
];

export function Logo({ size, isAnimated }: { size: number; isAnimated?: boolean }) {
  const dropMotion = useMotionStyle('drop');
  const barShape = { height: size * 0.15, borderRadius: size * 0.055 };
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 4, gap: size * 0.045 },
      ]}
    >
      {BARS.map(({ color, widthRatio, delayMs }) => (
        <MotionView
          key={color}
          style={[
            { ...barShape, width: size * widthRatio, backgroundColor: color },
            isAnimated && dropMotion && { ...dropMotion, animationDelay: delayMs },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: logoColors.background },
});
