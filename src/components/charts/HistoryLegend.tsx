import { useTranslation } from 'react-i18next';

import type { SpanGeometry } from '@/core/charts/time-history-geometry';
import { getTraceSubscript, type Weightings } from '@/core/format/level-symbols';

import { HistorySpan } from './HistorySpan';
import { Legend, LegendItem, SWATCH_SIZE } from './Legend';
import { LineSwatch } from './LevelLine';

const SWATCH_PLOT = { top: 0, bottom: SWATCH_SIZE };

interface HistoryLegendProps {
  weightings: Weightings;
  hasLeq: boolean;
  hasLimit: boolean;
  spanKinds: readonly SpanGeometry['kind'][];
}

export function HistoryLegend({ weightings, hasLeq, hasLimit, spanKinds }: HistoryLegendProps) {
  const { t } = useTranslation();
  return (
    <Legend>
      <LegendItem swatch={<LineSwatch kind="trace" />} subscript={getTraceSubscript(weightings)} />
      {hasLeq && (
        <LegendItem
          swatch={<LineSwatch kind="leq" />}
          subscript={`${weightings.freqWeighting}eq`}
        />
      )}
      {hasLimit && (
        <LegendItem
          swatch={<LineSwatch kind="limit" />}
          subscript="Aeq"
          text={t('charts.legend.limit')}
        />
      )}
      {spanKinds.map((kind) => (
        <LegendItem
          key={kind}
          swatch={<HistorySpan span={{ kind, x: 0, width: SWATCH_SIZE }} plot={SWATCH_PLOT} />}
          text={t(`charts.legend.${kind}`)}
        />
      ))}
    </Legend>
  );
}
