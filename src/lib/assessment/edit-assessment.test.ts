import type { Measurement } from '@/core/records';

import { listResidualCandidates, saveResidual } from './edit-assessment';
import { createTestServices } from '../../../dev/stand-ins';
import { buildMeasurement, buildResults } from '../../../tests/support/record-builders';

const TOTAL = buildMeasurement({ id: 'total', startedAt: '2027-01-10T12:00:00.000Z' });

async function storeMeasurements(...overridesList: Partial<Measurement>[]) {
  const services = createTestServices();
  for (const overrides of [TOTAL, ...overridesList]) {
    await services.records.measurements.save(buildMeasurement(overrides));
  }
  return services;
}

describe('listResidualCandidates', () => {
  it('orders the other measurements by their distance in time', async () => {
    const services = await storeMeasurements(
      { id: 'morning', startedAt: '2027-01-10T08:00:00.000Z' },
      { id: 'next', startedAt: '2027-01-10T12:20:00.000Z' },
      { id: 'previous', startedAt: '2027-01-10T11:00:00.000Z' },
    );
    const candidates = await listResidualCandidates(services, TOTAL);
    expect(candidates.map(({ id }) => id)).toEqual(['next', 'previous', 'morning']);
  });

  it.each<[string, Partial<Measurement>]>([
    ['of another project', { projectId: 'project-2' }],
    ['in progress', { state: 'running' }],
    ['without a level', { results: buildResults({ laeq: undefined }) }],
  ])('omits a measurement %s', async (_description, overrides) => {
    expect(await listResidualCandidates(await storeMeasurements(overrides), TOTAL)).toEqual([]);
  });
});

describe('saveResidual', () => {
  it('keeps the character correction', async () => {
    const sourceAssessment = { residualMeasurementId: 'deleted', characterCorrectionDb: 4 };
    const services = await storeMeasurements({ ...TOTAL, sourceAssessment }, { id: 'residual' });
    await saveResidual(services, 'total', 'residual');
    expect((await services.records.measurements.get('total')).sourceAssessment).toEqual({
      residualMeasurementId: 'residual',
      characterCorrectionDb: 4,
    });
  });

  it('rejects the measurement itself', async () => {
    await expect(saveResidual(await storeMeasurements(), 'total', 'total')).rejects.toThrow(
      'Choose another finished measurement',
    );
  });
});
