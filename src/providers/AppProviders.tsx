import memoize from 'lodash/memoize';
import type { ReactNode } from 'react';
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

// Android remounts the React tree when it recreates the activity; writes in progress continue.
const getDependencies = memoize((services: AppProvidersProps['services']) =>
  'records' in services ? services : createDependencies(services),
);

/** Everything above the router. */
export function AppProviders({ services, children }: AppProvidersProps) {
  const dependencies = getDependencies(services);
  useLaunchTasks(dependencies);

  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider>
          <DependenciesProvider value={dependencies}>
            <QueryProvider onMutationError={showErrorToast}>
              <RecorderProvider>{children}</RecorderProvider>
            </QueryProvider>
          </DependenciesProvider>
        </ThemeProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
