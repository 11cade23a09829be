import clamp from 'lodash/clamp';
import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { motion } from '@/theme';

// Below the distance at which the enclosing scroll view claims the touch.
const ACTIVATION_DISTANCE = 3;

export interface RowDragOptions {
  index: number;
  /** Differs from index while a drag displaces the row. */
  displayedIndex: number;
  rowCount: number;
  rowHeight: number;
  onDragOver(toIndex: number): void;
  /** Called with index when the drag is cancelled. */
  onMove(toIndex: number): void;
}

/** Positions one row of a reorderable list, and returns the gesture for its handle. */
export function useRowDrag(options: RowDragOptions) {
  const { index, displayedIndex, rowCount, rowHeight, onDragOver, onMove } = options;
  const [isDragging, setIsDragging] = useState(false);
  const top = useSharedValue(displayedIndex * rowHeight);
  const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateY: top.get() }] }));

  useEffect(() => {
    if (!isDragging) top.set(withSpring(displayedIndex * rowHeight, motion.spring));
  }, [top, isDragging, displayedIndex, rowHeight]);

  const getFractionalIndex = (translationY: number) =>
    clamp(index + translationY / rowHeight, 0, rowCount - 1);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => setIsDragging(true))
    .onUpdate(({ translationY }) => {
      const fractionalIndex = getFractionalIndex(translationY);
      const toIndex = Math.round(fractionalIndex);
      top.set(fractionalIndex * rowHeight);
      if (toIndex !== displayedIndex) onDragOver(toIndex);
    })
    .onEnd(({ translationY }, isCompleted) => {
      setIsDragging(false);
      onMove(isCompleted ? Math.round(getFractionalIndex(translationY)) : index);
    });

  return { pan, isDragging, positionStyle };
}
