/** Work in small steps. Each step yields the fraction that is done, from 0 to 1. */
export type Steps<Result> = Generator<number, Result, undefined>;

/** Runs steps as the part of a larger task that lies between two fractions of its progress. */
export function* scaleProgress<Result>(
  steps: Steps<Result>,
  fromFraction: number,
  toFraction: number,
): Steps<Result> {
  let step = steps.next();
  while (!step.done) {
    yield fromFraction + step.value * (toFraction - fromFraction);
    step = steps.next();
  }
  return step.value;
}
