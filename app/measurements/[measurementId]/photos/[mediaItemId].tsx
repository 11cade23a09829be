import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EndedMeasurementScreen } from '@/components/results/EndedMeasurementScreen';
import { PhotoScreen } from '@/components/timeline/PhotoScreen';
import { QueryScreen } from '@/components/ui';
import { useMediaItems } from '@/hooks/useRecords';
import { ThemeProvider } from '@/providers/ThemeProvider';

export default function PhotoRoute() {
  const { t } = useTranslation();
  const { measurementId, mediaItemId } = useLocalSearchParams<{
    measurementId: string;
    mediaItemId: string;
  }>();
  const itemsQuery = useMediaItems(measurementId);
  const title = t('capture.kinds.photo');
  return (
    <ThemeProvider scheme="dark">
      <EndedMeasurementScreen measurementId={measurementId} title={title}>
        {(measurement) => (
          <QueryScreen query={itemsQuery} title={title}>
            {({ records }) => (
              <PhotoScreen measurement={measurement} items={records} mediaItemId={mediaItemId} />
            )}
          </QueryScreen>
        )}
      </EndedMeasurementScreen>
    </ThemeProvider>
  );
}
