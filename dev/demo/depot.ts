import { getTemplateDirectory } from '@/lib/storage/paths';
import { BUILT_IN_TEMPLATES } from '@/lib/templates/built-in-templates';

import type { DemoWriter } from './demo-writer';
import { createBandOffsetsDb, createLevelProfile } from './level-profiles';
import { COMPANY_LOGO, SITE_PHOTOS } from '../drawings/site-photos';

const PROJECT_ID = 'demo-depot';

/** Class 1, with a residual measurement, a tone, an exclusion and a calibration on each side. */
async function saveChillerAssessment(writer: DemoWriter): Promise<void> {
  const device = await writer.findOrCreateDevice('class1Set');
  const calibration = await writer.saveCalibration(device, writer.getTimestamp(0, '21:24'), 0.2);
  await writer.saveCalibration(device, writer.getTimestamp(0, '22:16'), 0.3);
  const shared = {
    projectId: PROJECT_ID,
    device,
    calibration,
    plannedDurationS: 900,
    metadata: {
      operator: 'Night survey team',
      weather: 'Dry, overcast',
      windSpeedMps: 1.5,
      temperatureC: -2,
      heightM: 1.5,
      distanceM: 24,
    },
  };

  await writer.saveMeasurement({
    ...shared,
    id: 'demo-chillers-off',
    name: 'North façade, chillers off',
    startedAt: writer.getTimestamp(0, '21:30'),
    samples: {
      spanS: 900,
      getLevelDb: createLevelProfile(45, [
        { atS: 210, peakDb: 50, widthS: 20 },
        { atS: 640, peakDb: 55, widthS: 14 },
      ]),
    },
    media: [
      { type: 'note', tOffsetS: 45, text: 'Both chillers isolated. Distant ring road dominates.' },
    ],
  });

  await writer.saveMeasurement({
    ...shared,
    id: 'demo-chillers-on',
    name: 'North façade, chillers on',
    startedAt: writer.getTimestamp(0, '21:55'),
    excludedRanges: [{ fromS: 342, toS: 432, reason: 'Lorry passing' }],
    limitDb: 50,
    sourceAssessment: { residualMeasurementId: 'demo-chillers-off', characterCorrectionDb: 4 },
    samples: {
      spanS: 900,
      bandOffsetsDb: createBandOffsetsDb(100),
      getLevelDb: createLevelProfile(52.4, [
        { atS: 168, peakDb: 63, widthS: 16 },
        { atS: 387, peakDb: 78, widthS: 20 },
        { atS: 652, peakDb: 63, widthS: 20 },
        { atS: 792, peakDb: 60, widthS: 14 },
      ]),
    },
    media: [
      {
        type: 'photo',
        tOffsetS: 90,
        caption: 'Microphone position',
        imageUri: SITE_PHOTOS.microphone,
      },
      { type: 'marker', tOffsetS: 387, text: 'Lorry passing' },
      { type: 'note', tOffsetS: 648, text: 'Second chiller started' },
      { type: 'photo', tOffsetS: 792, caption: 'Chiller compound', imageUri: SITE_PHOTOS.chillers },
    ],
  });
}

