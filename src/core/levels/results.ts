import round from 'lodash/round';

import type { Results } from '@/core/records';

import { evaluateMinutes } from './evaluate-minutes';
import type { TimeRange } from './excluded-ranges';
import { readHistory } from './history';
import { prepareLaeqPreview } from './laeq-preview';
import { LevelAccumulator } from './level-accumulator';
import type { SampleSource } from './sample-source';
import { scaleProgress, type Steps } from './steps';

const SPARKLINE_POINT_COUNT = 32;

function computeSparkline(source: SampleSource): Results['sparklineDb'] {
  const { buckets } = readHistory(source, 0, source.spanS, SPARKLINE_POINT_COUNT);
  return buckets.map(({ meanDb }) => (meanDb === undefined ? null : round(meanDb, 1)));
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
    laeqBeforeExclusions: computeLaeq([]),
    sparklineDb: computeSparkline(source),
  };
}
