import { act, screen } from '@testing-library/react-native';

import { purchaseOffering } from '@/lib/entitlement/subscription';
import { LAPSE_CHECK_INTERVAL_MS } from '@/lib/entitlement/watch-lapse';

import type { TestServices } from '../../dev/stand-ins';
import { buildProject } from '../support/record-builders';
import { advanceTimers, pressControl, renderApp, settleApp } from '../support/render-app';
import {
  buildTemplateOf,
  getReportText,
  saveMeasurement,
  setUpProject,
} from '../support/report-fixtures';

const DAY_MS = 24 * 60 * 60 * 1000;

/** A monthly subscriber with four projects, a premium measurement and a custom template. */
async function setUpSubscriber() {
  const services = await setUpProject('free');
  await purchaseOffering(services, 'monthly');
  for (const id of ['second', 'third', 'fourth']) {
    await services.records.projects.save(buildProject({ id, name: `The ${id} site` }));
  }
  await saveMeasurement(
    services,
    { projectId: 'fourth', tierAtStart: 'premium', excludedRanges: [{ fromS: 30, toS: 60 }] },
    { getLevelDb: (offsetS) => (offsetS < 30 ? 60 : 70) },
  );
  await services.records.templates.save(buildTemplateOf(['summary'], { headerText: 'Eastside' }));
  return services;
}

async function openAfterLapse(initialUrl: string) {
  const services = await setUpSubscriber();
  services.clock.advanceMs(32 * DAY_MS);
  return renderApp({ services, initialUrl });
}

async function advanceDays({ clock }: TestServices, dayCount: number) {
  clock.advanceMs(dayCount * DAY_MS);
  await advanceTimers(LAPSE_CHECK_INTERVAL_MS);
  await settleApp();
}

const queryLockedButton = () => screen.queryByRole('button', { name: 'New project, Premium' });

describe('after a lapse', () => {
  it('lists all four projects', async () => {
    await openAfterLapse('/');
    expect(screen.getAllByRole('button', { name: /^(Depot East|The \w+ site)/ })).toHaveLength(4);
  });

  it('opens a measurement of the fourth project', async () => {
    const { getPathname } = await openAfterLapse('/');
    await pressControl(/^The fourth site/);
    await pressControl(/^North façade/);
    expect(getPathname()).toBe('/measurements/measurement-1');
  });

  it('shows the bands of a premium measurement', async () => {
    await openAfterLapse('/measurements/measurement-1');
    expect(await screen.findByRole('radio', { name: 'Table' })).toBeOnTheScreen();
  });

  it('shares a short summary that still applies the exclusion', async () => {
    const { services } = await openAfterLapse('/projects/fourth/export');
    await pressControl('Share PDF');
    expect(getReportText(services.pdfPrinter.printJobs[0].html)).toContain('LAeq 60.0');
  });

  it('shows a custom template without letting it change', async () => {
    await openAfterLapse('/templates/template-1');
    expect(screen.getByLabelText('Header text')).toHaveDisplayValue('Eastside');
    expect(screen.getByRole('switch', { name: 'Photos' })).toBeDisabled();
  });

  it('opens Subscription with the end date for a premium action', async () => {
    await openAfterLapse('/');
    await pressControl('New project, Premium');
    expect(screen.getByText('Premium ended on 10 Feb 2027')).toBeOnTheScreen();
  });
});

describe('the locks of an open screen', () => {
  async function openOffline() {
    const services = await setUpSubscriber();
    services.networkStatus.setOnline(false);
    await renderApp({ services });
    return services;
  }

  it('stay absent for 7 days offline', async () => {
    await advanceDays(await openOffline(), 7);
    expect(queryLockedButton()).toBeNull();
  });

  it('appear after 8 days offline', async () => {
    await advanceDays(await openOffline(), 8);
    expect(queryLockedButton()).toBeOnTheScreen();
  });

  it('appear on a return to the foreground', async () => {
    const services = await openOffline();
    services.appLifecycle.setInBackground(true);
    services.clock.advanceMs(8 * DAY_MS);
    services.appLifecycle.setInBackground(false);
    await settleApp();
    expect(queryLockedButton()).toBeOnTheScreen();
  });

  it('disappear when the connection returns', async () => {
    const services = await openOffline();
    await advanceDays(services, 8);
    act(() => services.networkStatus.setOnline(true));
    await settleApp();
    expect(queryLockedButton()).toBeNull();
  });

  it('stay absent when the store has renewed the subscription', async () => {
    const { services } = await renderApp({ services: await setUpSubscriber() });
    services.billing.entitlement = { premium: true, expiresAt: '2027-03-10T22:00:00.000Z' };
    await advanceDays(services, 32);
    expect(queryLockedButton()).toBeNull();
  });
});
