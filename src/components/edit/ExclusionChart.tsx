import noop from 'lodash/noop';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChartTool } from '@/components/charts/chart-tool';
import { HistoryChart } from '@/components/charts/HistoryChart';
import { Card, Notice, Text } from '@/components/ui';
import type { Measurement } from '@/core/records';
import type { ChartViewport } from '@/hooks/useChartViewport';
import { useLaeqPreview } from '@/hooks/useMeasurementEdits';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { type SampleHistory, useVisibleHistory } from '@/hooks/useSampleHistory';

import { createExclusionTool, type RangeSelection } from './exclusion-tool';
import { LaeqPreview } from './LaeqPreview';
import { RangeHandles } from './RangeHandles';

export const EXCLUSION_ACTION = { type: 'editExclusions' } as const;

interface ExclusionChartProps {
  measurement: Measurement;
  sampleHistory: SampleHistory;
  viewport: ChartViewport;
  selection: RangeSelection;
  onChange(selection: RangeSelection): void;
}

export function ExclusionChart(props: ExclusionChartProps) {
  const { measurement, sampleHistory, viewport, selection, onChange } = props;
  const { t } = useTranslation();
  const { isAllowed, runGated } = usePremiumGate();
  const history = useVisibleHistory(measurement.id, sampleHistory, viewport);
  const { data: previewLaeq } = useLaeqPreview(measurement.id, sampleHistory.source);
  const { spanS } = measurement;
  const { ranges, selectedIndex } = selection;
  const { window } = viewport;
  const isLocked = !isAllowed(EXCLUSION_ACTION);

  const lockedTool: ChartTool = {
    tap: noop,
    startDrag() {
      runGated(EXCLUSION_ACTION, noop);
      return undefined;
    },
  };
  const preview = useMemo(() => previewLaeq?.(ranges), [previewLaeq, ranges]);
  const hasRanges = ranges.length > 0;

  return (
    <>
      <Card>
        <HistoryChart
          measurement={measurement}
          overview={sampleHistory.overview}
          history={history}
          viewport={viewport}
          tool={
            isLocked ? lockedTool : createExclusionTool({ ...selection, spanS, window, onChange })
          }
          excludedRanges={ranges}
          header={
            <>
              <LaeqPreview measurement={measurement} preview={preview} hasRanges={hasRanges} />
              <Text variant="caption" color="textMuted">
                {t(isLocked ? 'edit.ranges.lockedHint' : 'edit.ranges.hint')}
              </Text>
            </>
          }
          renderOverlay={(geometry) =>
            !isLocked &&
            selectedIndex !== undefined && (
              <RangeHandles range={ranges[selectedIndex]} window={window} geometry={geometry} />
            )
          }
        />
      </Card>
      {hasRanges && preview && preview.laeq === undefined && (
        <Notice tone="danger" message={t('edit.ranges.coversAll')} />
      )}
    </>
  );
}
