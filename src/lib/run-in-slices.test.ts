import { AbortError } from './abort';
import { runInSlices } from './run-in-slices';
import { createFakeClock } from '../../dev/stand-ins/fake-clock';

/** Returns a task of ten steps that take 5 ms each. */
function createTask() {
  const clock = createFakeClock('2027-01-10T22:00:00Z');
  function* runSteps() {
    for (let stepNumber = 1; stepNumber <= 10; stepNumber++) {
      clock.advanceMs(5);
      yield stepNumber / 10;
    }
    return 'result';
  }
  return { clock, steps: runSteps() };
}

it('returns the result of the steps', async () => {
  const { clock, steps } = createTask();
  expect(await runInSlices(clock, steps)).toBe('result');
});

it('yields to the event loop after every slice', async () => {
  const { clock, steps } = createTask();
  const yieldToEventLoop = jest.spyOn(clock, 'yieldToEventLoop');
  await runInSlices(clock, steps);
  expect(yieldToEventLoop).toHaveBeenCalledTimes(3);
});

it('reports progress after every slice and at the end', async () => {
  const { clock, steps } = createTask();
  const onProgress = jest.fn();
  await runInSlices(clock, steps, { onProgress });
  expect(onProgress.mock.calls.flat()).toEqual([0.3, 0.6, 0.9, 1]);
});

it('stops at the next step when the signal is aborted', async () => {
  const { clock, steps } = createTask();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(runInSlices(clock, steps, options)).rejects.toThrow(AbortError);
  expect(clock.getMonotonicMs()).toBe(15);
});
