import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BackupScreen } from '@/components/backup/BackupScreen';
import { QueryScreen } from '@/components/ui';
import { useProjectContents } from '@/hooks/useBackup';

export default function BackupRoute() {
  const { t } = useTranslation();
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return (
    <QueryScreen
      query={useProjectContents(projectId)}
      title={t('backup.create.title')}
      notFoundTitle={t('common.notFound.project')}
    >
      {(contents) => <BackupScreen contents={contents} />}
    </QueryScreen>
  );
}
