import { test } from '../support/fixtures';
import { declareReadStateTests } from '../support/read-states';

const RESULTS_PATH = '/measurements/demo-chillers-on';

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

test('results and edit of 24 h', async ({ app, takeScreenshots }) => {
  await app.open('/measurements/demo-24h', { demos: ['survey'], tier: 'premium' });
  await takeScreenshots('results/24h');
  await app.pressButton('Edit');
  await takeScreenshots('edit/24h');
});

test('results and edit with long texts', async ({ app, takeScreenshots }) => {
  await app.open('/measurements/demo-long-name', { demos: ['longText'], tier: 'premium' });
  await takeScreenshots('results/long-text');
  await app.pressButton('Edit');
  await takeScreenshots('edit/long-text');
});

test('results and edit without a sample file', async ({ app, takeScreenshots }) => {
  await app.open('/', { demos: ['depot'], tier: 'premium' });
  await app.removeSampleFile('demo-chillers-on');
  await app.navigate(RESULTS_PATH);
  await takeScreenshots('results/missing-samples');
  await app.pressButton('Edit');
  await takeScreenshots('edit/missing-samples');
});

test('results without a record', async ({ app, takeScreenshots }) => {
  await app.open('/measurements/deleted');
  await takeScreenshots('results/not-found');
});

test('results menu', async ({ app, takeScreenshots }) => {
  await app.open(RESULTS_PATH, { demos: ['depot'] });
  await app.pressButton('More actions');
  await takeScreenshots('results/menu');
});

test('results of a running measurement', async ({ app, page, takeScreenshots }) => {
  await app.open('/projects/demo-depot/setup', { demos: ['depot'] });
  await app.pressButton('Start');
  await app.advance(5);
  const runningId = await page.evaluate(async () => {
    const { records } = await window.levelbook.services.records.measurements.list();
    return records.find(({ state }) => state === 'running')?.id;
  });
  await app.navigate(`/measurements/${runningId}`);
  await takeScreenshots('results/in-progress');
});

declareReadStateTests(RESULTS_PATH, 'results/');
