import { useNavigation } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow, ConfirmDialog } from '@/components/ui';
import { useRecorderState } from '@/hooks/useRecorder';
import { useDeleteAllData } from '@/hooks/useStoredData';
import { isRecorderBusy } from '@/lib/recording/recorder-state';
import { showToast } from '@/lib/toast';

export function DeleteAllRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletion = useDeleteAllData();
  const isMeasuring = useRecorderState(isRecorderBusy);
  const [isConfirming, setIsConfirming] = useState(false);

  function restartAtProjects() {
    navigation.dispatch(StackActions.popToTop());
    // Remounts the tabs, which drops what their screens hold, such as a search.
    navigation.dispatch(StackActions.replace('(tabs)'));
    showToast({ message: t('settings.deleteAll.done') });
  }

  return (
    <>
      <ActionRow
        icon={Trash}
        isDestructive
        label={t('settings.deleteAll.action')}
        disabledReason={isMeasuring ? t('common.stopMeasurementFirst') : undefined}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        icon={Trash}
        title={t('settings.deleteAll.title')}
        message={t('settings.deleteAll.message')}
        confirmLabel={t('settings.deleteAll.confirm')}
        isDestructive
        isBusy={deletion.isPending}
        onConfirm={() =>
          deletion.mutate(undefined, {
            onSuccess: restartAtProjects,
            onSettled: () => setIsConfirming(false),
          })
        }
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
