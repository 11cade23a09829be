import { expect, type Page } from '@playwright/test';

import { test } from './support/fixtures';
import { getPlotArea } from '../src/core/charts/plot-area';

const RESULTS_PATH = '/measurements/demo-chillers-on';

function getChart(page: Page) {
  return page.getByTestId('time-history').filter({ visible: true }).last();
}

/** Returns the point in the middle of the chart's height, at fraction of the plot's width. */
async function getChartPoint(page: Page, fraction: number) {
  const box = await getChart(page).boundingBox();
  if (!box) throw new Error('time-history is not visible');
  const plot = getPlotArea(box);
  return { x: box.x + plot.left + fraction * plot.width, y: box.y + box.height / 2 };
}

test('a touch drag excludes the loud half of a recorded measurement', async ({ app, page }) => {
  const sound = { signal: 'tone', levelDb: 60 } as const;
  await app.open('/projects/demo-depot/setup', { demos: ['depot'], tier: 'premium', ...sound });
  await app.pressButton('Start');
  await app.advance(10.5);
  await app.configure({ levelDb: 70 });
  await app.advance(10);
  await app.pressButton('Stop');
  await app.pressButton('Stop and save');
  await expect(app.getText('67.4')).toBeVisible();

  await app.pressButton('Edit');
  await app.dragFinger(await getChartPoint(page, 0.5), await getChartPoint(page, 1.05));
  await expect(app.getText('60.0 dB')).toBeVisible();
  await app.pressButton('Save');

  await expect(app.getText('10 s excluded')).toBeVisible();
  await expect(page.getByLabel('A-weighted equivalent level, 60.0 decibels').last()).toBeVisible();
});

test('a vertical drag on the chart scrolls and draws no range', async ({ app, page }) => {
  await app.open(`${RESULTS_PATH}/edit`, { demos: ['depot'], tier: 'premium' });
  const start = await getChartPoint(page, 0.8);

  await app.dragFinger(start, { x: start.x + 10, y: start.y - 120 });

  expect((await getChartPoint(page, 0.8)).y).toBeLessThan(start.y - 50);
  await expect(page.getByRole('button', { name: /^Remove the range/ })).toHaveCount(1);
});

test('a pinch zooms the chart and draws no range', async ({ app, page }) => {
  await app.open(`${RESULTS_PATH}/edit`, { demos: ['depot'], tier: 'premium' });
  const [farLeft, left, right, farRight] = await Promise.all(
    [0.1, 0.4, 0.6, 0.9].map((fraction) => getChartPoint(page, fraction)),
  );

  await app.dragFingers([
    { from: left, to: farLeft },
    { from: right, to: farRight },
  ]);

  await expect(getChart(page)).toHaveAccessibleName(/^Time history from 2(1:59|2:00)/);
  await expect(page.getByRole('button', { name: /^Remove the range/ })).toHaveCount(1);
});
