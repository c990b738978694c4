import { useMemo } from 'react';
import { useStore } from 'zustand';

import { createDependencyContext } from '@/core/dependency-context';
import type { Coordinates } from '@/core/geo/geo';
import { useProfile } from '@/features/profile/presentation/use-profile';
import type { Station } from '@/features/transit-data/domain/timetable';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { listRiderStations, type RiderStation } from '../domain/rider-station';
import type { PositionStore } from './position-store';

const { bindValue, useValue } = createDependencyContext<PositionStore>('PositionStore');

export const bindPositionStore = bindValue;

/** Undefined without permission, with location switched off, and before the first fix. */
export function usePosition(): Coordinates | undefined {
  return useStore(useValue(), (state) => state.position);
}

export function useRiderStations(): readonly RiderStation[] {
  const data = useTransitData();
  const profile = useProfile();
  const position = usePosition();
  return useMemo(() => listRiderStations(data, profile, position), [data, profile, position]);
}

/** The nearest station, else a starred one, Home, or the one picked by hand. */
export function useRiderStation(): Station | undefined {
  return useRiderStations()[0]?.station;
}
