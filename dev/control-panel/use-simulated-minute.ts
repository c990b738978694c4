import { useSyncExternalStore } from 'react';

import { type Instant, MINUTE_MS } from '@/core/time/time';

import type { FakeClock } from '../fakes/fake-clock';

/** Unlike `useNow`, it also advances while the simulated screen is off. */
export function useSimulatedMinute(clock: FakeClock): Instant {
  return useSyncExternalStore(
    clock.onChange,
    () => Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS,
  );
}