/** Class 2: an hour with a pause, then an overloaded measurement whose calibration drifted. */
async function saveYardMeasurements(writer: DemoWriter): Promise<void> {
  const device = await writer.findOrCreateDevice('usbClass2');
  const first = await writer.saveCalibration(device, writer.getTimestamp(2, '13:55'), 0.4);
  const second = await writer.saveCalibration(device, writer.getTimestamp(2, '15:08'), 0.5);
  await writer.saveCalibration(device, writer.getTimestamp(2, '15:31'), 1.2);

  await writer.saveMeasurement({
    id: 'demo-gatehouse',
    projectId: PROJECT_ID,
    name: 'Gatehouse',
    startedAt: writer.getTimestamp(2, '14:02'),
    device,
    calibration: first,
    plannedDurationS: 3600,
    limitDb: 65,
    metadata: { weather: 'Sunny, dry', windSpeedMps: 2.8, temperatureC: 6, heightM: 1.5 },
    samples: {
      spanS: 3780,
      getState: (offsetS) => (offsetS >= 1500 && offsetS < 1680 ? 'paused' : 'measured'),
      getLevelDb: createLevelProfile(57, [
        { atS: 720, peakDb: 74, widthS: 70 },
        { atS: 2300, peakDb: 76, widthS: 70 },
        { atS: 3150, peakDb: 68, widthS: 40 },
      ]),
    },
    media: [
      { type: 'photo', tOffsetS: 40, caption: 'Entrance barrier', imageUri: SITE_PHOTOS.gatehouse },
      { type: 'marker', tOffsetS: 720, text: 'Lorry arriving' },
      { type: 'marker', tOffsetS: 2300, text: 'Lorry leaving' },
    ],
  });

  await writer.saveMeasurement({
    id: 'demo-overload',
    projectId: PROJECT_ID,
    name: 'Scrap skip loading',
    startedAt: writer.getTimestamp(2, '15:20'),
    device,
    calibration: second,
    freqWeighting: 'C',
    timeWeighting: 'I',
    samples: {
      spanS: 240,
      getState(offsetS) {
        if (offsetS >= 200 && offsetS < 206) return 'gap';
        return Math.abs(offsetS - 70) < 0.5 || Math.abs(offsetS - 155) < 0.5
          ? 'overload'
          : 'measured';
      },
      getLevelDb: createLevelProfile(72, [
        { atS: 70, peakDb: 105, widthS: 1.5 },
        { atS: 118, peakDb: 94, widthS: 1.5 },
        { atS: 155, peakDb: 105, widthS: 1.5 },
      ]),
    },
  });
}

/** Indicative, on the free tier, without a position and ended by a call. */
async function saveWalkRound(writer: DemoWriter): Promise<void> {
  const startedAt = writer.getTimestamp(2, '13:40');
  const spanS = 130;
  const endedAt = new Date(Date.parse(startedAt) + spanS * 1000).toISOString();
  await writer.saveMeasurement({
    id: 'demo-interrupted',
    projectId: PROJECT_ID,
    name: 'Walk-round',
    startedAt,
    device: await writer.findOrCreateDevice('builtIn'),
    tierAtStart: 'free',
    state: 'interrupted',
    interruption: { cause: 'call', at: endedAt },
    location: undefined,
    samples: { spanS, getLevelDb: createLevelProfile(53, [{ atS: 65, peakDb: 63, widthS: 32 }]) },
  });
}

async function saveCustomTemplate({ dependencies }: DemoWriter): Promise<void> {
  const { dataFiles, imageProcessor, records } = dependencies;
  const template = {
    ...BUILT_IN_TEMPLATES[1],
    id: 'demo-template',
    name: 'Council submission',
    builtIn: false,
    headerText: 'Eastside Acoustics',
    logoFileName: 'logo.png',
  };
  const uri = await imageProcessor.resizeToFile(COMPANY_LOGO, { maxEdgePx: 240, format: 'png' });
  await dataFiles.importFile(uri, `${getTemplateDirectory(template.id)}/${template.logoFileName}`);
  await records.templates.save(template);
}

export async function saveDepot(writer: DemoWriter): Promise<void> {
  await writer.saveProject({
    id: PROJECT_ID,
    name: 'Depot East',
    client: 'Northgate Logistics',
    siteText: '14 Sidings Way, loading yard',
    notes: 'Complaint about a night-time hum from the cold store chillers.',
    createdAt: writer.getTimestamp(2, '13:30'),
  });
  await saveWalkRound(writer);
  await saveYardMeasurements(writer);
  await saveChillerAssessment(writer);
  await saveCustomTemplate(writer);
}
