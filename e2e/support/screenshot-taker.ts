import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { findScreenFaults } from './screen-faults';
import { getSelectedVariants, type Variant } from './variants';
import { sizes } from '../../src/theme/metrics';

export const ARTIFACTS_DIRECTORY = path.resolve(__dirname, '../../artifacts');

// Covers the inset change and the layout passes that follow it.
const SETTLE_TIME_MS = 300;
const MAX_FULL_HEIGHT_PX = 4000;

// Draws the status bar's clock and the home indicator, so that content under them stands out.
const SYSTEM_BARS_STYLE = `
  body:has(#root)::before, body:has(#root)::after { position: fixed; z-index: 99999; mix-blend-mode: difference }
  body:has(#root)::before { content: '22:20'; top: 0; left: 32px; color: white;
    font: 500 min(14px, env(safe-area-inset-top)) / env(safe-area-inset-top) Roboto, sans-serif }
  body:has(#root)::after { content: ''; bottom: 8px; left: calc(50% - 67px); width: 134px; background: white;
    height: min(5px, env(safe-area-inset-bottom)); border-radius: 3px }`;

/** Resolves after a whole frame has been rendered, however busy the machine is. */
async function waitForFrames(page: Page): Promise<void> {
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

/** Undoes Chromium's scrolling of clipped views to a focused field, which a phone does not do. */
async function resetClippedViews(page: Page): Promise<void> {
  await page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (element.scrollTop > 0 && getComputedStyle(element).overflowY === 'hidden') {
        element.scrollTop = 0;
      }
    }
  });
}

/** Returns the height by which the content of a visible scroll view exceeds that view. */
function getOverflowHeightPx(page: Page): Promise<number> {
  return page.evaluate(() => {
    const overflowHeights = [...document.querySelectorAll('#root div')]
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .filter((element) => !element.closest('[aria-hidden="true"]'))
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflowHeights);
  });
}

/**
 * Saves the current screen as NAME.VARIANT.png, and unscrolled as NAME.full.png if it scrolls.
 * Fails the test for each result of findScreenFaults.
 */
export type ScreenshotTaker = (name: string) => Promise<void>;

export async function createScreenshotTaker(page: Page): Promise<ScreenshotTaker> {
  const session = await page.context().newCDPSession(page);
  const variants = getSelectedVariants();

  async function applyVariant(variant: Variant): Promise<void> {
    const { width, height, insets, colorScheme, fontScale } = variant;
    // The app can miss a colour scheme change that arrives in the same frame as a resize.
    await page.emulateMedia({ colorScheme });
    await waitForFrames(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    await waitForFrames(page);
    await page.evaluate((value) => window.levelbook?.configure({ fontScale: value }), fontScale);
    await page.waitForTimeout(SETTLE_TIME_MS);
    await resetClippedViews(page);
  }

  async function saveScreenshot(fileName: string): Promise<void> {
    const filePath = path.join(ARTIFACTS_DIRECTORY, 'screenshots', `${fileName}.png`);
    await page.screenshot({ path: filePath, style: SYSTEM_BARS_STYLE });
  }

  const [baseVariant] = variants;
  await applyVariant(baseVariant);

  return async (name) => {
    const faults: string[] = [];
    for (const variant of variants) {
      await applyVariant(variant);
      await saveScreenshot(`${name}.${variant.name}`);
      for (const fault of await page.evaluate(findScreenFaults, sizes.touchTarget)) {
        faults.push(`${name}.${variant.name}: ${fault}`);
      }
    }
    expect.soft(faults).toEqual([]);
    await applyVariant(baseVariant);
    const overflowHeightPx = await getOverflowHeightPx(page);
    if (overflowHeightPx === 0) return;
    const height = Math.min(baseVariant.height + overflowHeightPx, MAX_FULL_HEIGHT_PX);
    await applyVariant({ ...baseVariant, height });
    await saveScreenshot(`${name}.full`);
    await applyVariant(baseVariant);
  };
}
