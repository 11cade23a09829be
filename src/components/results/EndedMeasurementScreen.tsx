import { router, Stack } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, NavBar, QueryScreen, Screen } from '@/components/ui';
import { isInProgress, type Measurement } from '@/core/records';
import { useMeasurement } from '@/hooks/useRecords';

// From iOS 26 a rightward drag anywhere goes back, which would take drags from the chart.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

interface EndedMeasurementScreenProps {
  measurementId: string;
  title: string;
  children(measurement: Measurement): ReactNode;
}

/** Renders children for a measurement that has ended, and a whole screen for any other state. */
export function EndedMeasurementScreen({
  measurementId,
  title,
  children,
}: EndedMeasurementScreenProps) {
  const { t } = useTranslation();
  const query = useMeasurement(measurementId);
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <QueryScreen query={query} title={title} notFoundTitle={t('common.notFound.measurement')}>
        {(measurement) =>
          isInProgress(measurement) ? <InProgressScreen title={title} /> : children(measurement)
        }
      </QueryScreen>
    </>
  );
}

function InProgressScreen({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <Screen header={<NavBar title={title} />}>
      <EmptyState
        icon={AudioLines}
        title={t('results.inProgress.title')}
        message={t('results.inProgress.message')}
      >
        <Button label={t('results.inProgress.openLive')} onPress={() => router.replace('/live')} />
      </EmptyState>
    </Screen>
  );
}
