import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

const RUN_TIMEOUT_MS = 300_000;

let days: { recordCount: number; heapBytes: number }[];

// A separate process has a heap of its own, and runs many times faster than Jest's sandbox.
beforeAll(() => {
  const { outputFiles } = buildSync({
    entryPoints: [join(__dirname, 'support/endurance-run.ts')],
    bundle: true,
    platform: 'node',
    write: false,
  });
  const output = execFileSync(process.execPath, ['--expose-gc'], { input: outputFiles[0].text });
  days = String(output)
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}, RUN_TIMEOUT_MS);

describe('a simulated 72 h measurement', () => {
  it('writes 691,200 records each day', () => {
    expect(days.map(({ recordCount }) => recordCount)).toEqual([691_200, 1_382_400, 2_073_600]);
  });

  it('grows the heap by less than 1 MB after the first day', () => {
    expect(days[2].heapBytes - days[0].heapBytes).toBeLessThan(1e6);
  });
});
