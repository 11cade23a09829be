import Svg, { Path } from 'react-native-svg';

import { computeSparklinePath } from '@/core/charts/sparkline';
import { useColors } from '@/providers/ThemeProvider';

const WIDTH = 96;
const HEIGHT = 26;

export function Sparkline({ levelsDb }: { levelsDb: readonly (number | null)[] }) {
  const colors = useColors();
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Path
        d={computeSparklinePath(levelsDb, WIDTH, HEIGHT)}
        fill="none"
        stroke={colors.chartTrace}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
