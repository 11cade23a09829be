import type { Measurement, ReportTemplate } from '@/core/records';
import { AbortError } from '@/lib/abort';
import { getSampleFilePath } from '@/lib/samples';
import { getPhotoPath } from '@/lib/storage/paths';
import { BUILT_IN_TEMPLATES } from '@/lib/templates/built-in-templates';

import { buildReport } from './build-report';
import { createImageBytes, type TestServices } from '../../../dev/stand-ins';
import {
  buildCalibration,
  buildDeviceSnapshot,
  buildProject,
} from '../../../tests/support/record-builders';
import {
  buildTemplateOf,
  getReportText,
  HOSTILE_TEXT,
  saveMeasurement,
  saveMediaItem,
  setUpProject,
} from '../../../tests/support/report-fixtures';

const [SHORT_TEMPLATE, FULL_TEMPLATE] = BUILT_IN_TEMPLATES;

let services: TestServices;

beforeEach(async () => {
  services = await setUpProject();
});

function buildDefaultReport(measurements: Measurement[], template: ReportTemplate = FULL_TEMPLATE) {
  return buildReport(services, { project: buildProject(), measurements, template });
}

async function getText(measurement: Measurement, template?: ReportTemplate): Promise<string> {
  return getReportText((await buildDefaultReport([measurement], template)).html);
}

function saveCheckAfterwards(offsetDb: number) {
  const reading = {
    id: 'after',
    at: '2027-01-10T22:16:00.000Z',
    measuredDb: 94 - offsetDb,
    offsetDb,
  };
  return services.records.calibrations.save(buildCalibration(reading));
}

describe('a template without any section', () => {
  const template = buildTemplateOf([]);

  it('still says that an indicative measurement is not class-compliant', async () => {
    const measurement = await saveMeasurement(services, { deviceClass: 'indicative' });
    expect(await getText(measurement, template)).toContain('Not a class-compliant measurement');
  });

  it('still prints the overload count', async () => {
    const getState = (offsetS: number) =>
      offsetS === 5 || offsetS === 9 ? 'overload' : 'measured';
    const measurement = await saveMeasurement(services, {}, { getState });
    expect(await getText(measurement, template)).toContain('Overloads: 2');
  });

  it('still flags excess drift', async () => {
    await saveCheckAfterwards(2.1);
    expect(await getText(await saveMeasurement(services), template)).toContain(
      'Calibration drift +0.7 dB',
    );
  });

  it('still names an interruption', async () => {
    const interruption = { cause: 'disconnected', at: '2027-01-10T21:56:00.000Z' } as const;
    const measurement = await saveMeasurement(services, { state: 'interrupted', interruption });
    expect(await getText(measurement, template)).toContain(
      'Interrupted at 21:56:00. The microphone was unplugged.',
    );
  });

  it('still lists an exclusion with its reason and LAeq before and after', async () => {
    const measurement = await saveMeasurement(
      services,
      { excludedRanges: [{ fromS: 30, toS: 60, reason: 'Lorry' }] },
      { getLevelDb: (offsetS) => (offsetS < 30 ? 60 : 70) },
    );
    const text = await getText(measurement, template);
    expect(text).toContain('LAeq is 67.4 dB before and 60.0 dB after exclusion');
    expect(text).toContain('21:55:30 21:56:00 30 s Lorry');
  });
});

