import { useTranslation } from 'react-i18next';
import Svg from 'react-native-svg';

import { LevelSymbol } from '@/components/levels';
import { Row, Text } from '@/components/ui';
import type { SpanGeometry } from '@/core/charts/time-history-geometry';
import type { LevelSubscript } from '@/core/format/level-symbols';

import { HistorySpan } from './HistorySpan';
import { LevelLine, type LevelLineKind } from './LevelLine';

const SWATCH_SIZE = 12;

interface HistoryLegendProps {
  traceSubscript: LevelSubscript;
  hasLeq: boolean;
  hasLimit: boolean;
  spanKinds: readonly SpanGeometry['kind'][];
}

export function HistoryLegend({ traceSubscript, hasLeq, hasLimit, spanKinds }: HistoryLegendProps) {
  const { t } = useTranslation();
  return (
    <Row isWrapping gap="md" style={{ rowGap: 2 }}>
      <Row gap="xs">
        <LineSwatch kind="trace" />
        <LevelSymbol subscript={traceSubscript} variant="caption" />
      </Row>
      {hasLeq && (
        <Row gap="xs">
          <LineSwatch kind="leq" />
          <LevelSymbol subscript="Aeq" variant="caption" />
        </Row>
      )}
      {hasLimit && (
        <Row gap="xs">
          <LineSwatch kind="limit" />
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

function LegendText({ text }: { text: string }) {
  return (
    <Text variant="caption" color="textMuted">
      {text}
    </Text>
  );
}
