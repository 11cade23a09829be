import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EndedMeasurementScreen } from '@/components/results/EndedMeasurementScreen';
import { TimelineScreen } from '@/components/timeline/TimelineScreen';
import { QueryScreen } from '@/components/ui';
import { useMediaItems } from '@/hooks/useRecords';

export default function TimelineRoute() {
  const { t } = useTranslation();
  const { measurementId } = useLocalSearchParams<{ measurementId: string }>();
  const itemsQuery = useMediaItems(measurementId);
  const title = t('capture.timeline.title');
  return (
    <EndedMeasurementScreen measurementId={measurementId} title={title}>
      {(measurement) => (
        <QueryScreen query={itemsQuery} title={title}>
          {({ records }) => <TimelineScreen measurement={measurement} items={records} />}
        </QueryScreen>
      )}
    </EndedMeasurementScreen>
  );
}
