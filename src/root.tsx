import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { AppProvider } from '@/bootstrap/app-provider';
import type { Services } from '@/bootstrap/create-services';
import { FONT_ASSETS } from '@/core/theme/font-assets';

const routeContext = require.context('./app', true, /\.tsx$/);

void SplashScreen.preventAutoHideAsync();

interface RootProps {
  readonly services: Services;
  /** Rendered above the routes, with access to the services. */
  readonly children?: ReactNode;
}

/** Keeps the splash screen up until the stores and fonts have loaded, so the first frame is complete. */
export function Root({ services, children }: RootProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isHydrated, setIsHydrated] = useState(false);
  const isReady = isHydrated && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void services.waitForHydration().then(() => setIsHydrated(true));
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProvider services={services}>
      <ExpoRoot context={routeContext} />
      {children}
    </AppProvider>
  );
}
