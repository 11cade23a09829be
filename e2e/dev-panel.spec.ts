import { expect, test } from './support/fixtures';
import { interruptions } from '../src/i18n/en/interruptions';

const { causes } = interruptions;

test('keeps the dev panel hidden until F2 is pressed', async ({ app, page }) => {
  const resetButton = page.getByRole('button', { name: 'Reset everything' });
  await app.open();
  await expect(resetButton).toBeHidden();
  await page.keyboard.press('F2');
  await expect(resetButton).toBeVisible();
});

test.describe('during a measurement', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open('/projects/demo-depot/setup', { demos: ['depot'], input: 'usbClass2' });
    await app.pressButton('Start');
    await page.waitForURL('/live');
    await app.advance(2);
    await page.keyboard.press('F2');
  });

  const CAUSES_BY_BUTTON = {
    Unplug: causes.disconnected,
    'Change input': causes.inputChanged,
    'Phone call': causes.call,
    'Silence input': causes.silenced,
    'Audio error': causes.audioError,
  };

  for (const [buttonName, cause] of Object.entries(CAUSES_BY_BUTTON)) {
    test(`${buttonName} interrupts it with that cause`, async ({ app }) => {
      await app.pressButton(buttonName);
      await expect(app.getText(cause)).toBeVisible();
    });
  }

  test('a full disk interrupts it with that cause', async ({ app, page }) => {
    await page.getByLabel('Disk').selectOption('full');
    await app.advance(2);
    // The final record cannot be written either until storage is freed.
    await app.getText('The results could not be saved').waitFor();
    await page.getByLabel('Disk').selectOption('normal');
    await page.keyboard.press('F2');
    await app.pressButton('Try again');
    await expect(app.getText(causes.writeFailed)).toBeVisible();
  });
});
