import meanBy from 'lodash/meanBy';

import {
  createLevelMeter,
  type LevelMeterOptions,
  PRE_ROLL_BLOCK_COUNT,
} from '@/core/dsp/level-meter';
import { BLOCK_DURATION_S, type MeterBlock } from '@/core/dsp/meter-block';

import { createTone, type Signal } from '../../dev/stand-ins/signals';

export const SAMPLE_RATES = [44100, 48000, 96000];
export const PRE_ROLL_S = PRE_ROLL_BLOCK_COUNT * BLOCK_DURATION_S;

/** The level of test signals, in dB re full scale. */
export const TEST_LEVEL_DB = -20;

export type MeterSettings = Partial<Omit<LevelMeterOptions, 'onBlock'>>;

/** Returns the level of meanSquare relative to TEST_LEVEL_DB. */
export function toRelativeDb(meanSquare: number): number {
  return 10 * Math.log10(meanSquare) - TEST_LEVEL_DB;
}

export function getRelativeLeqDb(
  blocks: MeterBlock[],
  getMeanSquare: (block: MeterBlock) => number,
): number {
  return toRelativeDb(meanBy(blocks, getMeanSquare));
}

export function createTestTone(frequencyHz: number): Signal {
  return createTone(TEST_LEVEL_DB, frequencyHz);
}

/** A test tone that starts at a zero crossing at startS and lasts durationS. */
export function createBurst(frequencyHz: number, startS: number, durationS: number): Signal {
  const tone = createTestTone(frequencyHz);
  return (timeS) => (timeS >= startS && timeS < startS + durationS ? tone(timeS - startS) : 0);
}

/** Samples the pre-roll, at negative times, and then durationS of signal. */
export function sampleSignal(signal: Signal, durationS: number, sampleRate = 48000): Float32Array {
  const samples = new Float32Array(Math.ceil((PRE_ROLL_S + durationS) * sampleRate));
  const preRollFrameCount = PRE_ROLL_S * sampleRate;
  for (let index = 0; index < samples.length; index++) {
    samples[index] = signal((index - preRollFrameCount) / sampleRate);
  }
  return samples;
}

export function measureBuffers(buffers: Float32Array[], settings: MeterSettings = {}) {
  const blocks: MeterBlock[] = [];
  const meter = createLevelMeter({
    sampleRate: 48000,
    freqWeighting: 'A',
    timeWeighting: 'F',
    ...settings,
    onBlock: (block) => blocks.push({ ...block, bandMeanSquares: block.bandMeanSquares.slice() }),
  });
  buffers.forEach(meter.process);
  return blocks;
}

/** Returns the blocks of signal from 0 s to durationS. */
export function measureSignal(signal: Signal, durationS: number, settings: MeterSettings = {}) {
  return measureBuffers([sampleSignal(signal, durationS, settings.sampleRate)], settings);
}

/** Returns the largest absolute value; NaN if any value is NaN. */
export function getMaxMagnitude(values: number[]): number {
  return Math.max(...values.map(Math.abs));
}
