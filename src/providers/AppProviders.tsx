import { type ReactNode, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { i18n } from '@/i18n';
import { createDependencies } from '@/lib/dependencies';
import { showErrorToast } from '@/lib/toast';
import type { Services } from '@/services';

import { DependenciesProvider } from './DependenciesProvider';
import { QueryProvider } from './QueryProvider';
import { ThemeProvider } from './ThemeProvider';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** Everything above the router. */
export function AppProviders({ services, children }: AppProvidersProps) {
  const [dependencies] = useState(() => createDependencies(services));
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider>
          <DependenciesProvider value={dependencies}>
            <QueryProvider onMutationError={showErrorToast}>{children}</QueryProvider>
          </DependenciesProvider>
        </ThemeProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
