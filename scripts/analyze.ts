import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { analyzeRecording } from './analyze/analyze-recording';
import { parseArguments } from './analyze/arguments';
import { decodeWav } from './analyze/decode-wav';

async function main(): Promise<void> {
  const { path, channelNumber, ...settings } = parseArguments(process.argv.slice(2));
  // npm runs a script in the project's root; INIT_CWD is the directory that the user was in.
  const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '.', path));
  const analysis = await analyzeRecording(decodeWav(bytes, channelNumber), settings);
  console.log(JSON.stringify(analysis, (_key, value) => value ?? null, 2));
}

main().catch((error: Error) => {
  console.error(`analyze: ${error.message}`);
  process.exitCode = 1;
});
