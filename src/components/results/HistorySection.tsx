import { type Ref, useImperativeHandle } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { SampleHistoryState } from '@/components/charts/SampleHistoryState';
import { Section } from '@/components/ui';
import type { Measurement } from '@/core/records';
import { useChartViewport } from '@/hooks/useChartViewport';

import { HistoryCard } from './HistoryCard';

export interface HistorySectionHandle {
  showOffset(offsetS: number): void;
}

interface HistorySectionProps {
  measurement: Measurement;
  ref: Ref<HistorySectionHandle>;
  style?: StyleProp<ViewStyle>;
}

/** Owns the viewport, so that a gesture re-renders the chart and not the whole screen. */
export function HistorySection({ measurement, ref, style }: HistorySectionProps) {
  const { t } = useTranslation();
  const viewport = useChartViewport(measurement.spanS);
  useImperativeHandle(ref, () => ({ showOffset: viewport.showOffset }));
  return (
    <Section title={t('results.history.title')} style={style}>
      <SampleHistoryState measurement={measurement}>
        {(sampleHistory) => (
          <HistoryCard
            measurement={measurement}
            sampleHistory={sampleHistory}
            viewport={viewport}
          />
        )}
      </SampleHistoryState>
    </Section>
  );
}
