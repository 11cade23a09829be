import { useQuery } from '@tanstack/react-query';

import { listTemplates } from '@/lib/templates/built-in-templates';
import { useDependencies } from '@/providers/DependenciesProvider';

/** The built-in templates, then the user's. */
export function useTemplates() {
  const { records } = useDependencies();
  return useQuery({
    queryKey: ['templates'],
    queryFn: () => listTemplates(records),
    meta: { recordTypes: ['template'] },
  });
}
