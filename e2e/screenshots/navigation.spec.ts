import { test } from '../support/fixtures';

test('unknown route', async ({ app, takeScreenshots }) => {
  await app.open('/no-such-screen');
  await takeScreenshots('navigation/not-found');
});

test('error boundary', async ({ app, page, takeScreenshots }) => {
  await app.open('/', { demos: ['depot'] });
  await page.evaluate(() => {
    window.levelbook.services.dataFiles.getFreeBytes = () => {
      throw new Error('Injected failure during a render');
    };
  });
  await app.navigate('/projects/demo-depot/setup');
  await app.getText('This screen stopped working').waitFor();
  await takeScreenshots('navigation/error-boundary');
});
