import type { Download, Locator, Page } from '@playwright/test';

import { type PreviewSettings, SETTINGS_STORAGE_KEY } from '../../dev/browser/preview-settings';
import type { DemoName } from '../../dev/demo/load-demo';
import type { Tier } from '../../src/core/records';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/hooks/useGuardedPress';

const START_TIME = '2027-01-10T22:20:00.000Z';
const DRAG_STEP_COUNT = 12;
const FRAME_DURATION_MS = 16;
const FLING_TIMEOUT_MS = 400;

interface OpenOptions extends Partial<PreviewSettings> {
  tier?: Tier;
  demos?: DemoName[];
}

interface Point {
  x: number;
  y: number;
}

/** Operates the preview. Its clock, and with it the audio, moves only through advance. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** Launches a fresh install, then navigates from Projects to path. Call it once per test. */
  async open(path = '/', { tier, demos = [], ...settings }: OpenOptions = {}): Promise<void> {
    await this.page.addInitScript(
      ([key, json]) => localStorage.setItem(key, localStorage.getItem(key) ?? json),
      [SETTINGS_STORAGE_KEY, JSON.stringify({ frozenAt: START_TIME, ...settings })],
    );
    await this.page.goto('/');
    await this.page.locator('#root > *').waitFor();
    if (tier) await this.page.evaluate((value) => window.levelbook.setTier(value), tier);
    for (const demo of demos) {
      await this.page.evaluate((name) => window.levelbook.loadDemo(name), demo);
    }
    if (path !== '/') await this.navigate(path);
  }

  async navigate(path: string): Promise<void> {
    await this.page.evaluate((href) => window.levelbook.navigate(href), path);
  }

  async configure(changes: Partial<PreviewSettings>): Promise<void> {
    await this.page.evaluate((value) => window.levelbook.configure(value), changes);
  }

  async advance(durationS: number): Promise<void> {
    await this.page.evaluate((value) => window.levelbook.advance(value), durationS);
  }

  async removeSampleFile(measurementId: string): Promise<void> {
    const filePath = `measurements/${measurementId}/samples.bin`;
    await this.page.evaluate(
      (value) => window.levelbook.services.dataFiles.remove(value),
      filePath,
    );
  }

  /** Kills the app and launches it again on the same route. */
  async reload(): Promise<void> {
    await this.page.evaluate(() => window.levelbook.saveData());
    await this.page.reload();
    await this.page.waitForFunction(() => window.levelbook !== undefined);
  }

  /** Ignores the screens below the top one, which stay in the document. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).last().click();
    await this.page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  }

  /** Presses a button that shares a file, and returns that file. */
  async shareFile(buttonName: string | RegExp): Promise<Download> {
    const download = this.page.waitForEvent('download', { timeout: 60_000 });
    await this.pressButton(buttonName);
    return download;
  }

  /** Drags from the centre of element to its left edge. */
  async swipeLeft(element: Locator): Promise<void> {
    const box = await element.boundingBox();
    if (!box) throw new Error(`element (${element}) is not visible`);
    const y = box.y + box.height / 2;
    await this.dragFinger({ x: box.x + box.width / 2, y }, { x: box.x, y });
  }

  /** Drags one finger, which Playwright's touchscreen cannot do. */
  dragFinger(from: Point, to: Point): Promise<void> {
    return this.dragFingers([{ from, to }]);
  }

  /** Drags several fingers at once, as in a pinch. */
  async dragFingers(paths: { from: Point; to: Point }[]): Promise<void> {
    const getTouchPoints = (fraction: number) =>
      paths.map(({ from, to }) => ({
        x: from.x + (to.x - from.x) * fraction,
        y: from.y + (to.y - from.y) * fraction,
      }));
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: getTouchPoints(0),
    });
    for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
      const touchPoints = getTouchPoints(step / DRAG_STEP_COUNT);
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
      await this.page.waitForTimeout(FRAME_DURATION_MS);
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    // Chromium takes a tap straight after a drag as the end of a fling, and sends no click.
    await this.page.waitForTimeout(FLING_TIMEOUT_MS);
  }
}
