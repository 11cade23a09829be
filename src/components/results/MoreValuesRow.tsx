import Sigma from 'lucide-react-native/icons/sigma';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LevelMetric, MetricGrid } from '@/components/levels';
import { Column, Divider, ListRow, Sheet } from '@/components/ui';
import { formatDuration } from '@/core/format/durations';
import { formatLevel } from '@/core/format/numbers';
import type { Measurement } from '@/core/records';
import { usePremiumGate } from '@/hooks/usePremiumGate';

export function MoreValuesRow({ measurement }: { measurement: Measurement }) {
  const { t } = useTranslation();
  const { isAllowed, runGated } = usePremiumGate();
  const [isOpen, setIsOpen] = useState(false);
  const { results, tierAtStart, overloadCount } = measurement;
  if (!results) return null;
  const action = { type: 'viewAssessment', tierAtStart } as const;
  const { isLowerBound, evaluatedS, excludedS } = results;
  const unexcludedLaeq = formatLevel(results.laeqBeforeExclusions, overloadCount > 0);

  return (
    <>
      <ListRow
        icon={Sigma}
        title={t('results.analysis.moreValues')}
        subtitle={t('results.analysis.moreValuesHint')}
        isLocked={!isAllowed(action)}
        onPress={() => runGated(action, () => setIsOpen(true))}
      />
      <Sheet
        isOpen={isOpen}
        title={t('results.analysis.moreValues')}
        onClose={() => setIsOpen(false)}
      >
        <MetricGrid columnCount={3}>
          <LevelMetric subscript="AE" levelDb={results.lae} isLowerBound={isLowerBound} />
          <LevelMetric subscript="Ceq" levelDb={results.lceq} isLowerBound={isLowerBound} />
          <LevelMetric subscript="Zeq" levelDb={results.lzeq} isLowerBound={isLowerBound} />
        </MetricGrid>
        <Column>
          <Divider />
          <ListRow title={t('results.analysis.evaluated')} value={formatDuration(evaluatedS)} />
          {excludedS > 0 && (
            <>
              <Divider />
              <ListRow title={t('results.analysis.excluded')} value={formatDuration(excludedS)} />
              <Divider />
              <ListRow
                title={t('results.analysis.beforeExclusions')}
                value={`${unexcludedLaeq} ${t('levels.decibelSymbol')}`}
              />
            </>
          )}
        </Column>
      </Sheet>
    </>
  );
}
