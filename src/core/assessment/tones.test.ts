import { BAND_CENTERS_HZ } from '@/core/dsp/meter-block';

import { findTones } from './tones';

function buildBands(levelsDb: Record<number, number | undefined>) {
  return BAND_CENTERS_HZ.map((centerHz) => ({
    centerHz,
    leq: centerHz in levelsDb ? levelsDb[centerHz] : 27.3,
  }));
}

describe.each([
  [25, 15],
  [125, 15],
  [160, 8],
  [400, 8],
  [500, 5],
  [10_000, 5],
])('at %d Hz', (centerHz, thresholdDb) => {
  it(`finds a tone ${thresholdDb} dB above both neighbours`, () => {
    expect(findTones(buildBands({ [centerHz]: 27.3 + thresholdDb }))).toEqual([centerHz]);
  });

  it('finds none 0.01 dB below that', () => {
    expect(findTones(buildBands({ [centerHz]: 27.29 + thresholdDb }))).toEqual([]);
  });
});

it('requires the excess over both neighbours', () => {
  expect(findTones(buildBands({ 1000: 60, 1250: 56 }))).toEqual([]);
});

it.each([20, 12_500])('finds none at %d Hz, outside the range of the test', (centerHz) => {
  expect(findTones(buildBands({ [centerHz]: 80 }))).toEqual([]);
});

it('finds none beside a band without data', () => {
  expect(findTones(buildBands({ 800: undefined, 1000: 60 }))).toEqual([]);
});
