import { createDeviceFormSchema, getDeviceFormValues } from './device-form';

const OTHER_UNIT = { channelIndex: 0, serialNumber: 'LW123' };

it('reads its own initial values back unchanged', () => {
  const details = { channelIndex: 1, serialNumber: '7175488', sensFactorDb: -0.545 };
  expect(createDeviceFormSchema([]).parse(getDeviceFormValues(details))).toEqual(details);
});

it('accepts a single unit without a serial number', () => {
  const values = getDeviceFormValues({ channelIndex: 0 });
  expect(createDeviceFormSchema([]).safeParse(values).success).toBe(true);
});

it.each([
  ['', 'Enter the serial number, so that the units can be told apart'],
  [' lw123 ', 'Another unit already has this serial number'],
  ['LW124', undefined],
])('judges serial number "%s" beside another unit', (serialNumber, expectedMessage) => {
  const values = getDeviceFormValues({ channelIndex: 0, serialNumber });
  const { error } = createDeviceFormSchema([OTHER_UNIT]).safeParse(values);
  expect(error?.issues[0]?.message).toBe(expectedMessage);
});
