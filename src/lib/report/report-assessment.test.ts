import type { IntervalLengthMin } from '@/core/assessment';
import type { Measurement } from '@/core/records';
import { BUILT_IN_TEMPLATES } from '@/lib/templates/built-in-templates';

import { buildReport } from './build-report';
import type { TestServices } from '../../../dev/stand-ins';
import { buildProject } from '../../../tests/support/record-builders';
import {
  getReportText,
  saveMeasurement,
  setUpProject,
} from '../../../tests/support/report-fixtures';

const [SHORT_TEMPLATE, FULL_TEMPLATE] = BUILT_IN_TEMPLATES;

let services: TestServices;

beforeEach(async () => {
  services = await setUpProject();
});

async function getText(measurement: Measurement, intervalLengthMin?: IntervalLengthMin) {
  const request = { project: buildProject(), measurements: [measurement], template: FULL_TEMPLATE };
  return getReportText((await buildReport(services, { ...request, intervalLengthMin })).html);
}

describe('the limit', () => {
  it.each([
    [55, 'Exceeded by 5.0 dB'],
    [60, 'Equal to the limit'],
    [62.5, '2.5 dB below the limit'],
  ])('of %d dB against 60 dB reads "%s"', async (limitDb, expectedText) => {
    expect(await getText(await saveMeasurement(services, { limitDb }))).toContain(expectedText);
  });

  it('is answered in the table of all measurements', async () => {
    const text = await getText(await saveMeasurement(services, { limitDb: 55 }));
    expect(text).toContain('North façade 5.0 dB over the 55.0 dB limit 21:55');
  });

  it('is not declared met by a lower bound', async () => {
    const measurement = await saveMeasurement(
      services,
      { limitDb: 70 },
      { getState: () => 'overload' },
    );
    expect(await getText(measurement)).toContain('Not established');
  });
});

describe('intervals', () => {
  it('marks those over the limit', async () => {
    const samples = { spanS: 600, getLevelDb: (offsetS: number) => (offsetS < 300 ? 50 : 70) };
    const text = await getText(await saveMeasurement(services, { limitDb: 55 }, samples));
    expect(text).toMatch(/21:55–22:00 50\.0 .* 22:00–22:05 Over limit 70\.0/);
  });

  it('over the limit are counted in the heading', async () => {
    const samples = { spanS: 600, getLevelDb: (offsetS: number) => (offsetS < 300 ? 40 : 57) };
    const text = await getText(await saveMeasurement(services, { limitDb: 55 }, samples));
    expect(text).toContain('Intervals of 5 min, dB 1 of 2 over the 55.0 dB limit');
  });

  it('are left out of a short measurement by default', async () => {
    expect(await getText(await saveMeasurement(services))).not.toContain('Intervals of');
  });

  it('have the length that the user chose', async () => {
    expect(await getText(await saveMeasurement(services), 1)).toContain('Intervals of 1 min, dB');
  });

  it('repeat their headings every 20 rows of a long table', async () => {
    const text = await getText(await saveMeasurement(services, {}, { spanS: 50 * 60 }), 1);
    expect(text.match(/Date Time/g)).toHaveLength(3);
  });

  it('give no Lden while a period is unmeasured', async () => {
    const text = await getText(await saveMeasurement(services, {}, { spanS: 2 * 3600 }));
    expect(text).toContain('Lnight');
    expect(text).not.toContain('Lden');
  });
});

describe('the source assessment', () => {
  function saveTotal(levelDb: number) {
    const sourceAssessment = { residualMeasurementId: 'residual', characterCorrectionDb: 4 };
    return saveMeasurement(services, { sourceAssessment }, { getLevelDb: () => levelDb });
  }

  function saveResidual(overrides: Partial<Measurement> = {}) {
    return saveMeasurement(services, { id: 'residual', ...overrides }, { getLevelDb: () => 50 });
  }

  it('prints the working for 58 dB over 50 dB', async () => {
    await saveResidual();
    const text = await getText(await saveTotal(58));
    expect(text).toContain('Specific sound 10 lg(10 58.0/10 − 10 50.0/10 ) 57.3');
    expect(text).toContain('Rating level 57.3 + 4.0 61.3');
    expect(text).toMatch(/Excess over background 61\.3 − 50\.0 \+11\.[23]/);
  });

  it('prints an upper bound for 52 dB over 50 dB', async () => {
    await saveResidual();
    expect(await getText(await saveTotal(52))).toContain('so an upper bound ≤52.0');
  });

  it('claims no upper bound from an overloaded total', async () => {
    await saveResidual();
    const sourceAssessment = { residualMeasurementId: 'residual' };
    const samples = { getLevelDb: () => 52, getState: () => 'overload' as const };
    const text = await getText(await saveMeasurement(services, { sourceAssessment }, samples));
    expect(text).toContain('This measurement ≥52.0');
    expect(text).not.toMatch(/≤|upper bound/);
  });

  it('stays in the report after a lapse', async () => {
    services = await setUpProject('free');
    await saveResidual();
    const request = { project: buildProject(), measurements: [await saveTotal(58)] };
    const { html } = await buildReport(services, { ...request, template: SHORT_TEMPLATE });
    expect(getReportText(html)).toContain('Rating level 57.3 + 4.0 61.3');
  });

  it('says so when the residual was deleted', async () => {
    expect(await getText(await saveTotal(58))).toContain('The residual measurement was deleted');
  });

  it('says so when the residual is indicative', async () => {
    await saveResidual({ deviceClass: 'indicative' });
    expect(await getText(await saveTotal(58))).toContain('This assessment is indicative');
  });

  it('discloses an exclusion in a residual that is not in the report', async () => {
    await saveResidual({ excludedRanges: [{ fromS: 0, toS: 10 }] });
    expect(await getText(await saveTotal(58))).toContain('10 s excluded');
  });
});
