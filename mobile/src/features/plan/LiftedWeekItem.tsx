import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { LiftedItem, WeekDrag } from './useWeekDrag';
import { WeekItem } from './WeekItem';

/** A copy that follows the finger. Raising the row's own `zIndex` would cancel the touch on iOS. */
export function LiftedWeekItem({ lifted, drag }: { lifted: LiftedItem; drag: WeekDrag }) {
  const { fingerTranslation, scrollTranslation } = drag;
  const translationStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: fingerTranslation.get() + scrollTranslation.get() },
      { rotate: '-1.5deg' },
    ],
  }));
  return (
    <Animated.View
      aria-hidden
      testID="lifted-item"
      style={[styles.copy, lifted.frame, translationStyle]}
    >
      <WeekItem item={lifted.item} isLifted />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  copy: { position: 'absolute', pointerEvents: 'none' },
});
