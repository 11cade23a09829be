import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CalibrationHistory } from '@/components/calibration/CalibrationHistory';
import {
  Button,
  goBack,
  NavBar,
  Notice,
  Screen,
  SplitView,
  useUnsavedChangesGuard,
} from '@/components/ui';
import { getModel } from '@/core/microphones/catalogue';
import type { DeviceStatus } from '@/core/microphones/device-status';
import { useOtherUnits, useUpdateDeviceDetails } from '@/hooks/useDevices';
import { createDeviceFormSchema, getDeviceFormValues } from '@/lib/devices/device-form';
import { showToast } from '@/lib/toast';

import { DeviceFields } from './DeviceFields';
import { DeviceSummaryCard } from './DeviceSummaryCard';
import { UnitActions } from './UnitActions';

export function ExternalDeviceScreen({ status }: { status: DeviceStatus }) {
  const { t } = useTranslation();
  const { device, calibration } = status;
  const otherUnits = useOtherUnits(device);
  const saveMutation = useUpdateDeviceDetails(device.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createDeviceFormSchema(otherUnits)),
    defaultValues: getDeviceFormValues(device),
  });
  const { isDirty } = formState;
  const { discardDialog, allowLeave } = useUnsavedChangesGuard(isDirty);

  function leaveScreen() {
    allowLeave();
    goBack();
  }

  function leaveAfterSave() {
    showToast({ message: t('devices.detail.saved') });
    leaveScreen();
  }

  return (
    <Screen
      width="wide"
      header={<NavBar title={t('devices.detail.title')} />}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={!isDirty}
          isBusy={saveMutation.isPending}
          onPress={handleSubmit((details) =>
            saveMutation.mutate(details, { onSuccess: leaveAfterSave }),
          )}
        />
      }
    >
      <SplitView
        start={
          <>
            <DeviceSummaryCard status={status} />
            {calibration && (
              <Notice
                tone={isDirty ? 'warning' : 'neutral'}
                message={t(
                  `devices.detail.ends${calibration.traceable ? 'Calibration' : 'Offset'}`,
                )}
              />
            )}
            <DeviceFields model={getModel(device)} control={control} />
          </>
        }
        end={
          <>
            <CalibrationHistory deviceId={device.id} />
            <UnitActions device={device} onRemoved={leaveScreen} />
          </>
        }
      />
      {discardDialog}
    </Screen>
  );
}
