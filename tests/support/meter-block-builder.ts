import { BAND_CENTERS_HZ, type MeterBlock } from '@/core/dsp/meter-block';

/** A block of steady sound whose level is levelDb at a level offset of 0. */
export function buildMeterBlock(levelDb: number): MeterBlock {
  const energy = 10 ** (levelDb / 10);
  const reading = { last: energy, max: energy, min: energy };
  return {
    meanSquareA: energy,
    meanSquareC: energy,
    meanSquareZ: energy,
    peakSquareC: 2 * energy,
    fastA: reading,
    selected: reading,
    bandMeanSquares: new Float64Array(BAND_CENTERS_HZ.length).fill(energy / BAND_CENTERS_HZ.length),
    isOverloaded: false,
    isSilent: false,
  };
}
