import { useTranslation } from 'react-i18next';
import Svg from 'react-native-svg';

import { LevelSymbol } from '@/components/levels';
import { Row, Text } from '@/components/ui';
import type { SpanGeometry } from '@/core/charts/time-history-geometry';
import { getTraceSubscript, type Weightings } from '@/core/format/level-symbols';
import { spacing } from '@/theme';

import { HistorySpan } from './HistorySpan';
import { LevelLine, type LevelLineKind } from './LevelLine';

const SWATCH_SIZE = 12;

interface HistoryLegendProps {
  weightings: Weightings;
  hasLeq: boolean;
  hasLimit: boolean;
  spanKinds: readonly SpanGeometry['kind'][];
}

export function HistoryLegend({ weightings, hasLeq, hasLimit, spanKinds }: HistoryLegendProps) {
  const { t } = useTranslation();
  return (
    <Row isWrapping gap="md" style={{ rowGap: spacing.xxs }}>
      <Row gap="xs">
        <LineSwatch kind="trace" />
        <LevelSymbol subscript={getTraceSubscript(weightings)} variant="caption" />
      </Row>
      {hasLeq && (
        <Row gap="xs">
          <LineSwatch kind="leq" />
          <LevelSymbol subscript={`${weightings.freqWeighting}eq`} variant="caption" />
        </Row>
      )}
      {hasLimit && (
        <Row gap="xs">
          <LineSwatch kind="limit" />
          <LevelSymbol subscript="Aeq" variant="caption" />
          <LegendText text={t('charts.legend.limit')} />
        </Row>
      )}
      {spanKinds.map((kind) => (
        <Row key={kind} gap="xs">
          <Svg width={SWATCH_SIZE} height={SWATCH_SIZE}>
            <HistorySpan
              span={{ kind, x: 0, width: SWATCH_SIZE }}
              plot={{ top: 0, bottom: SWATCH_SIZE }}
            />
          </Svg>
          <LegendText text={t(`charts.legend.${kind}`)} />
        </Row>
      ))}
    </Row>
  );
}

function LineSwatch({ kind }: { kind: LevelLineKind }) {
  return (
    <Svg width={SWATCH_SIZE} height={SWATCH_SIZE}>
      <LevelLine kind={kind} x1={0} x2={SWATCH_SIZE} y={SWATCH_SIZE / 2} />
    </Svg>
  );
}

export function LegendText({ text }: { text: string }) {
  return (
    <Text variant="caption" color="textMuted">
      {text}
    </Text>
  );
}
