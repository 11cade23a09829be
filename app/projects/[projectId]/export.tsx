import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ExportEmptyScreen } from '@/components/export/ExportEmptyScreen';
import { ExportScreen } from '@/components/export/ExportScreen';
import { QueryScreen } from '@/components/ui';
import { useExportChoices } from '@/hooks/useExportChoices';

export default function ExportRoute() {
  const { t } = useTranslation();
  const { projectId, measurementId, templateId } = useLocalSearchParams<{
    projectId: string;
    measurementId?: string;
    templateId?: string;
  }>();
  const query = useExportChoices(projectId);

  return (
    <QueryScreen
      query={query}
      title={t('exporting.title')}
      notFoundTitle={t('common.notFound.project')}
    >
      {(choices) =>
        choices.measurements.length === 0 ? (
          <ExportEmptyScreen choices={choices} />
        ) : (
          <ExportScreen choices={choices} initial={{ measurementId, templateId }} />
        )
      }
    </QueryScreen>
  );
}
