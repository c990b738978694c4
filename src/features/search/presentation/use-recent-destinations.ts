import { useStore } from 'zustand';

import { createDependencyContext } from '@/core/dependency-context';
import { useNotices } from '@/core/notices/use-notices';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { type Destination, findDestination, toDestinationRef } from '../domain/destination';
import type { RecentDestinationStore } from './stores/recent-destination-store';

interface RecentDestinations {
  /** The most recent first, without those that have left the data. */
  readonly destinations: readonly Destination[];
  readonly addDestination: (destination: Destination) => void;
  readonly clearDestinations: () => void;
}

export const { bindValue: bindRecentDestinationStore, useValue: useRecentDestinationStore } =
  createDependencyContext<RecentDestinationStore>('RecentDestinationStore');

export function useRecentDestinations(): RecentDestinations {
  const data = useTransitData();
  const { showError } = useNotices();
  const { refs, add, clear } = useStore(useRecentDestinationStore());
  return {
    destinations: refs.flatMap((ref) => findDestination(data, ref) ?? []),
    // The rider did not ask for this write, so its failure must not interrupt planning.
    addDestination: (destination) => void add(toDestinationRef(destination)),
    clearDestinations: () => void clear().orTee(showError),
  };
}
