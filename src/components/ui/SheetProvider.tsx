import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useSheetStore = create(() => ({ presentedCount: 0 }));

function addToPresentedCount(change: number): void {
  useSheetStore.setState(({ presentedCount }) => ({ presentedCount: presentedCount + change }));
}

/** Returns true from a sheet's opening until the end of its closing animation. */
export function useIsSheetPresented(): boolean {
  return useSheetStore(({ presentedCount }) => presentedCount > 0);
}

/** Hosts every Sheet above children. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const isSheetPresented = useIsSheetPresented();
  return (
    <BottomSheetModalProvider>
      <View
        collapsable={false}
        // TalkBack ignores aria-modal.
        importantForAccessibility={isSheetPresented ? 'no-hide-descendants' : 'auto'}
        style={styles.content}
      >
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

/** Wraps a presented sheet and its backdrop. */
export function SheetContainer({ children }: { children?: ReactNode }) {
  useEffect(() => {
    addToPresentedCount(1);
    return () => addToPresentedCount(-1);
  }, []);

  return (
    <View aria-modal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  container: { pointerEvents: 'box-none' },
});
