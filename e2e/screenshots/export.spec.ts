import { expect, test } from '../support/fixtures';
import { declareReadStateTests } from '../support/read-states';

const DEPOT_ROUTE = '/projects/demo-depot/export';

test('export on premium', async ({ app, page, takeScreenshots }) => {
  await app.open(DEPOT_ROUTE, { demos: ['depot'], tier: 'premium' });
  // The preview comes first, so that the tablet variants do not wait for the report.
  await page.getByRole('radio', { name: 'Preview' }).click();
  await expect(
    page.frameLocator('iframe').getByText('Calibration statement').first(),
  ).toBeVisible();
  await takeScreenshots('export/preview');
  await page.getByRole('radio', { name: 'Contents' }).click();
  await takeScreenshots('export/contents');
  await app.pressButton('Share CSV');
  await takeScreenshots('export/csv');
  await page.getByRole('radio', { name: 'Intervals' }).click();
  await takeScreenshots('export/csv-intervals');
  await app.pressButton('Close');
  await app.pressButton('Select none');
  await takeScreenshots('export/no-selection');
});

test('export of one measurement on the free tier', async ({ app, takeScreenshots }) => {
  await app.open(`${DEPOT_ROUTE}?measurementId=demo-chillers-on`, { demos: ['depot'] });
  await takeScreenshots('export/locked');
});

test('export with long text', async ({ app, takeScreenshots }) => {
  await app.open('/projects/demo-long-text/export', { demos: ['longText'], tier: 'premium' });
  await takeScreenshots('export/long-text');
});

test('export of 20 measurements', async ({ app, takeScreenshots }) => {
  await app.open('/projects/demo-workplace/export', { demos: ['workplace'], tier: 'premium' });
  await takeScreenshots('export/20-measurements');
  await app.pressButton(/^Operator missing/);
  await takeScreenshots('export/missing-operator');
});

test('export in progress, then failed', async ({ app, page, takeScreenshots }) => {
  await app.open(DEPOT_ROUTE, { demos: ['depot'], tier: 'premium' });
  await page.evaluate(() => {
    window.levelbook.services.pdfPrinter.printToFile = () => new Promise(() => {});
  });
  await app.pressButton('Share PDF');
  await expect(app.getText('Making the PDF')).toBeVisible();
  await takeScreenshots('export/progress');
  await app.pressButton('Cancel');
  await page.evaluate(() => {
    window.levelbook.services.pdfPrinter.printToFile = () => Promise.reject(new Error('timeout'));
  });
  await app.pressButton('Share PDF');
  await expect(app.getText('Could not export')).toBeVisible();
  await takeScreenshots('export/failed');
});

test('export of an empty project', async ({ app, page, takeScreenshots }) => {
  await app.open();
  await page.evaluate(() => {
    const createdAt = '2027-01-10T22:00:00.000Z';
    const project = { id: 'empty', name: 'Depot East', createdAt, updatedAt: createdAt };
    return window.levelbook.services.records.projects.save(project);
  });
  await app.navigate('/projects/empty/export');
  await takeScreenshots('export/empty');
});

test('points to review', async ({ app, takeScreenshots }) => {
  await app.open(DEPOT_ROUTE, { demos: ['depot'], tier: 'premium' });
  await app.pressButton(/to review$/);
  await takeScreenshots('export/readiness');
});

test('export without a record', async ({ app, takeScreenshots }) => {
  await app.open('/projects/deleted/export');
  await takeScreenshots('export/not-found');
});

declareReadStateTests(DEPOT_ROUTE, 'export/');
