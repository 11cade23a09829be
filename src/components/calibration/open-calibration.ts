import { router } from 'expo-router';

export function openCalibration(target: { deviceId: string } | { measurementId: string }): void {
  router.navigate({ pathname: '/calibration', params: target });
}
