import { test } from '../support/fixtures';

const SETUP_PATH = '/projects/demo-depot/setup';
const SERIES_PATH = `${SETUP_PATH}?previousMeasurementId=demo-chillers-on`;

test('live', async ({ app, page, takeScreenshots }) => {
  await app.open(SERIES_PATH, { demos: ['depot'], tier: 'premium', input: 'class1Set' });
  await app.pressButton('Start');
  await app.advance(72);
  await takeScreenshots('live/measuring');

  await app.pressButton('Exclude the last 10 s');
  await app.advance(8);
  await app.pressButton('Pause');
  await app.advance(8);
  await takeScreenshots('live/paused');
});

test('live spectrum and the banner', async ({ app, page, takeScreenshots }) => {
  await app.open(SERIES_PATH, {
    demos: ['depot'],
    tier: 'premium',
    input: 'class1Set',
    signal: 'plant',
  });
  await app.pressButton('Start');
  await app.advance(12);
  await page.getByLabel('Spectrum', { exact: true }).click();
  await takeScreenshots('live/spectrum');

  await app.pressButton('Minimise, keep measuring');
  await takeScreenshots('live/banner');
  await app.navigate(SETUP_PATH);
  await takeScreenshots('setup/in-progress');
  await app.configure({ input: 'builtIn' });
  await app.navigate('/');
  await takeScreenshots('live/banner-interrupted');
});

test('live with an overload under C and Slow', async ({ app, page, takeScreenshots }) => {
  await app.open(SETUP_PATH, { demos: ['depot'], tier: 'premium', input: 'usbClass2' });
  await page.getByRole('radio', { name: 'C', exact: true }).click();
  await page.getByRole('radio', { name: 'Slow' }).click();
  await app.pressButton('Start');
  await app.advance(20);
  await app.configure({ signal: 'clipping' });
  await app.advance(1);
  await app.configure({ signal: 'street' });
  await app.advance(4);
  await takeScreenshots('live/overload');
});

test('live from the start delay to a failed save', async ({ app, page, takeScreenshots }) => {
  await app.open(SETUP_PATH, { demos: ['depot'] });
  await page.getByRole('radio', { name: '10 s' }).click();
  await app.pressButton('Start');
  await app.advance(3);
  await takeScreenshots('live/countdown');

  await app.advance(30);
  await app.pressButton('Stop');
  await takeScreenshots('live/confirm-stop');

  await app.configure({ disk: 'full' });
  await app.pressButton('Stop and save');
  await takeScreenshots('live/save-failed');
});

test('live for 24 h with a long name and no camera', async ({ app, page, takeScreenshots }) => {
  await app.open('/projects/demo-long-text/setup?previousMeasurementId=demo-long-name', {
    demos: ['longText'],
    tier: 'premium',
    cameraPermission: 'denied',
  });
  await page.getByRole('radio', { name: 'Z', exact: true }).click();
  await page.getByRole('radio', { name: 'Impulse' }).click();
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByLabel('Length').fill('1440');
  await page.getByLabel(/^LAeq limit/).fill('100');
  await app.pressButton('Start');
  await app.advance(40);
  await takeScreenshots('live/long-text-24h');
});
