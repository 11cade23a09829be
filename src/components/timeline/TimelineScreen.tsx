import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { MediaSheet } from '@/components/capture/MediaSheet';
import { HistorySection, type HistorySectionHandle } from '@/components/results/HistorySection';
import { Card, Column, Divider, ListRow, NavBar, Screen } from '@/components/ui';
import type { Measurement, MediaItem } from '@/core/records';
import { spacing } from '@/theme';

import { AddMediaButtons } from './AddMediaButtons';
import { TimelineRow } from './TimelineRow';

/** In a lower window a pinned chart would leave no room for the list. */
const PINNED_CHART_MIN_WINDOW_HEIGHT = 780;

interface TimelineScreenProps {
  measurement: Measurement;
  items: readonly MediaItem[];
}

/** Every item, in a virtualised list under or beside the time history. */
export function TimelineScreen({ measurement, items }: TimelineScreenProps) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const { width, height, fontScale } = useWindowDimensions();
  const listRef = useRef<FlashListRef<MediaItem>>(null);
  const historyRef = useRef<HistorySectionHandle>(null);
  const [editedItem, setEditedItem] = useState<MediaItem>();

  const isSideBySide = width > height;
  const isChartPinned = isSideBySide || height / fontScale >= PINNED_CHART_MIN_WINDOW_HEIGHT;
  const chart = <HistorySection ref={historyRef} measurement={measurement} />;

  function showOffset(offsetS: number) {
    historyRef.current?.showOffset(offsetS);
    if (!isChartPinned) listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced });
  }

  const list = (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={({ id }) => id}
      getItemType={({ type }) => type}
      renderItem={({ item }) => (
        <TimelineRow
          siteClock={measurement}
          item={item}
          onSelectOffset={showOffset}
          onEdit={setEditedItem}
        />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={isChartPinned ? null : <View style={styles.header}>{chart}</View>}
      ListEmptyComponent={<ListRow icon={ImageOff} title={t('capture.timeline.emptyTitle')} />}
      // The default anchors the first visible row, which hides a row inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.gutter}
    />
  );

  return (
    <Screen
      width="wide"
      isScrollable={false}
      header={<NavBar title={t('capture.timeline.title')} />}
      footer={<AddMediaButtons measurement={measurement} />}
    >
      {isChartPinned ? (
        <Column isFlexible gap="lg" style={[styles.panes, isSideBySide && styles.sideBySide]}>
          {isSideBySide ? <ScrollView style={styles.flexible}>{chart}</ScrollView> : chart}
          <Card isPadded={false} style={styles.flexible}>
            {list}
          </Card>
        </Column>
      ) : (
        list
      )}
      {editedItem && (
        <MediaSheet
          measurement={measurement}
          item={editedItem}
          onClose={() => setEditedItem(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  flexible: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  gutter: { paddingHorizontal: spacing.lg },
  header: { paddingBottom: spacing.sm },
});
