import { expect, test } from './support/fixtures';

test('keeps the dev panel hidden until F2 is pressed', async ({ app, page }) => {
  const resetButton = page.getByRole('button', { name: 'Reset everything' });
  await app.open();
  await expect(resetButton).toBeHidden();
  await page.keyboard.press('F2');
  await expect(resetButton).toBeVisible();
});
