import { test } from '../support/fixtures';

const SETUP_PATH = '/projects/demo-depot/setup';

test('capture on Live', async ({ app, page, takeScreenshots }) => {
  await app.open(SETUP_PATH, { demos: ['depot'] });
  await app.pressButton('Start');
  await app.advance(20);
  await app.pressButton('Photo');
  await takeScreenshots('capture/camera');
  await app.pressButton('Take photo');
  await app.pressButton('Dismiss');

  await app.advance(15);
  await app.pressButton('Mark');
  await takeScreenshots('capture/mark');
  await app.pressButton('Vehicle');
  await app.advance(15);
  await takeScreenshots('capture/live');

  await app.pressButton('Note');
  await page.getByLabel('Note text').fill('Second chiller started, hum audible at the façade');
  await takeScreenshots('capture/note');
  await app.configure({ input: 'usbClass2' });
  await app.getText('The measurement has ended').waitFor();
  await takeScreenshots('capture/note-after-end');
});

test('a denied camera', async ({ app, takeScreenshots }) => {
  await app.open('/measurements/demo-chillers-on/camera', {
    demos: ['depot'],
    cameraPermission: 'denied',
  });
  await takeScreenshots('capture/camera-denied');
  await app.navigate(SETUP_PATH);
  await app.pressButton('Start');
  await app.advance(20);
  await takeScreenshots('capture/live-camera-denied');
});
