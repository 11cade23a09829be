import { readFileSync } from 'node:fs';

import { fillField, saveSharedFile, selectOption, shareReportPages } from './job-steps';
import { expect, test } from '../support/fixtures';

// Metering a day of audio takes too long for a test, so the job starts from the stored demo.
test('reports a 24 h survey against a limit as PDF and CSV', async ({ app }) => {
  await app.open('/', { tier: 'premium', demos: ['survey'] });
  await app.pressButton(/^Harbour Road school/);
  await app.pressButton(/^Playground boundary/);
  await app.pressButton('Edit');
  await fillField(app, 'Limit', '57');
  await app.pressButton('Save');
  await app.pressButton(/^Intervals/);
  const summary = await app.getText(/^\d+ of 24 over the 57.0 dB limit/).innerText();
  await app.pressButton('Back');
  await app.pressButton('Export');

  const reportText = (await shareReportPages(app)).join(' ');
  await app.pressButton('Share CSV');
  await selectOption(app, 'Intervals');
  await selectOption(app, '1 h');
  const csvText = readFileSync(await saveSharedFile(app, 'Share file'), 'utf8');

  expect(reportText).toContain('Day-evening-night');
  expect(reportText).toContain(summary);
  expect(csvText.match(/over-limit/g)).toHaveLength(parseInt(summary, 10));
});
