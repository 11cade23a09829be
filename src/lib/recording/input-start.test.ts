import { Recorder } from './recorder';
import { createSilence, createTestServices, createTone } from '../../../dev/stand-ins';
import { buildRequest } from '../../../tests/support/recording';

it.each([0.2, 0.45, 0.55, 0.9])(
  'reads the true minimum when the input starts with %d s of zeros',
  async (zerosS) => {
    const services = createTestServices();
    const recorder = new Recorder(services, jest.fn());
    const id = await recorder.start(await buildRequest(services));
    services.audioInput.signal = createSilence();
    services.audioInput.advance(zerosS);
    services.audioInput.signal = createTone(60);
    services.audioInput.advance(5);
    await recorder.stop();

    const { results } = await services.records.measurements.get(id);
    expect(Math.abs(results.lmin - 60)).toBeLessThan(0.2);
  },
);
