import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { AxisLabels, LevelGrid } from '@/components/charts/Axes';
import { LevelLine } from '@/components/charts/LevelLine';
import { computeLiveGeometry, type LiveGraphInput } from '@/core/charts/live-geometry';
import { formatLevel } from '@/core/format/numbers';
import type { Measurement } from '@/core/records';
import { useChartSize } from '@/hooks/useChartSize';
import { useRecorderState } from '@/hooks/useRecorder';
import { useMediaItems } from '@/hooks/useRecords';

import { ScrollingStrip } from './ScrollingStrip';

/** The last 60 s. Takes the free space of its parent. */
export function LiveGraph({ measurement }: { measurement: Measurement }) {
  const { t } = useTranslation();
  const { size, onLayout } = useChartSize();
  const live = useRecorderState((state) => state.live);
  const { data: mediaItems } = useMediaItems(measurement.id);
  const blocks = live?.recentBlocks ?? [];
  const maxDb = maxBy(blocks, 'levelDb')?.levelDb;
  const summary = t(maxDb === undefined ? 'live.chart.empty' : 'live.chart.summary', {
    min: formatLevel(minBy(blocks, 'levelDb')?.levelDb),
    max: formatLevel(maxDb),
  });

  return (
    <View accessible role="img" aria-label={summary} onLayout={onLayout} style={styles.graph}>
      {size && live && (
        <LivePlot
          {...size}
          nowS={live.spanS}
          blocks={blocks}
          excludedRanges={measurement.excludedRanges}
          markers={mediaItems?.records ?? []}
          leqDb={live.levels.laeq}
          limitDb={measurement.limitDb}
          nowLabel={t('live.chart.now')}
        />
      )}
    </View>
  );
}

function LivePlot(input: LiveGraphInput) {
  const geometry = computeLiveGeometry(input);
  const { plot, leqY, limitY } = geometry;
  const horizontalExtent = { x1: plot.left, x2: plot.right };

  return (
    <>
      <LevelGrid plot={plot} ticks={geometry.levelTicks} />
      <ScrollingStrip geometry={geometry} nowS={input.nowS} />
      <Svg width={input.width} height={input.height} style={StyleSheet.absoluteFill}>
        {leqY !== undefined && <LevelLine kind="leq" y={leqY} {...horizontalExtent} />}
        {limitY !== undefined && <LevelLine kind="limit" y={limitY} {...horizontalExtent} />}
      </Svg>
      <AxisLabels plot={plot} labels={geometry.timeLabels} />
    </>
  );
}

const styles = StyleSheet.create({ graph: { flex: 1 } });
