import meanBy from 'lodash/meanBy';

import {
  createClippingTone,
  createNoise,
  createTestServices,
  createTone,
  SIMULATED_INPUTS,
} from '.';

async function startCapture(input = SIMULATED_INPUTS.usbClass2) {
  const { audioInput, clock } = createTestServices();
  const samples: number[] = [];
  const onInterruption = jest.fn();
  audioInput.connect(input);
  await audioInput.startCapture(
    { input, channelIndex: 0 },
    { onSamples: (buffer) => samples.push(...buffer), onInterruption },
  );
  return { audioInput, clock, samples, onInterruption };
}

it.each([
  ['tone', createTone(94)],
  ['noise', createNoise(94)],
])('delivers a 94 dB %s at -30 dBFS on an input with a 124 dB full scale', async (_, signal) => {
  const { audioInput, samples } = await startCapture();
  audioInput.signal = signal;
  audioInput.advance(1);
  expect(10 * Math.log10(meanBy(samples, (sample) => sample ** 2))).toBeCloseTo(-30, 1);
});

it('clips at full scale', async () => {
  const { audioInput, samples } = await startCapture();
  audioInput.signal = createClippingTone();
  audioInput.advance(0.1);
  expect(Math.max(...samples)).toBe(1);
});

it('advances the clock but delivers nothing for dropped frames', async () => {
  const { audioInput, clock, samples } = await startCapture();
  audioInput.dropFrames(2);
  audioInput.advance(1);
  expect([clock.getMonotonicMs(), samples.length]).toEqual([3000, 48000]);
});

it('delivers nothing after an unplug', async () => {
  const { audioInput, samples, onInterruption } = await startCapture();
  audioInput.unplug();
  audioInput.advance(1);
  expect(onInterruption.mock.calls).toEqual([['disconnected']]);
  expect(samples).toEqual([]);
});
