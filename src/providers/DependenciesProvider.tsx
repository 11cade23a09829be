import { createContext, use } from 'react';

import type { Dependencies } from '@/lib/dependencies';

const DependenciesContext = createContext<Dependencies | undefined>(undefined);

export const DependenciesProvider = DependenciesContext.Provider;

export function useDependencies(): Dependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies requires a DependenciesProvider ancestor');
  return dependencies;
}
