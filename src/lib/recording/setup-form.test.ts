import {
  type DurationValues,
  getPlannedDurationS,
  setupFormSchema,
  toDurationValues,
} from './setup-form';

function parseDuration(customLength: string, customUnit: DurationValues['customUnit']) {
  return setupFormSchema.safeParse({
    name: 'Gatehouse',
    freqWeighting: 'A',
    timeWeighting: 'F',
    duration: { choice: 'custom', customLength, customUnit },
    startDelayS: 0,
    limitDb: '',
  });
}

it.each([
  ['1', 's', 1],
  [' 1,5 ', 'min', 90],
  ['24', 'h', 86_400],
] as const)('reads "%s" %s as %d s', (length, unit, expectedS) => {
  expect(parseDuration(length, unit).data?.plannedDurationS).toBe(expectedS);
});

it.each([
  ['', 'min'],
  ['0.9', 's'],
  ['-5', 'min'],
  ['24.01', 'h'],
  ['ten', 'min'],
] as const)('rejects "%s" %s at the length field', (length, unit) => {
  expect(parseDuration(length, unit).error?.issues).toMatchObject([
    { path: ['duration', 'customLength'], message: 'Enter a duration from 1 s to 24 h' },
  ]);
});

it.each([undefined, 45, 300, 600, 5400, 86_400])('round-trips a duration of %s s', (durationS) => {
  expect(getPlannedDurationS(toDurationValues(durationS))).toBe(durationS);
});
