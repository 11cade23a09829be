import { G, Path, Rect } from 'react-native-svg';

import type { PlotArea } from '@/core/charts/plot-area';
import { getHatchPath, type SpanGeometry } from '@/core/charts/time-history-geometry';
import { useColors } from '@/providers/ThemeProvider';
import type { Tone } from '@/theme';

const CAP_HEIGHT = 4;

// Each kind differs from the others in pattern or position as well as in colour.
const SPAN_STYLES: Record<SpanGeometry['kind'], { tone: Tone; pattern?: 'hatch' | 'cap' }> = {
  excluded: { tone: 'warning', pattern: 'hatch' },
  pause: { tone: 'neutral' },
  gap: { tone: 'neutral', pattern: 'hatch' },
  overload: { tone: 'danger', pattern: 'cap' },
};

interface HistorySpanProps {
  span: SpanGeometry;
  plot: Pick<PlotArea, 'top' | 'bottom'>;
}

/** The background of an excluded, paused, missing or overloaded part. A child of Svg. */
export function HistorySpan({ span, plot }: HistorySpanProps) {
  const colors = useColors();
  const { tone, pattern } = SPAN_STYLES[span.kind];
  const color = colors[`${tone}Solid`];
  const frame = { x: span.x, y: plot.top, width: span.width };
  return (
    <G>
      <Rect
        {...frame}
        height={plot.bottom - plot.top}
        fill={color}
        fillOpacity={tone === 'neutral' ? 0.32 : 0.18}
      />
      {pattern === 'hatch' && (
        <Path d={getHatchPath(span, plot)} stroke={color} strokeOpacity={0.55} strokeWidth={1.2} />
      )}
      {pattern === 'cap' && <Rect {...frame} height={CAP_HEIGHT} fill={color} />}
    </G>
  );
}
