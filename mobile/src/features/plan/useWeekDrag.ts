import type { Day, PlanItem } from '@tsumoru/schema';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWindowDimensions, type View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { requirePlus } from '../../components/paywallStore';
import { useServices } from '../../services/ServicesContext';
import { useAppStore } from '../../store/StoreContext';
import { moveWithUndo } from './moveWithUndo';
import type { ScrollController } from './useScrollController';

const FRAME_MS = 16;
/** The distance from the window's top or bottom within which a drag scrolls the week. */
const EDGE_SIZE = 140;
const EDGE_SCROLL_PER_FRAME = 8;

/** Window coordinates at the start of a drag. */
interface DragOrigin {
  rowCenterY: number;
  dayTops: { day: Day; top: number }[];
  scrollOffset: number;
}

function measureView(view: View): Promise<{ top: number; height: number }> {
  return new Promise((resolve) =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, height })),
  );
}

export type WeekDrag = ReturnType<typeof useWeekDrag>;

export function useWeekDrag(scrollController: ScrollController) {
  const store = useAppStore();
  const { playHaptic } = useServices();
  const windowHeight = useWindowDimensions().height;
  const [dayViews] = useState(() => new Map<Day, View>());
  const originRef = useRef<DragOrigin>(undefined);
  const [draggedId, setDraggedId] = useState<string>();
  const [hoveredDay, setHoveredDay] = useState<Day>();
  const fingerTranslation = useSharedValue(0);
  const scrollTranslation = useSharedValue(0);

  function findTargetDay({ rowCenterY, dayTops }: DragOrigin): Day | undefined {
    const centerY = rowCenterY + fingerTranslation.get() + scrollTranslation.get();
    return (dayTops.findLast(({ top }) => top <= centerY) ?? dayTops[0])?.day;
  }

  const updateDrag = useEffectEvent(() => {
    const origin = originRef.current;
    if (!origin) return;
    const translation = fingerTranslation.get();
    const windowY = origin.rowCenterY + translation;
    if (translation < 0 && windowY < EDGE_SIZE) scrollController.scrollBy(-EDGE_SCROLL_PER_FRAME);
    if (translation > 0 && windowY > windowHeight - EDGE_SIZE)
      scrollController.scrollBy(EDGE_SCROLL_PER_FRAME);
    scrollTranslation.set(scrollController.getOffset() - origin.scrollOffset);
    setHoveredDay(findTargetDay(origin));
  });

  useEffect(() => {
    if (!draggedId) return;
    const interval = setInterval(() => updateDrag(), FRAME_MS);
    return () => clearInterval(interval);
  }, [draggedId]);

  async function startDrag(item: PlanItem, rowView: View) {
    originRef.current = undefined;
    if (!requirePlus(store, 'drag')) return;
    playHaptic('press');
    scrollTranslation.set(0);
    setDraggedId(item.id);
    const [row, dayTops] = await Promise.all([
      measureView(rowView),
      Promise.all(
        [...dayViews].map(async ([day, view]) => ({ day, top: (await measureView(view)).top })),
      ),
    ]);
    originRef.current = {
      rowCenterY: row.top + row.height / 2,
      dayTops: dayTops.sort((left, right) => left.top - right.top),
      scrollOffset: scrollController.getOffset(),
    };
  }

  /** `isDropped` is false when the system cancelled the gesture. */
  function endDrag(item: PlanItem, isDropped: boolean) {
    const targetDay = originRef.current && findTargetDay(originRef.current);
    setDraggedId(undefined);
    setHoveredDay(undefined);
    if (isDropped && targetDay && targetDay !== item.date) moveWithUndo(store, item, targetDay);
  }

  function registerDayView(day: Day, view: View | null) {
    if (view) dayViews.set(day, view);
    else dayViews.delete(day);
  }

  return {
    draggedId,
    hoveredDay,
    fingerTranslation,
    scrollTranslation,
    startDrag,
    endDrag,
    registerDayView,
  };
}
