import type { Page } from '@playwright/test';

import { test } from '../support/fixtures';

const RESULTS_PATH = '/measurements/demo-chillers-on';

function removeSampleFile(page: Page) {
  return page.evaluate(() =>
    window.levelbook.services.dataFiles.remove('measurements/demo-chillers-on/samples.bin'),
  );
}

test('results', async ({ app, page, takeScreenshots }) => {
  await app.open(RESULTS_PATH, { demos: ['depot'], tier: 'premium' });
  await takeScreenshots('results/main');
  await page.getByTestId('time-history').tap({ position: { x: 160, y: 100 } });
  await app.pressButton('Zoom in');
  await page.getByRole('radio', { name: 'Table' }).click();
  await takeScreenshots('results/zoomed-table');
  await app.pressButton(/^More values/);
  await takeScreenshots('results/more-values');
});

test('qualified results', async ({ app, takeScreenshots }) => {
  await app.open('/measurements/demo-overload', { demos: ['depot'] });
  await takeScreenshots('results/overload');
  await app.navigate('/measurements/demo-interrupted');
  await takeScreenshots('results/interrupted-free');
  await app.navigate('/measurements/demo-gatehouse');
  await takeScreenshots('results/paused');
});

test('24 h results', async ({ app, takeScreenshots }) => {
  await app.open('/measurements/demo-24h', { demos: ['survey'], tier: 'premium' });
  await takeScreenshots('results/24h');
});

test('results with long texts', async ({ app, takeScreenshots }) => {
  await app.open('/measurements/demo-long-name', { demos: ['longText'], tier: 'premium' });
  await takeScreenshots('results/long-text');
});

test('results without a sample file', async ({ app, page, takeScreenshots }) => {
  await app.open('/', { demos: ['depot'], tier: 'premium' });
  await removeSampleFile(page);
  await app.navigate(RESULTS_PATH);
  await takeScreenshots('results/missing-samples');
});

test('results without a record', async ({ app, takeScreenshots }) => {
  await app.open('/measurements/deleted');
  await takeScreenshots('results/not-found');
  await app.configure({ recordReads: 'failing' });
  await app.navigate('/measurements/unreadable');
  await takeScreenshots('results/error');
  await app.configure({ recordReads: 'pending' });
  await app.navigate('/measurements/pending');
  await takeScreenshots('results/loading');
});
