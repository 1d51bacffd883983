import type { PlanItem } from '@tsumoru/schema';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { WeekDrag } from './useWeekDrag';
import { WeekItem } from './WeekItem';

/** A hold distinguishes dragging an item from scrolling the week. */
const HOLD_DURATION_MS = 250;

export function DraggableWeekItem({ item, drag }: { item: PlanItem; drag: WeekDrag }) {
  const { lifted, fingerTranslation, startDrag, endDrag, registerView } = drag;
  const handleStart = () => void startDrag(item);

  const gesture = Gesture.Pan()
    .activateAfterLongPress(HOLD_DURATION_MS)
    .onStart(() => {
      fingerTranslation.set(0);
      scheduleOnRN(handleStart);
    })
    .onUpdate((event) => fingerTranslation.set(event.translationY))
    .onEnd((_event, isDropped) => scheduleOnRN(endDrag, isDropped));

  return (
    <View ref={(view) => registerView(item.id, view)} collapsable={false}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={lifted?.item.id === item.id && styles.source}>
          <WeekItem item={item} />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  source: { opacity: 0.3 },
});
