import type { PlanItem } from '@tsumoru/schema';
import { useRef } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { WeekDrag } from './useWeekDrag';
import { WeekItem } from './WeekItem';

/** A hold distinguishes dragging an item from scrolling the week. */
const HOLD_DURATION_MS = 250;

export function DraggableWeekItem({ item, drag }: { item: PlanItem; drag: WeekDrag }) {
  const { draggedId, fingerTranslation, scrollTranslation, startDrag, endDrag } = drag;
  const rowRef = useRef<View>(null);
  const isLifted = draggedId === item.id;

  function handleStart() {
    if (rowRef.current) void startDrag(item, rowRef.current);
  }

  function handleEnd(isDropped: boolean) {
    endDrag(item, isDropped);
  }

  const gesture = Gesture.Pan()
    .activateAfterLongPress(HOLD_DURATION_MS)
    // eslint-disable-next-line react-hooks/refs -- The callback runs on a gesture, not during render.
    .onStart(() => {
      fingerTranslation.set(0);
      scheduleOnRN(handleStart);
    })
    .onUpdate((event) => fingerTranslation.set(event.translationY))
    .onEnd((_event, isDropped) => scheduleOnRN(handleEnd, isDropped));

  const liftStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: isLifted ? fingerTranslation.get() + scrollTranslation.get() : 0 },
      { rotate: isLifted ? '-1.5deg' : '0deg' },
    ],
  }));

  return (
    <View ref={rowRef} collapsable={false} style={{ zIndex: isLifted ? 1 : 0 }}>
      <GestureDetector gesture={gesture}>
        <Animated.View style={liftStyle}>
          <WeekItem item={item} isLifted={isLifted} />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
