import { useTranslation } from 'react-i18next';

import { CalibratorIdentityFields } from '@/components/calibration/CalibratorFields';
import { Button, FormDecimalField, Sheet } from '@/components/ui';
import type { Settings } from '@/core/records';
import { useCalibratorForm } from '@/hooks/useCalibratorForm';
import { useUpdateSettings } from '@/hooks/useSettings';

/** Mount it to open it. */
export function CalibratorSheet({ settings, onClose }: { settings: Settings; onClose(): void }) {
  const { t } = useTranslation();
  const updateMutation = useUpdateSettings();
  const { control, handleSubmit, formState } = useCalibratorForm(settings);
  const saveCalibrator = handleSubmit(({ nominalDb, calibratorModel, calibratorSerialNumber }) =>
    updateMutation.mutate(
      { calibratorLevelDb: nominalDb, calibratorModel, calibratorSerialNumber },
      { onSuccess: onClose },
    ),
  );

  return (
    <Sheet
      isOpen
      title={t('settings.calibrator.title')}
      isDirty={formState.isDirty}
      onClose={onClose}
    >
      <FormDecimalField
        control={control}
        name="nominalDb"
        label={t('calibration.fields.nominalLevel')}
        hint={t('settings.calibrator.levelHint')}
        unit={t('levels.decibelSymbol')}
      />
      <CalibratorIdentityFields control={control} />
      <Button label={t('common.save')} isBusy={updateMutation.isPending} onPress={saveCalibrator} />
    </Sheet>
  );
}
