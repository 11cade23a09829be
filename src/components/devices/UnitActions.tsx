import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow, ConfirmDialog, ListGroup, ListRow } from '@/components/ui';
import type { Device } from '@/core/records';
import { useRemoveDevice } from '@/hooks/useDevices';
import { useMeasurementInProgress } from '@/hooks/useRecorder';

import { AddUnitSheet } from './AddUnitSheet';

/** Adds another unit of device's model, or removes device. */
export function UnitActions({ device, onRemoved }: { device: Device; onRemoved(): void }) {
  const { t } = useTranslation();
  const [openDialog, setOpenDialog] = useState<'add' | 'remove'>();
  const removal = useRemoveDevice(device.id);
  const isInUse = useMeasurementInProgress()?.deviceId === device.id;
  const closeDialog = () => setOpenDialog(undefined);

  return (
    <>
      <ListGroup>
        <ListRow
          icon={Plus}
          title={t('devices.addUnit.title')}
          subtitle={t('devices.addUnit.hint')}
          onPress={() => setOpenDialog('add')}
        />
        <ActionRow
          icon={Trash}
          isDestructive
          label={t('devices.remove.action')}
          disabledReason={isInUse ? t('common.stopMeasurementFirst') : undefined}
          onPress={() => setOpenDialog('remove')}
        />
      </ListGroup>
      {openDialog === 'add' && <AddUnitSheet device={device} onClose={closeDialog} />}
      <ConfirmDialog
        isOpen={openDialog === 'remove'}
        icon={Trash}
        title={t('devices.remove.title')}
        message={t('devices.remove.message')}
        confirmLabel={t('devices.remove.confirm')}
        isDestructive
        isBusy={removal.isPending}
        onConfirm={() =>
          removal.mutate(undefined, { onSuccess: onRemoved, onSettled: closeDialog })
        }
        onCancel={closeDialog}
      />
    </>
  );
}
