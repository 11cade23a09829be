import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { MAX_DRIFT_DB } from '@/core/calibration/tolerances';
import { formatLevelDifference } from '@/core/format/numbers';
import type { Measurement } from '@/core/records';
import { usePostCalibration } from '@/hooks/usePostCalibration';

/** Renders nothing unless the measurement's post-calibration shows excess drift. */
export function DriftNotice({ measurement }: { measurement: Measurement }) {
  const { t } = useTranslation();
  const { postCalibration } = usePostCalibration(measurement);
  if (!postCalibration?.isDriftExcessive) return null;
  const drift = formatLevelDifference(postCalibration.driftDb, MAX_DRIFT_DB);
  return (
    <Notice
      tone="danger"
      title={t('calibration.card.driftTitle', { drift })}
      message={t('calibration.card.driftMessage', { limitDb: MAX_DRIFT_DB })}
    />
  );
}
