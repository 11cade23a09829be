import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { BAND_CENTERS_HZ } from '@/core/dsp/meter-block';
import type { Measurement } from '@/core/records';
import { getSampleFilePath } from '@/lib/samples';

import type { SyntheticSamples } from '../../dev/synthetic-samples';
import { dragChart, pinchChart, tapChart } from '../support/history-chart';
import { playAudio, readOnlyMeasurement, renderLive } from '../support/live-measurement';
import { pressControl, renderApp, settleApp } from '../support/render-app';
import { isWithin, storeMeasurement, TWO_HALVES } from '../support/synthetic-measurement';

const RESULTS_URL = '/measurements/measurement-1';

async function openResults(
  overrides: Partial<Measurement> = {},
  samples: Partial<SyntheticSamples> = {},
) {
  const { services } = await storeMeasurement({ ...TWO_HALVES, ...samples }, overrides);
  return renderApp({ services, initialUrl: RESULTS_URL });
}

const OVERLOADED: Partial<SyntheticSamples> = {
  getState: (offsetS) => (isWithin(offsetS, 40, 41) ? 'overload' : 'measured'),
};

describe('Results summary', () => {
  it('acceptance check 5: equal halves at 60 and 70 dB give LAeq 67.4 dB', async () => {
    await openResults();
    expect(screen.getByLabelText('A-weighted equivalent level, 67.4 decibels')).toBeOnTheScreen();
  });

  it('adds the values of the selected weightings', async () => {
    await openResults({ freqWeighting: 'C', timeWeighting: 'S' });
    expect(screen.getByLabelText('C-weighted Slow maximum level, 77.0 decibels')).toBeOnTheScreen();
  });

  it('shows overloaded levels as lower bounds', async () => {
    await openResults({}, OVERLOADED);
    expect(screen.getByText('≥67.4')).toBeOnTheScreen();
  });

  it('gives the margin to the limit', async () => {
    await openResults({ limitDb: 65 });
    expect(screen.getByText('2.4 dB over the 65.0 dB limit')).toBeOnTheScreen();
  });

  it('does not claim that a lower bound meets the limit', async () => {
    await openResults({ limitDb: 80 }, OVERLOADED);
    expect(screen.getByText('Overloaded: 80.0 dB limit not proven')).toBeOnTheScreen();
  });

  it('shows the times on the clock of the site', async () => {
    await openResults({ timeZone: 'Asia/Tokyo' });
    expect(screen.getByText('11 Jan 2027, 06:55–06:56')).toBeOnTheScreen();
  });

  it('shows the sound exposure level under More values', async () => {
    await openResults({ tierAtStart: 'premium' });
    await pressControl(/^More values/);
    expect(screen.getByLabelText(/sound exposure level, 85.2 decibels/)).toBeOnTheScreen();
  });
});

