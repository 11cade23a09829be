import { expect, test } from './support/fixtures';
import { SCREEN_SIZES } from '../dev/panel/screen-sizes';

test('a sheet taller than the rotated window stays in view', async ({ app, page }) => {
  await app.open('/measurements/demo-chillers-on/edit', { demos: ['depot'], tier: 'premium' });
  await app.pressButton('Add a range by time');
  await expect(page.getByRole('button', { name: 'Done' })).toBeInViewport({ ratio: 1 });

  const { width, height } = SCREEN_SIZES.phoneLandscape;
  await page.setViewportSize({ width, height });

  await expect(page.getByRole('heading', { name: 'Add a range' })).toBeInViewport({ ratio: 1 });
});
