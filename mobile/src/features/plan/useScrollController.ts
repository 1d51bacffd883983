import { useMemo, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

export interface ScrollController {
  getOffset(): number;
  scrollBy(distance: number): void;
}

/** Returns props for a scroll view, and a controller that a drag uses to scroll it. */
export function useScrollController() {
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);

  const controller = useMemo<ScrollController>(
    () => ({
      getOffset: () => offsetRef.current,
      scrollBy: (distance) =>
        scrollViewRef.current?.scrollTo({ y: offsetRef.current + distance, animated: false }),
    }),
    [],
  );

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    offsetRef.current = event.nativeEvent.contentOffset.y;
  }

  return [
    { ref: scrollViewRef, onScroll: handleScroll, scrollEventThrottle: 16 },
    controller,
  ] as const;
}
