import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1440, height: 900 }, hasTouch: false });

test.beforeEach(({ app }) => app.open());

test('shows data from the dev panel in the framed app', async ({ app, page }) => {
  await app.pressButton('Load demo project');
  await expect(page.frameLocator('iframe').getByText('Depot East')).toBeVisible();
});

test('returns to the same screen after a reload', async ({ page }) => {
  const frame = page.frameLocator('iframe');
  await frame.getByRole('button', { name: 'New project' }).click();
  await page.waitForURL('/projects/new');
  await page.reload();
  await expect(frame.getByRole('button', { name: 'Create project' })).toBeVisible();
});