describe('Results time history', () => {
  it('speaks its range and the time of its peak', async () => {
    await openResults({}, { getLevelDb: (offsetS) => (isWithin(offsetS, 40, 41) ? 80 : 60) });
    expect(
      await screen.findByLabelText(/between 60.0 and 80.0 decibels, highest at 21:55:40/),
    ).toBeOnTheScreen();
  });

  it('reads the clock time and level at a tap', async () => {
    await openResults();
    await tapChart(0.76);
    expect(screen.getByText('21:55:45 · 70.0 dB')).toBeOnTheScreen();
  });

  it('says that a paused moment was not measured', async () => {
    await openResults({}, { getState: (offsetS) => (offsetS < 30 ? 'paused' : 'measured') });
    await tapChart(0.26);
    expect(screen.getByText('21:55:15 · not measured')).toBeOnTheScreen();
  });

  it('moves the cursor for a screen reader', async () => {
    await openResults();
    await tapChart(0.26);
    const event = { nativeEvent: { actionName: 'increment' } };
    fireEvent(await screen.findByLabelText('Chart cursor'), 'accessibilityAction', event);
    expect(screen.getByText('21:55:18 · 60.0 dB')).toBeOnTheScreen();
  });

  it('zooms around a pinch', async () => {
    await openResults();
    await pinchChart(0, 3);
    expect(screen.getByLabelText(/^Time history from 21:55:00 to 21:55:20/)).toBeOnTheScreen();
  });

  it('pans a zoomed chart with a drag', async () => {
    await openResults();
    await pinchChart(0, 3);
    await dragChart(0.9, 0.38);
    expect(screen.getByLabelText(/^Time history from 21:55:10 to 21:55:30/)).toBeOnTheScreen();
  });

  it('zooms and pans with buttons', async () => {
    await openResults();
    await pressControl('Zoom in');
    await pressControl('Show later');
    expect(screen.getByLabelText(/^Time history from 21:55:30 to 21:55:50/)).toBeOnTheScreen();
  });

  it('opens the rest of the screen when the sample file is missing', async () => {
    const { services, measurement } = await storeMeasurement(TWO_HALVES);
    services.dataFiles.remove(getSampleFilePath(measurement.id));

    await renderApp({ services, initialUrl: RESULTS_URL });

    expect(await screen.findByText(/recording is missing/)).toBeOnTheScreen();
    expect(screen.getByText('67.4')).toBeOnTheScreen();
  });
});

describe('Results bands', () => {
  const bandOffsetsDb = BAND_CENTERS_HZ.map((centerHz) => (centerHz === 100 ? 0 : -20));

  it('opens Subscription from the locked bands of a free measurement', async () => {
    const { getPathname } = await openResults({ tierAtStart: 'free' });
    await pressControl(/^See the spectrum/);
    expect(getPathname()).toBe('/subscription');
  });

  it('keeps the bands of a premium measurement readable on the free tier', async () => {
    await openResults({ tierAtStart: 'premium' }, { bandOffsetsDb });
    await pressControl('Table', 'radio');
    expect(screen.getByLabelText('1000 hertz, 47.4 decibels')).toBeOnTheScreen();
  });

  it('names a prominent tone', async () => {
    await openResults({ tierAtStart: 'premium' }, { bandOffsetsDb });
    expect(screen.getByText('Prominent tone at 100 Hz')).toBeOnTheScreen();
  });
});

describe('Results actions', () => {
  it('opens Setup with the next name from Next measurement', async () => {
    await openResults();
    await pressControl('Next measurement');
    expect(await screen.findByDisplayValue('North façade 2')).toBeOnTheScreen();
  });

  it('returns to the project after a confirmed deletion', async () => {
    await openResults();
    await pressControl('More actions');
    await pressControl('Delete measurement');
    await pressControl('Delete');
    expect(await screen.findByText('No measurements yet')).toBeOnTheScreen();
  });

  it('says that a deleted measurement is not found', async () => {
    await renderApp({ initialUrl: RESULTS_URL });
    expect(screen.getByText('Measurement not found')).toBeOnTheScreen();
  });
});

describe('Results of a running measurement', () => {
  async function openRunningResults() {
    const app = await renderLive();
    await playAudio(app.services, 2);
    const { id } = await readOnlyMeasurement(app.services);
    act(() => router.replace(`/measurements/${id}`));
    await settleApp();
    return app;
  }

  it('offers no levels, editing or export', async () => {
    await openRunningResults();
    expect(screen.getByText('Still measuring')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Edit|Export)$/ })).toBeNull();
  });

  it('leads back to Live', async () => {
    const { getPathname } = await openRunningResults();
    await pressControl('Back to measurement');
    expect(getPathname()).toBe('/live');
  });

  it('shows the results once the measurement ends', async () => {
    const { services } = await openRunningResults();
    act(() => services.audioInput.interrupt('call'));
    await settleApp();
    expect(await screen.findByRole('button', { name: 'Export' })).toBeOnTheScreen();
  });
});
