import range from 'lodash/range';

import {
  createProject,
  fillField,
  finishMeasurement,
  saveCalibration,
  selectOption,
  shareReportPages,
  startMeasurement,
} from './job-steps';
import { expect, test } from '../support/fixtures';

const DURATION_S = 5;
const LEVELS_DB = range(70, 90);

test('reports 20 workplace measurements from a fresh install', async ({ app }) => {
  test.slow();
  await app.open('/', { tier: 'premium', input: 'usbClass2' });
  await createProject(app, 'Press shop', 'Works safety office');
  await app.pressButton('Calibrate');
  await saveCalibration(app, 94);
  await fillField(app, 'Name', 'Position 1');
  await selectOption(app, 'Custom');
  await fillField(app, 'Length', String(DURATION_S));
  await selectOption(app, 's');
  for (const [index, levelDb] of LEVELS_DB.entries()) {
    if (index > 0) await app.pressButton('Next measurement');
    await app.configure({ levelDb });
    await startMeasurement(app);
    await finishMeasurement(app, DURATION_S);
  }
  await app.pressButton('Export');
  await app.pressButton('Select all');
  await app.pressButton(/^No calibration check afterwards/);
  await saveCalibration(app, 94);
  await app.pressButton(/^Operator missing/);
  await fillField(app, 'Operator', 'Duty technician');
  await app.pressButton('Save');
  await selectOption(app, /^Short summary/);

  const text = (await shareReportPages(app)).join(' ');

  LEVELS_DB.forEach((levelDb, index) => {
    expect(text).toMatch(new RegExp(`Position ${index + 1} [\\d:]+ 00:05 ${levelDb}\\.0 `));
  });
  expect(text).toContain('Measured by Duty technician');
  expect(text).toContain('Calibration statement Measurements 1–20');
});
