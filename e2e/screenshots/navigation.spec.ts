import { test } from '../support/fixtures';

test('unknown route', async ({ app, takeScreenshots }) => {
  await app.open('/no-such-screen');
  await takeScreenshots('navigation/not-found');
});
