import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { Button, Notice, TaskProgress } from '@/components/ui';
import type { IntervalLengthMin } from '@/core/assessment';
import type { Measurement } from '@/core/records';
import { useIntervalCsvTask } from '@/hooks/useIntervals';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { getErrorMessage } from '@/lib/errors';

const CSV_ACTION = { type: 'exportCsv' } as const;

interface IntervalsFooterProps {
  measurement: Measurement;
  lengthMin: IntervalLengthMin;
}

export function IntervalsFooter({ measurement, lengthMin }: IntervalsFooterProps) {
  const { t } = useTranslation();
  const { isAllowed, runGated } = usePremiumGate();
  const { isRunning, fraction, error, cancel, shareIntervals } = useIntervalCsvTask(measurement);

  if (isRunning) {
    return (
      <TaskProgress label={t('exporting.progress.csv')} fraction={fraction} onCancel={cancel} />
    );
  }
  return (
    <>
      {error && (
        <Notice
          tone="danger"
          title={t('exporting.errors.title')}
          message={getErrorMessage(error)}
        />
      )}
      <Button
        icon={Share}
        label={t('exporting.shareCsv')}
        isLocked={!isAllowed(CSV_ACTION)}
        onPress={() => runGated(CSV_ACTION, () => shareIntervals(lengthMin))}
      />
    </>
  );
}
