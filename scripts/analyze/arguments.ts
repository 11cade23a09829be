import { parseArgs } from 'node:util';

import { parseDecimal } from '@/core/format/numbers';
import type { TimeRange } from '@/core/levels';
import { freqWeightingSchema, timeWeightingSchema } from '@/core/records';

import type { AnalysisSettings } from './analyze-recording';

const USAGE =
  'usage: npm run -s analyze -- FILE.wav --full-scale-db N [--freq-weighting A|C|Z] ' +
  '[--time-weighting F|S|I] [--exclude FROM_S:TO_S]... [--channel N]';

// Keeps every level inside the range of a sample record.
const MAX_FULL_SCALE_DB = 200;

export interface Arguments extends AnalysisSettings {
  path: string;
  /** Counts from 1. */
  channelNumber: number;
}

function parseFullScale(text: string): number {
  const fullScaleDb = parseDecimal(text);
  if (fullScaleDb === undefined || Math.abs(fullScaleDb) > MAX_FULL_SCALE_DB) {
    throw new Error(`--full-scale-db (${text}) must be a number within ±${MAX_FULL_SCALE_DB}`);
  }
  return fullScaleDb;
}

function parseChoice<Choice extends string>(name: string, text: string, choices: Choice[]): Choice {
  const choice = choices.find((candidate) => candidate === text.trim().toUpperCase());
  if (!choice) throw new Error(`--${name} (${text}) must be one of ${choices.join(', ')}`);
  return choice;
}

function parseRange(text: string): TimeRange {
  const [fromS, toS, ...extraParts] = text.split(':').map(parseDecimal);
  if (fromS === undefined || toS === undefined || extraParts.length > 0) {
    throw new Error(`--exclude (${text}) must be FROM_S:TO_S, in seconds`);
  }
  return { fromS, toS };
}

function parseChannelNumber(text: string): number {
  if (!/^[1-9]\d*$/.test(text.trim())) {
    throw new Error(`--channel (${text}) must be a whole number from 1`);
  }
  return Number(text);
}

export function parseArguments(args: string[]): Arguments {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      'full-scale-db': { type: 'string' },
      'freq-weighting': { type: 'string', default: 'A' },
      'time-weighting': { type: 'string', default: 'F' },
      exclude: { type: 'string', multiple: true, default: [] },
      channel: { type: 'string', default: '1' },
    },
  });
  const { 'freq-weighting': freqWeighting, 'time-weighting': timeWeighting } = values;
  if (positionals.length !== 1) throw new Error(`exactly one WAV file is required\n${USAGE}`);
  if (values['full-scale-db'] === undefined) {
    throw new Error(`--full-scale-db is required\n${USAGE}`);
  }
  return {
    path: positionals[0],
    channelNumber: parseChannelNumber(values.channel),
    fullScaleDb: parseFullScale(values['full-scale-db']),
    freqWeighting: parseChoice('freq-weighting', freqWeighting, freqWeightingSchema.options),
    timeWeighting: parseChoice('time-weighting', timeWeighting, timeWeightingSchema.options),
    excludedRanges: values.exclude.map(parseRange),
  };
}
