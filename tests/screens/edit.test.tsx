import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { Measurement, Tier } from '@/core/records';

import { setTier } from '../../dev/stand-ins';
import { dragChart } from '../support/history-chart';
import { fillField, pressControl, renderApp } from '../support/render-app';
import { storeMeasurement, TWO_HALVES } from '../support/synthetic-measurement';

const RESULTS_URL = '/measurements/measurement-1';
const SECOND_HALF = { fromS: 30, toS: 60 };

async function openEdit(
  overrides: Partial<Measurement> = {},
  { samples = TWO_HALVES, tier = 'premium' as Tier } = {},
) {
  const { services, measurement } = await storeMeasurement(samples, overrides);
  await setTier(services, tier);
  const app = await renderApp({ services, initialUrl: RESULTS_URL });
  await pressControl('Edit');
  return { ...app, readStored: () => services.records.measurements.get(measurement.id) };
}

function getLaeq(levelText: string) {
  return screen.getByLabelText(`A-weighted equivalent level, ${levelText} decibels`);
}

describe('Edit exclusions', () => {
  describe.each(['F', 'S', 'I'] as const)('under time weighting %s', (timeWeighting) => {
    it('acceptance check 6: excluding the 70 dB half gives LAeq 60.0 dB', async () => {
      const { getPathname } = await openEdit({ timeWeighting });

      await dragChart(0.5, 1);
      await pressControl('Save');

      expect(getPathname()).toBe(RESULTS_URL);
      expect(getLaeq('60.0')).toBeOnTheScreen();
    });

    it('leaves the decay of an excluded first half out of LAeq', async () => {
      const samples = { spanS: 60, getLevelDb: (offsetS: number) => (offsetS < 30 ? 70 : 60) };
      await openEdit({ timeWeighting }, { samples });

      await dragChart(0, 0.5);
      await pressControl('Save');

      expect(getLaeq('60.0')).toBeOnTheScreen();
    });
  });

  it('previews LAeq before anything is stored', async () => {
    const { readStored } = await openEdit();
    await dragChart(0.5, 1);
    expect(getLaeq('60.0')).toBeOnTheScreen();
    expect((await readStored()).excludedRanges).toEqual([]);
  });

  it('adjusts a range by its handle', async () => {
    await openEdit({ excludedRanges: [SECOND_HALF] });
    await dragChart(0.5, 0.75);
    expect(screen.getByText('00:45 – 01:00')).toBeOnTheScreen();
  });

  it('stores a range typed as clock times, with its reason', async () => {
    const { readStored } = await openEdit();

    await pressControl('Add a range by time');
    await pressControl('Clock time', 'radio');
    await fillField('From', '21:55:30');
    await fillField('To', '21:56');
    await fillField('Reason', 'Lorry passing');
    await pressControl('Done');
    await pressControl('Save');

    const expectedRange = { ...SECOND_HALF, reason: 'Lorry passing' };
    expect((await readStored()).excludedRanges).toEqual([expectedRange]);
  });

  it('shows a message at a time outside the measurement', async () => {
    await openEdit();
    await pressControl('Add a range by time');
    await fillField('To', '2:00');
    await pressControl('Done');
    expect(screen.getByText('Enter 00:00 to 01:00')).toBeOnTheScreen();
  });

  it('refuses ranges that together cover the measurement', async () => {
    const { readStored } = await openEdit({ excludedRanges: [SECOND_HALF] });

    await dragChart(0, 0.6);
    await pressControl('Save');

    expect(screen.getAllByText(/cover the whole measurement/)).not.toHaveLength(0);
    expect((await readStored()).excludedRanges).toEqual([SECOND_HALF]);
  });

  it('restores LAeq when the range is removed', async () => {
    await openEdit({ excludedRanges: [SECOND_HALF] });
    await pressControl('Remove the range 00:30 – 01:00');
    await pressControl('Save');
    expect(getLaeq('67.4')).toBeOnTheScreen();
  });

  it('opens Subscription on a drag on the free tier', async () => {
    const { getPathname } = await openEdit({}, { tier: 'free' });
    await dragChart(0.5, 1);
    expect(getPathname()).toBe('/subscription');
  });
});

describe('Edit fields', () => {
  it('shows a saved name and conditions on Results', async () => {
    await openEdit({}, { tier: 'free' });

    await fillField('Name', 'Gate');
    await fillField('Temperature', '-2,5');
    await pressControl('Save');

    expect(screen.getByText('Gate')).toBeOnTheScreen();
    expect(screen.getByText('−2.5 °C')).toBeOnTheScreen();
  });

  it('shows the margin to a saved limit on Results', async () => {
    await openEdit();
    await fillField('Limit', '70');
    await pressControl('Save');
    expect(screen.getByText('2.6 dB under the 70.0 dB limit')).toBeOnTheScreen();
  });

  it('shows a message at a wind speed out of range', async () => {
    await openEdit();
    await fillField('Wind speed', '75');
    await pressControl('Save');
    expect(screen.getByText('Enter 0 to 60 m/s')).toBeOnTheScreen();
  });

  it('gives temperature a keypad with a minus sign', async () => {
    await openEdit();
    const expectedType = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' });
    expect(screen.getByLabelText('Temperature')).toHaveProp('keyboardType', expectedType);
  });

  it('keeps the input when the write fails', async () => {
    const { services } = await openEdit();
    await fillField('Name', 'Gate');
    services.writeFaults.failWhen(() => true);

    await pressControl('Save');

    expect(screen.getByText(/could not be completed/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Gate')).toBeOnTheScreen();
  });
});

describe('leaving Edit', () => {
  it('asks before discarding a dragged range', async () => {
    await openEdit();
    await dragChart(0.5, 1);
    await pressControl('Cancel');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('does not ask when nothing has changed', async () => {
    const { getPathname } = await openEdit();
    await pressControl('Cancel');
    expect(getPathname()).toBe(RESULTS_URL);
  });
});
