import { readCurrentTier } from './current-tier';
import { purchaseOffering, refreshEntitlement, restorePurchases } from './subscription';
import { createTestServices } from '../../../dev/stand-ins';

it('grants premium after a purchase', async () => {
  const services = createTestServices();
  await purchaseOffering(services, 'monthly');
  expect(await readCurrentTier(services)).toBe('premium');
});

it.each(['cancelled', 'declined', 'unreachable'])(
  'leaves the cached entitlement unchanged when a purchase is %s',
  async (mode) => {
    const services = createTestServices();
    await purchaseOffering(services, 'monthly');
    const expected = await services.records.entitlement.get();
    services.billing.mode = mode;
    services.clock.advanceMs(60_000);
    expect(await purchaseOffering(services, 'yearly')).toBe(mode);
    expect(await services.records.entitlement.get()).toEqual(expected);
  },
);

it('does not contact the store while offline', async () => {
  const services = createTestServices();
  services.networkStatus.setOnline(false);
  expect(await purchaseOffering(services, 'monthly')).toBe('offline');
  expect(services.billing.entitlement.premium).toBe(false);
});

it('reports that there is nothing to restore', async () => {
  expect(await restorePurchases(createTestServices())).toBe('noSubscription');
});

it('ends premium when the store reports a lapse', async () => {
  const services = createTestServices();
  await purchaseOffering(services, 'monthly');
  services.billing.entitlement = { premium: false };
  await refreshEntitlement(services);
  expect(await readCurrentTier(services)).toBe('free');
});

it('keeps a purchase that completes while a refresh is pending', async () => {
  const services = createTestServices();
  services.billing.getEntitlement = async () => {
    await purchaseOffering(services, 'monthly');
    return { premium: false };
  };
  await refreshEntitlement(services);
  expect(await readCurrentTier(services)).toBe('premium');
});
