import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Column, Notice, Row } from '@/components/ui';
import { getSelectedLevels } from '@/core/format/level-symbols';
import type { Measurement } from '@/core/records';
import { useRecorderState } from '@/hooks/useRecorder';
import { spacing, type SpacingName } from '@/theme';

import { LevelBar } from './LevelBar';
import { LevelReadout } from './LevelReadout';
import { getLiveArrangement } from './live-arrangement';
import { LiveCharts } from './LiveCharts';
import { LiveControls } from './LiveControls';
import { RunningValues } from './RunningValues';
import { StatusPills } from './StatusPills';

/** Subscribes to no live value: each child selects the ones that it shows. */
export function LiveLayout({ measurement }: { measurement: Measurement }) {
  const { t } = useTranslation();
  const hasSaveFailed = useRecorderState(({ phase }) => phase === 'saveFailed');
  const { sideColumn, isCompact, readoutSize, valueSize, chartLayout, hasLevelBar } =
    getLiveArrangement(useWindowDimensions(), getSelectedLevels(measurement, undefined).length > 0);
  const gap = isCompact ? 'sm' : 'md';

  const readings = (
    <>
      <StatusPills deviceClass={measurement.deviceClass} isDense={isCompact} />
      <Column gap={gap} justify="space-evenly" style={sideColumn && styles.growing}>
        <Column gap={gap}>
          <LevelReadout measurement={measurement} size={readoutSize} />
          {hasLevelBar && <LevelBar fullScaleDb={measurement.device.fullScaleDb} />}
        </Column>
        <RunningValues weightings={measurement} size={valueSize} isCompact={isCompact} />
      </Column>
    </>
  );
  const charts = (
    <>
      {hasSaveFailed && (
        <Notice
          tone="danger"
          title={t('live.saveFailed.title')}
          message={t('live.saveFailed.message')}
        />
      )}
      {/* On a phone the notice needs the chart's space. */}
      {(!hasSaveFailed || chartLayout === 'stacked') && (
        <LiveCharts measurement={measurement} layout={chartLayout} />
      )}
    </>
  );

  // LiveControls keeps its position in the tree, so that a note being typed survives a rotation.
  return (
    <Row isFlexible align="stretch" gap="xl" style={styles.layout}>
      {sideColumn === 'readings' && (
        <Column isFlexible>
          <ScrollPane gap={gap}>{readings}</ScrollPane>
        </Column>
      )}
      <Column isFlexible gap={gap}>
        <ScrollPane gap={gap}>
          {sideColumn !== 'readings' && readings}
          {sideColumn !== 'charts' && charts}
        </ScrollPane>
        <LiveControls measurement={measurement} isCompact={isCompact} />
      </Column>
      {sideColumn === 'charts' && (
        <Column gap={gap} style={styles.chartColumn}>
          {charts}
        </Column>
      )}
    </Row>
  );
}

/** Fills its column, and scrolls only under the largest text sizes. */
function ScrollPane({ gap, children }: { gap: SpacingName; children: ReactNode }) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.growing, { gap: spacing[gap] }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  layout: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  growing: { flexGrow: 1 },
  chartColumn: { flex: 1.15 },
});
