import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { useMessages } from '@/core/i18n/use-messages';
import {
  useRiderStation,
  useRiderStations,
} from '@/features/stations/presentation/use-rider-station';
import type { Station } from '@/features/transit-data/domain/timetable';
import { listRegions } from '@/features/transit-data/domain/transit-data';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import type { Destination } from '../domain/destination';
import { searchMessages } from '../messages';
import { useRecentDestinations } from './use-recent-destinations';

export interface DestinationSection {
  readonly key: string;
  readonly title?: string;
  /** Shown at the end of the title's row. */
  readonly accessory?: ReactNode;
  readonly data: readonly Destination[];
}

function toDestinations(stations: readonly Station[]): Destination[] {
  return stations.map((station) => ({ type: 'station', station }));
}

/** Returns every station by region, the rider's region first, in the order of the lines. */
function useRegionSections(): DestinationSection[] {
  const data = useTransitData();
  const { regionStations } = useMessages(searchMessages);
  const riderRegion = useRiderStation()?.region;
  return listRegions(data, riderRegion).map((region) => ({
    key: `region/${region}`,
    title: regionStations(region),
    data: toDestinations(data.timetable.stations.filter((station) => station.region === region)),
  }));
}

export function useStationSuggestions(): DestinationSection[] {
  const riderSection = {
    key: 'rider',
    title: useMessages(searchMessages).riderStations,
    data: toDestinations(useRiderStations().map(({ station }) => station)),
  };
  return [riderSection, ...useRegionSections()].filter(({ data }) => data.length > 0);
}

export function useDestinationSuggestions(): DestinationSection[] {
  const { recent, clearRecent, clearRecentLabel } = useMessages(searchMessages);
  const { destinations, clearDestinations } = useRecentDestinations();
  const recentSection = {
    key: 'recent',
    title: recent,
    accessory: (
      <Button
        title={clearRecent}
        label={clearRecentLabel}
        variant="plain"
        onPress={clearDestinations}
      />
    ),
    data: destinations,
  };
  return [recentSection, ...useRegionSections()].filter(({ data }) => data.length > 0);
}
