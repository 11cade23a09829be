import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SourceScreen } from '@/components/assessment/SourceScreen';
import { EndedMeasurementScreen } from '@/components/results/EndedMeasurementScreen';

export default function SourceAssessmentRoute() {
  const { t } = useTranslation();
  const { measurementId } = useLocalSearchParams<{ measurementId: string }>();
  return (
    <EndedMeasurementScreen measurementId={measurementId} title={t('assessment.source.title')}>
      {(measurement) => <SourceScreen key={measurement.id} measurement={measurement} />}
    </EndedMeasurementScreen>
  );
}
