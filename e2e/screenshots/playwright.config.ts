import { defineConfig } from '@playwright/test';

import { baseConfig } from '../support/base-config';

export default defineConfig(baseConfig, {
  timeout: 300_000,
  use: {
    deviceScaleFactor: Number(process.env.SCALE ?? 2),
    // No shot then catches an animation halfway.
    contextOptions: { reducedMotion: 'reduce' },
  },
});
