import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EndedMeasurementScreen } from '@/components/results/EndedMeasurementScreen';
import { ResultsScreen } from '@/components/results/ResultsScreen';

export default function ResultsRoute() {
  const { t } = useTranslation();
  const { measurementId } = useLocalSearchParams<{ measurementId: string }>();
  return (
    <EndedMeasurementScreen measurementId={measurementId} title={t('results.title')}>
      {(measurement) => <ResultsScreen key={measurement.id} measurement={measurement} />}
    </EndedMeasurementScreen>
  );
}
