import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LevelMetric, LevelSymbol } from '@/components/levels';
import { Column, Row, Text } from '@/components/ui';
import { getLimitExcessDb, getLimitOutcome } from '@/core/assessment';
import { getTraceSubscript } from '@/core/format/level-symbols';
import { formatLevel } from '@/core/format/numbers';
import type { Measurement } from '@/core/records';
import { useRecorderState } from '@/hooks/useRecorder';

import type { LiveArrangement } from './live-arrangement';

const MAX_LIMIT_FONT_SCALE = 1.3;

interface LevelReadoutProps {
  measurement: Measurement;
  size: LiveArrangement['readoutSize'];
}

export function LevelReadout({ measurement, size }: LevelReadoutProps) {
  const phase = useRecorderState((state) => state.phase);
  const levelDb = useRecorderState(({ live }) => live?.readoutDb);
  if (phase === 'countdown') return <Countdown size={size} />;

  return (
    <View>
      <LevelMetric
        subscript={getTraceSubscript(measurement)}
        levelDb={levelDb}
        size={size}
        color={phase === 'running' ? 'text' : 'textMuted'}
      />
      {measurement.limitDb !== undefined && <LimitMargin limitDb={measurement.limitDb} />}
    </View>
  );
}

function Countdown({ size }: Pick<LevelReadoutProps, 'size'>) {
  const { t } = useTranslation();
  const countdownS = useRecorderState((state) => state.countdownS);
  return (
    <Column accessible role="timer" gap="xxs">
      <Text variant="rowTitle" color="textMuted">
        {t('live.startsIn')}
      </Text>
      <Row align="baseline">
        <Text variant={size} color="accent">
          {countdownS}
        </Text>
        <Text variant="heading" color="textMuted">
          s
        </Text>
      </Row>
    </Column>
  );
}

function LimitMargin({ limitDb }: { limitDb: number }) {
  const { t } = useTranslation();
  const levels = useRecorderState(({ live }) => live?.levels);
  if (levels?.laeq === undefined) return null;
  const excessDb = getLimitExcessDb(levels.laeq, limitDb);
  const color = excessDb > 0 ? 'danger' : 'textMuted';

  return (
    <Row accessible gap="xs" style={styles.margin}>
      <LevelSymbol subscript="Aeq" color={color} maxFontScale={MAX_LIMIT_FONT_SCALE} />
      <Text
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LIMIT_FONT_SCALE}
      >
        {t(`live.limit.${getLimitOutcome(excessDb, levels.isLowerBound)}`, {
          margin: formatLevel(Math.abs(excessDb)),
          limit: formatLevel(limitDb),
        })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  margin: { position: 'absolute', top: 3, right: 0, maxWidth: '85%' },
});
