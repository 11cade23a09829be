import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui';
import type { Interval } from '@/core/assessment';
import type { Measurement } from '@/core/records';
import { spacing } from '@/theme';

import { HeadingRow, IntervalTableRow } from './IntervalTableRows';

// On a narrower window, or with larger text, the time goes above the levels.
const MIN_SINGLE_LINE_WIDTH = 375;
const MAX_SINGLE_LINE_FONT_SCALE = 1.15;
const HEADING = 'heading';
const STICKY_INDICES = [0];

type TableItem = typeof HEADING | Interval;

interface IntervalTableProps {
  measurement: Measurement;
  intervals: readonly Interval[];
  /** Scrolls away above the table. */
  header?: ReactElement;
  /** Shown when intervals is empty. */
  empty: ReactElement;
}

function getItemKey(item: TableItem): string {
  return item === HEADING ? HEADING : String(item.startMs);
}

function getItemType(item: TableItem): string {
  return item === HEADING ? HEADING : 'interval';
}

/** A virtualised table whose column headings stay in view. A row is formatted when it is shown. */
export function IntervalTable({ measurement, intervals, header, empty }: IntervalTableProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width < MIN_SINGLE_LINE_WIDTH || fontScale > MAX_SINGLE_LINE_FONT_SCALE;
  const hasRows = intervals.length > 0;
  const items = useMemo<TableItem[]>(
    () => (hasRows ? [HEADING, ...intervals] : []),
    [hasRows, intervals],
  );
  const footnote = [
    t('assessment.intervals.footnote'),
    measurement.results?.isLowerBound && t('report.overview.lowerBound'),
  ];
  const getStartMs = (item: TableItem) =>
    item === HEADING ? Date.parse(measurement.startedAt) : item.startMs;

  return (
    <FlashList
      testID="interval-table"
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      stickyHeaderIndices={hasRows ? STICKY_INDICES : undefined}
      // The default would scroll to keep an interval in view when the length changes.
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item, index }) => (
        <View style={styles.gutter}>
          {item === HEADING ? (
            <HeadingRow isStacked={isStacked} />
          ) : (
            <IntervalTableRow
              interval={item}
              measurement={measurement}
              previousStartMs={getStartMs(items[index - 1])}
              isStacked={isStacked}
              isLast={index === items.length - 1}
            />
          )}
        </View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.gutter}
      ListEmptyComponent={<View style={styles.gutter}>{empty}</View>}
      ListFooterComponent={
        hasRows ? (
          <Text variant="caption" color="textMuted">
            {footnote.filter(Boolean).join(' ')}
          </Text>
        ) : null
      }
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.lg },
  footer: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm, paddingBottom: spacing.xl },
});
