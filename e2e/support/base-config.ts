import type { PlaywrightTestConfig } from '@playwright/test';

import { SCREEN_SIZES } from '../../dev/panel/screen-sizes';
import { getChromiumLaunchOptions } from '../../dev/server/chromium';

const { width, height } = SCREEN_SIZES.phone;

export const baseConfig: PlaywrightTestConfig = {
  globalSetup: require.resolve('./export-preview'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    // No server listens here: servePreview answers every request.
    baseURL: 'http://levelbook.localhost',
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width, height },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
};
