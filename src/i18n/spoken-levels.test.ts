import { getSpokenLevel, getSpokenLevelName } from './spoken-levels';

it.each([
  ['Aeq', 'A-weighted equivalent level'],
  ['AF', 'A-weighted Fast level'],
  ['CImax', 'C-weighted Impulse maximum level'],
  ['ZSmin', 'Z-weighted Slow minimum level'],
  ['Cpeak', 'C-weighted peak level'],
  ['AE', 'A-weighted sound exposure level'],
  ['90', 'Level exceeded 90 percent of the time'],
] as const)('speaks L%s as "%s"', (subscript, expected) => {
  expect(getSpokenLevelName(subscript)).toBe(expected);
});

it('speaks a lower bound as "at least"', () => {
  expect(getSpokenLevel('day', 92, true)).toBe('Day level, at least 92.0 decibels');
});

it('speaks a missing level as "no data"', () => {
  expect(getSpokenLevel('day', undefined)).toBe('Day level, no data');
});
