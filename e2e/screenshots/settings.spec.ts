import { test } from '../support/fixtures';
import { declareReadStateTests } from '../support/read-states';

test('settings', async ({ app, takeScreenshots }) => {
  await app.open('/settings', { demos: ['depot'], tier: 'premium' });
  await takeScreenshots('settings/main');
  await app.pressButton(/^Reference calibrator/);
  await takeScreenshots('settings/calibrator');
  await app.pressButton('Close');
  await app.pressButton('Delete all data');
  await takeScreenshots('settings/delete-all');
  await app.pressButton('Delete all');
  await app.getText('No projects yet').waitFor();
  await takeScreenshots('settings/deleted');
});

test('free tier during a measurement', async ({ app, takeScreenshots }) => {
  await app.open('/projects/demo-depot/setup', { demos: ['depot'], tier: 'free' });
  await app.pressButton('Start');
  await app.advance(5);
  await app.navigate('/settings');
  await takeScreenshots('settings/measuring');
});

declareReadStateTests('/settings', 'settings/');
