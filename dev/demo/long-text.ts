import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/core/records';

import type { DemoWriter } from './demo-writer';
import { createLevelProfile } from './level-profiles';
import { PORTRAIT_PHOTO, SITE_PHOTOS } from '../drawings/site-photos';

const NAME =
  'Abwasserreinigungsanlagenerweiterung <phase 2> & "west" boundary, second-floor façade'.slice(
    0,
    MAX_NAME_LENGTH,
  );
const NOTE = ''.padEnd(
  MAX_NOTE_LENGTH,
  'The blower house door stood open throughout, and the resident reports that the hum is louder indoors. ',
);

/** Every text at its maximum length, with a long word and HTML special characters. */
export async function saveLongText(writer: DemoWriter): Promise<void> {
  const project = await writer.saveProject({
    id: 'demo-long-text',
    name: NAME,
    client: 'North-Western Metropolitan Water and Sewerage Undertakings Joint Committee',
    siteText:
      'Flat 14, Old Maltings Court, 128–134 Upper Riverside Embankment, behind the pumping station',
    notes: NOTE,
    createdAt: writer.getTimestamp(23, '11:00'),
  });

  await writer.saveMeasurement({
    id: 'demo-long-name',
    projectId: project.id,
    name: NAME,
    startedAt: writer.getTimestamp(23, '11:15'),
    device: await writer.findOrCreateDevice('builtIn'),
    excludedRanges: [{ fromS: 100, toS: 140, reason: NAME }],
    metadata: { operator: NAME, weather: NAME, freeText: NOTE },
    samples: {
      spanS: 300,
      getLevelDb: createLevelProfile(101, [{ atS: 120, peakDb: 114, widthS: 9 }]),
    },
    media: [
      { type: 'photo', tOffsetS: 20, caption: NAME, imageUri: SITE_PHOTOS.chillers },
      { type: 'photo', tOffsetS: 50, imageUri: PORTRAIT_PHOTO },
      { type: 'photo', tOffsetS: 80, caption: '東側の境界', imageUri: PORTRAIT_PHOTO },
      { type: 'marker', tOffsetS: 120, text: NAME },
      { type: 'note', tOffsetS: 124, text: NOTE },
    ],
  });
}
