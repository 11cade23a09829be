import type { Interval, IntervalLengthMin, PeriodLevels } from '@/core/assessment';
import { evaluateIntervals } from '@/core/assessment/intervals';
import { evaluatePeriodLevels } from '@/core/assessment/period-levels';
import type { LaeqPreview, SampleSource } from '@/core/levels';
import { prepareLaeqPreview } from '@/core/levels/laeq-preview';
import { evaluateResults } from '@/core/levels/results';
import { scaleProgress, type Steps } from '@/core/levels/steps';
import type { Measurement, Results } from '@/core/records';
import type { Dependencies } from '@/lib/dependencies';
import { runInSlices, type TaskOptions } from '@/lib/run-in-slices';

import { loadSampleSource, type SampledMeasurement } from './sample-reader';

// Every function here that takes a measurement rejects with SampleFileError when its sample file
// is missing or has another format.

type SampleDependencies = Pick<Dependencies, 'dataFiles' | 'clock'>;
type EvaluatedMeasurement = SampledMeasurement & Pick<Measurement, 'excludedRanges'>;
type ZonedMeasurement = EvaluatedMeasurement & Pick<Measurement, 'timeZone'>;

/** The fields of a measurement that follow from its sample file and excluded ranges. */
export interface ComputedResults extends Pick<
  Measurement,
  'spanS' | 'durationS' | 'overloadCount'
> {
  results: Results;
}

function runEvaluation<Result>(
  { dataFiles, clock }: SampleDependencies,
  measurement: SampledMeasurement,
  options: TaskOptions | undefined,
  evaluate: (source: SampleSource, summaryFile: ArrayBuffer) => Steps<Result>,
): Promise<Result> {
  function* loadAndEvaluate(): Steps<Result> {
    const source = yield* scaleProgress(loadSampleSource(dataFiles, measurement), 0, 0.2);
    const summaryFile = yield* scaleProgress(source.loadSummaryFile(), 0.2, 0.6);
    return yield* scaleProgress(evaluate(source, summaryFile), 0.6, 1);
  }
  return runInSlices(clock, loadAndEvaluate(), options);
}

export function openSampleSource(
  { dataFiles, clock }: SampleDependencies,
  measurement: SampledMeasurement,
  options?: TaskOptions,
): Promise<SampleSource> {
  return runInSlices(clock, loadSampleSource(dataFiles, measurement), options);
}

export function computeResults(
  dependencies: SampleDependencies,
  measurement: EvaluatedMeasurement,
  options?: TaskOptions,
): Promise<ComputedResults> {
  return runEvaluation(dependencies, measurement, options, function* (source, summaryFile) {
    const levels = yield* evaluateResults(source, summaryFile, measurement.excludedRanges);
    const { spanS, durationS, overloadCount } = source;
    const computedAt = dependencies.clock.getNow().toISOString();
    return { results: { ...levels, computedAt }, spanS, durationS, overloadCount };
  });
}

export function computeIntervals(
  dependencies: SampleDependencies,
  measurement: ZonedMeasurement,
  lengthMin: IntervalLengthMin,
  options?: TaskOptions,
): Promise<Interval[]> {
  return runEvaluation(dependencies, measurement, options, (source, summaryFile) =>
    evaluateIntervals(source, summaryFile, measurement, lengthMin),
  );
}

export function computePeriodLevels(
  dependencies: SampleDependencies,
  measurement: ZonedMeasurement,
  options?: TaskOptions,
): Promise<PeriodLevels> {
  return runEvaluation(dependencies, measurement, options, (source, summaryFile) =>
    evaluatePeriodLevels(source, summaryFile, measurement),
  );
}

export async function createLaeqPreview(
  { clock }: Pick<Dependencies, 'clock'>,
  source: SampleSource,
): Promise<LaeqPreview> {
  const summaryFile = await runInSlices(clock, source.loadSummaryFile());
  return runInSlices(clock, prepareLaeqPreview(source, summaryFile));
}
