import { type ReactNode, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { i18n } from '@/i18n';
import { createDependencies, type Dependencies } from '@/lib/dependencies';
import { showErrorToast } from '@/lib/toast';
import type { Services } from '@/services';

import { DependenciesProvider } from './DependenciesProvider';
import { QueryProvider } from './QueryProvider';
import { RecorderProvider } from './RecorderProvider';
import { ThemeProvider } from './ThemeProvider';
import { useLaunchTasks } from './useLaunchTasks';

export interface AppProvidersProps {
  /** An entry that writes records itself passes Dependencies, so that both share one store. */
  services: Services | Dependencies;
  children: ReactNode;
}

/** Everything above the router. */
export function AppProviders({ services, children }: AppProvidersProps) {
  const [dependencies] = useState(() =>
    'records' in services ? services : createDependencies(services),
  );
  useLaunchTasks(dependencies);

  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider>
          <DependenciesProvider value={dependencies}>
            <QueryProvider onMutationError={showErrorToast}>
              <RecorderProvider onError={showErrorToast}>{children}</RecorderProvider>
            </QueryProvider>
          </DependenciesProvider>
        </ThemeProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
