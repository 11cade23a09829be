import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  goBack,
  NavBar,
  Notice,
  Screen,
  Section,
  SplitView,
  useUnsavedChangesGuard,
} from '@/components/ui';
import type { DeviceStatus } from '@/core/microphones/device-status';
import type { CalibratorReading, Settings } from '@/core/records';
import { useCalibrationRun, useSaveReading } from '@/hooks/useCalibration';
import { useCalibratorForm } from '@/hooks/useCalibratorForm';
import { useIsUnplugged } from '@/hooks/useConnectedMicrophone';
import { useIsWide } from '@/hooks/useIsWide';
import { showToast } from '@/lib/toast';

import { CalibratorActions } from './CalibratorActions';
import { CalibratorIdentityFields, ToneFields } from './CalibratorFields';
import { ReadingCard } from './ReadingCard';
import { ReadingCriteria } from './ReadingCriteria';
import { ReadingNotice } from './ReadingNotice';

interface CalibratorScreenProps {
  status: DeviceStatus;
  settings: Settings;
  /** The calibration of the measurement that is being checked. */
  checkedCalibration?: CalibratorReading;
}

export function CalibratorScreen({ status, settings, checkedCalibration }: CalibratorScreenProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { device } = status;
  const isUnplugged = useIsUnplugged(device.id);
  const { control, handleSubmit } = useCalibratorForm(settings, checkedCalibration);
  const run = useCalibrationRun(device.id);
  const saveMutation = useSaveReading();
  const reading = run.attempt?.reading;
  const { discardDialog, allowLeave } = useUnsavedChangesGuard(reading?.passed === true);

  const isCheck = checkedCalibration !== undefined;
  const previous = checkedCalibration ?? status.calibration;
  const canSaveAsCheck = previous !== undefined && reading?.failure === 'offsetTooLarge';

  const startReading = handleSubmit(({ nominalDb, frequencyHz }) => {
    Keyboard.dismiss();
    run.start({ nominalDb, frequencyHz });
  });

  function leaveAfterSave() {
    showToast({ message: t(reading?.passed ? 'calibration.saved' : 'calibration.checkSaved') });
    allowLeave();
    goBack();
  }

  const saveReading = handleSubmit(({ calibratorModel, calibratorSerialNumber }) => {
    const calibrator = { calibratorModel, calibratorSerialNumber };
    if (reading) saveMutation.mutate({ reading, calibrator }, { onSuccess: leaveAfterSave });
  });

  const toneFields = (
    <ToneFields control={control} isEditable={!run.isRunning} onChange={run.reset} />
  );

  return (
    <Screen
      width="wide"
      header={<NavBar title={t(isCheck ? 'calibration.checkTitle' : 'calibration.title')} />}
      footer={
        <CalibratorActions
          run={run}
          isUnplugged={isUnplugged}
          isSaving={saveMutation.isPending}
          canSaveAsCheck={canSaveAsCheck}
          onStart={startReading}
          onSave={saveReading}
        />
      }
    >
      <ReadingNotice device={device} isUnplugged={isUnplugged} run={run} />
      <SplitView
        start={
          <>
            {!isWide && toneFields}
            <ReadingCard device={device} run={run} checkedCalibration={checkedCalibration} />
          </>
        }
        end={
          <>
            {isWide && toneFields}
            {run.attempt && (
              <ReadingCriteria attempt={run.attempt} previous={previous} isCheck={isCheck} />
            )}
            {canSaveAsCheck && (
              <Notice tone="neutral" message={t('calibration.reading.saveAsCheckHint')} />
            )}
            <Section title={t('calibration.fields.calibratorSection')}>
              <CalibratorIdentityFields control={control} />
            </Section>
          </>
        }
      />
      {discardDialog}
    </Screen>
  );
}
