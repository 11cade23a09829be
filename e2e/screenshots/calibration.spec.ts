import type { AppDriver } from '../support/app-driver';
import { test } from '../support/fixtures';

async function repeatReading(app: AppDriver) {
  await app.pressButton('Repeat');
  await app.advance(6);
}

test('calibrator readings', async ({ app, takeScreenshots }) => {
  await app.open('/calibration', {
    demos: ['depot'],
    input: 'usbClass2',
    signal: 'tone',
    levelDb: 92.6,
  });
  await takeScreenshots('calibration/ready');
  await app.pressButton('Start');
  await app.advance(3.5);
  await takeScreenshots('calibration/reading');
  await app.advance(2.5);
  await takeScreenshots('calibration/passed');
  await app.configure({ levelDb: 88 });
  await repeatReading(app);
  await takeScreenshots('calibration/offset-too-large');
  await app.configure({ levelDb: 114, frequencyHz: 250 });
  await repeatReading(app);
  await takeScreenshots('calibration/wrong-frequency');
  await app.pressButton('Repeat');
  await app.configure({ input: 'builtIn' });
  await takeScreenshots('calibration/unplugged');
});

test('refused start', async ({ app, page, takeScreenshots }) => {
  await app.open('/calibration', { input: 'usbClass2', microphonePermission: 'denied' });
  await app.pressButton('Start');
  await takeScreenshots('calibration/denied');
  await page.getByLabel(/^Calibrator level/).fill('940');
  await app.pressButton('Start');
  await takeScreenshots('calibration/invalid');
});

test('manual offset of the built-in microphone', async ({ app, takeScreenshots }) => {
  await app.open('/calibration');
  await takeScreenshots('calibration/built-in');
});

test('manual offset of an unknown input', async ({ app, takeScreenshots }) => {
  await app.open('/calibration', { input: 'other', signal: 'tone', levelDb: 94 });
  await app.pressButton('Measure with a calibrator');
  await app.advance(3);
  await takeScreenshots('calibration/unknown-input');
});

test('check after a measurement', async ({ app, takeScreenshots }) => {
  await app.open('/projects/demo-depot/setup', {
    demos: ['depot'],
    input: 'class1Set',
    signal: 'tone',
    levelDb: 92.9,
  });
  await app.pressButton('Start');
  await app.advance(3);
  await app.navigate('/calibration');
  await takeScreenshots('calibration/blocked');
  await app.pressButton('Go to the measurement');
  await app.pressButton('Stop');
  await app.pressButton('Stop and save');
  await app.getText('Check calibration').scrollIntoViewIfNeeded();
  await takeScreenshots('calibration/results-unchecked');
  await app.pressButton(/^Check calibration/);
  await app.pressButton('Start');
  await app.advance(6);
  await takeScreenshots('calibration/check');
  await app.pressButton('Save');
  await app.getText('Offset after').scrollIntoViewIfNeeded();
  await takeScreenshots('calibration/results-drift');
});
