import { secondsInDay } from 'date-fns/constants';

import type { DemoWriter } from './demo-writer';
import { createTrafficProfile } from './level-profiles';
import { SITE_PHOTOS } from '../drawings/site-photos';

/** One unattended 24 h measurement against a limit. */
export async function saveSurvey(writer: DemoWriter): Promise<void> {
  const project = await writer.saveProject({
    id: 'demo-survey',
    name: 'Harbour Road school',
    client: 'City education office',
    siteText: 'Harbour Road, playground boundary',
    createdAt: writer.getTimestamp(5, '09:30'),
  });
  const device = await writer.findOrCreateDevice('class1Set');
  const calibration = await writer.saveCalibration(device, writer.getTimestamp(5, '09:52'), 0.1);
  await writer.saveCalibration(device, writer.getTimestamp(4, '10:09'), 0.2);

  await writer.saveMeasurement({
    id: 'demo-24h',
    projectId: project.id,
    name: 'Playground boundary, 24 h',
    startedAt: writer.getTimestamp(5, '10:00'),
    device,
    calibration,
    plannedDurationS: secondsInDay,
    limitDb: 60,
    excludedRanges: [{ fromS: 16_200, toS: 18_000, reason: 'Grass cutting' }],
    metadata: { weather: 'Dry, light cloud', windSpeedMps: 3.2, temperatureC: 4, heightM: 4 },
    samples: { spanS: secondsInDay, getLevelDb: createTrafficProfile(51, 10) },
    media: [
      {
        type: 'photo',
        tOffsetS: 60,
        caption: 'School entrance',
        imageUri: SITE_PHOTOS.gatehouse,
      },
      { type: 'note', tOffsetS: 86_100, text: 'Windscreen dry and in place on collection.' },
    ],
  });
}
