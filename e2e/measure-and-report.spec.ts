import { WaveFile } from 'wavefile';

import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { readPdfPages } from './support/pdf';

const PRE_ROLL_S = 0.5;
const SAMPLE_RATE = 48000;

/** From a fresh install, creates a project and measures for durationS, ending on Live. */
async function startMeasuring(app: AppDriver, durationS: number): Promise<void> {
  await app.pressButton('New project');
  await app.page.getByRole('textbox', { name: /^Name/ }).fill('Depot East');
  await app.pressButton('Create project');
  await app.pressButton(/^Depot East/);
  await app.pressButton('New measurement');
  await app.pressButton('Start');
  await app.page.waitForURL('/live');
  await app.advance(PRE_ROLL_S + durationS);
}

async function stopMeasuring(app: AppDriver): Promise<void> {
  await app.pressButton('Stop');
  await app.pressButton('Stop and save');
  await app.page.waitForURL('/measurements/*');
}

async function expectLaeq(app: AppDriver, levelText: string): Promise<void> {
  const metric = app.page.getByLabel(/^A-weighted equivalent.*decibels$/).filter({ visible: true });
  await expect(metric.first()).toContainText(levelText);
}

function createSineWav(frequencyHz: number, amplitude: number): Buffer {
  const samples = Float32Array.from(
    { length: SAMPLE_RATE },
    (_, index) => amplitude * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE),
  );
  const wav = new WaveFile();
  wav.fromScratch(1, SAMPLE_RATE, '32f', samples);
  return Buffer.from(wav.toBuffer());
}

test('measures a tone and shares its level in a Short summary PDF', async ({ app }) => {
  await app.open('/', { signal: 'tone', levelDb: 72.4 });
  await startMeasuring(app, 30);
  await stopMeasuring(app);
  await expectLaeq(app, '72.4');

  await app.pressButton('Export');
  const download = await app.shareFile('Share PDF');
  const pdfText = readPdfPages(await download.path()).join(' ');

  expect(pdfText).toContain('Depot East');
  expect(pdfText).toContain('72.4');
  expect(pdfText).toContain('Not a class-compliant measurement');
});

test('keeps a stopped measurement across a reload', async ({ app }) => {
  await app.open('/', { signal: 'tone', levelDb: 72.4 });
  await startMeasuring(app, 5);
  await stopMeasuring(app);

  await app.reload();

  await expectLaeq(app, '72.4');
});

test('recovers the levels of a measurement that a reload killed', async ({ app }) => {
  await app.open('/', { signal: 'tone', levelDb: 72.4 });
  await startMeasuring(app, 5);

  await app.reload();
  await app.navigate('/');
  await app.pressButton(/^Depot East/);
  await app.pressButton(/^Measurement 1/);

  await expect(app.getText('The app was closed')).toBeVisible();
  await expectLaeq(app, '72.4');
});

test('measures a WAV file that was picked in the dev panel', async ({ app, page }) => {
  await app.open('/', { recordingFullScaleDb: 120.15 });
  await page.keyboard.press('F2');
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressButton('Play WAV file');
  const file = { name: 'hum.wav', mimeType: 'audio/wav', buffer: createSineWav(100, 0.1) };
  await (await fileChooser).setFiles(file);
  await app.getText('Playing: hum.wav').waitFor();
  await page.keyboard.press('F2');

  await startMeasuring(app, 5);
  await stopMeasuring(app);

  // 120.15 dB full scale, -23.01 dBFS and -19.14 dB of A weighting at 100 Hz.
  await expectLaeq(app, '78.0');
});
