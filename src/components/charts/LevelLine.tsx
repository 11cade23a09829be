import { Line } from 'react-native-svg';

import { useColors } from '@/providers/ThemeProvider';

import { SWATCH_SIZE } from './Legend';

const LINE_STYLES = {
  trace: { color: 'chartTrace', width: 2, dashes: undefined },
  leq: { color: 'text', width: 1, dashes: [4, 3] },
  limit: { color: 'dangerSolid', width: 1.5, dashes: undefined },
  comparison: { color: 'text', width: 1.5, dashes: undefined },
} as const;

type LevelLineKind = keyof typeof LINE_STYLES;

interface LevelLineProps {
  kind: LevelLineKind;
  x1: number;
  x2: number;
  y: number;
}

/** A horizontal line of a chart or its legend. A child of Svg. */
export function LevelLine({ kind, x1, x2, y }: LevelLineProps) {
  const colors = useColors();
  const { color, width, dashes } = LINE_STYLES[kind];
  return (
    <Line
      x1={x1}
      x2={x2}
      y1={y}
      y2={y}
      stroke={colors[color]}
      strokeWidth={width}
      strokeDasharray={dashes}
    />
  );
}

/** The swatch of a LegendItem. */
export function LineSwatch({ kind }: { kind: LevelLineKind }) {
  return <LevelLine kind={kind} x1={0} x2={SWATCH_SIZE} y={SWATCH_SIZE / 2} />;
}
