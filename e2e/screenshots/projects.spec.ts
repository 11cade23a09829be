import { test } from '../support/fixtures';
import { declareReadStateTests } from '../support/read-states';

test('empty list and form', async ({ app, page, takeScreenshots }) => {
  await app.open('/');
  await takeScreenshots('projects/empty');

  await app.pressButton('New project');
  await page.getByLabel('Client', { exact: true }).fill('Northgate Logistics');
  await app.pressButton('Create project');
  await takeScreenshots('projects/form-error');

  await app.pressButton('Cancel');
  await takeScreenshots('projects/form-discard');

  await app.pressButton('Keep editing');
  await page.getByLabel('Name', { exact: true }).fill('Depot East');
  await app.pressButton('Create project');
  await app.pressButton(/^Depot East/);
  await takeScreenshots('projects/detail-empty');
});

test('list', async ({ app, page, takeScreenshots }) => {
  await app.open('/', { demos: ['depot', 'workplace', 'longText'] });
  await takeScreenshots('projects/list-locked');

  await page.getByRole('searchbox').fill('harbour');
  await takeScreenshots('projects/no-match');
});

test('detail', async ({ app, takeScreenshots }) => {
  await app.open('/projects/demo-depot', { demos: ['depot'], tier: 'premium' });
  await takeScreenshots('projects/detail');

  await app.pressButton('More actions');
  await takeScreenshots('projects/menu');

  await app.pressButton('Delete project');
  await takeScreenshots('projects/delete');
});

test('swiped card', async ({ app, page, takeScreenshots }) => {
  await app.open('/projects/demo-depot', { demos: ['depot'] });
  await app.swipeLeft(page.getByRole('button', { name: /^North façade, chillers on/ }));
  await takeScreenshots('projects/detail-swiped');
});

test('while measuring', async ({ app, takeScreenshots }) => {
  await app.open('/projects/demo-depot', { demos: ['depot'], tier: 'premium' });
  await app.pressButton('New measurement');
  await app.pressButton('Start');
  await app.advance(12);
  await app.navigate('/projects/demo-depot');
  await takeScreenshots('projects/detail-measuring');

  await app.pressButton('More actions');
  await takeScreenshots('projects/menu-measuring');
});

test('unreadable record', async ({ app, page, takeScreenshots }) => {
  await app.open('/', { demos: ['depot'] });
  await page.evaluate(() =>
    window.levelbook.services.keyValueStore.setItem('levelbook/project/corrupt', '{'),
  );
  await app.reload();
  await app.getText('1 record cannot be read').waitFor();
  await takeScreenshots('projects/list-unreadable');
});

test('long text', async ({ app, takeScreenshots }) => {
  await app.open('/projects/demo-long-text', { demos: ['longText'] });
  await takeScreenshots('projects/detail-long-text');
});

test('failed save', async ({ app, page, takeScreenshots }) => {
  await app.open('/projects/demo-depot/edit', { demos: ['depot'] });
  await page.getByLabel('Name', { exact: true }).fill('Depot West');
  await app.configure({ disk: 'full' });
  await app.pressButton('Save');
  await takeScreenshots('projects/form-failed-save');
});

declareReadStateTests('/projects/demo-depot', 'projects/detail-');

test('deleted project', async ({ app, takeScreenshots }) => {
  await app.open('/projects/deleted');
  await takeScreenshots('projects/not-found');
});

test('list that cannot be read', async ({ app, page, takeScreenshots }) => {
  await app.open('/', { demos: ['depot'] });
  await page.evaluate(async () => {
    const { records, keyValueStore } = window.levelbook.services;
    const project = await records.projects.find('demo-depot');
    keyValueStore.getAllKeys = () => Promise.reject(new Error('Injected failure of a read'));
    // A write makes the list read again.
    if (project) await records.projects.save(project);
  });
  await app.getText('Could not load this').waitFor();
  await takeScreenshots('projects/list-error');
});

test('24 h measurement and its actions', async ({ app, page, takeScreenshots }) => {
  await app.open('/projects/demo-survey', { demos: ['survey'], tier: 'premium' });
  await takeScreenshots('projects/detail-24h');
  await page.getByRole('button', { name: /, 24 h, / }).click({ delay: 800 });
  await takeScreenshots('projects/measurement-menu');
});

test('list that is loading', async ({ app, page, takeScreenshots }) => {
  // The first read starts at launch, before app.configure could hold it.
  await page.addInitScript(() => {
    Object.defineProperty(window, 'levelbook', {
      configurable: true,
      set(preview: Window['levelbook']) {
        preview.services.records.projects.list = () => new Promise(() => {});
        Object.defineProperty(window, 'levelbook', { value: preview });
      },
    });
  });
  await app.open();
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await takeScreenshots('projects/list-loading');
});
