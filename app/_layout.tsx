import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';

import { MeasurementBanner } from '@/components/live/MeasurementBanner';
import { NavigationTheme } from '@/components/navigation/NavigationTheme';
import { ScreenErrorBoundary } from '@/components/navigation/ScreenErrorBoundary';
import { ScreenBannerContext, ToastHost } from '@/components/ui';

export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: ScreenErrorBoundary };

const SCREEN_BANNER = <MeasurementBanner />;

export default function RootLayout() {
  return (
    <NavigationTheme>
      <BottomSheetModalProvider>
        <ScreenBannerContext value={SCREEN_BANNER}>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="live" options={{ animation: 'slide_from_bottom' }} />
            <Stack.Screen name="subscription" options={{ animation: 'slide_from_bottom' }} />
          </Stack>
        </ScreenBannerContext>
      </BottomSheetModalProvider>
      <ToastHost />
    </NavigationTheme>
  );
}
