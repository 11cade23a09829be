import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { listConnectedUnits } from '@/lib/devices/connected-microphone';
import { useDependencies } from '@/providers/DependenciesProvider';

const queryKey = ['connectedUnits'];

/** The saved units of the connected input. Follows plugging while the screen has focus. */
export function useConnectedUnits() {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();

  useFocusEffect(
    useCallback(() => {
      async function detectInput() {
        // Invalidation alone keeps a first fetch that started before the change.
        await queryClient.cancelQueries({ queryKey });
        await queryClient.invalidateQueries({ queryKey });
      }
      void detectInput();
      return dependencies.audioInput.subscribeToInputChanges(() => void detectInput());
    }, [dependencies, queryClient]),
  );

  return useQuery({
    queryKey,
    queryFn: () => listConnectedUnits(dependencies),
    meta: { recordTypes: ['device'] },
    gcTime: 0,
  });
}

/**
 * The connected input's device. Units of one model report the same name, so with several saved
 * units microphone is undefined until the user selects one, and again after a change of input.
 */
export function useConnectedMicrophone(initialDeviceId?: string) {
  const query = useConnectedUnits();
  const [selectedDeviceId, selectUnit] = useState(initialDeviceId);
  const units = query.data ?? [];
  const selectedUnit = units.find(({ device }) => device.id === selectedDeviceId);
  if (selectedDeviceId && !selectedUnit && query.isSuccess && !query.isFetching) {
    selectUnit(undefined);
  }
  const microphone = units.length === 1 ? units[0] : selectedUnit;

  return {
    query,
    units,
    microphone,
    selectUnit,
    canMeasure: microphone !== undefined && !microphone.isOffsetMissing,
  };
}

export type MicrophoneConnection = ReturnType<typeof useConnectedMicrophone>;

/** Returns true once detection has found that the device's input is not connected. */
export function useIsUnplugged(deviceId: string): boolean {
  const units = useConnectedUnits().data;
  return units?.every(({ device }) => device.id !== deviceId) === true;
}
