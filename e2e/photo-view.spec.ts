import { expect, test } from './support/fixtures';

test('the photo view zooms by its button and pans by a drag', async ({ app, page }) => {
  await app.open('/measurements/demo-chillers-on', { demos: ['depot'] });
  await app.pressButton('Open photo at 01:30');
  const photo = page.getByRole('img', { name: 'Microphone position' });
  const readLeft = async () => (await photo.boundingBox())?.x ?? NaN;

  await app.pressButton('Zoom in');
  const zoomedLeft = await readLeft();
  expect(zoomedLeft).toBeLessThan(0);

  await app.dragFinger({ x: 100, y: 400 }, { x: 250, y: 400 });
  await expect.poll(readLeft).toBeGreaterThan(zoomedLeft + 100);
});
