import { type ReactElement, useSyncExternalStore } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { NEAR_BLACK, WHITE } from '@/core/theme/colors';
import { spacing } from '@/core/theme/tokens';
import { formatInstantTime } from '@/core/time/time';

import type { FakeDevices } from '../fakes/create-fake-devices';
import { useSimulatedMinute } from './use-simulated-minute';

const HINT = 'The screen is off. Tap to resume.';
/** Below a notification's toast and above the open panel. */
const TOP_OFFSET = 160;

const styles = StyleSheet.create({
  screen: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: TOP_OFFSET,
    backgroundColor: NEAR_BLACK,
  },
});

/** Hides the app while it is inactive, when its countdowns have stopped. */
export function LockScreen({ devices }: { readonly devices: FakeDevices }): ReactElement | null {
  const { clock, lifecycle } = devices;
  const isActive = useSyncExternalStore(lifecycle.onActiveChange, lifecycle.isActive);
  const now = useSimulatedMinute(clock);
  if (isActive) return null;
  return (
    <Pressable
      role="button"
      aria-label={HINT}
      onPress={() => lifecycle.setActive(true)}
      style={styles.screen}
    >
      <AppText variant="display" color={WHITE}>
        {formatInstantTime(now)}
      </AppText>
      <AppText variant="callout" color={WHITE}>
        {HINT}
      </AppText>
    </Pressable>
  );
}
