import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { MeasurementBanner } from '@/components/live/MeasurementBanner';
import { NavigationTheme } from '@/components/navigation/NavigationTheme';
import { ScreenErrorBoundary } from '@/components/navigation/ScreenErrorBoundary';
import { ScreenBannerContext, SheetProvider, ToastHost } from '@/components/ui';

export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: ScreenErrorBoundary };

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back by default, which competes with drags on a chart.
  fullScreenGestureEnabled: false,
};

const SCREEN_BANNER = <MeasurementBanner />;

export default function RootLayout() {
  const modalOptions = { animation: useReducedMotion() ? 'fade' : 'slide_from_bottom' } as const;
  return (
    <NavigationTheme>
      <SheetProvider>
        <ScreenBannerContext value={SCREEN_BANNER}>
          <Stack screenOptions={SCREEN_OPTIONS}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="live" options={modalOptions} />
            <Stack.Screen name="subscription" options={modalOptions} />
          </Stack>
        </ScreenBannerContext>
      </SheetProvider>
      <ToastHost />
    </NavigationTheme>
  );
}
