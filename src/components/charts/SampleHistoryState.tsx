import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Notice, Skeleton } from '@/components/ui';
import type { Measurement } from '@/core/records';
import { type SampleHistory, useSampleHistory } from '@/hooks/useSampleHistory';

import { HISTORY_HEIGHT } from './HistoryChart';
import { SampleErrorNotice } from './SampleErrorNotice';

interface SampleHistoryStateProps {
  measurement: Measurement;
  children(sampleHistory: SampleHistory): ReactNode;
}

/** Renders children once the sample file is open, or says in their place why it is not. */
export function SampleHistoryState({ measurement, children }: SampleHistoryStateProps) {
  const { t } = useTranslation();
  const { data, error, refetch } = useSampleHistory(measurement);

  if (error) {
    const title = t('charts.history.unavailable');
    return <SampleErrorNotice title={title} error={error} onRetry={refetch} />;
  }
  if (!data) {
    return (
      <Card>
        <Skeleton height={20} width="50%" />
        <View accessible role="progressbar" aria-label={t('charts.history.loading')}>
          <Skeleton height={HISTORY_HEIGHT} />
        </View>
        <Skeleton height={16} width="35%" />
      </Card>
    );
  }
  if (measurement.spanS === 0) {
    return <Notice tone="neutral" message={t('charts.history.noSamples')} />;
  }
  return children(data);
}
