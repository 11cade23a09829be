import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';
import { Dimensions } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/hooks/useGuardedPress';
import { AppProviders } from '@/providers/AppProviders';

import { createTestServices, type TestServices } from '../../dev/stand-ins';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Long enough for a chain of dependent queries to resolve and render. */
const SETTLE_STEP_COUNT = 5;

interface RenderAppOptions {
  services?: TestServices;
  initialUrl?: string;
  /** Components to add as routes, by file name. */
  extraRoutes?: Record<string, () => ReactElement | null>;
  window?: Partial<typeof PHONE_WINDOW>;
}

/** Advances Jest's timers and renders the result. The services' clock does not move. */
export async function advanceTimers(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets pending writes, refetches and renders finish. */
export async function settleApp(): Promise<void> {
  for (let step = 0; step < SETTLE_STEP_COUNT; step++) await advanceTimers(1);
}

/** Renders the real routes on stand-in services, with fake timers, and waits for the first data. */
export async function renderApp({
  services = createTestServices(),
  initialUrl = '/',
  extraRoutes = {},
  window,
}: RenderAppOptions = {}) {
  Dimensions.set({ window: { ...PHONE_WINDOW, ...window } });
  const app = renderRouter(
    { appDir: './app', overrides: extraRoutes },
    {
      initialUrl,
      wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
    },
  );
  await settleApp();
  return { services, getPathname: app.getPathname, unmount: app.unmount };
}

/** Presses a control once, then waits out the double-tap interval. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTimers(DOUBLE_TAP_INTERVAL_MS);
  await settleApp();
}

/** Replaces the text of the field with the given label. */
export async function fillField(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settleApp();
}
