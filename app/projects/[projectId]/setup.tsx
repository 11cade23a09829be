import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SetupForm } from '@/components/setup/SetupForm';
import { QueryScreen } from '@/components/ui';
import { useSetupDefaults } from '@/hooks/useMeasurementSetup';

export default function SetupRoute() {
  const { t } = useTranslation();
  const { projectId, previousMeasurementId } = useLocalSearchParams<{
    projectId: string;
    previousMeasurementId?: string;
  }>();
  const query = useSetupDefaults(projectId, previousMeasurementId);

  return (
    <QueryScreen
      query={query}
      title={t('setup.title')}
      notFoundTitle={t('common.notFound.project')}
    >
      {(defaults) => <SetupForm projectId={projectId} defaults={defaults} />}
    </QueryScreen>
  );
}
