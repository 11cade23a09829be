import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '@/components/ui';
import { useMeasurementInProgress } from '@/hooks/useRecorder';

export function NewMeasurementButton({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const isMeasuring = useMeasurementInProgress() !== undefined;
  return (
    <>
      {isMeasuring && (
        <Text variant="caption" color="textMuted" align="center">
          {t('setup.inProgress')}
        </Text>
      )}
      <Button
        icon={Plus}
        label={t('projects.detail.newMeasurement')}
        isDisabled={isMeasuring}
        onPress={() => router.navigate(`/projects/${projectId}/setup`)}
      />
    </>
  );
}
