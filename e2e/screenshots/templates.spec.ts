import type { Page } from '@playwright/test';

import type { AppDriver } from '../support/app-driver';
import { test } from '../support/fixtures';
import { declareReadStateTests } from '../support/read-states';

const LONG_NAME = 'North-Western Metropolitan Water and Sewerage Undertakings, quarterly return';

async function pickLogo(app: AppDriver, page: Page, buttonName: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressButton(buttonName);
  await (await fileChooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
}

test('free tier', async ({ app, takeScreenshots }) => {
  await app.open('/templates');
  await takeScreenshots('templates/list-free');
  await app.pressButton(/^Short summary/);
  await takeScreenshots('templates/built-in');
  await app.navigate('/templates/deleted');
  await takeScreenshots('templates/not-found');
});

test('custom template', async ({ app, page, takeScreenshots }) => {
  await app.open('/templates', { demos: ['depot'], tier: 'premium' });
  await takeScreenshots('templates/list');
  await app.pressButton(/^Actions for/);
  await takeScreenshots('templates/menu');
  await app.pressButton('Rename');
  await takeScreenshots('templates/rename');
  await app.pressButton('Close');
  await app.navigate('/templates/demo-template');
  await takeScreenshots('templates/editor');
  await app.pressButton(/^Move Chart/);
  await takeScreenshots('templates/move');
  await app.pressButton('Close');
  await app.pressButton('Preview');
  await takeScreenshots('templates/preview');
  await app.pressButton('Close');
  await page.evaluate(() => window.levelbook.setTier('free'));
  await takeScreenshots('templates/locked');
});

test('a long name', async ({ app, page, takeScreenshots }) => {
  await app.open('/templates', { demos: ['depot'], tier: 'premium' });
  await app.pressButton(/^Actions for/);
  await app.pressButton('Rename');
  await page.getByLabel('Name', { exact: true }).fill(LONG_NAME);
  await app.pressButton('Save');
  await takeScreenshots('templates/long-text');
  await app.pressButton(/^Actions for/);
  await app.pressButton('Delete');
  await takeScreenshots('templates/confirm-deletion');
});

test('new template', async ({ app, page, takeScreenshots }) => {
  await app.open('/templates', { tier: 'premium' });
  await app.pressButton('Create a template');
  await pickLogo(app, page, 'Add a logo', Buffer.from('text'));
  await page.getByLabel('Name').fill('');
  await takeScreenshots('templates/invalid');
  await app.pressButton('Preview');
  await takeScreenshots('templates/preview-empty');
});

test('drag', async ({ app, page, takeScreenshots }) => {
  await app.open('/templates/demo-template', { demos: ['depot'], tier: 'premium' });
  const handle = page.getByRole('button', { name: /^Move Cover/ });
  await handle.hover();
  const box = await handle.boundingBox();
  if (!box) throw new Error('handle is not visible');
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2, box.y + 2.3 * box.height, { steps: 10 });
  await takeScreenshots('templates/drag');
});

declareReadStateTests('/templates', 'templates/');
