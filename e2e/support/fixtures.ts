import { expect, test as baseTest } from '@playwright/test';

import { AppDriver } from './app-driver';
import { createScreenshotTaker, type ScreenshotTaker } from './screenshot-taker';
import { servePreview } from './serve-preview';

export { expect };

export const test = baseTest.extend<{ app: AppDriver; takeScreenshots: ScreenshotTaker }>({
  app: async ({ page, browser }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await servePreview(page, browser);
    await provide(new AppDriver(page));
    expect(uncaughtErrors.map((error) => error.stack ?? error.message)).toEqual([]);
  },
  takeScreenshots: async ({ page }, provide) => {
    await provide(await createScreenshotTaker(page));
  },
});
