import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useOverlayStore } from '@/core/navigation/overlay-store';
import { ConfirmationHost } from '@/core/notices/confirmation-host';
import { NoticeHost } from '@/core/notices/notice-host';
import { ErrorScreen } from '@/core/screens/error-screen';
import { useTheme } from '@/core/theme/use-theme';

import { OverlaysContext } from './app-provider';

const styles = StyleSheet.create({ routes: { flex: 1 } });

export function RootLayout(): ReactElement {
  const { colors, isDark } = useTheme();
  const areRoutesCovered = useStore(useOverlayStore(), (state) => state.areRoutesCovered);
  return (
    <SafeAreaProvider>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <View collapsable={false} aria-hidden={areRoutesCovered} style={styles.routes}>
        <Stack
          screenOptions={{
            headerShown: false,
            contentStyle: { backgroundColor: colors.background },
          }}
          unstable_screenErrorBoundary={ErrorScreen}
        />
      </View>
      {use(OverlaysContext).map((Overlay, index) => (
        <Overlay key={index} />
      ))}
      <NoticeHost />
      <ConfirmationHost />
    </SafeAreaProvider>
  );
}
