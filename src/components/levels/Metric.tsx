import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Column, Row, Text } from '@/components/ui';
import type { LabelledLevel } from '@/core/format/level-symbols';
import { formatLevel } from '@/core/format/numbers';
import { getSpokenLevel } from '@/i18n/spoken-levels';
import { type ColorName, spacing } from '@/theme';

import { LevelSymbol } from './LevelSymbol';

const REFLOW_FONT_SCALE = 1.2;

interface MetricProps {
  label: string;
  value: string;
  color?: ColorName;
}

/** A caption above a figure. */
export function Metric({ label, value, color }: MetricProps) {
  return (
    <Column accessible aria-label={`${label}, ${value}`} gap="xxs">
      <Text variant="captionStrong" color="textMuted">
        {label}
      </Text>
      <Text variant="metric" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
    </Column>
  );
}

interface LevelMetricProps extends LabelledLevel {
  isLowerBound?: boolean;
  color?: ColorName;
  /** From 'hero' up, the unit is shown too. */
  size?: 'heading' | 'metric' | 'metricLarge' | 'hero' | 'display' | 'displayLarge';
}

/** A level symbol above its value. */
export function LevelMetric({
  subscript,
  levelDb,
  isLowerBound,
  color,
  size = 'metric',
}: LevelMetricProps) {
  const { t } = useTranslation();
  const isLarge = size !== 'heading' && size !== 'metric';
  const hasUnit = isLarge && size !== 'metricLarge';
  return (
    <Column accessible aria-label={getSpokenLevel(subscript, levelDb, isLowerBound)} gap="xxs">
      <View aria-hidden>
        <LevelSymbol subscript={subscript} variant={isLarge ? 'rowTitle' : 'captionStrong'} />
      </View>
      <Row align="baseline">
        <Text variant={size} color={color} numberOfLines={1} adjustsFontSizeToFit>
          {formatLevel(levelDb, isLowerBound)}
        </Text>
        {hasUnit && (
          <Text variant="heading" color="textMuted" style={styles.unit}>
            {t('levels.decibelSymbol')}
          </Text>
        )}
      </Row>
    </Column>
  );
}

interface MetricGridProps {
  columnCount?: number;
  children: ReactNode;
}

/** Equal columns of metrics; two columns under large text. */
export function MetricGrid({ columnCount = 4, children }: MetricGridProps) {
  const { fontScale } = useWindowDimensions();
  const width = `${100 / (fontScale > REFLOW_FONT_SCALE ? 2 : columnCount)}%` as const;
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { width }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { paddingRight: spacing.xs },
  unit: { flexShrink: 0, fontWeight: '500' },
});
