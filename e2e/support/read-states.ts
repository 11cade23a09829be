import { test } from './fixtures';

/** Declares the tests that save path as PREFIXloading and PREFIXerror, with the depot demo. */
export function declareReadStateTests(path: string, prefix: string): void {
  for (const [recordReads, state] of [
    ['pending', 'loading'],
    ['failing', 'error'],
  ] as const) {
    test(`${prefix}${state}`, async ({ app, takeScreenshots }) => {
      await app.open('/', { demos: ['depot'] });
      await app.configure({ recordReads });
      await app.navigate(path);
      await takeScreenshots(`${prefix}${state}`);
    });
  }
}
