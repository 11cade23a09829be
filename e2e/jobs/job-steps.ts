import path from 'node:path';

import type { AppDriver } from '../support/app-driver';
import { expect } from '../support/fixtures';
import { readPdfPages } from '../support/pdf';
import { ARTIFACTS_DIRECTORY } from '../support/screenshot-taker';

const PRE_ROLL_S = 0.5;
const CALIBRATION_DURATION_S = 5;

export async function fillField(app: AppDriver, label: string, text: string): Promise<void> {
  const name = new RegExp(`^${label}`);
  await app.page.getByRole('textbox', { name }).last().fill(text);
}

export async function selectOption(app: AppDriver, name: string | RegExp): Promise<void> {
  await app.page.getByRole('radio', { name, exact: true }).last().click();
}

/** Goes from Projects to the Setup screen of a new project. */
export async function createProject(app: AppDriver, name: string, client: string): Promise<void> {
  await app.pressButton('New project');
  await fillField(app, 'Name', name);
  await fillField(app, 'Client', client);
  await app.pressButton('Create project');
  await app.pressButton(new RegExp(`^${name}`));
  await app.pressButton('New measurement');
}

/** On the Calibration screen, saves a reading of a calibrator that gives levelDb. */
export async function saveCalibration(app: AppDriver, levelDb: number): Promise<void> {
  await app.configure({ signal: 'tone', levelDb });
  await app.pressButton('Start');
  await app.advance(PRE_ROLL_S + CALIBRATION_DURATION_S + 0.5);
  await app.pressButton('Save');
  await expect(app.page).not.toHaveURL(/calibration/);
}

/** Goes from Setup to Live, at 0 s. */
export async function startMeasurement(app: AppDriver): Promise<void> {
  await app.pressButton('Start');
  await app.page.waitForURL('/live');
  await app.advance(PRE_ROLL_S);
}

/** Plays durationS of audio, by the end of which the planned duration opens Results. */
export async function finishMeasurement(app: AppDriver, durationS: number): Promise<void> {
  await app.advance(durationS + 0.5);
  await app.page.waitForURL('/measurements/*');
}

/** Presses a button that shares a file, and returns the path of a copy in artifacts/jobs. */
export async function saveSharedFile(app: AppDriver, buttonName: string): Promise<string> {
  const download = await app.shareFile(buttonName);
  const filePath = path.join(ARTIFACTS_DIRECTORY, 'jobs', download.suggestedFilename());
  await download.saveAs(filePath);
  return filePath;
}

/** On Export, shares the report and returns the text of its pages. */
export async function shareReportPages(app: AppDriver): Promise<string[]> {
  return readPdfPages(await saveSharedFile(app, 'Share PDF'));
}
