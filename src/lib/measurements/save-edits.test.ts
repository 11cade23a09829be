import type { ExcludedRange } from '@/core/records';
import { getSampleFilePath } from '@/lib/samples';

import { saveMeasurementEdits } from './save-edits';
import { setTier } from '../../../dev/stand-ins';
import type { SyntheticSamples } from '../../../dev/synthetic-samples';
import { storeMeasurement, TWO_HALVES } from '../../../tests/support/synthetic-measurement';

const SECOND_HALF = { fromS: 30, toS: 60 };

async function setUpEditing(samples: SyntheticSamples = TWO_HALVES) {
  const { services, measurement } = await storeMeasurement(samples);
  await setTier(services, 'premium');
  const save = (excludedRanges: ExcludedRange[], name = measurement.name) =>
    saveMeasurementEdits(services, measurement.id, { name, metadata: {}, excludedRanges });
  return { services, measurement, save };
}

describe('saveMeasurementEdits', () => {
  it('recomputes the bands after an exclusion', async () => {
    const { save } = await setUpEditing();
    const { measurement: quiet } = await setUpEditing({ spanS: 30, getLevelDb: () => 60 });
    const { results } = await save([SECOND_HALF]);
    expect(results?.bands).toEqual(quiet.results?.bands);
  });

  it('restores the original results exactly when the exclusion is removed', async () => {
    const { measurement, save } = await setUpEditing();
    await save([SECOND_HALF]);
    expect((await save([])).results).toEqual(measurement.results);
  });

  it('stores the ranges in time order', async () => {
    const { save } = await setUpEditing();
    const { excludedRanges } = await save([SECOND_HALF, { fromS: 5, toS: 10 }]);
    expect(excludedRanges.map(({ fromS }) => fromS)).toEqual([5, 30]);
  });

  it('renames a measurement whose sample file is missing', async () => {
    const { services, measurement, save } = await setUpEditing();
    services.dataFiles.remove(getSampleFilePath(measurement.id));
    expect(await save([], 'Gate')).toEqual({ ...measurement, name: 'Gate' });
  });

  it('rejects a range outside the measurement', async () => {
    const { save } = await setUpEditing();
    await expect(save([{ fromS: 50, toS: 61 }])).rejects.toThrow('outside the measurement');
  });

  it('rejects ranges that leave only a pause', async () => {
    const getState = (offsetS: number) => (offsetS < 30 ? 'paused' : 'measured');
    const { save } = await setUpEditing({ ...TWO_HALVES, getState });
    await expect(save([SECOND_HALF])).rejects.toThrow('cover the whole measurement');
  });

  it('rejects a new range on the free tier', async () => {
    const { services, save } = await setUpEditing();
    await setTier(services, 'free');
    await expect(save([SECOND_HALF])).rejects.toThrow('needs Premium');
  });

  it('keeps existing ranges through a rename on the free tier', async () => {
    const { services, save } = await setUpEditing();
    await save([SECOND_HALF]);
    await setTier(services, 'free');
    expect((await save([SECOND_HALF], 'Gate')).excludedRanges).toEqual([SECOND_HALF]);
  });
});
