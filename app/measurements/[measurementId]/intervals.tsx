import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IntervalsScreen } from '@/components/assessment/IntervalsScreen';
import { EndedMeasurementScreen } from '@/components/results/EndedMeasurementScreen';

export default function IntervalsRoute() {
  const { t } = useTranslation();
  const { measurementId } = useLocalSearchParams<{ measurementId: string }>();
  return (
    <EndedMeasurementScreen measurementId={measurementId} title={t('assessment.intervals.title')}>
      {(measurement) => <IntervalsScreen key={measurement.id} measurement={measurement} />}
    </EndedMeasurementScreen>
  );
}
