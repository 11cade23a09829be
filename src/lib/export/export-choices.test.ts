import { getInitialIds } from './export-choices';
import { buildMeasurement } from '../../../tests/support/record-builders';

const measurements = [
  buildMeasurement({ id: 'off' }),
  buildMeasurement({ id: 'on', sourceAssessment: { residualMeasurementId: 'off' } }),
  buildMeasurement({ id: 'gate' }),
];

it('selects every measurement of a project', () => {
  expect(getInitialIds({ measurements }, undefined)).toEqual(['off', 'on', 'gate']);
});

it('selects only the measurement that Export was opened for', () => {
  expect(getInitialIds({ measurements }, 'gate')).toEqual(['gate']);
});

it('selects the residual with an assessed measurement', () => {
  expect(getInitialIds({ measurements }, 'on')).toEqual(['on', 'off']);
});
