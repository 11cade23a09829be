import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsWide } from '@/hooks/useIsWide';
import { spacing } from '@/theme';

const HALF_GAP = spacing.md / 2;

interface CardListProps<Item> {
  items: readonly Item[];
  getKey(item: Item): string;
  renderCard(item: Item): ReactElement;
  /** Scrolls with the cards. */
  header?: ReactNode;
  /** Shown when items is empty. */
  empty?: ReactElement;
  /** Room below the last card, for a floating button. */
  bottomClearance?: number;
}

/** A virtualised list of cards, in two columns on a tablet. Needs a Screen that does not scroll. */
export function CardList<Item>({
  items,
  getKey,
  renderCard,
  header,
  empty,
  bottomClearance = 0,
}: CardListProps<Item>) {
  const columnCount = useIsWide() ? 2 : 1;
  return (
    <FlashList
      key={columnCount}
      data={items}
      numColumns={columnCount}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={styles.cell}>{renderCard(item)}</View>}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={empty}
      // The default anchors the first visible card, which hides a card inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: spacing.lg - HALF_GAP,
        paddingBottom: spacing.sm + bottomClearance,
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: HALF_GAP, paddingBottom: spacing.sm },
  cell: { flexGrow: 1, paddingHorizontal: HALF_GAP, paddingBottom: spacing.md },
});
