import sumBy from 'lodash/sumBy';
import { parse } from 'papaparse';

import { toEnergy } from '@/core/levels';
import type { Measurement } from '@/core/records';
import { AbortError } from '@/lib/abort';
import { getSampleFilePath } from '@/lib/samples';

import { type CsvOptions, shareCsv } from './share-csv';
import type { TestServices } from '../../../dev/stand-ins';
import { buildMeasurement, buildProject } from '../../../tests/support/record-builders';
import {
  HOSTILE_TEXT,
  saveMeasurement,
  saveMediaItem,
  setUpProject,
} from '../../../tests/support/report-fixtures';
import { getVaryingLevelDb, isWithin } from '../../../tests/support/synthetic-measurement';

type Row = Record<string, string>;

const SECOND_ROWS: CsvOptions = { content: 'history', stepS: 1, hasBands: false };
const BLOCK_ROWS: CsvOptions = { content: 'history', stepS: 0.125, hasBands: false };
const MINUTE_INTERVALS: CsvOptions = { content: 'intervals', lengthMin: 1 };

let services: TestServices;

beforeEach(async () => {
  services = await setUpProject();
});

async function shareText(measurements: Measurement[], options = SECOND_ROWS): Promise<string> {
  await shareCsv(services, { project: buildProject(), measurements, options });
  return services.shareSheet.sharedFiles[0].getText();
}

async function shareRows(measurements: Measurement[], options?: CsvOptions): Promise<Row[]> {
  return parse<Row>(await shareText(measurements, options), { header: true, skipEmptyLines: true })
    .data;
}

/** 150.5 s with an exclusion, a pause and a gap, none aligned to whole seconds. */
function saveBrokenMeasurement(): Promise<Measurement> {
  const getState = (offsetS: number) => {
    if (isWithin(offsetS, 70.25, 80.5)) return 'paused';
    return isWithin(offsetS, 100.125, 101) ? 'gap' : 'measured';
  };
  const excludedRanges = [{ fromS: 20.4, toS: 45.7 }];
  return saveMeasurement(
    services,
    { excludedRanges },
    { spanS: 150.5, getLevelDb: getVaryingLevelDb, getState },
  );
}

describe('levels', () => {
  it.each([
    ['125 ms rows', BLOCK_ROWS, 2],
    ['1 s rows', SECOND_ROWS, 2],
    ['intervals', MINUTE_INTERVALS, 1],
  ])(
    'of %s, weighted by evaluated seconds, have LAeq as their energy mean',
    async (_, options, digitCount) => {
      const measurement = await saveBrokenMeasurement();
      const rows = await shareRows([measurement], options);
      const getWeight = (row: Row) => Number(row['Evaluated (s)']);
      const energy = sumBy(rows, (row) => getWeight(row) * toEnergy(Number(row['LAeq (dB)'])));
      expect(10 * Math.log10(energy / sumBy(rows, getWeight))).toBeCloseTo(
        measurement.results?.laeq ?? NaN,
        digitCount,
      );
    },
  );

  it('of the evaluated rows reach LAFmax and no higher', async () => {
    const measurement = await saveBrokenMeasurement();
    const rows = (await shareRows([measurement])).filter((row) => Number(row['Evaluated (s)']) > 0);
    expect(Math.max(...rows.map((row) => Number(row['LAFmax (dB)'])))).toBe(
      measurement.results?.lmax,
    );
  });

  it('stay visible in an excluded row, which has no evaluated time', async () => {
    const measurement = await saveMeasurement(services, {
      excludedRanges: [{ fromS: 5, toS: 10 }],
    });
    const rows = await shareRows([measurement]);
    expect(rows[7]).toMatchObject({
      'LAeq (dB)': '60.00',
      'Evaluated (s)': '0.000',
      Flags: 'excluded',
    });
  });

  it('are empty in a paused row', async () => {
    const rows = await shareRows([await saveBrokenMeasurement()]);
    expect(rows[75]).toMatchObject({ 'LAeq (dB)': '', Flags: 'paused' });
  });

  it('include 31 bands on request', async () => {
    const [row] = await shareRows([await saveMeasurement(services)], {
      ...SECOND_ROWS,
      hasBands: true,
    });
    expect(Object.keys(row).filter((heading) => heading.includes(' Hz '))).toHaveLength(31);
    expect(row['LZeq 20 Hz (dB)']).toBe('59.00');
  });

  it('of a selected weighting are empty for a measurement without it', async () => {
    const slow = await saveMeasurement(
      services,
      { id: 'slow', freqWeighting: 'C', timeWeighting: 'S' },
      { spanS: 1 },
    );
    const fast = await saveMeasurement(services, { id: 'fast' }, { spanS: 1 });
    const rows = await shareRows([slow, fast]);
    expect(rows.map((row) => row['LCSmax (dB)'])).toEqual(['67.00', '']);
  });
});

