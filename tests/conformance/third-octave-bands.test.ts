import { scaleLog } from 'd3-scale';
import range from 'lodash/range';

import { BAND_CENTERS_HZ } from '@/core/dsp/meter-block';

import type { Signal } from '../../dev/stand-ins/signals';
import {
  createTestTone,
  getMaxMagnitude,
  getRelativeLeqDb,
  measureSignal,
  PRE_ROLL_S,
  SAMPLE_RATES,
} from '../support/meter-signals';

const { PI, sin } = Math;

// IEC 61260-1:2014 class 1 attenuation limits, interpolated over the logarithm of the frequency
// ratio to the mid-band frequency. They are symmetrical.
const EDGE_RATIO = 1.12202;
const PASS_BAND_RATIOS = [1, 1.02667, 1.05575, 1.08746, EDGE_RATIO];
const PASS_BAND_MIN_DB = -0.4;
const getPassBandMaxDb = scaleLog(PASS_BAND_RATIOS, [0.4, 0.5, 0.7, 1.4, 5.3]);
const STOP_BAND_RATIOS = [EDGE_RATIO, 1.29437, 1.88173, 3.05365, 5.39195];
const getStopBandMinDb = scaleLog(STOP_BAND_RATIOS, [1.2, 16.6, 40.5, 60, 70]).clamp(true);

const EXACT_CENTERS_HZ = range(13, 44).map((index) => 10 ** (index / 10));

function isInsideMask(frequencyHz: number, centerHz: number, attenuationDb: number): boolean {
  const ratio = Math.max(frequencyHz / centerHz, centerHz / frequencyHz);
  if (ratio > EDGE_RATIO * 1.00001) return attenuationDb >= getStopBandMinDb(ratio);
  return attenuationDb >= PASS_BAND_MIN_DB && attenuationDb <= getPassBandMaxDb(ratio);
}

/** Returns each band's attenuation of a steady tone. */
function measureAttenuationsDb(frequencyHz: number, sampleRate: number): number[] {
  // A sudden start would ring in the low bands for seconds, so the tone fades in.
  const fadeS = frequencyHz < 300 ? 1.5 : PRE_ROLL_S;
  const settleS = frequencyHz < 100 ? 2 : fadeS - PRE_ROLL_S + 0.125;
  const averageS = frequencyHz < 300 ? 2 : 0.25;
  const tone = createTestTone(frequencyHz);
  const signal: Signal = (timeS) => {
    const fadeFraction = (timeS + PRE_ROLL_S) / fadeS;
    return fadeFraction < 1 ? tone(timeS) * sin((PI / 2) * fadeFraction) ** 2 : tone(timeS);
  };

  const blocks = measureSignal(signal, settleS + averageS, { sampleRate }).slice(settleS * 8);
  return BAND_CENTERS_HZ.map(
    (_, bandIndex) => -getRelativeLeqDb(blocks, (block) => block.bandMeanSquares[bandIndex]),
  );
}

/** Plays each tone below Nyquist and checks every band that lies wholly below Nyquist. */
function findMaskViolations(frequenciesHz: number[], sampleRate: number) {
  return frequenciesHz
    .filter((frequencyHz) => frequencyHz < sampleRate / 2)
    .flatMap((frequencyHz) =>
      measureAttenuationsDb(frequencyHz, sampleRate).map((attenuationDb, bandIndex) => ({
        frequencyHz,
        centerHz: EXACT_CENTERS_HZ[bandIndex],
        attenuationDb,
      })),
    )
    .filter(({ centerHz }) => centerHz * EDGE_RATIO < sampleRate / 2)
    .filter((point) => !isInsideMask(point.frequencyHz, point.centerHz, point.attenuationDb));
}

// At 96 kHz, the filters for lower tones are those of 48 kHz.
it.each([
  { sampleRate: 44100, fromHz: 4 },
  { sampleRate: 48000, fromHz: 4 },
  { sampleRate: 96000, fromHz: 4000 },
])(
  'keeps every band inside the class 1 mask from $fromHz Hz up at $sampleRate Hz',
  ({ sampleRate, fromHz }) => {
    const ratios = [
      ...PASS_BAND_RATIOS,
      ...PASS_BAND_RATIOS.slice(1, -1).map((ratio) => 1 / ratio),
    ];
    const frequenciesHz = [
      ...range(4, 18),
      EXACT_CENTERS_HZ[0] / EDGE_RATIO,
      ...EXACT_CENTERS_HZ.flatMap((centerHz) => ratios.map((ratio) => centerHz * ratio)),
      ...range(22500, sampleRate / 2, 700),
    ].filter((frequencyHz) => frequencyHz >= fromHz);

    expect(findMaskViolations(frequenciesHz, sampleRate)).toEqual([]);
  },
);

describe.each(SAMPLE_RATES)('at %d Hz', (sampleRate) => {
  it('keeps every band inside the class 1 mask for tones that alias onto it', () => {
    const decimatedRates = range(1, 11).map((stage) => sampleRate / 2 ** stage);
    const frequenciesHz = decimatedRates.flatMap((rate) =>
      EXACT_CENTERS_HZ.filter((centerHz) => centerHz < rate / 2 && centerHz > rate / 24).map(
        (centerHz) => rate - centerHz,
      ),
    );

    expect(findMaskViolations(frequenciesHz, sampleRate)).toEqual([]);
  });

  it('gives every band its nominal noise bandwidth within 0.1 dB', () => {
    // An impulse has the flat spectrum of white noise without its variance.
    const impulse: Signal = (timeS) => (timeS === 0 ? 0.5 : 0);
    const blocks = measureSignal(impulse, 3, { sampleRate });

    const levelZDb = getRelativeLeqDb(blocks, (block) => block.meanSquareZ);
    const errorsDb = EXACT_CENTERS_HZ.map((centerHz, bandIndex) => {
      const bandwidthHz = Math.min(centerHz * EDGE_RATIO, sampleRate / 2) - centerHz / EDGE_RATIO;
      const expectedDb = levelZDb + 10 * Math.log10(bandwidthHz / (sampleRate / 2));
      return getRelativeLeqDb(blocks, (block) => block.bandMeanSquares[bandIndex]) - expectedDb;
    });
    expect(getMaxMagnitude(errorsDb)).toBeLessThan(0.1);
  });
});
