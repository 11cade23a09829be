import { createContext, type ReactNode, type RefObject, useCallback, useRef } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

/** A text field reports itself when it gains focus, and null when it loses it. */
export const FocusedFieldContext = createContext<(field: View | null) => void>(() => {});

interface FieldScrollViewProps extends ScrollViewProps {
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** A scroll view that keeps the focused field, with its label and error, in view as it resizes. */
export function FieldScrollView({
  scrollRef: externalScrollRef,
  contentContainerStyle,
  children,
  ...props
}: FieldScrollViewProps) {
  const ownScrollRef = useRef<ScrollView>(null);
  const scrollRef = externalScrollRef ?? ownScrollRef;
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const viewportRef = useRef({ top: 0, height: 0 });

  const revealFocusedField = useCallback(() => {
    if (!contentRef.current) return;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = top + height + spacing.lg - viewport.height;
      const maxOffset = top - spacing.lg;
      // A field taller than the viewport shows its end, where typing happens.
      const offset = Math.max(Math.min(viewport.top, maxOffset), minOffset, 0);
      if (offset !== viewport.top) scrollRef.current?.scrollTo({ y: offset });
    });
  }, [scrollRef]);

  const setFocusedField = useCallback(
    (field: View | null) => {
      focusedFieldRef.current = field;
      revealFocusedField();
    },
    [revealFocusedField],
  );

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealFocusedField();
      }}
      contentContainerStyle={styles.grow}
      {...props}
    >
      <View ref={contentRef} collapsable={false} style={[styles.grow, contentContainerStyle]}>
        <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
