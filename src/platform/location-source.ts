import * as Location from 'expo-location';

import type { LocationSource } from '@/services';

import { withTimeout } from './with-timeout';

// A first fix outdoors without a data connection can take most of a minute.
const POSITION_TIMEOUT_MS = 60_000;

export const locationSource: LocationSource = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  async getPosition() {
    try {
      const { coords } = await withTimeout(
        Location.getCurrentPositionAsync({
          accuracy: Location.Accuracy.High,
          mayShowUserSettingsDialog: false,
        }),
        POSITION_TIMEOUT_MS,
      );
      return {
        lat: coords.latitude,
        lon: coords.longitude,
        accuracyM: coords.accuracy ?? undefined,
      };
    } catch {
      return undefined;
    }
  },
};
