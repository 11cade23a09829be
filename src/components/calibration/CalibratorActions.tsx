import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';

import { Button, EqualRow } from '@/components/ui';
import type { CalibrationRun } from '@/hooks/useCalibration';

interface CalibratorActionsProps {
  run: CalibrationRun;
  isUnplugged: boolean;
  isSaving: boolean;
  canSaveAsCheck: boolean;
  onStart(): unknown;
  onSave(): unknown;
}

export function CalibratorActions(props: CalibratorActionsProps) {
  const { run, isUnplugged, isSaving, canSaveAsCheck, onStart, onSave } = props;
  const { t } = useTranslation();
  const reading = run.attempt?.reading;
  const startProps = { isDisabled: isUnplugged || isSaving, onPress: onStart };
  const saveProps = { isBusy: isSaving, onPress: onSave };

  if (run.isRunning) {
    return <Button variant="secondary" label={t('common.cancel')} onPress={run.cancel} />;
  }
  if (!reading) return <Button icon={Play} label={t('calibration.start')} {...startProps} />;
  if (reading.passed) {
    return (
      <EqualRow>
        <Button variant="secondary" label={t('calibration.repeat')} {...startProps} />
        <Button label={t('common.save')} {...saveProps} />
      </EqualRow>
    );
  }
  return (
    <EqualRow>
      {canSaveAsCheck && (
        <Button variant="secondary" label={t('calibration.saveAsCheck')} {...saveProps} />
      )}
      <Button label={t('calibration.repeat')} {...startProps} />
    </EqualRow>
  );
}
