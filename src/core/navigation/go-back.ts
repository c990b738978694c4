import { router } from 'expo-router';

import { ROUTES } from './routes';

/** Goes back, or to Home when the screen was opened directly. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(ROUTES.home);
}
