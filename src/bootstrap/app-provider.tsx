import {
  type ComponentType,
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
} from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { bindDevices } from '@/core/devices/use-devices';
import { LanguageContext } from '@/core/i18n/use-messages';
import { bindOverlayStore } from '@/core/navigation/overlay-store';
import { bindNoticeStore } from '@/core/notices/use-notices';
import { bindPermissionStore } from '@/core/permissions/use-permissions';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '@/core/theme/use-theme';
import { bindProfileStore } from '@/features/profile/presentation/use-profile';
import { bindPositionStore } from '@/features/stations/presentation/use-rider-station';
import { bindTransitDataStore } from '@/features/transit-data/presentation/use-transit-data';

import type { Services } from './create-services';

interface AppProviderProps {
  /** Must be hydrated. */
  readonly services: Services;
  readonly children: ReactNode;
}

/** The modules' overlays, which the root layout renders above the routes. */
export const OverlaysContext = createContext<readonly ComponentType[]>([]);

const styles = StyleSheet.create({ root: { flex: 1 } });

function useSynchronization({ devices, permissionStore, synchronize }: Services): void {
  useEffect(() => {
    void synchronize();
    return devices.lifecycle.onActiveChange((isActive) => {
      if (isActive) void synchronize();
    });
  }, [devices, synchronize]);
  useEffect(
    () => devices.lifecycle.onFocus(() => void permissionStore.getState().reload()),
    [devices, permissionStore],
  );
}

/** Hands the services, the language and the theme to the routes. */
export function AppProvider({ services, children }: AppProviderProps): ReactElement {
  const language = useStore(services.profileStore, services.getLanguage);
  const themePreference = useStore(services.profileStore, (state) => state.profile.theme);
  const systemTheme = useColorScheme();
  const isDark = (themePreference === 'system' ? systemTheme : themePreference) === 'dark';
  useSynchronization(services);
  useEffect(() => services.devices.setNativeTheme(themePreference), [services, themePreference]);

  const providers = [
    bindDevices(services.devices),
    bindNoticeStore(services.noticeStore),
    bindOverlayStore(services.overlayStore),
    bindPermissionStore(services.permissionStore),
    bindProfileStore(services.profileStore),
    bindPositionStore(services.positionStore),
    bindTransitDataStore(services.transitDataStore),
    ...services.modules.flatMap((module) => module.providers),
  ];
  const overlays = services.modules.flatMap((module) => module.Overlay ?? []);

  return (
    <GestureHandlerRootView style={styles.root}>
      <LanguageContext value={language}>
        <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
          <OverlaysContext value={overlays}>
            {providers.reduceRight((content, provide) => provide(content), children)}
          </OverlaysContext>
        </ThemeContext>
      </LanguageContext>
    </GestureHandlerRootView>
  );
}
