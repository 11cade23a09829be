import { test } from '../support/fixtures';

const EDIT_PATH = '/measurements/demo-chillers-on/edit';

test('edit', async ({ app, page, takeScreenshots }) => {
  await app.open(EDIT_PATH, { demos: ['depot'], tier: 'premium' });
  await takeScreenshots('edit/main');
  await page.getByLabel('Wind speed').fill('75');
  await app.pressButton('Save');
  await takeScreenshots('edit/invalid');
  await app.pressButton('Cancel');
  await takeScreenshots('edit/discard');
});

test('range by time', async ({ app, page, takeScreenshots }) => {
  await app.open(EDIT_PATH, { demos: ['depot'], tier: 'premium' });
  await app.pressButton('Add a range by time');
  await page.getByLabel('To', { exact: true }).fill('20:00');
  await app.pressButton('Done');
  await takeScreenshots('edit/range-sheet');
});

test('edit on the free tier', async ({ app, takeScreenshots }) => {
  await app.open(EDIT_PATH, { demos: ['depot'], tier: 'free' });
  await takeScreenshots('edit/locked');
});

test('a range that covers everything', async ({ app, page, takeScreenshots }) => {
  await app.open('/measurements/demo-overload/edit', { demos: ['depot'], tier: 'premium' });
  await takeScreenshots('edit/overload');
  const box = await page.getByTestId('time-history').boundingBox();
  if (!box) throw new Error('time-history is not visible');
  const y = box.y + box.height / 2;
  await app.dragFinger({ x: box.x + 1, y }, { x: box.x + box.width, y });
  await app.getText('These ranges cover the whole measurement').waitFor();
  await takeScreenshots('edit/covers-all');
});
