import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { formatDuration } from '@/core/format/durations';
import type { Measurement } from '@/core/records';
import { useIntervals } from '@/hooks/useIntervals';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { chooseIntervalLength, compareWithLimit } from '@/lib/assessment/interval-table';
import { hasPeriodLevels } from '@/lib/assessment/period-table';

export function IntervalsSummaryRow({ measurement }: { measurement: Measurement }) {
  const { t } = useTranslation();
  const { isAllowed, runGated } = usePremiumGate();
  const { id, spanS, limitDb, tierAtStart } = measurement;
  const action = { type: 'viewAssessment', tierAtStart } as const;
  const lengthMin = chooseIntervalLength(spanS);
  const isCompared = limitDb !== undefined && isAllowed(action);
  const { data: intervals } = useIntervals(measurement, lengthMin, isCompared);
  const comparison = isCompared && intervals ? compareWithLimit(intervals, limitDb) : undefined;
  const hint = t(`assessment.intervals.${hasPeriodLevels(spanS) ? 'hintWithPeriods' : 'hint'}`);

  return (
    <ListRow
      icon={Clock}
      tone={comparison?.outcome === 'exceeded' ? 'danger' : 'neutral'}
      title={t('assessment.intervals.title')}
      subtitle={comparison ? `${formatDuration(lengthMin * 60)} · ${comparison.text}` : hint}
      isLocked={!isAllowed(action)}
      onPress={() => runGated(action, () => router.navigate(`/measurements/${id}/intervals`))}
    />
  );
}
