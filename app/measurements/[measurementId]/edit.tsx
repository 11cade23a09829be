import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EditScreen } from '@/components/edit/EditScreen';
import { EndedMeasurementScreen } from '@/components/results/EndedMeasurementScreen';
import { QueryScreen } from '@/components/ui';
import { useSettings } from '@/hooks/useSettings';

export default function EditMeasurementRoute() {
  const { t } = useTranslation();
  const { measurementId } = useLocalSearchParams<{ measurementId: string }>();
  const settingsQuery = useSettings();
  return (
    <EndedMeasurementScreen measurementId={measurementId} title={t('edit.title')}>
      {(measurement) => (
        <QueryScreen query={settingsQuery} title={t('edit.title')}>
          {({ units }) => (
            <EditScreen key={measurement.id} measurement={measurement} units={units} />
          )}
        </QueryScreen>
      )}
    </EndedMeasurementScreen>
  );
}
