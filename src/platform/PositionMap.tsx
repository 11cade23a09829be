import Constants from 'expo-constants';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import type { PositionMapProps } from '@/services';

// About 300 m.
const REGION_SPAN_DEGREES = 0.003;

/** Mounting a map on Android without a Google Maps key crashes the app. */
export const isMapAvailable =
  Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;

export function PositionMap({ position, colorScheme }: PositionMapProps) {
  const coordinate = { latitude: position.lat, longitude: position.lon };
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      region={{
        ...coordinate,
        latitudeDelta: REGION_SPAN_DEGREES,
        longitudeDelta: REGION_SPAN_DEGREES,
      }}
      userInterfaceStyle={colorScheme}
      liteMode
      toolbarEnabled={false}
      // The map sits in a scrolling screen and must not take its touches.
      pointerEvents="none"
    >
      <Marker coordinate={coordinate} />
    </MapView>
  );
}
