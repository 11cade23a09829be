import { ExpoRoot } from 'expo-router';

import { AppProviders } from '@/providers/AppProviders';
import type { Services } from '@/services';

const routeContext = require.context('../app');

/** The whole app. An entry registers it with the services that it has built. */
export function AppRoot({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
