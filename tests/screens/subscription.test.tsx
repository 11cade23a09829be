import { act, fireEvent, screen } from '@testing-library/react-native';

import { unconnectedBilling } from '@/platform/billing';

import { SLOW_RESPONSE_MS } from '../../dev/billing.fake';
import { createTestServices, setTier } from '../../dev/stand-ins';
import { buildProject } from '../support/record-builders';
import { advanceTimers, pressControl, renderApp, settleApp } from '../support/render-app';

const SUBSCRIBE = /^Subscribe for/;

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

function openSubscription(services = createTestServices()) {
  return renderApp({ services, initialUrl: '/subscription' });
}

/** Opens Subscription by asking for a fourth project on the free tier. */
async function requestFourthProject() {
  const services = createTestServices();
  for (const id of ['a', 'b', 'c']) await services.records.projects.save(buildProject({ id }));
  const app = await renderApp({ services });
  await pressControl('New project, Premium');
  return app;
}

describe('the action that opened Subscription', () => {
  it('is named in the headline', async () => {
    await requestFourthProject();
    expect(screen.getByText('Keep as many projects as you need')).toBeOnTheScreen();
  });

  it('runs after a purchase', async () => {
    const { getPathname } = await requestFourthProject();
    await pressControl(SUBSCRIBE);
    expect(getPathname()).toBe('/projects/new');
  });

  it('takes the position of Subscription in the history', async () => {
    const { getPathname } = await requestFourthProject();
    await pressControl(SUBSCRIBE);
    await pressControl('Cancel');
    expect(getPathname()).toBe('/');
  });

  it('runs after a restore', async () => {
    const { services, getPathname } = await requestFourthProject();
    services.billing.entitlement = { premium: true };
    await pressControl('Restore purchases');
    expect(getPathname()).toBe('/projects/new');
  });

  it('does not run after a purchase on a later visit', async () => {
    const { getPathname } = await requestFourthProject();
    await pressControl('Close');
    await pressControl('Settings');
    await pressControl(/^Subscription/);
    await pressControl(SUBSCRIBE);
    expect(getPathname()).toBe('/subscription');
  });

  it('does not run when the user leaves before a slow purchase ends', async () => {
    const { services, getPathname } = await requestFourthProject();
    services.billing.mode = 'slow';
    await pressControl(SUBSCRIBE);
    await pressControl('Close');
    await advanceTimers(SLOW_RESPONSE_MS);
    await settleApp();
    expect(getPathname()).toBe('/');
    expect(getButton('New project')).toBeOnTheScreen();
  });
});

describe('Subscription', () => {
  it('buys the selected plan', async () => {
    await openSubscription();
    await pressControl(/^Yearly/, 'radio');
    await pressControl('Subscribe for £119.99 a year');
    expect(screen.getByText('Active until 10 Jan 2028')).toBeOnTheScreen();
  });

  it('buys once after a double tap', async () => {
    const { services } = await openSubscription();
    const purchase = jest.spyOn(services.billing, 'purchase');
    fireEvent.press(getButton(SUBSCRIBE));
    fireEvent.press(getButton(SUBSCRIBE));
    await settleApp();
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it('shows a spinner and disables the buttons during a slow purchase', async () => {
    const { services } = await openSubscription();
    services.billing.mode = 'slow';
    await pressControl(SUBSCRIBE);
    expect(getButton(SUBSCRIBE)).toBeBusy();
    expect(getButton(SUBSCRIBE)).toBeDisabled();
    expect(getButton('Restore purchases')).toBeDisabled();
  });

  it.each([
    ['cancelled', /purchase was cancelled/],
    ['declined', /payment was declined/],
    ['unreachable', /store could not be reached/],
  ] as const)('reports a purchase that is %s and keeps the cache', async (mode, message) => {
    const { services } = await openSubscription();
    const entitlement = await services.records.entitlement.get();
    services.clock.advanceMs(1000);
    services.billing.mode = mode;
    await pressControl(SUBSCRIBE);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await services.records.entitlement.get()).toEqual(entitlement);
  });

  it('reports a restore that finds no subscription', async () => {
    await openSubscription();
    await pressControl('Restore purchases');
    expect(screen.getByText(/No active subscription/)).toBeOnTheScreen();
  });

  it('loads the plans on a retry after the store was unreachable', async () => {
    const services = createTestServices();
    services.billing.mode = 'unreachable';
    await openSubscription(services);
    services.billing.mode = 'normal';
    await pressControl('Try again');
    expect(getButton(SUBSCRIBE)).toBeEnabled();
  });

  it('disables purchase and restore while offline', async () => {
    const { services } = await openSubscription();
    act(() => services.networkStatus.setOnline(false));
    expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
    expect(getButton(SUBSCRIBE)).toBeDisabled();
    expect(getButton('Restore purchases')).toBeDisabled();
  });

  it('loads the plans when the connection returns', async () => {
    const services = createTestServices();
    services.networkStatus.setOnline(false);
    await openSubscription(services);
    act(() => services.networkStatus.setOnline(true));
    await settleApp();
    expect(getButton(SUBSCRIBE)).toBeEnabled();
  });

  it('offers nothing to a premium user', async () => {
    const services = createTestServices();
    await setTier(services, 'premium');
    await openSubscription(services);
    expect(screen.getByText('You have Premium')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
  });

  it('says that no store is connected in the production entry', async () => {
    const services = createTestServices();
    Object.assign(services.billing, unconnectedBilling);
    await openSubscription(services);
    expect(screen.getByText('Premium cannot be bought in this version')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Subscribe|Restore)/ })).toBeNull();
  });
});
