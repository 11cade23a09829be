import type { FileChooser } from '@playwright/test';

import type { AppDriver } from '../support/app-driver';
import { expect, test } from '../support/fixtures';

async function chooseFile(app: AppDriver, file: Parameters<FileChooser['setFiles']>[0]) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Choose backup file');
  await (await fileChooser).setFiles(file);
}

test('backup, then restore beside the original', async ({ app, takeScreenshots }) => {
  await app.open('/projects/demo-depot/backup', { demos: ['depot'] });
  await takeScreenshots('backup/contents');
  const download = await app.shareFile('Share backup');

  await app.navigate('/restore');
  await takeScreenshots('backup/restore-empty');
  await chooseFile(app, await download.path());
  await expect(app.getText('You already have this project')).toBeVisible();
  await takeScreenshots('backup/restore-duplicate');
});

test('backup on a full disk', async ({ app, takeScreenshots }) => {
  await app.open('/projects/demo-long-text/backup', { demos: ['longText'] });
  await app.configure({ disk: 'full' });
  await app.pressButton('Share backup');
  await takeScreenshots('backup/failed');
});

test('restore of another file', async ({ app, takeScreenshots }) => {
  await app.open('/restore');
  await chooseFile(app, { name: 'a.zip', mimeType: 'application/zip', buffer: Buffer.alloc(99) });
  await expect(app.getText('This file is not a Levelbook backup.')).toBeVisible();
  await takeScreenshots('backup/restore-refused');
});

test('backup in progress', async ({ app, page, takeScreenshots }) => {
  await app.open('/projects/demo-depot/backup', { demos: ['depot'] });
  await page.evaluate(() => {
    window.levelbook.services.shareSheet.shareFile = () => new Promise(() => {});
  });
  await app.pressButton('Share backup');
  await takeScreenshots('backup/writing');
});
