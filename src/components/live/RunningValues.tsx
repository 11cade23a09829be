import { StyleSheet } from 'react-native';

import { LevelMetric, MetricGrid } from '@/components/levels';
import { Card } from '@/components/ui';
import { getSelectedLevels, getSummaryLevels, type Weightings } from '@/core/format/level-symbols';
import { useRecorderState } from '@/hooks/useRecorder';
import { spacing } from '@/theme';

// LAeq, LAFmax, LAFmin and LCpeak. The percentiles follow on Results.
const RUNNING_SUMMARY_COUNT = 4;

interface RunningValuesProps {
  weightings: Weightings;
  isCompact: boolean;
}

export function RunningValues({ weightings, isCompact }: RunningValuesProps) {
  const levels = useRecorderState(({ live }) => live?.levels);
  const labelledLevels = [
    ...getSummaryLevels(levels).slice(0, RUNNING_SUMMARY_COUNT),
    ...getSelectedLevels(weightings, levels?.selected),
  ];

  const grid = (
    <MetricGrid>
      {labelledLevels.map(({ subscript, levelDb }) => (
        <LevelMetric
          key={subscript}
          subscript={subscript}
          levelDb={levelDb}
          size={isCompact ? 'heading' : 'metric'}
          isLowerBound={levels?.isLowerBound}
          color={subscript === 'Aeq' ? 'accent' : 'text'}
        />
      ))}
    </MetricGrid>
  );
  return isCompact ? grid : <Card style={styles.card}>{grid}</Card>;
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, paddingBottom: 10, paddingRight: spacing.xs },
});
