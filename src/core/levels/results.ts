import range from 'lodash/range';
import round from 'lodash/round';

import { BLOCK_DURATION_S } from '@/core/dsp/meter-block';
import type { Results } from '@/core/records';

import { evaluateMinutes } from './evaluate-minutes';
import type { TimeRange } from './excluded-ranges';
import { type LaeqPreview, prepareLaeqPreview } from './laeq-preview';
import { LevelAccumulator } from './level-accumulator';
import type { SampleSource } from './sample-source';
import { scaleProgress, type Steps } from './steps';

const SPARKLINE_POINT_COUNT = 32;

/** Returns the LAeq of equal parts of the span, each found by excluding the rest. */
function computeSparkline(
  { recordCount, spanS }: SampleSource,
  computeLaeq: LaeqPreview,
  excludedRanges: readonly TimeRange[],
): Results['sparklineDb'] {
  const pointCount = Math.min(SPARKLINE_POINT_COUNT, Math.floor(recordCount / 2));
  const getEdgeS = (index: number) =>
    Math.round((index * recordCount) / pointCount) * BLOCK_DURATION_S;
  return range(pointCount).map((index) => {
    // Leq omits the block after a range, so this range ends one block early.
    const before = { fromS: 0, toS: getEdgeS(index) - BLOCK_DURATION_S };
    const after = { fromS: getEdgeS(index + 1), toS: spanS };
    const { laeq } = computeLaeq([before, after, ...excludedRanges]);
    return laeq === undefined ? null : round(laeq, 1);
  });
}

export function* evaluateResults(
  source: SampleSource,
  summaryFile: ArrayBuffer,
  excludedRanges: readonly TimeRange[],
): Steps<Omit<Results, 'computedAt'>> {
  const accumulator = new LevelAccumulator(source.freqWeighting);
  const evaluation = evaluateMinutes(source, summaryFile, excludedRanges, (summary) =>
    accumulator.add(summary),
  );
  yield* scaleProgress(evaluation, 0, 0.8);
  const computeLaeq = yield* scaleProgress(prepareLaeqPreview(source, summaryFile), 0.8, 1);
  return {
    ...accumulator.getLevels(),
    ...accumulator.getPercentiles(),
    bands: accumulator.getBands(),
    laeqBeforeExclusions: computeLaeq([]).laeq,
    sparklineDb: computeSparkline(source, computeLaeq, excludedRanges),
  };
}