describe('sections', () => {
  it('prints them in the order of the template', async () => {
    const text = await getText(
      await saveMeasurement(services),
      buildTemplateOf(['metadata', 'bands', 'chart']),
    );
    expect(text).toMatch(/Conditions.*1\/3-octave bands.*Time history/);
  });

  it('prints the calibration statement last when the template ends with it', async () => {
    const text = await getText(await saveMeasurement(services), SHORT_TEMPLATE);
    expect(text).toMatch(/Time history.*Calibration statement/);
  });

  it('reads no photo when the photos section is off', async () => {
    await saveMediaItem(services, { type: 'photo' });
    await buildDefaultReport(
      [await saveMeasurement(services)],
      buildTemplateOf(['chart', 'notes']),
    );
    expect(services.imageProcessor.resizeRequests).toEqual([]);
  });

  it('says "Position not recorded" without a position', async () => {
    expect(await getText(await saveMeasurement(services))).toContain('Position not recorded');
  });

  it('prints the coordinates with their accuracy', async () => {
    const location = { lat: 52.4821, lon: -1.8932, accuracyM: 4 };
    expect(await getText(await saveMeasurement(services, { location }))).toContain(
      '52.48210, −1.89320 (WGS 84, ±4 m)',
    );
  });

  it('prints conditions in the units of the settings', async () => {
    await services.records.settings.update((settings) => ({ ...settings, units: 'imperial' }));
    const measurement = await saveMeasurement(services, { metadata: { temperatureC: 10 } });
    expect(await getText(measurement)).toContain('Temperature 50 °F');
  });

  it('labels the selected weighting with its own symbols', async () => {
    const measurement = await saveMeasurement(services, { freqWeighting: 'C', timeWeighting: 'S' });
    expect(await getText(measurement)).toContain('LCeq 67.0 dB · LCSmax 67.0 dB · LCSmin 67.0 dB');
  });

  it('names a prominent tone', async () => {
    const bandOffsetsDb = Array.from({ length: 31 }, (_, index) => (index === 7 ? 0 : -20));
    const measurement = await saveMeasurement(services, {}, { bandOffsetsDb });
    expect(await getText(measurement)).toContain('Prominent tone at 100 Hz');
  });
});

describe('the calibration statement', () => {
  it('gives the microphone, the calibrator, both readings and the drift', async () => {
    await saveCheckAfterwards(1.5);
    const calibration = buildCalibration({
      calibratorModel: 'CAL200',
      calibratorSerialNumber: '18342',
    });
    const text = await getText(await saveMeasurement(services, { calibration }));
    expect(text).toContain('Microphone miniDSP UMIK-1');
    expect(text).toContain('94.0 dB, 1000 Hz CAL200, serial number 18342 92.6 dB +1.4 dB Passed');
    expect(text).toContain('92.5 dB +1.5 dB Drift +0.1 dB');
  });

  it('prints a drift just above 0.5 dB with the decimal that shows the excess', async () => {
    await saveCheckAfterwards(1.94);
    expect(await getText(await saveMeasurement(services))).toContain('Drift +0.54 dB');
  });

  it('says that the combination is not type-approved', async () => {
    expect(await getText(await saveMeasurement(services))).toContain(
      'Class 2 is the class under which Levelbook supports this microphone. The combination of phone, app and microphone is not type-approved',
    );
  });

  it('says that drift is not known without a check afterwards', async () => {
    expect(await getText(await saveMeasurement(services))).toContain('drift is not known');
  });

  it('is printed once for the measurements that share a calibration', async () => {
    const other = { device: buildDeviceSnapshot({ id: 'device-2' }) };
    const measurements = await Promise.all(
      [{}, {}, other, {}].map((fields, index) =>
        saveMeasurement(services, { ...fields, id: `m${index}` }),
      ),
    );
    const text = getReportText((await buildDefaultReport(measurements)).html);
    expect(text.match(/Calibration statement Measurements? [\d–, ]*\d/g)).toEqual([
      'Calibration statement Measurements 1–2, 4',
      'Calibration statement Measurement 3',
    ]);
  });
});

describe('times', () => {
  it('are those of the site when the phone is in another zone', async () => {
    const measurement = await saveMeasurement(services, { timeZone: 'Asia/Kolkata' });
    expect(await getText(measurement)).toContain('11 Jan 2027, 03:25:00–03:26:00 (UTC+05:30)');
  });

  it('carry both offsets across a clock change', async () => {
    const measurement = await saveMeasurement(services, { startedAt: '2026-10-25T00:59:30.000Z' });
    expect(await getText(measurement)).toContain('01:59:30 (UTC+01:00)–01:00:30 (UTC+00:00)');
  });
});

describe('the free tier', () => {
  it('adds the footer', async () => {
    services = await setUpProject('free');
    expect(await getText(await saveMeasurement(services), SHORT_TEMPLATE)).toContain('Made with');
  });

  it('is the only tier with the footer', async () => {
    expect(await getText(await saveMeasurement(services), SHORT_TEMPLATE)).not.toContain(
      'Made with',
    );
  });
});

