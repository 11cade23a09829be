import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, NavBar, Notice, Screen, TaskProgress } from '@/components/ui';
import { useRestoreBackup } from '@/hooks/useBackup';
import { getErrorMessage } from '@/lib/errors';
import { showToast } from '@/lib/toast';

import { BackupContents } from './BackupContents';

export function RestoreScreen() {
  const { t } = useTranslation();
  const { backup, openTask, restoreTask, chooseFile, startRestore } = useRestoreBackup(
    ({ name }) => {
      showToast({ message: t('backup.restore.done', { name }) });
      router.dismissTo('/');
    },
  );
  const error = openTask.error ?? restoreTask.error;

  function renderFooter() {
    if (restoreTask.isRunning) {
      return (
        <TaskProgress
          label={t('backup.restore.progress')}
          fraction={restoreTask.fraction}
          onCancel={restoreTask.cancel}
        />
      );
    }
    if (!backup) {
      return (
        <Button
          label={t('backup.restore.choose')}
          isBusy={openTask.isRunning}
          onPress={chooseFile}
        />
      );
    }
    return (
      <Button
        label={t(backup.isDuplicate ? 'backup.restore.confirmCopy' : 'backup.restore.confirm')}
        isDisabled={openTask.isRunning}
        onPress={() => startRestore(backup)}
      />
    );
  }

  return (
    <Screen header={<NavBar title={t('backup.restore.title')} />} footer={renderFooter()}>
      {error && (
        <Notice tone="danger" title={t('backup.restore.failed')} message={getErrorMessage(error)} />
      )}
      {backup ? (
        <>
          {backup.isDuplicate && (
            <Notice
              tone="warning"
              title={t('backup.restore.duplicateTitle')}
              message={t('backup.restore.duplicateMessage')}
            />
          )}
          <BackupContents
            records={backup.archive.records}
            sizeBytes={backup.archive.sizeBytes}
            footnote={t('backup.restore.explanation')}
          />
          <Button
            variant="link"
            label={t('backup.restore.chooseAnother')}
            isDisabled={restoreTask.isRunning}
            onPress={chooseFile}
          />
        </>
      ) : (
        <EmptyState
          icon={ArchiveRestore}
          title={t('backup.restore.emptyTitle')}
          message={t('backup.restore.emptyMessage')}
        />
      )}
    </Screen>
  );
}
