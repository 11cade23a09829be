import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDependencies } from '@/providers/DependenciesProvider';

export type PermissionName = 'audioInput' | 'locationSource' | 'camera';

/** Follows a permission, also across a visit to the system settings. */
export function usePermission(name: PermissionName) {
  const { [name]: source, appLifecycle, systemSettings } = useDependencies();
  const queryClient = useQueryClient();
  const { data: status, refetch } = useQuery({
    queryKey: ['permission', name],
    async queryFn({ queryKey }) {
      const systemStatus = await source.getPermission();
      // Android reports a permanent denial as undetermined, so a refused request stays in force.
      const wasDenied = queryClient.getQueryData(queryKey) === 'denied';
      return systemStatus === 'undetermined' && wasDenied ? 'denied' : systemStatus;
    },
    staleTime: 0,
  });
  const { mutateAsync: request } = useMutation({
    mutationFn: () => source.requestPermission(),
    onSuccess: (result) => queryClient.setQueryData(['permission', name], result),
  });

  useEffect(
    () => appLifecycle.subscribe((isInBackground) => void (isInBackground || refetch())),
    [appLifecycle, refetch],
  );

  return {
    /** Undefined until the first read. */
    status,
    /** Shows the system dialog where the system still allows it, and resolves with the result. */
    request: () => request().catch(() => status),
    openSettings: () => systemSettings.openAppSettings(),
  };
}

export type Permission = ReturnType<typeof usePermission>;
