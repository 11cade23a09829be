import Crosshair from 'lucide-react-native/icons/crosshair';
import { useTranslation } from 'react-i18next';

import { Button, Column, Notice, ProgressBar, Text } from '@/components/ui';
import { isValidReading } from '@/core/calibration/post-calibration';
import type { Device, Settings } from '@/core/records';
import { useCalibrationRun } from '@/hooks/useCalibration';
import { useIsUnplugged } from '@/hooks/useConnectedMicrophone';
import { DEFAULT_FREQUENCY_HZ } from '@/lib/calibration/calibration-forms';
import { describeTone } from '@/lib/calibration/calibration-text';
import type { CalibrationOutcome } from '@/lib/calibration/run-calibration';

import { ReadingNotice } from './ReadingNotice';

interface OffsetMeterProps {
  device: Device;
  settings: Settings;
  onMeasured(offsetDb: number): void;
}

/** Finds the offset of an input of unknown sensitivity with a calibrator. */
export function OffsetMeter({ device, settings, onMeasured }: OffsetMeterProps) {
  const { t } = useTranslation();
  const isUnplugged = useIsUnplugged(device.id);
  const run = useCalibrationRun(device.id);
  const tone = { nominalDb: settings.calibratorLevelDb, frequencyHz: DEFAULT_FREQUENCY_HZ };
  const reading = run.attempt?.reading;

  function handleOutcome(outcome: CalibrationOutcome) {
    if (outcome.status === 'completed' && isValidReading(outcome.reading)) {
      onMeasured(outcome.reading.offsetDb);
    }
  }

  return (
    <Column gap="sm">
      <ReadingNotice device={device} isUnplugged={isUnplugged} run={run} />
      {reading?.failure && !isValidReading(reading) && (
        <Notice
          tone="danger"
          title={t('calibration.reading.checkSeating')}
          message={t(`calibration.failures.${reading.failure}`)}
        />
      )}
      <Button
        variant="secondary"
        icon={Crosshair}
        label={t('calibration.manual.measure')}
        isBusy={run.isRunning}
        isDisabled={isUnplugged}
        onPress={() => run.start(tone, { onSuccess: handleOutcome })}
      />
      {run.isRunning && (
        <ProgressBar
          label={t('calibration.reading.label')}
          fraction={run.progress?.fraction ?? 0}
        />
      )}
      <Text variant="caption" color="textMuted">
        {t('calibration.manual.measureHint', { tone: describeTone(tone) })}
      </Text>
    </Column>
  );
}
