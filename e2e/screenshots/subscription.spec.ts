import { test } from '../support/fixtures';

const EIGHT_DAYS_MS = 8 * 24 * 60 * 60 * 1000;

test('purchase', async ({ app, takeScreenshots }) => {
  await app.open('/subscription');
  await takeScreenshots('subscription/offer');
  await app.configure({ billingMode: 'declined' });
  await app.pressButton(/^Subscribe for/);
  await takeScreenshots('subscription/declined');
  await app.configure({ billingMode: 'normal' });
  await app.pressButton(/^Subscribe for/);
  await takeScreenshots('subscription/active');
});

test('pending purchase', async ({ app, page, takeScreenshots }) => {
  await app.open('/templates');
  await app.pressButton(/^Create a template/);
  await page.evaluate(() => {
    window.levelbook.services.billing.purchase = () => new Promise(() => {});
  });
  await app.pressButton(/^Subscribe for/);
  await takeScreenshots('subscription/pending');
});

test('unreachable store', async ({ app, takeScreenshots }) => {
  await app.open('/subscription', { billingMode: 'unreachable' });
  await takeScreenshots('subscription/unreachable');
});

test('offline with an old cache', async ({ app, page, takeScreenshots }) => {
  await app.open('/', { tier: 'premium', network: 'offline' });
  await page.evaluate((ageMs) => {
    const { records, clock } = window.levelbook.services;
    const checkedAt = new Date(clock.getNow().getTime() - ageMs).toISOString();
    return records.entitlement.update((stored) => ({ ...stored, checkedAt }));
  }, EIGHT_DAYS_MS);
  await app.navigate('/subscription');
  await takeScreenshots('subscription/offline');
});

test('no store', async ({ app, page, takeScreenshots }) => {
  await app.open();
  await page.evaluate(() => {
    window.levelbook.services.billing.isStoreConnected = false;
  });
  await app.navigate('/subscription');
  await takeScreenshots('subscription/no-store');
});
