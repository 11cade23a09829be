import { test } from '../support/fixtures';

const RESULTS_PATH = '/measurements/demo-chillers-on';

test('timeline and photo view', async ({ app, takeScreenshots }) => {
  await app.open(RESULTS_PATH, { demos: ['depot'] });
  await app.pressButton(/^Open photo/);
  await takeScreenshots('timeline/photo');
  await app.pressButton('Edit');
  await takeScreenshots('timeline/caption');
  await app.pressButton('Delete photo');
  await takeScreenshots('timeline/confirm-deletion');
  await app.pressButton('Delete');

  await app.pressButton('Add note');
  await takeScreenshots('timeline/add-note');
  await app.pressButton('Close');
  await app.pressButton('Add photo');
  await takeScreenshots('timeline/add-photo');
});

test('hundreds of items and a missing photo, offline', async ({ app, page, takeScreenshots }) => {
  await app.open('/', { demos: ['depot'], network: 'offline' });
  await page.evaluate(async (measurementId) => {
    const mediaItems = window.levelbook.services.records.getMediaItems(measurementId);
    const names = ['Vehicle', 'Voices', 'Train'];
    for (let index = 0; index < 300; index++) {
      const fields = { id: `marker-${index}`, tOffsetS: 100 + index * 2.5, text: names[index % 3] };
      await mediaItems.save({ ...fields, measurementId, type: 'marker' });
    }
    const photo = { id: 'missing', tOffsetS: 5, fileName: 'missing.jpg' };
    await mediaItems.save({ ...photo, measurementId, type: 'photo' });
  }, 'demo-chillers-on');
  await app.navigate(RESULTS_PATH);
  await takeScreenshots('timeline/many-offline');

  await app.pressButton(/^Show all/);
  await app.pressButton(/^Mark, 01:45/);
  await takeScreenshots('timeline/all');
  await app.pressButton('Open photo at 00:05');
  await takeScreenshots('timeline/photo-missing');
});

test('long text', async ({ app, takeScreenshots }) => {
  await app.open('/measurements/demo-long-name/timeline', { demos: ['longText'] });
  await takeScreenshots('timeline/long-text');
  await app.pressButton(/^Edit mark/);
  await takeScreenshots('timeline/long-mark');
  await app.pressButton('Close');
  await app.pressButton('Open photo at 00:20');
  await takeScreenshots('timeline/long-caption');
});

test('nothing captured', async ({ app, takeScreenshots }) => {
  await app.open('/measurements/demo-overload/timeline', { demos: ['depot'] });
  await takeScreenshots('timeline/empty');
  await app.navigate('/measurements/demo-overload/photos/deleted');
  await takeScreenshots('timeline/photo-not-found');
});
