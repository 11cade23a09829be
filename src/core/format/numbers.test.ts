import { formatLevel, formatLevelDifference, parseDecimal } from './numbers';

it.each([
  ['94,0', 94],
  [' 94.0 ', 94],
  ['94', 94],
  [',5', 0.5],
  ['+1,4', 1.4],
  ['−2', -2],
  ['- 2,5', -2.5],
  ['９４', 94],
])('parses %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it.each(['', ' ', 'abc', '1,2,3', '1.000,5', '9 4', '1e3', '0x10', 'Infinity', '-'])(
  'rejects %j',
  (text) => {
    expect(parseDecimal(text)).toBeUndefined();
  },
);

it('formats a level with one decimal', () => {
  expect(formatLevel(67.4036)).toBe('67.4');
});

it('formats no data as a dash', () => {
  expect(formatLevel(undefined)).toBe('–');
});

it('marks a lower bound', () => {
  expect(formatLevel(120, true)).toBe('≥120.0');
});

it.each([
  [1.4, '+1.4'],
  [-0.3, '−0.3'],
  [-0.04, '0.0'],
])('formats the difference %d as %s', (differenceDb, expected) => {
  expect(formatLevelDifference(differenceDb)).toBe(expected);
});

it.each([
  [0.5, '+0.5'],
  [0.504, '+0.5'],
  [0.54, '+0.54'],
  [-0.51, '−0.51'],
  [0.56, '+0.6'],
])('formats a difference of %d dB against a limit of 0.5 dB as %s', (differenceDb, expected) => {
  expect(formatLevelDifference(differenceDb, 0.5)).toBe(expected);
});
