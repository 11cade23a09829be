import { test } from '../support/fixtures';

const DEPOT = { demos: ['depot' as const], tier: 'premium' as const };

test('intervals', async ({ app, page, takeScreenshots }) => {
  await app.open('/measurements/demo-gatehouse/intervals', DEPOT);
  await takeScreenshots('assessment/intervals');
  await page.getByRole('switch').click();
  await takeScreenshots('assessment/intervals-over-limit');
  await app.navigate('/measurements/demo-overload/intervals');
  await takeScreenshots('assessment/intervals-overload');
  await app.removeSampleFile('demo-chillers-off');
  await app.navigate('/measurements/demo-chillers-off/intervals');
  await takeScreenshots('assessment/intervals-missing-samples');
});

test('24 h intervals', async ({ app, page, takeScreenshots }) => {
  await app.open('/measurements/demo-24h/intervals', { demos: ['survey'], tier: 'premium' });
  await page.getByText('Evening +5 dB').waitFor();
  await takeScreenshots('assessment/intervals-24h');
  await page.getByRole('radio', { name: '1 min', exact: true }).click();
  await page.getByText(/of 1,44\d over/).waitFor();
  await page.mouse.wheel(0, 30_000);
  await takeScreenshots('assessment/intervals-24h-scrolled');
});

test('source assessment', async ({ app, page, takeScreenshots }) => {
  await app.open('/measurements/demo-chillers-on/assessment', DEPOT);
  await takeScreenshots('assessment/source');
  await app.pressButton(/^Character correction/);
  await page.getByLabel('Correction', { exact: true }).fill('25');
  await app.pressButton('Save');
  await takeScreenshots('assessment/correction-error');
});

test('choosing the residual', async ({ app, page, takeScreenshots }) => {
  await app.open('/measurements/demo-interrupted/assessment', DEPOT);
  await takeScreenshots('assessment/choose-residual');
  await page.getByRole('radio').first().click();
  await page.getByText('This assessment is indicative.').waitFor();
  await takeScreenshots('assessment/source-indicative');
  await app.pressButton(/^Residual:/);
  await takeScreenshots('assessment/change-residual');
});

test('an overloaded source', async ({ app, page, takeScreenshots }) => {
  await app.open('/measurements/demo-overload/assessment', DEPOT);
  await page.getByRole('radio', { name: /^Gatehouse/ }).click();
  await page.getByText('This assessment is not reliable.').waitFor();
  await takeScreenshots('assessment/source-overload');
});

test('assessment with long texts', async ({ app, takeScreenshots }) => {
  await app.open('/measurements/demo-long-name/intervals', {
    demos: ['longText'],
    tier: 'premium',
  });
  await takeScreenshots('assessment/intervals-long-text');
  await app.navigate('/measurements/demo-long-name/assessment');
  await takeScreenshots('assessment/no-other-measurement');
});

test('assessment on the free tier', async ({ app, page, takeScreenshots }) => {
  await app.open('/measurements/demo-interrupted/intervals', { demos: ['depot'], tier: 'free' });
  await takeScreenshots('assessment/intervals-locked');
  await page.evaluate(() =>
    window.levelbook.services.records.measurements.remove('demo-chillers-off'),
  );
  await app.navigate('/measurements/demo-chillers-on/assessment');
  await takeScreenshots('assessment/residual-deleted-locked');
});
