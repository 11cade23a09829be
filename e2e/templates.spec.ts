import { expect, test } from './support/fixtures';

test('a drag on its handle moves a section', async ({ app, page }) => {
  await app.open('/templates', { tier: 'premium' });
  await app.pressButton('Create a template');
  const handle = page.getByRole('button', { name: /^Move Cover/ });
  await handle.hover();
  const box = await handle.boundingBox();
  if (!box) throw new Error('handle is not visible');
  const from = { x: box.x + box.width / 2, y: box.y + box.height / 2 };

  await app.dragFinger(from, { x: from.x, y: from.y + 3 * box.height });

  await expect(handle).toHaveAccessibleName('Move Cover, position 4 of 10');
});
