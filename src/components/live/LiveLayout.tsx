import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Column, Row } from '@/components/ui';
import { getSelectedLevels } from '@/core/format/level-symbols';
import type { Measurement } from '@/core/records';
import { useIsWide } from '@/hooks/useIsWide';
import { spacing } from '@/theme';

import { LevelBar } from './LevelBar';
import { LevelReadout } from './LevelReadout';
import { LiveCharts } from './LiveCharts';
import { LiveControls } from './LiveControls';
import { RunningValues } from './RunningValues';
import { StatusPills } from './StatusPills';

const COMPACT_WINDOW_HEIGHT = 700;
const CHART_TABS_WINDOW_HEIGHT = 810;
const METRIC_ROW_HEIGHT = 60;
// In a narrower window three pills would wrap and push the graph out of view.
const MIN_CLASS_BADGE_WIDTH = 360;

/** Subscribes to no live value: each child selects the ones that it shows. */
export function LiveLayout({ measurement }: { measurement: Measurement }) {
  const { width, height } = useWindowDimensions();
  const isWide = useIsWide();
  const isCompact = height < COMPACT_WINDOW_HEIGHT;
  const hasChartColumn = isWide && width > height;
  const gap = isCompact ? 'sm' : isWide ? 'lg' : 'md';
  const hasSelectedLevels = getSelectedLevels(measurement, undefined).length > 0;
  const hasRoomForTabs =
    height - (hasSelectedLevels ? METRIC_ROW_HEIGHT : 0) >= CHART_TABS_WINDOW_HEIGHT;
  const chartLayout = isWide && !isCompact ? 'stacked' : hasRoomForTabs ? 'tabs' : 'compact';
  const charts = <LiveCharts measurement={measurement} layout={chartLayout} />;

  return (
    <Row isFlexible align="stretch" gap="xl" style={styles.layout}>
      <Column isFlexible gap={gap}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.readings, { gap: spacing[gap] }]}
        >
          <StatusPills
            deviceClass={width >= MIN_CLASS_BADGE_WIDTH ? measurement.deviceClass : undefined}
          />
          <Column gap={gap} justify="center" style={hasChartColumn && styles.readings}>
            <LevelReadout
              measurement={measurement}
              size={isCompact ? 'hero' : isWide ? 'displayLarge' : 'display'}
            />
            <LevelBar fullScaleDb={measurement.device.fullScaleDb} />
            <RunningValues weightings={measurement} isCompact={isCompact} />
          </Column>
          {!hasChartColumn && charts}
        </ScrollView>
        <LiveControls measurement={measurement} isCompact={isCompact} />
      </Column>
      {hasChartColumn && <Column style={styles.chartColumn}>{charts}</Column>}
    </Row>
  );
}

const styles = StyleSheet.create({
  layout: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  readings: { flexGrow: 1 },
  chartColumn: { flex: 1.3 },
});
