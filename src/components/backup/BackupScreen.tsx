import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { Button, NavBar, Notice, Screen, TaskProgress } from '@/components/ui';
import { useShareBackup } from '@/hooks/useBackup';
import type { ProjectContents } from '@/lib/backup/project-contents';
import { getErrorMessage } from '@/lib/errors';

import { BackupContents } from './BackupContents';

export function BackupScreen({ contents }: { contents: ProjectContents }) {
  const { t } = useTranslation();
  const { records, sizeBytes, unreadableCount } = contents;
  const { task, startBackup } = useShareBackup(records.project.id);

  const footer = task.isRunning ? (
    <TaskProgress
      label={t('backup.create.progress')}
      fraction={task.fraction}
      onCancel={task.cancel}
    />
  ) : (
    <Button icon={Share} label={t('backup.create.share')} onPress={startBackup} />
  );

  return (
    <Screen header={<NavBar title={t('backup.create.title')} />} footer={footer}>
      {task.error && (
        <Notice
          tone="danger"
          title={t('backup.create.failed')}
          message={getErrorMessage(task.error)}
        />
      )}
      <BackupContents
        records={records}
        sizeBytes={sizeBytes}
        footnote={t('backup.create.explanation')}
      />
      {unreadableCount > 0 && (
        <Notice tone="warning" title={t('backup.create.unreadable', { count: unreadableCount })} />
      )}
    </Screen>
  );
}
