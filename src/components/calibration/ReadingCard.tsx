import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, Pill, Text } from '@/components/ui';
import { READING_DURATION_S } from '@/core/calibration/reading';
import type { CalibratorReading, Device } from '@/core/records';
import type { CalibrationRun } from '@/hooks/useCalibration';
import { describeUnit } from '@/lib/devices/device-text';
import { spacing } from '@/theme';

import { ReadingRing } from './ReadingRing';

function Verdict({ reading: { failure } }: { reading: CalibratorReading }) {
  const { t } = useTranslation();
  if (!failure) return <Pill tone="success" label={t('calibration.reading.passed')} />;
  return (
    <>
      <Pill tone="danger" label={t('calibration.reading.failed')} />
      <Column gap="xxs">
        <Text variant="rowTitle" align="center">
          {t('calibration.reading.checkSeating')}
        </Text>
        <Text color="textMuted" align="center">
          {t(`calibration.failures.${failure}`)}
        </Text>
      </Column>
    </>
  );
}

/** The instruction before a reading, the live level during it and the verdict after it. */
export function ReadingCard({ device, run }: { device: Device; run: CalibrationRun }) {
  const { t } = useTranslation();
  const { isRunning, progress } = run;
  const reading = run.attempt?.reading;
  const verdictTone = reading?.passed ? 'success' : 'danger';

  return (
    <Card style={styles.card}>
      <ReadingRing
        levelDb={reading?.measuredDb ?? progress?.levelDb}
        fraction={reading ? 1 : (progress?.fraction ?? 0)}
        tone={reading ? verdictTone : 'accent'}
      />
      <Column accessible aria-live="polite" align="center" gap="sm">
        {reading ? (
          <Verdict reading={reading} />
        ) : (
          <Text color="textMuted" align="center">
            {isRunning
              ? t('calibration.reading.running', { durationS: READING_DURATION_S })
              : t('calibration.reading.instruction', { name: describeUnit(device) })}
          </Text>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xl },
});