describe('times', () => {
  it('are ISO 8601 on the clock of the site', async () => {
    const rows = await shareRows(
      [await saveMeasurement(services, { timeZone: 'Asia/Kolkata' })],
      BLOCK_ROWS,
    );
    expect(rows[1]).toMatchObject({
      Time: '2027-01-11T03:25:00.125+05:30',
      'Elapsed (s)': '0.125',
    });
  });

  it('change their offset when the clocks go back', async () => {
    const rows = await shareRows([
      await saveMeasurement(services, { startedAt: '2026-10-25T00:59:59.000Z' }),
    ]);
    expect([rows[0].Time, rows[1].Time]).toEqual([
      '2026-10-25T01:59:59.000+01:00',
      '2026-10-25T01:00:00.000+00:00',
    ]);
  });
});

describe('marks', () => {
  it('appear in the row of their offset', async () => {
    await saveMediaItem(services, { type: 'marker', tOffsetS: 10.7, text: 'Voices' });
    await saveMediaItem(services, { type: 'marker', tOffsetS: 10.2, text: 'Vehicle' });
    expect((await shareRows([await saveMeasurement(services)]))[10].Marks).toBe('Vehicle | Voices');
  });

  it('at the very end appear in the last row', async () => {
    await saveMediaItem(services, { type: 'marker', tOffsetS: 60, text: 'Door' });
    expect((await shareRows([await saveMeasurement(services)]))[59].Marks).toBe('Door');
  });
});

describe('the file', () => {
  it('keeps typed text in one cell that is no formula', async () => {
    await saveMediaItem(services, { type: 'marker', tOffsetS: 0, text: HOSTILE_TEXT });
    const [row] = await shareRows([await saveMeasurement(services, { name: HOSTILE_TEXT })]);
    expect(row).toMatchObject({ Measurement: `'${HOSTILE_TEXT}`, Marks: `'${HOSTILE_TEXT}` });
  });

  it.each(['1.10', '007', '3/4', '1e5'])(
    'keeps the name "%s" from becoming a number',
    async (name) => {
      const [row] = await shareRows([await saveMeasurement(services, { name })]);
      expect(row.Measurement).toBe(`'${name}`);
    },
  );

  it('leaves a name with a number and a word as it is', async () => {
    const [row] = await shareRows([await saveMeasurement(services, { name: '14 Mill Lane' })]);
    expect(row.Measurement).toBe('14 Mill Lane');
  });

  it('uses semicolons and decimal commas where the region does', async () => {
    services.region.decimalSeparator = ',';
    expect(await shareText([await saveMeasurement(services)])).toContain(
      '"North façade";2;2027-01-10T21:55:00.000+00:00;0,000;60,00;',
    );
  });

  it('starts with a UTF-8 byte order mark', async () => {
    await shareText([await saveMeasurement(services)]);
    expect([...services.shareSheet.sharedFiles[0].bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  it('is written without reading more than a minute of samples at once', async () => {
    const measurement = await saveMeasurement(services, {}, { spanS: 1800 });
    services.volume.maxReadByteCount = 0;
    await shareText([measurement]);
    const sampleByteCount = services.dataFiles.getSizeBytes(getSampleFilePath(measurement.id));
    expect(services.volume.maxReadByteCount).toBeLessThanOrEqual(sampleByteCount / 30);
  });

  it('flags an interval over the limit', async () => {
    const [row] = await shareRows(
      [await saveMeasurement(services, { limitDb: 55 })],
      MINUTE_INTERVALS,
    );
    expect(row).toMatchObject({
      'LAeq (dB)': '60.0',
      'Coverage (%)': '100.0',
      Flags: 'over-limit',
    });
  });
});

describe('refusals', () => {
  it('refuses more rows than a spreadsheet can open', async () => {
    const day = buildMeasurement({ spanS: 86_400 });
    await expect(shareText([day, day], BLOCK_ROWS)).rejects.toThrow('1,382,400 rows');
  });

  it('names the measurement whose samples are missing', async () => {
    await expect(shareText([buildMeasurement()])).rejects.toThrow('“North façade”');
  });

  it('leaves no file and shares nothing after a cancel', async () => {
    const controller = new AbortController();
    const request = {
      project: buildProject(),
      measurements: [await saveMeasurement(services)],
      options: SECOND_ROWS,
    };
    const task = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(shareCsv(services, request, task)).rejects.toThrow(AbortError);
    expect([services.cacheFiles.getSizeBytes(''), services.shareSheet.sharedFiles]).toEqual([
      0,
      [],
    ]);
  });
});
