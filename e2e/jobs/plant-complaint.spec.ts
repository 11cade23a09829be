import {
  createProject,
  fillField,
  finishMeasurement,
  saveCalibration,
  selectOption,
  shareReportPages,
  startMeasurement,
} from './job-steps';
import type { AppDriver } from '../support/app-driver';
import { expect, test } from '../support/fixtures';

async function measurePlant(app: AppDriver): Promise<void> {
  await fillField(app, 'Name', 'Chillers on');
  await selectOption(app, '1 min');
  await app.configure({ signal: 'plant', levelDb: 62 });
  await startMeasurement(app);
  await app.advance(10);
  await app.pressButton('Photo');
  await app.pressButton('Take photo');
  await app.page.waitForURL('/live');
  await app.advance(10);
  await app.pressButton('Note');
  await fillField(app, 'Note text', 'Hum clearly audible at the bedroom window.');
  await app.pressButton('Save');
  await app.advance(12);

  await app.configure({ signal: 'noise', levelDb: 82 });
  await app.advance(3);
  await app.pressButton('Mark');
  await app.pressButton('Vehicle');
  await app.advance(3);
  await app.configure({ signal: 'plant', levelDb: 62 });
  await app.advance(2);
  await app.pressButton('Exclude the last 10 s');
  await finishMeasurement(app, 20);
}

async function enterConditions(app: AppDriver): Promise<void> {
  await app.pressButton('Edit');
  await fillField(app, 'Operator', 'Duty technician');
  await fillField(app, 'Weather', 'Dry, overcast');
  await fillField(app, 'Wind speed', '1,5');
  await fillField(app, 'Temperature', '-2');
  await app.pressButton('Save');
}

async function measureResidual(app: AppDriver): Promise<void> {
  await app.pressButton('Next measurement');
  await fillField(app, 'Name', 'Chillers off');
  await app.configure({ signal: 'noise', levelDb: 46 });
  await startMeasurement(app);
  await finishMeasurement(app, 60);
}

async function assessPlant(app: AppDriver): Promise<void> {
  await app.pressButton('Back');
  await app.pressButton(/^Chillers on/);
  await app.pressButton(/^Source assessment/);
  await selectOption(app, /^Chillers off/);
  await app.pressButton(/^Character correction/);
  await fillField(app, 'Correction', '4');
  await app.pressButton('Save');
  await app.pressButton('Back');
}

test('reports a night-time plant complaint from a fresh install', async ({ app }) => {
  await app.open('/', { tier: 'premium', input: 'class1Set' });
  await createProject(app, 'Mill Lane', 'Borough council');
  await app.pressButton('Calibrate');
  await saveCalibration(app, 93.8);
  await app.advance(60);
  await measurePlant(app);
  await enterConditions(app);
  await app.advance(120);
  await measureResidual(app);
  await app.pressButton(/^Check calibration/);
  await saveCalibration(app, 93.7);
  await assessPlant(app);
  await app.pressButton('Export');
  await expect(app.getText('Nothing to review')).toBeVisible();

  const text = (await shareReportPages(app)).join(' ');

  expect(text).toContain('2 Chillers off');
  expect(text).toContain('93.7 dB +0.3 dB Drift +0.1 dB');
  expect(text).toContain('10 s excluded');
  expect(text).toContain('Prominent tone at 100 Hz');
  expect(text).toContain('Character correction Entered by the operator +4.0');
  expect(text).toContain('Hum clearly audible at the bedroom window.');
  expect(text).toContain('Mark Vehicle');
  expect(text).toContain('Wind speed 1.5 m/s');
});
