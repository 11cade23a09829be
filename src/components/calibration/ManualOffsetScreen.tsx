import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeviceHeader } from '@/components/devices/DeviceHeader';
import {
  Button,
  Card,
  FormDecimalField,
  goBack,
  NavBar,
  Pill,
  Screen,
  Text,
  useUnsavedChangesGuard,
} from '@/components/ui';
import { formatPlainDecimal } from '@/core/format/numbers';
import type { DeviceStatus } from '@/core/microphones/device-status';
import type { Settings } from '@/core/records';
import { useSaveManualOffset } from '@/hooks/useCalibration';
import { manualOffsetFormSchemas } from '@/lib/calibration/calibration-forms';
import { showToast } from '@/lib/toast';

import { OffsetMeter } from './OffsetMeter';

interface ManualOffsetScreenProps {
  status: DeviceStatus;
  settings: Settings;
}

export function ManualOffsetScreen({ status, settings }: ManualOffsetScreenProps) {
  const { t } = useTranslation();
  const { device, calibration, isOffsetMissing } = status;
  const kind = device.kind === 'builtin' ? 'builtin' : 'other';
  const saveMutation = useSaveManualOffset(device.id);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(manualOffsetFormSchemas[kind]),
    defaultValues: { offsetDb: isOffsetMissing ? '' : String(calibration?.offsetDb ?? 0) },
  });
  const { discardDialog, allowLeave } = useUnsavedChangesGuard(formState.isDirty);

  function leaveAfterSave() {
    showToast({ message: t('calibration.manual.saved') });
    allowLeave();
    goBack();
  }

  function fillOffset(offsetDb: number) {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('offsetDb', formatPlainDecimal(offsetDb, 1), options);
  }

  const saveOffset = handleSubmit(({ offsetDb }) =>
    saveMutation.mutate(offsetDb, { onSuccess: leaveAfterSave }),
  );

  return (
    <Screen
      header={<NavBar title={t('calibration.manual.title')} />}
      footer={
        <Button label={t('common.save')} isBusy={saveMutation.isPending} onPress={saveOffset} />
      }
    >
      <Card>
        <DeviceHeader
          device={device}
          badge={<Pill tone="warning" label={t('calibration.manual.notTraceable')} />}
        />
        <Text color="textMuted">{t(`calibration.manual.${kind}Message`)}</Text>
      </Card>
      <FormDecimalField
        control={control}
        name="offsetDb"
        label={t('calibration.manual.offset')}
        hint={t(`calibration.manual.${kind}Hint`)}
        unit={t('levels.decibelSymbol')}
        isSigned={kind === 'builtin'}
        selectTextOnFocus
      />
      {kind === 'other' && (
        <OffsetMeter device={device} settings={settings} onMeasured={fillOffset} />
      )}
      {discardDialog}
    </Screen>
  );
}
