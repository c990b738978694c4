import { useStore } from 'zustand';

import { createDependencyContext } from '@/core/dependency-context';

import type { TransitData } from '../domain/transit-data';
import type { TransitDataState, TransitDataStore } from './transit-data-store';

const storeContext = createDependencyContext<TransitDataStore>('TransitDataStore');

export const bindTransitDataStore = storeContext.bindValue;

export function useTransitDataState<Selection>(
  selector: (state: TransitDataState) => Selection,
): Selection {
  return useStore(storeContext.useValue(), selector);
}

/** Re-renders only when a refresh changes the data. */
export function useTransitData(): TransitData {
  return useTransitDataState((state) => state.getData());
}