describe('the document', () => {
  it.each([
    ['GB', 595, 842],
    ['US', 612, 792],
  ])('has the paper size of %s', async (regionCode, widthPt, heightPt) => {
    services.region.regionCode = regionCode;
    const { layout } = await buildDefaultReport([await saveMeasurement(services)]);
    expect(layout).toMatchObject({ widthPt, heightPt });
  });

  it('is named after the project, the measurement and its day', async () => {
    const { fileName } = await buildDefaultReport([
      await saveMeasurement(services, { name: 'A/B' }),
    ]);
    expect(fileName).toBe('Depot East - A_B - Sound level report - 2027-01-10.pdf');
  });

  it('leaves out the notes of the project', async () => {
    const project = buildProject({ notes: 'Gate code 1234' });
    const measurements = [await saveMeasurement(services)];
    const { html } = await buildReport(services, {
      project,
      measurements,
      template: FULL_TEMPLATE,
    });
    expect(html).not.toContain('Gate code');
  });

  it('embeds the logo of the template', async () => {
    services.dataFiles.appendBytes('templates/template-1/logo.png', createImageBytes());
    const template = buildTemplateOf([], { logoFileName: 'logo.png' });
    const { html } = await buildDefaultReport([await saveMeasurement(services)], template);
    expect(html).toContain('<img src="data:image/png;base64,');
  });

  it('keeps every typed field as text', async () => {
    const text = HOSTILE_TEXT;
    await saveMediaItem(services, { type: 'photo', caption: text });
    await saveMediaItem(services, { type: 'note', text });
    await saveMediaItem(services, { type: 'marker', text });
    const measurement = await saveMeasurement(services, {
      name: text,
      device: buildDeviceSnapshot({ label: text, serialNumber: text }),
      calibration: buildCalibration({ calibratorModel: text, calibratorSerialNumber: text }),
      metadata: { operator: text, weather: text, freeText: text },
      excludedRanges: [{ fromS: 1, toS: 2, reason: text }],
      sourceAssessment: { residualMeasurementId: 'residual' },
    });
    await saveMeasurement(services, { id: 'residual', name: text });
    const { html } = await buildReport(services, {
      project: buildProject({ name: text, client: text, siteText: text }),
      measurements: [measurement],
      template: { ...FULL_TEMPLATE, headerText: text },
    });
    expect(html.match(/<script|<\/style/g)).toEqual(['</style']);
    expect(getReportText(html)).toContain(`Client ${text.replace('\n', ' ')}`);
  });

  it('has no NaN or undefined for a measurement without samples', async () => {
    const { html } = await buildDefaultReport([await saveMeasurement(services, {}, { spanS: 0 })]);
    expect(html).not.toMatch(/NaN|undefined|Infinity/);
  });
});

describe('missing files', () => {
  it('prints a message in place of a missing photo', async () => {
    const { fileName = '' } = await saveMediaItem(services, { type: 'photo' });
    services.dataFiles.remove(getPhotoPath('measurement-1', fileName));
    expect(await getText(await saveMeasurement(services))).toContain('Photo missing');
  });

  it('prints the stored levels and a message when the sample file is missing', async () => {
    const measurement = await saveMeasurement(services);
    services.dataFiles.remove(getSampleFilePath(measurement.id));
    expect(await getText(measurement)).toMatch(/LAeq 60\.0.*level samples .* are missing/);
  });

  it('names the logo as the cause when it is missing', async () => {
    const template = buildTemplateOf([], { logoFileName: 'logo.png' });
    await expect(buildDefaultReport([await saveMeasurement(services)], template)).rejects.toThrow(
      'logo',
    );
  });
});

it('stops when its signal is aborted', async () => {
  const controller = new AbortController();
  const measurements = [
    await saveMeasurement(services),
    await saveMeasurement(services, { id: 'second' }),
  ];
  const request = { project: buildProject(), measurements, template: FULL_TEMPLATE };
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(buildReport(services, request, options)).rejects.toThrow(AbortError);
});
