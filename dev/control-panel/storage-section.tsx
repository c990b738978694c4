import { reloadAppAsync } from 'expo';
import { router } from 'expo-router';
import { ResultAsync } from 'neverthrow';
import type { ReactElement } from 'react';

import { Button } from '@/core/components/button';
import { Section } from '@/core/components/section';
import type { Devices } from '@/core/devices/devices';
import { ROUTES } from '@/core/navigation/routes';

import type { DevContext } from '../dev-context';

async function resetApp({ location, notifications, keyValues, files }: Devices): Promise<void> {
  await location.stopTracking();
  await notifications.cancelAll();
  await keyValues.listKeys().andThen((keys) => ResultAsync.combine(keys.map(keyValues.removeItem)));
  await files.listNames().andThen((names) => ResultAsync.combine(names.map(files.remove)));
  await reloadAppAsync();
}

interface StorageSectionProps {
  readonly context: DevContext;
  readonly onOpenApp: () => void;
}

export function StorageSection({ context, onOpenApp }: StorageSectionProps): ReactElement {
  async function showOnboarding(): Promise<void> {
    await context.services.profileStore.getState().update({ hasCompletedOnboarding: false });
    onOpenApp();
    router.dismissTo(ROUTES.home);
  }

  return (
    <Section title="Stored data">
      <Button title="Show onboarding" variant="secondary" onPress={() => void showOnboarding()} />
      <Button
        title="Erase everything and restart"
        variant="danger"
        onPress={() => void resetApp(context.appDevices)}
      />
    </Section>
  );
}
