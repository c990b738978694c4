import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, use } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmationHost } from '@/core/notices/confirmation-host';
import { NoticeHost } from '@/core/notices/notice-host';
import { ErrorScreen } from '@/core/screens/error-screen';
import { useTheme } from '@/core/theme/use-theme';

import { OverlaysContext } from './app-provider';

export function RootLayout(): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <SafeAreaProvider>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
        unstable_screenErrorBoundary={ErrorScreen}
      />
      {use(OverlaysContext).map((Overlay, index) => (
        <Overlay key={index} />
      ))}
      <NoticeHost />
      <ConfirmationHost />
    </SafeAreaProvider>
  );
}
