import fc from 'fast-check';

import { iterateBlockChunks, RunningLevels, type SampleSource } from '@/core/levels';
import { BlockClassifier } from '@/core/levels/block-classifier';
import { mergeRanges, type TimeRange } from '@/core/levels/excluded-ranges';
import { LevelAccumulator } from '@/core/levels/level-accumulator';
import { summarizeRecords } from '@/core/levels/level-totals';
import { getMinuteBlocks, getMinuteCount } from '@/core/levels/minute-grid';

import { computeResults, createLaeqPreview, openSampleSource } from './sample-analysis';
import { generateSyntheticRecords, type SyntheticSamples } from '../../../dev/synthetic-samples';
import { isWithin, setUpSamples } from '../../../tests/support/synthetic-measurement';

const RUN_OPTIONS = { seed: 1, numRuns: 60 };

jest.setTimeout(60_000);

// Edges cluster around whole minutes, where the summary hands over to the records.
const offsetArbitrary = fc
  .tuple(
    fc.integer({ min: 0, max: 6 }),
    fc.oneof(fc.nat(2), fc.integer({ min: 470, max: 479 }), fc.nat(479)),
  )
  .map(([minuteIndex, blockIndex]) => minuteIndex * 60 + blockIndex / 8);
const rangeArbitrary = fc
  .tuple(
    offsetArbitrary,
    fc.oneof(fc.constantFrom(0.125, 60, 120), fc.integer({ min: 1, max: 150 })),
  )
  .map(([fromS, lengthS]) => ({ fromS, toS: fromS + lengthS }));
const eventArbitrary = fc.record({
  range: rangeArbitrary,
  levelDb: fc.integer({ min: 0, max: 130 }),
  state: fc.constantFrom('measured', 'paused', 'gap', 'overload'),
  isExcluded: fc.boolean(),
});

const scenarioArbitrary = fc
  .record({
    spanS: offsetArbitrary,
    startOffsetMs: fc.oneof(fc.constant(0), fc.nat(59_999)),
    timeWeighting: fc.constantFrom('F', 'S', 'I'),
    events: fc.array(eventArbitrary, { maxLength: 4 }),
    otherRanges: fc.array(rangeArbitrary, { maxLength: 2 }),
  })
  .map(({ spanS, startOffsetMs, timeWeighting, events, otherRanges }) => {
    const findEvent = (offsetS: number) =>
      events.find(({ range }) => isWithin(offsetS, range.fromS, range.toS));
    const samples: SyntheticSamples = {
      spanS,
      getLevelDb: (offsetS) => (findEvent(offsetS)?.levelDb ?? 40) + 3 * Math.sin(offsetS),
      getState: (offsetS) => findEvent(offsetS)?.state ?? 'measured',
    };
    const eventRanges = events.filter(({ isExcluded }) => isExcluded).map(({ range }) => range);
    const overrides = {
      timeWeighting,
      startedAt: new Date(Date.UTC(2027, 0, 10) + startOffsetMs).toISOString(),
      excludedRanges: [...eventRanges, ...otherRanges],
    };
    return { samples, overrides };
  });

async function evaluateScenario({ samples, overrides }: Scenario) {
  const { services, measurement } = setUpSamples(samples, overrides);
  const source = await openSampleSource(services, measurement);
  return {
    services,
    measurement,
    samples,
    source,
    ...(await computeResults(services, measurement)),
  };
}

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Evaluation = Awaited<ReturnType<typeof evaluateScenario>>;

function checkScenarios(check: (evaluation: Evaluation) => void | Promise<void>) {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) =>
    check(await evaluateScenario(scenario)),
  );
  return fc.assert(property, RUN_OPTIONS);
}

function readValues(levels: LevelAccumulator | RunningLevels) {
  return { ...levels.getLevels(), ...levels.getPercentiles(), bands: levels.getBands() };
}

function evaluateEveryRecord(source: SampleSource, excludedRanges: TimeRange[]) {
  const { grid, recordCount } = source;
  const classifier = new BlockClassifier(source.timeWeighting);
  const accumulator = new LevelAccumulator(source.freqWeighting);
  for (let minuteIndex = 0; minuteIndex < getMinuteCount(grid, recordCount); minuteIndex++) {
    const blocks = getMinuteBlocks(grid, minuteIndex, recordCount);
    const records = source.readRecords(blocks);
    const uses = classifier.classifyRecords(records, blocks.fromIndex, mergeRanges(excludedRanges));
    accumulator.add(summarizeRecords(records, uses));
  }
  return readValues(accumulator);
}

/** Allows for sums that were added in another order. */
function toApproximateMatcher(values: object) {
  return JSON.parse(JSON.stringify(values), (_key, value) =>
    typeof value === 'number' ? expect.closeTo(value, 9) : value,
  );
}

it('gives bit-identical results through the summary and through every record', () =>
  checkScenarios(({ source, measurement, results }) => {
    expect(results).toMatchObject(evaluateEveryRecord(source, measurement.excludedRanges));
  }));

it('previews exactly the LAeq of the results, whatever it previewed before', () =>
  checkScenarios(async ({ services, source, measurement, results }) => {
    const computeLaeq = await createLaeqPreview(services, source);
    computeLaeq(measurement.excludedRanges.map(({ fromS, toS }) => ({ fromS, toS: toS + 1 })));
    const { laeq, isLowerBound } = results;
    expect(computeLaeq(measurement.excludedRanges)).toEqual({ laeq, isLowerBound });
  }));

it('ends with the values that were running', () =>
  checkScenarios(({ measurement, samples, results, spanS, durationS, overloadCount }) => {
    const running = new RunningLevels(measurement);
    running.setExcludedRanges(measurement.excludedRanges);
    for (const record of generateSyntheticRecords(measurement, samples)) running.add(record);
    expect(running).toMatchObject({ spanS, durationS, overloadCount });
    expect(results).toMatchObject(toApproximateMatcher(readValues(running)));
  }));

it('iterates over the blocks that make up the results', () =>
  checkScenarios(({ source, measurement, results }) => {
    const accumulator = new LevelAccumulator(source.freqWeighting);
    for (const { records, uses } of iterateBlockChunks(source, measurement.excludedRanges)) {
      accumulator.add(summarizeRecords(records, uses));
    }
    expect(results).toMatchObject(toApproximateMatcher(readValues(accumulator)));
  }));

it('orders LAFmin <= L90 <= L50 <= L10 <= LAFmax', () =>
  checkScenarios(({ results: { lmin, l90, l50, l10, lmax } }) => {
    const levelsDb = [lmin, l90, l50, l10, lmax].filter((levelDb) => levelDb !== undefined);
    expect(levelsDb).toEqual([...levelsDb].sort((first, second) => first - second));
  }));
