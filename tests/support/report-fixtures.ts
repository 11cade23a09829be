import unescape from 'lodash/unescape';

import type { Measurement, MediaItem, ReportTemplate, SectionKey, Tier } from '@/core/records';
import { computeResults } from '@/lib/samples';
import { getPhotoPath } from '@/lib/storage/paths';

import { buildMeasurement, buildProject } from './record-builders';
import {
  createImageBytes,
  createTestServices,
  setTier,
  type TestServices,
} from '../../dev/stand-ins';
import { type SyntheticSamples, writeSyntheticSamples } from '../../dev/synthetic-samples';

/** Text that markup, a spreadsheet or a file name could take for something else. */
export const HOSTILE_TEXT = '=1+1 <script>"a", b;</style>\n東京/Склад';

/** Returns services that hold the project of buildProject. */
export async function setUpProject(tier: Tier = 'premium'): Promise<TestServices> {
  const services = createTestServices();
  await setTier(services, tier);
  await services.records.projects.save(buildProject());
  return services;
}

/** Stores an ended measurement with its samples and results; by default 60 s at 60 dB. */
export async function saveMeasurement(
  services: TestServices,
  overrides: Partial<Measurement> = {},
  samples: Partial<SyntheticSamples> = {},
): Promise<Measurement> {
  const measurement = buildMeasurement(overrides);
  writeSyntheticSamples(services.dataFiles, measurement, {
    spanS: 60,
    getLevelDb: () => 60,
    ...samples,
  });
  const computed = await computeResults(services, measurement);
  return services.records.measurements.save({ ...measurement, ...computed });
}

/** Stores a media item, and an image file when it is a photo. */
export function saveMediaItem(
  services: TestServices,
  fields: Pick<MediaItem, 'type'> & Partial<MediaItem>,
): Promise<MediaItem> {
  const id = services.idGenerator.createId();
  const item: MediaItem = { id, measurementId: 'measurement-1', tOffsetS: 10, ...fields };
  if (item.type === 'photo') {
    item.fileName = `${id}.jpg`;
    services.dataFiles.appendBytes(
      getPhotoPath(item.measurementId, item.fileName),
      createImageBytes(id),
    );
  }
  return services.records.getMediaItems(item.measurementId).save(item);
}

/** Returns a custom template with only the given sections, in that order. */
export function buildTemplateOf(
  keys: SectionKey[],
  overrides: Partial<ReportTemplate> = {},
): ReportTemplate {
  const sections = keys.map((key, order) => ({ key, enabled: true, order }));
  return {
    id: 'template-1',
    name: 'Council',
    builtIn: false,
    sections,
    headerText: '',
    ...overrides,
  };
}

/** Returns the visible text of a report, with one space between cells and "LAeq" for a symbol. */
export function getReportText(html: string): string {
  const body = html.slice(html.indexOf('<body>'));
  const text = body.replace(/<\/?sub\s*>/g, '').replace(/<[^>]*>/g, ' ');
  return unescape(text).replace(/\s+/g, ' ');
}
