import dropWhile from 'lodash/dropWhile';
import mean from 'lodash/mean';

import type { FreqWeighting, TimeWeighting } from '@/core/records/common';

import { createBlockSplitter } from './block-splitter';
import { createFilterBank } from './filter-bank';
import { BLOCK_DURATION_S, type MeterBlock } from './meter-block';
import { createDetector, type Detector } from './time-weighting';
import { createWeightingFilter } from './weighting-filter';

/** The first 0.5 s settle the filters and detectors, and produce no block. */
export const PRE_ROLL_BLOCK_COUNT = 4;
export const MIN_SAMPLE_RATE = 44100;
const MAX_SAMPLE_RATE = 384000;
const OVERLOAD_MAGNITUDE = 0.99;

export class UnsupportedSampleRateError extends RangeError {
  constructor(readonly sampleRate: number) {
    super(`sampleRate (${sampleRate} Hz) must be ${MIN_SAMPLE_RATE} to ${MAX_SAMPLE_RATE} Hz`);
    this.name = 'UnsupportedSampleRateError';
  }
}

export interface LevelMeterOptions {
  sampleRate: number;
  freqWeighting: FreqWeighting;
  timeWeighting: TimeWeighting;
  onBlock(block: MeterBlock): void;
}

export interface LevelMeter {
  /** Takes any number of mono samples and calls onBlock for each block that they complete. */
  process(samples: Float32Array): void;
}

/** Slow cannot rise in 0.5 s, so a detector starts from the pre-roll's mean and then replays it. */
function settleDetector(detector: Detector, stepMeanSquares: number[]): void {
  // An input can deliver zeros while it starts, which would make the minimum read low.
  const soundSteps = dropWhile(stepMeanSquares, (meanSquare) => meanSquare === 0);
  if (soundSteps.length === 0) return;
  detector.seed(mean(soundSteps));
  detector.process(soundSteps);
}

export function createLevelMeter(options: LevelMeterOptions): LevelMeter {
  const { sampleRate, freqWeighting, timeWeighting, onBlock } = options;
  if (!(sampleRate >= MIN_SAMPLE_RATE && sampleRate <= MAX_SAMPLE_RATE)) {
    throw new UnsupportedSampleRateError(sampleRate);
  }

  const weightingFilter = createWeightingFilter(sampleRate);
  const filterBank = createFilterBank(sampleRate);
  const fastADetector = createDetector('F');
  const selectedDetector = createDetector(timeWeighting);
  // One spare element for the decimators.
  const samplesZ = new Float64Array(Math.ceil(sampleRate * BLOCK_DURATION_S) + 1);
  const preRollStepsA: number[] = [];
  const preRollStepsSelected: number[] = [];

  function processBlock(samples: Float32Array, blockIndex: number): void {
    const weighted = weightingFilter.process(samples, samplesZ);
    const bandMeanSquares = filterBank.process(samplesZ, samples.length);
    const steps = weighted.stepMeanSquares;

    // The first block holds the filters' start-up transient.
    if (blockIndex === 0) return;
    if (blockIndex < PRE_ROLL_BLOCK_COUNT) {
      preRollStepsA.push(...steps.A);
      preRollStepsSelected.push(...steps[freqWeighting]);
      return;
    }
    if (blockIndex === PRE_ROLL_BLOCK_COUNT) {
      settleDetector(fastADetector, preRollStepsA);
      settleDetector(selectedDetector, preRollStepsSelected);
    }

    onBlock({
      meanSquareA: mean(steps.A),
      meanSquareC: mean(steps.C),
      meanSquareZ: mean(steps.Z),
      peakSquareC: weighted.peakSquareC,
      fastA: fastADetector.process(steps.A),
      selected: selectedDetector.process(steps[freqWeighting]),
      bandMeanSquares,
      isOverloaded: weighted.peakSquareRaw >= OVERLOAD_MAGNITUDE ** 2,
      isSilent: weighted.peakSquareRaw === 0,
    });
  }

  return { process: createBlockSplitter(sampleRate, processBlock).write };
}
