import { act, screen } from '@testing-library/react-native';

import type { Measurement, Tier } from '@/core/records';
import { saveMeasurementEdits } from '@/lib/measurements/save-edits';
import { deleteMeasurement } from '@/lib/storage/deletion';

import type { TestServices } from '../../dev/stand-ins';
import { fillField, pressControl, renderApp, settleApp } from '../support/render-app';
import { saveMeasurement, setUpProject } from '../support/report-fixtures';

const RESULTS_URL = '/measurements/measurement-1';
const ASSESSMENT_URL = `${RESULTS_URL}/assessment`;
const ASSESSED = { sourceAssessment: { residualMeasurementId: 'residual' } };

interface SetUpOptions {
  tier?: Tier;
  totalDb?: number;
  total?: Partial<Measurement>;
  residual?: Partial<Measurement>;
}

/** Stores a total of 58 dB and a candidate residual of 50 dB. */
async function setUpPair({ tier, totalDb = 58, total, residual }: SetUpOptions = {}) {
  const services = await setUpProject(tier);
  await saveMeasurement(services, total, { getLevelDb: () => totalDb });
  const residualFields = { id: 'residual', name: 'Chillers off', ...residual };
  await saveMeasurement(services, residualFields, { getLevelDb: () => 50 });
  return services;
}

async function openScreen(initialUrl: string, options?: SetUpOptions) {
  return renderApp({ services: await setUpPair(options), initialUrl });
}

async function readAssessment({ records }: TestServices) {
  return (await records.measurements.get('measurement-1')).sourceAssessment;
}

describe('the Source assessment row of Results', () => {
  it('is absent while the project has no other measurement', async () => {
    const services = await setUpProject();
    await saveMeasurement(services);
    await renderApp({ services, initialUrl: RESULTS_URL });
    await screen.findByText('More values');
    expect(screen.queryByText('Source assessment')).toBeNull();
  });

  it('gives the rating level and its excess', async () => {
    await openScreen(RESULTS_URL, { total: ASSESSED });
    expect(await screen.findByText(/^Rating level 57\.3 dB · Excess \+7\.[23]/)).toBeOnTheScreen();
  });

  it('opens Subscription on the free tier', async () => {
    const { getPathname } = await openScreen(RESULTS_URL, { tier: 'free' });
    await pressControl(/^Source assessment.*Premium$/);
    expect(getPathname()).toBe('/subscription');
  });

  it('opens a stored assessment after a lapse', async () => {
    const { getPathname } = await openScreen(RESULTS_URL, { tier: 'free', total: ASSESSED });
    await pressControl(/^Source assessment/);
    expect(getPathname()).toBe(ASSESSMENT_URL);
  });
});

describe('Source assessment', () => {
  it('gives 57.3 dB once 50 dB is chosen as the residual of 58 dB', async () => {
    await openScreen(ASSESSMENT_URL);
    await pressControl(/^Chillers off/, 'radio');
    expect(screen.getByLabelText(/^Specific sound, 57\.3 decibels\. 10 lg/)).toBeOnTheScreen();
  });

  it('gives an upper bound for 52 dB over 50 dB', async () => {
    await openScreen(ASSESSMENT_URL, { totalDb: 52, total: ASSESSED });
    expect(await screen.findByLabelText(/^Specific sound, ≤52\.0.*upper bound/)).toBeOnTheScreen();
  });

  it('adds a correction typed with a decimal comma', async () => {
    await openScreen(ASSESSMENT_URL, { total: ASSESSED });
    await pressControl(/^Character correction/);
    await fillField('Correction', ' 4,5 ');
    await pressControl('Save');
    expect(screen.getByLabelText('Rating level, 61.8 decibels')).toBeOnTheScreen();
  });

  it('rejects a correction out of range', async () => {
    const { services } = await openScreen(ASSESSMENT_URL, { total: ASSESSED });
    await pressControl(/^Character correction/);
    await fillField('Correction', '25');
    await pressControl('Save');
    expect(screen.getByText('Enter 0 to 20 dB')).toBeOnTheScreen();
    expect(await readAssessment(services)).toEqual(ASSESSED.sourceAssessment);
  });

  it('follows a later exclusion in the residual', async () => {
    const services = await setUpProject();
    await saveMeasurement(services, ASSESSED, { getLevelDb: () => 58 });
    const getLevelDb = (offsetS: number) => (offsetS < 30 ? 50 : 70);
    const residual = await saveMeasurement(services, { id: 'residual' }, { getLevelDb });
    await renderApp({ services, initialUrl: ASSESSMENT_URL });
    await screen.findByLabelText('Rating level, ≤58.0 decibels');

    const edits = { ...residual, excludedRanges: [{ fromS: 30, toS: 60 }] };
    void saveMeasurementEdits(services, residual.id, edits);
    await settleApp();
    expect(await screen.findByLabelText('Rating level, 57.3 decibels')).toBeOnTheScreen();
  });

  it('says when the residual is deleted', async () => {
    const { services } = await openScreen(ASSESSMENT_URL, { total: ASSESSED });
    await act(() => deleteMeasurement(services, 'residual'));
    expect(await screen.findByText(/^The residual measurement was deleted/)).toBeOnTheScreen();
  });

  it.each(['total', 'residual'] as const)('says when the %s is indicative', async (role) => {
    await openScreen(ASSESSMENT_URL, {
      total: ASSESSED,
      [role]: { ...(role === 'total' && ASSESSED), deviceClass: 'indicative' },
    });
    expect(await screen.findByText('This assessment is indicative.')).toBeOnTheScreen();
  });

  it('shows both spectra', async () => {
    await openScreen(ASSESSMENT_URL, { total: ASSESSED });
    expect(await screen.findByLabelText(/^Third-octave band chart.*residual/)).toBeOnTheScreen();
  });

  it('opens Subscription for a change after a lapse', async () => {
    const { getPathname } = await openScreen(ASSESSMENT_URL, { tier: 'free', total: ASSESSED });
    await pressControl(/^Character correction.*Premium$/);
    expect(getPathname()).toBe('/subscription');
  });

  it('is removed after a confirmation, and returns to Results', async () => {
    const { services, getPathname } = await openScreen(RESULTS_URL, { total: ASSESSED });
    await pressControl(/^Source assessment/);
    await pressControl('More actions');
    await pressControl('Remove assessment');
    await pressControl('Remove');
    expect(await readAssessment(services)).toBeUndefined();
    expect(getPathname()).toBe(RESULTS_URL);
  });
});
