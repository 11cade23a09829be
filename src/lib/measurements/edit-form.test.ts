import type { Metadata, UnitSystem } from '@/core/records';

import { createEditSchema, type EditFormValues, getEditFormValues } from './edit-form';
import { buildMeasurement } from '../../../tests/support/record-builders';

function parseEdits(
  changes: Partial<EditFormValues>,
  units: UnitSystem = 'metric',
  metadata: Metadata = {},
) {
  const measurement = buildMeasurement({ metadata });
  const values = { ...getEditFormValues(measurement, units), ...changes };
  return createEditSchema(measurement, units).safeParse(values);
}

describe('createEditSchema', () => {
  it('accepts a decimal comma in every number', () => {
    const texts = { windSpeedMps: '1,5', temperatureC: '-2,5', heightM: '1,2', distanceM: ' 7,5' };
    expect(parseEdits(texts).data?.metadata).toEqual({
      windSpeedMps: 1.5,
      temperatureC: -2.5,
      heightM: 1.2,
      distanceM: 7.5,
    });
  });

  it.each([
    ['windSpeedMps', '60.1', 'Enter 0 to 60 m/s'],
    ['windSpeedMps', '-1', 'Enter 0 to 60 m/s'],
    ['temperatureC', '-41', 'Enter −40 to 60 °C'],
    ['temperatureC', '61', 'Enter −40 to 60 °C'],
    ['heightM', 'tall', 'Enter a number from 0 to 1000 m'],
    ['name', '  ', 'Enter a name'],
  ])('rejects %s "%s" with "%s"', (name, text, message) => {
    expect(parseEdits({ [name]: text }).error?.issues).toMatchObject([{ path: [name], message }]);
  });

  it('clears a field that was emptied', () => {
    expect(parseEdits({ heightM: '' }, 'metric', { heightM: 1.5 }).data?.metadata).toEqual({});
  });

  it('stores imperial input in SI', () => {
    expect(parseEdits({ heightM: '5' }, 'imperial').data?.metadata.heightM).toBeCloseTo(1.524, 9);
  });

  it('states the range in the imperial unit', () => {
    const { error } = parseEdits({ temperatureC: '150' }, 'imperial');
    expect(error?.issues[0].message).toBe('Enter −40 to 140 °F');
  });

  it('keeps an untouched value exactly under imperial units', () => {
    expect(parseEdits({}, 'imperial', { heightM: 1.5 }).data?.metadata.heightM).toBe(1.5);
  });
});
