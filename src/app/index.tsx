import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { ROUTES } from '@/core/navigation/routes';
import { HomeScreen } from '@/features/home/presentation/screens/home-screen';
import { useProfile } from '@/features/profile/presentation/use-profile';

export default function HomeRoute(): ReactElement {
  return useProfile().hasCompletedOnboarding ? (
    <HomeScreen />
  ) : (
    <Redirect href={ROUTES.onboarding} />
  );
}
