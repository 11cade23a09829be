import { useMutation, useQuery } from '@tanstack/react-query';

import type { Device } from '@/core/records';
import { loadDeviceStatus } from '@/lib/devices/connected-microphone';
import {
  addUnit,
  type DeviceDetails,
  listDeviceStatuses,
  updateDeviceDetails,
} from '@/lib/devices/saved-devices';
import { useDependencies } from '@/providers/DependenciesProvider';

export function useDeviceStatuses() {
  const dependencies = useDependencies();
  return useQuery({
    queryKey: ['deviceStatuses'],
    queryFn: () => listDeviceStatuses(dependencies),
    meta: { recordTypes: ['device'] },
  });
}

/** data is null when the device does not exist. */
export function useDeviceStatus(deviceId: string) {
  const dependencies = useDependencies();
  return useQuery({
    queryKey: ['deviceStatus', deviceId],
    queryFn: async () => {
      const device = await dependencies.records.devices.find(deviceId);
      return device ? loadDeviceStatus(dependencies, device) : null;
    },
    meta: { recordTypes: ['device'] },
  });
}

/** The other saved units that report the same input name as device. */
export function useOtherUnits({ id, inputName }: Device): Device[] {
  const statuses = useDeviceStatuses().data?.records ?? [];
  return statuses
    .map(({ device }) => device)
    .filter((device) => device.inputName === inputName && device.id !== id);
}

export function useUpdateDeviceDetails(deviceId: string) {
  const dependencies = useDependencies();
  return useMutation({
    mutationFn: (details: DeviceDetails) => updateDeviceDetails(dependencies, deviceId, details),
  });
}

export function useAddUnit(existing: Device) {
  const dependencies = useDependencies();
  return useMutation({
    mutationFn: (details: DeviceDetails) => addUnit(dependencies, existing, details),
  });
}

/** Leaves the device's calibrations, which are the post-calibrations of its measurements. */
export function useRemoveDevice(deviceId: string) {
  const { records } = useDependencies();
  return useMutation({ mutationFn: () => records.devices.remove(deviceId) });
}
