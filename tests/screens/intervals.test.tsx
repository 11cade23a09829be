import { act, screen } from '@testing-library/react-native';

import type { Measurement, Tier } from '@/core/records';

import type { SyntheticSamples } from '../../dev/synthetic-samples';
import { pressControl, renderApp, settleApp } from '../support/render-app';
import { saveMeasurement, setUpProject } from '../support/report-fixtures';

const RESULTS_URL = '/measurements/measurement-1';
const INTERVALS_URL = `${RESULTS_URL}/intervals`;
const ROW_LABEL = /^\d+ Jan, \d\d:\d\d–/;

/** From 21:55: 5 min at 50 dB, then 7.5 min at 70 dB. */
const STEP: SyntheticSamples = { spanS: 750, getLevelDb: (offsetS) => (offsetS < 300 ? 50 : 70) };

interface SetUpOptions {
  tier?: Tier;
  overrides?: Partial<Measurement>;
  samples?: Partial<SyntheticSamples>;
}

async function openScreen(
  initialUrl: string,
  { tier, overrides, samples = STEP }: SetUpOptions = {},
) {
  const services = await setUpProject(tier);
  await saveMeasurement(services, overrides, samples);
  return renderApp({ services, initialUrl });
}

async function findRowLabels(): Promise<string[]> {
  const rows = await screen.findAllByLabelText(ROW_LABEL);
  return rows.map((row) => row.props['aria-label']);
}

describe('the Intervals row of Results', () => {
  it('opens the table', async () => {
    const { getPathname } = await openScreen(RESULTS_URL);
    await pressControl(/^Intervals/);
    expect(getPathname()).toBe(INTERVALS_URL);
  });

  it('counts the intervals over the limit', async () => {
    await openScreen(RESULTS_URL, { overrides: { limitDb: 55 } });
    expect(await screen.findByText('1 min · 8 of 13 over the 55.0 dB limit')).toBeOnTheScreen();
  });

  it('is absent for a measurement shorter than two intervals', async () => {
    await openScreen(RESULTS_URL, { samples: { spanS: 60 } });
    await screen.findByText('More values');
    expect(screen.queryByText('Intervals')).toBeNull();
  });

  it('opens Subscription on the free tier', async () => {
    const { getPathname } = await openScreen(RESULTS_URL, { tier: 'free' });
    await pressControl(/^Intervals.*Premium$/);
    expect(getPathname()).toBe('/subscription');
  });
});

describe('Intervals', () => {
  it('aligns rows to the clock and gives their coverage', async () => {
    await openScreen(INTERVALS_URL);
    await pressControl('15 min', 'radio');
    expect(await findRowLabels()).toEqual([
      expect.stringMatching(/21:45–22:00.*equivalent level, 50\.0 decibels.*Coverage 33 %/),
      expect.stringMatching(/22:00–22:15.*equivalent level, 70\.0 decibels.*Coverage 50 %/),
    ]);
  });

  it('marks in words the intervals over the limit', async () => {
    await openScreen(INTERVALS_URL, { overrides: { limitDb: 55 } });
    await pressControl('5 min', 'radio');
    expect(await screen.findAllByText('Over limit')).toHaveLength(2);
  });

  it('can show only the intervals over the limit', async () => {
    await openScreen(INTERVALS_URL, { overrides: { limitDb: 55 } });
    await pressControl('15 min', 'radio');
    await pressControl(/^1 of 2 over the 55.0 dB limit/, 'switch');
    expect(await findRowLabels()).toEqual([expect.stringContaining('22:00–22:15')]);
  });

  it('does not declare the limit met by a lower bound', async () => {
    const samples = { ...STEP, getState: () => 'overload' as const };
    await openScreen(INTERVALS_URL, { overrides: { limitDb: 80 }, samples });
    expect(await screen.findByText('Overloaded: 80.0 dB limit not proven')).toBeOnTheScreen();
  });

  it('follows a later exclusion', async () => {
    const { services } = await openScreen(INTERVALS_URL);
    await pressControl('15 min', 'radio');
    await act(() =>
      services.records.measurements.update('measurement-1', (stored) => ({
        ...stored,
        excludedRanges: [{ fromS: 0, toS: 300 }],
      })),
    );
    await settleApp();
    expect((await findRowLabels())[0]).toMatch(/equivalent level, no data.*Coverage 0 %/);
  });

  it('shares the chosen length as CSV', async () => {
    const { services } = await openScreen(INTERVALS_URL);
    await pressControl('15 min', 'radio');
    await pressControl('Share CSV');
    const [, ...rows] = services.shareSheet.sharedFiles[0].getText().trim().split('\n');
    expect(rows).toEqual([expect.stringContaining(',50.0,'), expect.stringContaining(',70.0,')]);
  });

  it('stays readable after a lapse, with CSV locked', async () => {
    await openScreen(INTERVALS_URL, { tier: 'free', overrides: { tierAtStart: 'premium' } });
    expect((await findRowLabels())[0]).toContain('21:55–21:56');
    expect(screen.getByRole('button', { name: 'Share CSV, Premium' })).toBeOnTheScreen();
  });

  it('shows no level through a link on the free tier', async () => {
    await openScreen(INTERVALS_URL, { tier: 'free' });
    await screen.findByRole('button', { name: 'See Premium' });
    expect(screen.queryByLabelText(ROW_LABEL)).toBeNull();
  });

  it('says when the sample file is missing', async () => {
    const services = await setUpProject();
    await saveMeasurement(services, {}, STEP);
    services.dataFiles.remove('measurements/measurement-1/samples.bin');
    await renderApp({ services, initialUrl: INTERVALS_URL });
    expect(await screen.findByText(/^The level recording is missing/)).toBeOnTheScreen();
  });

  it('gives no Lden while a period is unmeasured', async () => {
    await openScreen(INTERVALS_URL, { samples: { spanS: 2 * 3600 } });
    await screen.findByLabelText(/^Night level, 60\.0 decibels.*55 min · Coverage 11 %/);
    expect(screen.queryByLabelText(/^Day-evening-night level, /)).toBeNull();
  });

  it('gives Lden when all three periods were measured', async () => {
    const overrides = { startedAt: '2027-01-10T18:55:00.000Z' };
    await openScreen(INTERVALS_URL, { overrides, samples: { spanS: 250 * 60 } });
    expect(await screen.findByLabelText(/^Day-evening-night level, 66\.4/)).toBeOnTheScreen();
  });

  it('shows the date once, on the first row after midnight', async () => {
    const overrides = { startedAt: '2027-01-10T23:58:00.000Z' };
    await openScreen(INTERVALS_URL, { overrides, samples: { spanS: 300 } });
    expect(await screen.findAllByText('11 Jan')).toHaveLength(1);
  });

  it('renders only the rows in view', async () => {
    await openScreen(INTERVALS_URL, { samples: { spanS: 4 * 3600 } });
    await pressControl('1 min', 'radio');
    expect((await findRowLabels()).length).toBeLessThan(30);
  });
});
