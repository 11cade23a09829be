import round from 'lodash/round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LevelMetric } from '@/components/levels';
import { Column, Row, Text } from '@/components/ui';
import { getTraceSubscript } from '@/core/format/level-symbols';
import { formatLevel } from '@/core/format/numbers';
import type { Measurement } from '@/core/records';
import { useRecorderState } from '@/hooks/useRecorder';

interface LevelReadoutProps {
  measurement: Measurement;
  size: 'hero' | 'display';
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
  const laeq = useRecorderState(({ live }) => live?.levels.laeq);
  const marginDb = laeq === undefined ? undefined : round(round(laeq, 1) - limitDb, 1);
  const parts: string[] = [t('live.limit.value', { level: formatLevel(limitDb) })];
  if (marginDb !== undefined) {
    const relation = marginDb === 0 ? 'equal' : marginDb > 0 ? 'above' : 'below';
    parts.push(t(`live.limit.${relation}`, { margin: formatLevel(Math.abs(marginDb)) }));
  }

  return (
    <Text
      variant="captionStrong"
      color={(marginDb ?? 0) > 0 ? 'danger' : 'textMuted'}
      maxFontSizeMultiplier={1.2}
      style={styles.margin}
    >
      {parts.join(' · ')}
    </Text>
  );
}

const styles = StyleSheet.create({ margin: { position: 'absolute', top: 3, right: 0 } });
