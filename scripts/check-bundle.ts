// Fails when a bundle from `npm run build` contains development code.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { findDevelopmentSources } from './bundle-sources';

const BUNDLE_DIRECTORY = 'dist/_expo/static/js';

function readBundleSources(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .flatMap((json) => (JSON.parse(json) as { sources: string[] }).sources);
}

for (const platform of ['ios', 'android']) {
  const sources = readBundleSources(platform);
  const developmentSources = findDevelopmentSources(sources);
  if (developmentSources.length > 0) {
    console.error(`The ${platform} bundle contains development code:`, developmentSources);
    process.exitCode = 1;
  } else {
    console.log(`The ${platform} bundle has ${sources.length} sources and no development code.`);
  }
}
