import Check from 'lucide-react-native/icons/check';
import History from 'lucide-react-native/icons/history';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui';
import { computeDrift, isValidReading } from '@/core/calibration/post-calibration';
import { STABLE_DURATION_S } from '@/core/calibration/reading';
import { MAX_DEVIATION_DB, MAX_DRIFT_DB, MAX_OFFSET_DB } from '@/core/calibration/tolerances';
import { formatDecimal, formatLevelDifference } from '@/core/format/numbers';
import type { Calibration, CalibrationFailure } from '@/core/records';
import { formatRelativeDay } from '@/i18n/relative-day';
import { describeOffset } from '@/lib/calibration/calibration-text';
import type { CalibrationAttempt } from '@/lib/calibration/run-calibration';
import { useDependencies } from '@/providers/DependenciesProvider';

import { DriftRow } from './DriftRow';

interface ReadingCriteriaProps {
  attempt: CalibrationAttempt;
  /** The calibration that the reading is compared with. */
  previous?: Calibration;
  /** True when the difference from previous is a measurement's drift. */
  isCheck: boolean;
}

/** Each criterion of a reading with its measured value. */
export function ReadingCriteria({ attempt, previous, isCheck }: ReadingCriteriaProps) {
  const { t } = useTranslation();
  const { clock, region } = useDependencies();
  const { reading, evaluation } = attempt;
  const { failures, deviationDb, toneCenterHz } = evaluation;
  const drift = previous && isValidReading(reading) && computeDrift(previous, reading.offsetDb);

  const getBadge = (failure: CalibrationFailure) =>
    failures.includes(failure)
      ? ({ icon: X, tone: 'danger' } as const)
      : ({ icon: Check, tone: 'success' } as const);

  return (
    <ListGroup>
      {drift && isCheck && <DriftRow {...drift} />}
      {reading.failure === 'clipping' && (
        <ListRow
          {...getBadge('clipping')}
          title={t('calibration.criteria.clipping')}
          subtitle={t('calibration.criteria.clippingAdvice')}
        />
      )}
      {reading.failure === 'wrongFrequency' && (
        <ListRow
          {...getBadge('wrongFrequency')}
          title={t('calibration.criteria.frequency')}
          subtitle={t('calibration.criteria.frequencyLimit', { frequencyHz: reading.frequencyHz })}
          value={
            toneCenterHz
              ? t('calibration.criteria.band', { centerHz: toneCenterHz })
              : t('calibration.criteria.noTone')
          }
        />
      )}
      <ListRow
        {...getBadge('offsetTooLarge')}
        title={t('calibration.criteria.offset')}
        subtitle={t('calibration.criteria.limit', { limitDb: MAX_OFFSET_DB })}
        value={describeOffset(reading.offsetDb, MAX_OFFSET_DB)}
      />
      <ListRow
        {...getBadge('unstable')}
        title={t('calibration.criteria.stability', { durationS: STABLE_DURATION_S })}
        subtitle={t('calibration.criteria.limit', { limitDb: MAX_DEVIATION_DB })}
        value={t('calibration.decibels', { value: `±${formatDecimal(deviationDb, 2)}` })}
      />
      {drift && !isCheck && (
        <ListRow
          icon={History}
          tone={drift.isDriftExcessive ? 'warning' : 'neutral'}
          title={t('calibration.criteria.sinceLast')}
          subtitle={t('calibration.criteria.previous', {
            day: formatRelativeDay(previous.at, region.getTimeZone(), clock.getNow()),
            offset: formatLevelDifference(previous.offsetDb),
          })}
          value={describeOffset(drift.driftDb, MAX_DRIFT_DB)}
        />
      )}
    </ListGroup>
  );
}
