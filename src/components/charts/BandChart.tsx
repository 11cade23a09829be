import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { type BandChartInput, computeBandGeometry } from '@/core/charts/band-geometry';
import type { ChartSize } from '@/core/charts/plot-area';
import { formatLevel } from '@/core/format/numbers';
import type { BandLevel } from '@/core/records';
import { useChartSize } from '@/hooks/useChartSize';
import { useColors } from '@/providers/ThemeProvider';

import { AxisLabels, LevelGrid } from './Axes';

export const BAND_CHART_HEIGHT = 170;

const BAR_RADIUS = 2;

interface BandChartProps extends Omit<BandChartInput, keyof ChartSize> {
  /** Without it the chart takes the free space of its parent. */
  height?: number;
}

function describeBand({ centerHz, leq }: BandLevel) {
  return { frequency: centerHz, level: formatLevel(leq) };
}

export function BandChart({ height, ...spectrum }: BandChartProps) {
  const { t } = useTranslation();
  const { size, onLayout } = useChartSize();
  const { bands, comparisonBands, tonesHz = [] } = spectrum;

  const highestBand = maxBy(bands, 'leq');
  const highestComparisonBand = maxBy(comparisonBands, 'leq');
  const summary = compact([
    highestBand ? t('charts.bands.summary', describeBand(highestBand)) : t('charts.bands.empty'),
    tonesHz.length > 0 && t('charts.bands.tones', { frequencies: tonesHz.join(', ') }),
    highestComparisonBand && t('charts.bands.residual', describeBand(highestComparisonBand)),
  ]).join(' ');

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={onLayout}
      style={height === undefined ? styles.flexible : { height }}
    >
      {size && <BandPlot {...size} {...spectrum} />}
    </View>
  );
}

function BandPlot(input: BandChartInput) {
  const colors = useColors();
  const { plot, levelAxis, frequencyLabels, bars, comparisonPath } = computeBandGeometry(input);
  return (
    <>
      <LevelGrid plot={plot} ticks={levelAxis.ticks} />
      <Svg width={input.width} height={input.height} style={StyleSheet.absoluteFill}>
        {bars.map(({ centerHz, isTone, ...frame }) => (
          <Rect
            key={centerHz}
            {...frame}
            rx={BAR_RADIUS}
            fill={isTone ? colors.warningSolid : colors.chartTrace}
          />
        ))}
        {comparisonPath !== '' && (
          <>
            {/* The outline keeps the line visible over the bars. */}
            <Path d={comparisonPath} fill="none" stroke={colors.card} strokeWidth={4} />
            <Path d={comparisonPath} fill="none" stroke={colors.text} strokeWidth={1.5} />
          </>
        )}
      </Svg>
      <AxisLabels plot={plot} labels={frequencyLabels} />
    </>
  );
}

const styles = StyleSheet.create({ flexible: { flex: 1 } });
