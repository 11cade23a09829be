import { parseArguments } from './arguments';

const REQUIRED = ['site.wav', '--full-scale-db', '120'];

it('defaults to A, Fast and the first channel', () => {
  expect(parseArguments(REQUIRED)).toEqual({
    path: 'site.wav',
    fullScaleDb: 120,
    freqWeighting: 'A',
    timeWeighting: 'F',
    channelNumber: 1,
    excludedRanges: [],
  });
});

it('accepts decimal commas, lower case and several ranges', () => {
  const args = '--full-scale-db 128,1 --time-weighting s --exclude 1,5:2 --exclude 4:5 site.wav';
  expect(parseArguments(args.split(' '))).toMatchObject({
    fullScaleDb: 128.1,
    timeWeighting: 'S',
    excludedRanges: [
      { fromS: 1.5, toS: 2 },
      { fromS: 4, toS: 5 },
    ],
  });
});

it.each([
  [[], 'exactly one WAV file is required'],
  [['site.wav'], '--full-scale-db is required'],
  [['site.wav', '--full-scale-db', 'loud'], '--full-scale-db (loud) must be a number'],
  [[...REQUIRED, '--freq-weighting', 'B'], '--freq-weighting (B) must be one of A, C, Z'],
  [[...REQUIRED, '--exclude', '1-2'], '--exclude (1-2) must be FROM_S:TO_S'],
  [[...REQUIRED, '--channel', '0'], '--channel (0) must be a whole number from 1'],
])('rejects %j', (args, message) => {
  expect(() => parseArguments(args)).toThrow(message);
});
