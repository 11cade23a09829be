import type { AppDriver } from '../support/app-driver';
import { test } from '../support/fixtures';
import { declareReadStateTests } from '../support/read-states';

async function openDetails(app: AppDriver) {
  await app.pressButton(/^Microphone details/);
}

test('calibrated microphone', async ({ app, page, takeScreenshots }) => {
  await app.open('/devices', { demos: ['depot'], input: 'class1Set' });
  await takeScreenshots('devices/calibrated');
  await openDetails(app);
  await takeScreenshots('devices/details');
  await page.getByLabel(/^Sensitivity/).fill('0');
  await app.pressButton('Save');
  await takeScreenshots('devices/details-invalid');
  await app.pressButton(/^Remove microphone/);
  await takeScreenshots('devices/remove');
});

test('stale calibration', async ({ app, takeScreenshots }) => {
  await app.open('/devices', { demos: ['depot'], input: 'usbClass2' });
  await takeScreenshots('devices/stale');
});

test('two units', async ({ app, page, takeScreenshots }) => {
  await app.open('/devices', { demos: ['depot'], input: 'usbClass2' });
  await openDetails(app);
  await app.pressButton(/^Add another unit/);
  await page.getByLabel('Serial number of the new unit').fill('7180021');
  await takeScreenshots('devices/add-unit');
  await app.pressButton('Add unit');
  await app.pressButton('Dismiss');
  await app.pressButton('Back');
  await takeScreenshots('devices/unit-choice');
  await app.navigate('/projects/demo-depot/setup');
  await page
    .getByRole('radio', { name: /7180021/ })
    .last()
    .click();
  await takeScreenshots('devices/unit-choice-in-setup');
});

test('built-in microphone', async ({ app, takeScreenshots }) => {
  await app.open('/devices');
  await takeScreenshots('devices/built-in');
  await openDetails(app);
  await takeScreenshots('devices/built-in-details');
});

test('other inputs', async ({ app, takeScreenshots }) => {
  await app.open('/devices', { input: 'usbClass2' });
  await takeScreenshots('devices/uncalibrated');
  await app.configure({ input: 'other' });
  await takeScreenshots('devices/unknown-input');
  await app.configure({ input: 'none' });
  await takeScreenshots('devices/no-input');
  await app.navigate('/devices/removed');
  await takeScreenshots('devices/not-found');
});

declareReadStateTests('/devices', 'devices/');
