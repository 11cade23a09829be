import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import type { PostCalibration } from '@/core/calibration/post-calibration';
import { MAX_DRIFT_DB } from '@/core/calibration/tolerances';
import { describeOffset } from '@/lib/calibration/calibration-text';

export function DriftRow({ driftDb, isDriftExcessive }: Omit<PostCalibration, 'reading'>) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={isDriftExcessive ? TriangleAlert : Check}
      tone={isDriftExcessive ? 'danger' : 'success'}
      title={t('calibration.card.drift')}
      subtitle={t(`calibration.card.${isDriftExcessive ? 'driftBeyond' : 'driftWithin'}`, {
        limitDb: MAX_DRIFT_DB,
      })}
      value={describeOffset(driftDb, MAX_DRIFT_DB)}
    />
  );
}
