import { ExpoRoot } from 'expo-router';

import { AppProviders, type AppProvidersProps } from '@/providers/AppProviders';

const routeContext = require.context('../app');

/** The whole app. An entry registers it with the services that it has built. */
export function AppRoot({ services }: Pick<AppProvidersProps, 'services'>) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
