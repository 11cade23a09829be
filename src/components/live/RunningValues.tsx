import { StyleSheet, View } from 'react-native';

import { LevelMetric } from '@/components/levels';
import { Card } from '@/components/ui';
import { getSelectedLevels, getSummaryLevels, type Weightings } from '@/core/format/level-symbols';
import { useRecorderState } from '@/hooks/useRecorder';
import { spacing } from '@/theme';

import type { LiveArrangement } from './live-arrangement';

// LAeq, LAFmax, LAFmin and LCpeak. The percentiles follow on Results.
const RUNNING_SUMMARY_COUNT = 4;

interface RunningValuesProps {
  weightings: Weightings;
  size: LiveArrangement['valueSize'];
  isCompact: boolean;
}

export function RunningValues({ weightings, size, isCompact }: RunningValuesProps) {
  const levels = useRecorderState(({ live }) => live?.levels);
  const labelledLevels = [
    ...getSummaryLevels(levels).slice(0, RUNNING_SUMMARY_COUNT),
    ...getSelectedLevels(weightings, levels?.selected),
  ];

  const grid = (
    <View style={[styles.grid, { rowGap: isCompact ? spacing.xs : spacing.md }]}>
      {labelledLevels.map(({ subscript, levelDb }) => (
        <View key={subscript} style={styles.cell}>
          <LevelMetric
            subscript={subscript}
            levelDb={levelDb}
            size={size}
            isLowerBound={levels?.isLowerBound}
            color={subscript === 'Aeq' ? 'accent' : 'text'}
          />
        </View>
      ))}
    </View>
  );
  return isCompact ? grid : <Card style={styles.card}>{grid}</Card>;
}

const styles = StyleSheet.create({
  // Unlike MetricGrid it keeps four columns under large text, which leaves room for the graph.
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '25%', paddingRight: spacing.sm },
  card: { paddingTop: spacing.md, paddingBottom: 10, paddingRight: 0 },
});
