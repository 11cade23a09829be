import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CameraScreen } from '@/components/capture/CameraScreen';
import { QueryScreen } from '@/components/ui';
import { useMeasurement } from '@/hooks/useRecords';
import { ThemeProvider } from '@/providers/ThemeProvider';

export default function CameraRoute() {
  const { t } = useTranslation();
  const { measurementId } = useLocalSearchParams<{ measurementId: string }>();
  return (
    <ThemeProvider scheme="dark">
      <QueryScreen
        query={useMeasurement(measurementId)}
        title={t('capture.camera.title')}
        notFoundTitle={t('common.notFound.measurement')}
      >
        {(measurement) => <CameraScreen measurement={measurement} />}
      </QueryScreen>
    </ThemeProvider>
  );
}
