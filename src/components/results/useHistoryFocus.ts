import { useRef } from 'react';
import type { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { HistorySectionHandle } from './HistorySection';

/** Gives showOffset, which moves the time history to an offset and scrolls it into view. */
export function useHistoryFocus() {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const historyFrameRef = useRef<View>(null);
  const historyRef = useRef<HistorySectionHandle>(null);

  function showOffset(offsetS: number) {
    historyRef.current?.showOffset(offsetS);
    if (!contentRef.current) return;
    historyFrameRef.current?.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: top, animated: !isMotionReduced }),
    );
  }

  return { scrollRef, contentRef, historyFrameRef, historyRef, showOffset };
}
