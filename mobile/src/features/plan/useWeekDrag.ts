import type { Day, PlanItem } from '@tsumoru/schema';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWindowDimensions, type LayoutRectangle, type View } from 'react-native';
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

/** The key of the view that contains the week. Days register by date, and rows by item id. */
export const WEEK_VIEW_KEY = 'week';

/** Measured once, at the start of a drag. */
export interface LiftedItem {
  item: PlanItem;
  /** The row's position within the week view. */
  frame: { top: number; left: number; width: number };
  /** In window coordinates, like `dayTops`. */
  rowCenterY: number;
  dayTops: number[];
  scrollOffset: number;
}

export type WeekDrag = ReturnType<typeof useWeekDrag>;

export function useWeekDrag(days: Day[], scrollController: ScrollController) {
  const store = useAppStore();
  const { playHaptic } = useServices();
  const windowHeight = useWindowDimensions().height;
  const viewsRef = useRef(new Map<string, View>());
  const isGestureActiveRef = useRef(false);
  const [lifted, setLifted] = useState<LiftedItem>();
  const [hoveredDay, setHoveredDay] = useState<Day>();
  const fingerTranslation = useSharedValue(0);
  const scrollTranslation = useSharedValue(0);

  function registerView(key: string, view: View | null): void {
    if (view) viewsRef.current.set(key, view);
    else viewsRef.current.delete(key);
  }

  function measureView(key: string): Promise<LayoutRectangle> {
    return new Promise((resolve) =>
      viewsRef.current
        .get(key)
        ?.measureInWindow((x, y, width, height) => resolve({ x, y, width, height })),
    );
  }

  function findTargetDay({ rowCenterY, dayTops }: LiftedItem): Day | undefined {
    const centerY = rowCenterY + fingerTranslation.get() + scrollTranslation.get();
    const dayIndex = dayTops.findLastIndex((top) => top <= centerY);
    return days[Math.max(0, dayIndex)];
  }

  const updateDrag = useEffectEvent((current: LiftedItem) => {
    const translation = fingerTranslation.get();
    const windowY = current.rowCenterY + translation;
    const isAtEdge = translation < 0 ? windowY < EDGE_SIZE : windowY > windowHeight - EDGE_SIZE;
    if (isAtEdge) scrollController.scrollBy(Math.sign(translation) * EDGE_SCROLL_PER_FRAME);
    scrollTranslation.set(scrollController.getOffset() - current.scrollOffset);
    setHoveredDay(findTargetDay(current));
  });

  useEffect(() => {
    if (!lifted) return;
    const interval = setInterval(() => updateDrag(lifted), FRAME_MS);
    return () => clearInterval(interval);
  }, [lifted]);

  async function startDrag(item: PlanItem) {
    if (!requirePlus(store, 'drag')) return;
    isGestureActiveRef.current = true;
    const [week, row, ...dayFrames] = await Promise.all([
      measureView(WEEK_VIEW_KEY),
      measureView(item.id),
      ...days.map(measureView),
    ]);
    if (!isGestureActiveRef.current) return;
    playHaptic('press');
    scrollTranslation.set(0);
    setLifted({
      item,
      frame: { top: row.y - week.y, left: row.x - week.x, width: row.width },
      rowCenterY: row.y + row.height / 2,
      dayTops: dayFrames.map((frame) => frame.y),
      scrollOffset: scrollController.getOffset(),
    });
  }

  /** `isDropped` is false when the system cancelled the gesture. */
  function endDrag(isDropped: boolean) {
    isGestureActiveRef.current = false;
    setLifted(undefined);
    setHoveredDay(undefined);
    const targetDay = lifted && isDropped ? findTargetDay(lifted) : undefined;
    if (lifted && targetDay && targetDay !== lifted.item.date)
      moveWithUndo(store, lifted.item, targetDay);
  }

  return {
    lifted,
    hoveredDay,
    fingerTranslation,
    scrollTranslation,
    startDrag,
    endDrag,
    registerView,
  };
}
