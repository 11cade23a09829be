import { expect, test } from './support/fixtures';

test('a swipe and a confirmation delete a measurement', async ({ app, page }) => {
  await app.open('/projects/demo-depot', { demos: ['depot'] });
  const card = page.getByRole('button', { name: /^North façade, chillers on/ });

  await app.swipeLeft(card);
  await page.getByTestId('swipe-delete').first().tap();
  await app.pressButton('Delete');

  await expect(card).toHaveCount(0);
  await expect(app.getText('4 measurements')).toBeVisible();
});
