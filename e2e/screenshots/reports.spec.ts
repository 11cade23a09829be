import path from 'node:path';

import { test } from '../support/fixtures';
import { ARTIFACTS_DIRECTORY } from '../support/screenshot-taker';

const REPORTS = [
  { name: 'short-summary', demo: 'depot', tier: 'free', templateId: 'short-summary' },
  { name: 'full-report', demo: 'depot', tier: 'premium', templateId: 'full-report' },
  { name: 'custom-template', demo: 'depot', tier: 'premium', templateId: 'demo-template' },
  { name: '24-hours', demo: 'survey', tier: 'premium', templateId: 'full-report' },
  { name: '20-measurements', demo: 'workplace', tier: 'premium', templateId: 'full-report' },
  { name: 'long-text', demo: 'longText', tier: 'premium', templateId: 'full-report' },
] as const;

const PROJECT_IDS = {
  depot: 'demo-depot',
  survey: 'demo-survey',
  workplace: 'demo-workplace',
  longText: 'demo-long-text',
};

for (const { name, demo, tier, templateId } of REPORTS) {
  test(`report ${name}`, async ({ app }) => {
    const route = `/projects/${PROJECT_IDS[demo]}/export?templateId=${templateId}`;
    await app.open(route, { demos: [demo], tier });
    const download = await app.shareFile('Share PDF');
    await download.saveAs(path.join(ARTIFACTS_DIRECTORY, 'reports', `${name}.pdf`));
  });
}
