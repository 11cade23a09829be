import { WaveFile } from 'wavefile';

import { decodeWav } from './decode-wav';

const FORMAT_TAG_OFFSET = 20;

function createFile(bitDepth: string, channels: number[][]): WaveFile {
  const file = new WaveFile();
  file.fromScratch(channels.length, 48000, bitDepth, channels);
  return file;
}

const decodeSamples = (bytes: Uint8Array, channelNumber = 1) => [
  ...decodeWav(bytes, channelNumber).samples,
];

it.each([
  ['8', [192, 0]],
  ['16', [2 ** 14, -(2 ** 15)]],
  ['24', [2 ** 22, -(2 ** 23)]],
  ['32', [2 ** 30, -(2 ** 31)]],
  ['32f', [0.5, -1]],
  ['64', [0.5, -1]],
])('scales bit depth %s to ±1', (bitDepth, samples) => {
  expect(decodeSamples(createFile(bitDepth, [samples]).toBuffer())).toEqual([0.5, -1]);
});

it.each(['toALaw', 'toMuLaw'] as const)('expands a file from %s', (compress) => {
  const file = createFile('16', [[2 ** 13, 0]]);
  file[compress]();
  expect(decodeSamples(file.toBuffer())[0]).toBeCloseTo(0.25, 1);
});

it('reads floats in the extensible format', () => {
  const file = createFile('32f', [[-0.125]]);
  Object.assign(file.fmt, {
    chunkSize: 40,
    audioFormat: 0xfffe,
    cbSize: 22,
    validBitsPerSample: 32,
    subformat: [3, 0x00100000, 0xaa000080, 0x719b3800],
  });
  expect(decodeSamples(file.toBuffer())).toEqual([-0.125]);
});

it('takes one channel without mixing', () => {
  const channels = [
    [0, 0],
    [0.5, -0.25],
  ];
  expect(decodeSamples(createFile('32f', channels).toBuffer(), 2)).toEqual([0.5, -0.25]);
});

it('rejects a channel that the file lacks', () => {
  const bytes = createFile('16', [[0]]).toBuffer();
  expect(() => decodeWav(bytes, 2)).toThrow('--channel (2) exceeds the channel count (1)');
});

it('rejects a compressed format', () => {
  const bytes = createFile('16', [[0]]).toBuffer();
  bytes[FORMAT_TAG_OFFSET] = 85;
  expect(() => decodeWav(bytes, 1)).toThrow('format tag (85)');
});

it('rejects a sample that is not a number', () => {
  const bytes = createFile('32f', [[0, NaN]]).toBuffer();
  expect(() => decodeWav(bytes, 1)).toThrow('sample 1 is not a finite number');
});

it('rejects a file that is not WAV', () => {
  expect(() => decodeWav(Buffer.from('Site notes'), 1)).toThrow('not a readable WAV file');
});
