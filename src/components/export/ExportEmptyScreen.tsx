import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, NavBar, Screen } from '@/components/ui';
import type { ExportChoices } from '@/lib/export/export-choices';

export function ExportEmptyScreen({ choices }: { choices: ExportChoices }) {
  const { t } = useTranslation();
  const { project, hasMeasurementInProgress } = choices;
  return (
    <Screen header={<NavBar title={t('exporting.title')} />} isScrollable={false}>
      <EmptyState
        icon={FileText}
        title={t('exporting.empty.title')}
        message={t(
          hasMeasurementInProgress
            ? 'exporting.measurements.inProgress'
            : 'exporting.empty.message',
        )}
      >
        {!hasMeasurementInProgress && (
          <Button
            label={t('exporting.empty.action')}
            onPress={() => router.replace(`/projects/${project.id}/setup`)}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
