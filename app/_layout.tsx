import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';

import { NavigationTheme } from '@/components/navigation/NavigationTheme';
import { ScreenErrorBoundary } from '@/components/navigation/ScreenErrorBoundary';
import { ToastHost } from '@/components/ui';

export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: ScreenErrorBoundary };

export default function RootLayout() {
  return (
    <NavigationTheme>
      <BottomSheetModalProvider>
        <Stack screenOptions={{ headerShown: false }} />
      </BottomSheetModalProvider>
      <ToastHost />
    </NavigationTheme>
  );
}
