import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListGroup, ListRow, Section } from '@/components/ui';
import { MAX_OFFSET_DB } from '@/core/calibration/tolerances';
import type { Calibration } from '@/core/records';
import { useCalibrations } from '@/hooks/useRecords';
import { formatRelativeDayTime } from '@/i18n/relative-day';
import { getCalibrationHistory } from '@/lib/calibration/calibration-history';
import { describeOffset, describeTone } from '@/lib/calibration/calibration-text';
import { useDependencies } from '@/providers/DependenciesProvider';

const INITIAL_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 20;

function HistoryRow({ calibration }: { calibration: Calibration }) {
  const { t } = useTranslation();
  const { clock, region } = useDependencies();
  const title = formatRelativeDayTime(calibration.at, region.getTimeZone(), clock.getNow());
  const value = describeOffset(calibration.offsetDb, MAX_OFFSET_DB);

  if (!calibration.traceable) {
    const subtitle = t('calibration.history.manual');
    return <ListRow icon={Pencil} title={title} subtitle={subtitle} value={value} />;
  }
  const tone = describeTone(calibration);
  return (
    <ListRow
      icon={calibration.passed ? Check : X}
      tone={calibration.passed ? 'success' : 'danger'}
      title={title}
      subtitle={calibration.passed ? tone : t('calibration.history.failed', { tone })}
      value={value}
    />
  );
}

/** Renders nothing for a device without calibrations. */
export function CalibrationHistory({ deviceId }: { deviceId: string }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const history = getCalibrationHistory(useCalibrations().data?.records ?? [], deviceId);
  if (history.length === 0) return null;

  return (
    <Section title={t('calibration.history.title')}>
      <ListGroup>
        {history.slice(0, rowCount).map((calibration) => (
          <HistoryRow key={calibration.id} calibration={calibration} />
        ))}
        {history.length > rowCount && (
          <Button
            variant="link"
            size="small"
            label={t('calibration.history.showEarlier')}
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        )}
      </ListGroup>
    </Section>
  );
}
