import type { Measurement } from '@/core/records';
import { computeResults } from '@/lib/samples';

import { buildMeasurement, buildProject } from './record-builders';
import { createTestServices } from '../../dev/stand-ins';
import { type SyntheticSamples, writeSyntheticSamples } from '../../dev/synthetic-samples';

/** Returns new services that hold the sample files of a measurement, but not its record. */
export function setUpSamples(samples: SyntheticSamples, overrides: Partial<Measurement> = {}) {
  const services = createTestServices();
  const measurement = buildMeasurement(overrides);
  writeSyntheticSamples(services.dataFiles, measurement, samples);
  return { services, measurement };
}

/** Returns new services that hold a stopped measurement with its project, samples and results. */
export async function storeMeasurement(
  samples: SyntheticSamples,
  overrides: Partial<Measurement> = {},
) {
  const { services, measurement: draft } = setUpSamples(samples, overrides);
  const measurement = { ...draft, ...(await computeResults(services, draft)) };
  await services.records.projects.save(buildProject());
  await services.records.measurements.save(measurement);
  return { services, measurement };
}

/** 30 s at 60 dB, then 30 s at 70 dB. */
export const TWO_HALVES: SyntheticSamples = {
  spanS: 60,
  getLevelDb: (offsetS) => (offsetS < 30 ? 60 : 70),
};

/** Returns a level from 35 to 85 dB that varies from block to block and depends only on offsetS. */
export function getVaryingLevelDb(offsetS: number): number {
  return 60 + 15 * Math.sin(offsetS / 37) + 10 * Math.sin(offsetS * 2.3);
}

export function isWithin(offsetS: number, fromS: number, toS: number): boolean {
  return offsetS >= fromS && offsetS < toS;
}
