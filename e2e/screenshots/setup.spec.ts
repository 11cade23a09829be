import { test } from '../support/fixtures';
import { declareReadStateTests } from '../support/read-states';

const SETUP_PATH = '/projects/demo-depot/setup';
const SERIES_PATH = `${SETUP_PATH}?previousMeasurementId=demo-chillers-on`;

test('setup', async ({ app, takeScreenshots }) => {
  await app.open(SETUP_PATH, { demos: ['depot'], input: 'usbClass2' });
  await takeScreenshots('setup/free');
});

test('setup of the next measurement', async ({ app, takeScreenshots }) => {
  await app.open(SERIES_PATH, { demos: ['depot'], tier: 'premium', input: 'class1Set' });
  await takeScreenshots('setup/series');
});

test('setup with invalid fields and warnings', async ({ app, page, takeScreenshots }) => {
  await app.open('/', { demos: ['depot'], locationPermission: 'denied' });
  await app.configure({ cameraPermission: 'undetermined', disk: 'low' });
  await app.navigate(SETUP_PATH);
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByLabel('Length').fill('2000');
  await app.pressButton('Start');
  await takeScreenshots('setup/warnings');
});

test('setup without the microphone', async ({ app, takeScreenshots }) => {
  await app.open(SETUP_PATH, { demos: ['depot'], microphonePermission: 'denied' });
  await takeScreenshots('setup/denied');
});

test('setup with an unknown input, then none', async ({ app, takeScreenshots }) => {
  await app.open(SETUP_PATH, { demos: ['depot'], input: 'other' });
  await takeScreenshots('setup/offset-missing');
  await app.configure({ input: 'none' });
  await takeScreenshots('setup/no-input');
});

declareReadStateTests(SETUP_PATH, 'setup/');
