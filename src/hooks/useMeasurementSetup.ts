import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';

import { findLockedAction, type MeasurementRequest } from '@/lib/recording/open-measurement';
import { loadSetupDefaults } from '@/lib/recording/setup-defaults';
import { useDependencies } from '@/providers/DependenciesProvider';

import { usePermission } from './usePermission';
import { usePremiumGate } from './usePremiumGate';
import { useRecorder } from './useRecorder';

/** data is null when the project does not exist. */
export function useSetupDefaults(projectId: string, previousMeasurementId?: string) {
  const dependencies = useDependencies();
  return useQuery({
    queryKey: ['setupDefaults', projectId, previousMeasurementId],
    queryFn: () => loadSetupDefaults(dependencies, projectId, previousMeasurementId),
    gcTime: 0,
  });
}

/** Asks for the missing permissions, starts the measurement and opens Live. */
export function useStartMeasurement() {
  const recorder = useRecorder();
  const { tier, runGated } = usePremiumGate();
  const microphonePermission = usePermission('audioInput');
  const optionalPermissions = [usePermission('locationSource'), usePermission('camera')];

  const mutation = useMutation({
    async mutationFn(request: MeasurementRequest) {
      if ((await microphonePermission.request()) !== 'granted') return undefined;
      // On Android a permission dialog sends the app to the background, so none may come later.
      for (const permission of optionalPermissions) {
        if (permission.status === 'undetermined') await permission.request();
      }
      return recorder.start(request);
    },
    meta: { hasInlineError: true },
  });

  function startMeasurement(request: MeasurementRequest): void {
    // A callback passed to mutate does not run once the user has left Setup.
    const runMutation = () =>
      mutation.mutate(request, { onSuccess: (id) => id && router.replace('/live') });
    const lockedAction = findLockedAction(tier, request);
    if (lockedAction) runGated(lockedAction, runMutation);
    else runMutation();
  }

  return {
    startMeasurement,
    isStarting: mutation.isPending || mutation.data !== undefined,
    error: mutation.error,
  };
}
