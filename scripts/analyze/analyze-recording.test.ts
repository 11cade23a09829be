import { type AnalysisSettings, analyzeRecording } from './analyze-recording';
import { createNoise, createTone, mixSignals, type Signal } from '../../dev/stand-ins/signals';

const FULL_SCALE_DB = 120;

function analyze(
  signal: Signal,
  durationS: number,
  overrides: Partial<AnalysisSettings> = {},
  sampleRate = 48000,
) {
  const samples = new Float32Array(durationS * sampleRate).map(
    (_, index) => signal(index / sampleRate) / 10 ** (FULL_SCALE_DB / 20),
  );
  return analyzeRecording(
    { sampleRate, samples },
    {
      fullScaleDb: FULL_SCALE_DB,
      freqWeighting: 'A',
      timeWeighting: 'F',
      excludedRanges: [],
      ...overrides,
    },
  );
}

it.each([44100, 48000, 96000])('measures the whole of a 94 dB tone at %d Hz', async (rate) => {
  expect(await analyze(createTone(94), 2, {}, rate)).toMatchObject({
    durationS: 2,
    laeq: expect.closeTo(94, 1),
    lae: expect.closeTo(97, 1),
    lmin: expect.closeTo(94, 1),
    l50: expect.closeTo(94, 1),
  });
});

it('reads no click at the start of a low tone', async () => {
  const { laeq = NaN, lmax } = await analyze(createTone(90, 31.5), 2);
  expect(lmax).toBeCloseTo(laeq, 0);
});

it('finds a tone in noise', async () => {
  const { tonesHz } = await analyze(mixSignals(createNoise(50), createTone(60, 250)), 4);
  expect(tonesHz).toEqual([250]);
});

it('counts digital silence as measured time', async () => {
  const tone = createTone(80);
  const { laeq } = await analyze((timeS) => (timeS >= 1 && timeS < 1.2 ? tone(timeS) : 0), 2);
  expect(laeq).toBeCloseTo(70, 1);
});

it('has no levels for digital silence', async () => {
  const { laeq, lmax, lmin, l50 } = await analyze(() => 0, 1);
  expect([laeq, lmax, lmin, l50]).toEqual(Array(4).fill(undefined));
});

it('leaves an excluded event out', async () => {
  const [background, event] = [createTone(35), createTone(85)];
  const signal: Signal = (timeS) => (timeS >= 1 && timeS < 2 ? event : background)(timeS);
  const { laeq } = await analyze(signal, 6, { excludedRanges: [{ fromS: 1, toS: 2 }] });
  expect(laeq).toBeCloseTo(35, 1);
});

it.each([
  [1, 3, 'must lie within 0:2'],
  [1, 0.5, 'must end after it starts'],
  [0, 2, 'must not cover the whole recording'],
])('rejects the range %d:%d of 2 s', async (fromS, toS, message) => {
  const analysis = analyze(createTone(60), 2, { excludedRanges: [{ fromS, toS }] });
  await expect(analysis).rejects.toThrow(message);
});

it('rejects a recording that is shorter than the pre-roll', async () => {
  await expect(analyze(createTone(60), 0.25)).rejects.toThrow('must be at least 0.5 s');
});

it('rejects a sample rate below 44.1 kHz', async () => {
  await expect(analyze(createTone(60), 1, {}, 22050)).rejects.toThrow('must be 44100 to 384000 Hz');
});
