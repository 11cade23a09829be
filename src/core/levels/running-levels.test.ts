import { RunningLevels } from './running-levels';
import { generateSyntheticRecords } from '../../../dev/synthetic-samples';
import { isWithin } from '../../../tests/support/synthetic-measurement';

const WEIGHTINGS = { freqWeighting: 'A', timeWeighting: 'F' } as const;
const EVENT = { fromS: 295, toS: 305 };

/** Returns 305 s at 40 dB that end with EVENT at 90 dB. */
function createLevels(): RunningLevels {
  const levels = new RunningLevels(WEIGHTINGS);
  const getLevelDb = (offsetS: number) => (isWithin(offsetS, EVENT.fromS, EVENT.toS) ? 90 : 40);
  for (const record of generateSyntheticRecords(WEIGHTINGS, { spanS: EVENT.toS, getLevelDb })) {
    levels.add(record);
  }
  return levels;
}

it('has no levels before the first block', () => {
  expect(new RunningLevels(WEIGHTINGS).getLevels()).toMatchObject({
    laeq: undefined,
    lmax: undefined,
    evaluatedS: 0,
  });
});

it('removes the last 10 s from the running values', () => {
  const levels = createLevels();
  levels.setExcludedRanges([EVENT]);
  expect(levels.getLevels()).toMatchObject({ laeq: 40, lmax: 40, excludedS: 10 });
});

it('restores every value exactly when the exclusion is undone', () => {
  const levels = createLevels();
  const readValues = () => [levels.getLevels(), levels.getPercentiles(), levels.getBands()];
  const expected = readValues();
  levels.setExcludedRanges([EVENT]);
  levels.setExcludedRanges([]);
  expect(readValues()).toEqual(expected);
});

it('accepts a change that starts two minutes back', () => {
  expect(createLevels().setExcludedRanges([{ fromS: 185, toS: 195 }])).toBe(true);
});

it('refuses a change before its oldest checkpoint and keeps its values', () => {
  const levels = createLevels();
  const expected = levels.getLevels();
  expect(levels.setExcludedRanges([{ fromS: 10, toS: 20 }, EVENT])).toBe(false);
  expect(levels.getLevels()).toEqual(expected);
});
