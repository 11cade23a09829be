import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '@/components/ui';
import { getModel } from '@/core/microphones/catalogue';
import type { Device } from '@/core/records';
import { useAddUnit, useOtherUnits } from '@/hooks/useDevices';
import { createDeviceFormSchema, getDeviceFormValues } from '@/lib/devices/device-form';
import { showToast } from '@/lib/toast';

import { DeviceFields } from './DeviceFields';

/** Saves another unit of the same model as device. Mount it to open it. */
export function AddUnitSheet({ device, onClose }: { device: Device; onClose(): void }) {
  const { t } = useTranslation();
  const otherUnits = useOtherUnits(device);
  const addMutation = useAddUnit(device);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createDeviceFormSchema([device, ...otherUnits])),
    defaultValues: getDeviceFormValues({ channelIndex: device.channelIndex }),
  });

  function closeAfterSave() {
    showToast({ message: t('devices.addUnit.added') });
    onClose();
  }

  return (
    <Sheet isOpen title={t('devices.addUnit.title')} isDirty={formState.isDirty} onClose={onClose}>
      <DeviceFields
        model={getModel(device)}
        control={control}
        serialNumberLabel={t('devices.addUnit.serialNumber')}
      />
      <Button
        label={t('devices.addUnit.confirm')}
        isBusy={addMutation.isPending}
        onPress={handleSubmit((details) =>
          addMutation.mutate(details, { onSuccess: closeAfterSave }),
        )}
      />
    </Sheet>
  );
}
