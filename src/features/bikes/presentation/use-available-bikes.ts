import { useEffect } from 'react';
import { useStore } from 'zustand';

import { createDependencyContext } from '@/core/dependency-context';
import { MINUTE_MS } from '@/core/time/time';
import { useClockValue } from '@/core/time/use-now';

import { getAvailableBikes } from '../domain/bike-stations';
import type { BikeCountStore } from './bike-count-store';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

const { bindValue, useValue } = createDependencyContext<BikeCountStore>('BikeCountStore');

export const bindBikeCountStore = bindValue;

/** Keeps the counts fresh while mounted. Returns undefined when the count is missing or old. */
export function useAvailableBikes(bikeStationId: string): number | undefined {
  const store = useValue();
  const intervalIndex = useClockValue((now) => Math.floor(now / REFRESH_INTERVAL_MS));
  useEffect(() => {
    void store.getState().refresh();
  }, [store, intervalIndex]);

  const count = useStore(store, (state) => state.counts.get(bikeStationId));
  return useClockValue((now) => getAvailableBikes(count, now));
}
