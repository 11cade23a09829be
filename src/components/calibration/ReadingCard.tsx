import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, Pill, Text } from '@/components/ui';
import { computeDrift } from '@/core/calibration/post-calibration';
import { READING_DURATION_S } from '@/core/calibration/reading';
import { MAX_DRIFT_DB } from '@/core/calibration/tolerances';
import { formatLevelDifference } from '@/core/format/numbers';
import type { CalibratorReading, Device } from '@/core/records';
import type { CalibrationRun } from '@/hooks/useCalibration';
import { describeUnit } from '@/lib/devices/device-text';
import { spacing } from '@/theme';

import { ReadingRing } from './ReadingRing';

interface VerdictProps {
  reading: CalibratorReading;
  checkedCalibration?: CalibratorReading;
}

function Verdict({ reading: { failure, offsetDb }, checkedCalibration }: VerdictProps) {
  const { t } = useTranslation();
  if (!failure) {
    const drift = checkedCalibration && computeDrift(checkedCalibration, offsetDb);
    return (
      <>
        <Pill tone="success" label={t('calibration.reading.passed')} />
        {drift?.isDriftExcessive && (
          <Text variant="rowTitle" color="danger" align="center">
            {t('calibration.card.driftTitle', {
              drift: formatLevelDifference(drift.driftDb, MAX_DRIFT_DB),
            })}
          </Text>
        )}
      </>
    );
  }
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

interface ReadingCardProps {
  device: Device;
  run: CalibrationRun;
  /** The calibration of the measurement that is being checked. */
  checkedCalibration?: CalibratorReading;
}

/** The instruction before a reading, the live level during it and the verdict after it. */
export function ReadingCard({ device, run, checkedCalibration }: ReadingCardProps) {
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
          <Verdict reading={reading} checkedCalibration={checkedCalibration} />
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
