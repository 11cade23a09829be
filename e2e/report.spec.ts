import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { listPdfImages, readPdfPages } from './support/pdf';
import type { DemoName } from '../dev/demo/load-demo';

// About twice a page that holds only its header, its footer and one note.
const MIN_PAGE_CHARACTER_COUNT = 400;

/** Returns the path of the PDF that Export shares for projectId with the default template. */
async function shareFullReport(app: AppDriver, demo: DemoName, projectId: string): Promise<string> {
  await app.open(`/projects/${projectId}/export`, { demos: [demo], tier: 'premium' });
  return (await app.shareFile('Share PDF')).path();
}

test('the printed report holds every measurement and the calibration statement', async ({
  app,
}) => {
  const text = readPdfPages(await shareFullReport(app, 'depot', 'demo-depot')).join(' ');
  const laeq = await app.page.evaluate(async () => {
    const measurement =
      await window.levelbook.services.records.measurements.get('demo-chillers-on');
    return measurement.results?.laeq?.toFixed(1);
  });
  expect(text).toContain(`North façade, chillers on 21:55 15:00 ${laeq}`);
  expect(text).toContain('North façade, chillers off 21:30 15:00');
  expect(text).toContain('Not a class-compliant measurement');
  expect(text).toContain('Calibration statement');
});

test('the only bitmaps are the photos, at 1000 px in their own orientation', async ({ app }) => {
  const images = listPdfImages(await shareFullReport(app, 'longText', 'demo-long-text'));
  expect(images.map(({ width, height }) => width > height)).toEqual([true, false, false]);
  expect(Math.max(...images.flatMap(({ width, height }) => [width, height]))).toBe(1000);
});

test('typed markup and non-Latin text are printed as text', async ({ app }) => {
  const text = readPdfPages(await shareFullReport(app, 'longText', 'demo-long-text')).join(' ');
  expect(text).toContain('<phase 2> & "west"');
  expect(text).toContain('東側の境界');
});

test('no page before the last is nearly empty', async ({ app }) => {
  const pages = readPdfPages(await shareFullReport(app, 'depot', 'demo-depot'));
  const characterCounts = pages.slice(0, -1).map((page) => page.length);
  expect(Math.min(...characterCounts)).toBeGreaterThan(MIN_PAGE_CHARACTER_COUNT);
});

test('every page of 20 measurements is numbered and names the project', async ({ app }) => {
  const pages = readPdfPages(await shareFullReport(app, 'workplace', 'demo-workplace'));
  expect(pages.length).toBeGreaterThan(20);
  pages.forEach((page, index) => {
    expect(page).toMatch(new RegExp(`Sound level report · .* Page ${index + 1} / ${pages.length}`));
  });
});
