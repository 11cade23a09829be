// Jest resolves a global through a slow proxy, so per-sample code uses these bindings.
const { imul, PI, sin, SQRT2 } = Math;

/** Returns the sound pressure, in multiples of 20 µPa, at timeS after the start of the capture. */
export type Signal = (timeS: number) => number;

export function convertDbToAmplitude(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

/** Returns a seeded generator of uniform numbers in the range 0 to 1. */
export function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    // Linear congruential constants from Numerical Recipes.
    state = (imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

/** A sine at levelDb SPL, which is also what a calibrator produces. */
export function createTone(levelDb: number, frequencyHz = 1000): Signal {
  const peak = SQRT2 * convertDbToAmplitude(levelDb);
  return (timeS) => peak * sin(2 * PI * frequencyHz * timeS);
}

/** White noise whose unweighted level is levelDb SPL. */
export function createNoise(levelDb: number, seed = 1): Signal {
  const getRandom = createRandom(seed);
  const peak = Math.sqrt(3) * convertDbToAmplitude(levelDb);
  return () => peak * (2 * getRandom() - 1);
}

/** Exact zeros, as delivered by an input that the system has silenced. */
export function createSilence(): Signal {
  return () => 0;
}

/** A tone above the full scale of every input. */
export function createClippingTone(): Signal {
  return createTone(150);
}

/** Varies the level of signal sinusoidally by ±depthDb. */
export function modulateSignal(signal: Signal, depthDb: number, periodS: number): Signal {
  return (timeS) => signal(timeS) * convertDbToAmplitude(depthDb * sin((2 * PI * timeS) / periodS));
}

export function mixSignals(first: Signal, second: Signal): Signal {
  return (timeS) => first(timeS) + second(timeS);
}
