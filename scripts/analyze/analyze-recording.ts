import { findTones } from '@/core/assessment';
import { createLevelMeter } from '@/core/dsp/level-meter';
import { BLOCK_DURATION_S } from '@/core/dsp/meter-block';
import type { Weightings } from '@/core/format/level-symbols';
import { coversWholeSpan, findRangeProblem, type TimeRange } from '@/core/levels';
import { encodeRecord } from '@/core/sample-file';
import { computeResults, createSampleWriter, type SampleWriter } from '@/lib/samples';

import type { Recording } from './decode-wav';
import { createPreRoll, PRE_ROLL_S } from './pre-roll';
import { createFakeClock } from '../../dev/stand-ins/fake-clock';
import { createMemoryFileStore } from '../../dev/stand-ins/memory-file-store';

export interface AnalysisSettings extends Weightings {
  /** Level = 10 lg(mean square) + fullScaleDb. */
  fullScaleDb: number;
  excludedRanges: TimeRange[];
}

function validateRanges(ranges: TimeRange[], fileDurationS: number, spanS: number): void {
  for (const range of ranges) {
    const label = `--exclude (${range.fromS}:${range.toS})`;
    const problem = findRangeProblem(range, fileDurationS);
    if (problem === 'outside') throw new Error(`${label} must lie within 0:${fileDurationS}`);
    if (problem === 'reversed') throw new Error(`${label} must end after it starts`);
  }
  if (coversWholeSpan(ranges, spanS)) {
    throw new Error('the --exclude ranges must not cover the whole recording');
  }
}

function meterRecording(
  { sampleRate, samples }: Recording,
  { fullScaleDb, freqWeighting, timeWeighting }: AnalysisSettings,
  writer: SampleWriter,
): void {
  const meter = createLevelMeter({
    sampleRate,
    freqWeighting,
    timeWeighting,
    onBlock: (block) => writer.append(encodeRecord(block, fullScaleDb)),
  });
  meter.process(createPreRoll({ sampleRate, samples }));
  meter.process(samples);
  writer.flush();
}

/** Sends recording through the app's meter, sample file and computeResults. */
export async function analyzeRecording(recording: Recording, settings: AnalysisSettings) {
  const fileDurationS = recording.samples.length / recording.sampleRate;
  if (fileDurationS < PRE_ROLL_S) {
    throw new Error(`the duration (${fileDurationS} s) must be at least ${PRE_ROLL_S} s`);
  }
  const spanS = Math.floor(fileDurationS / BLOCK_DURATION_S) * BLOCK_DURATION_S;
  validateRanges(settings.excludedRanges, fileDurationS, spanS);

  const measurement = { ...settings, id: 'recording', startedAt: new Date(0).toISOString() };
  const dependencies = {
    dataFiles: createMemoryFileStore(),
    clock: createFakeClock(measurement.startedAt),
  };
  meterRecording(recording, settings, createSampleWriter(dependencies, measurement));
  const { results, durationS, overloadCount } = await computeResults(dependencies, measurement);
  const { laeq, lceq, lzeq, lae, lmax, lmin, lpeak, l10, l50, l90 } = results;
  const { evaluatedS, selected, bands } = results;
  return {
    ...{ laeq, lceq, lzeq, lae, lmax, lmin, lpeak, l10, l50, l90 },
    durationS,
    evaluatedS,
    overloadCount,
    selected,
    bands,
    tonesHz: findTones(bands),
  };
}
