import { useStore } from 'zustand';

import { createDependencyContext } from '@/core/dependency-context';

import type { TravelService } from './service/travel-service';
import type { TravelState } from './service/travel-state';

export const { bindValue: bindTravelService, useValue: useTravelService } =
  createDependencyContext<TravelService>('TravelService');

/** Re-renders on each accepted fix. */
export function useTravelState(): TravelState {
  return useStore(useTravelService().store);
}
