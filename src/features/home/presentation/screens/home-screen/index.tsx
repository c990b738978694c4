import { type ReactElement, useMemo } from 'react';
import { useStore } from 'zustand';

import { Column } from '@/core/components/stack';
import { BikeStatusRow } from '@/features/bikes/presentation/components/bike-status-row';
import { CommuteCard } from '@/features/commutes/presentation/components/commute-card';
import { HomeWorkButtons } from '@/features/commutes/presentation/components/home-work-buttons';
import { useCommuteStore } from '@/features/commutes/presentation/stores/commute-store';
import { MapSheetLayout } from '@/features/map/presentation/components/map-sheet-layout';
import { useProfile } from '@/features/profile/presentation/use-profile';
import { usePosition, useRiderStations } from '@/features/stations/presentation/use-rider-station';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';
import { ActiveTripCard } from '@/features/travel/presentation/components/active-trip-card';
import { useStartTravel } from '@/features/travel/presentation/use-start-travel';
import { useTravelState } from '@/features/travel/presentation/use-travel';

import { getHomeMapSubject, listRiderLineIds } from '../../../domain/rider-area';
import { InterruptionCard } from './_interruption-card';
import { SearchControls } from './_search-controls';
import { Shortcuts } from './_shortcuts';
import { StationBlock } from './_station-block';
import { StationPrompt } from './_station-prompt';

/** A running trip replaces the commute, whose train the rider is usually on. */
function TripOrCommuteCard(): ReactElement {
  const startTravel = useStartTravel();
  const isTravelling = useTravelState().status === 'active';
  return isTravelling ? <ActiveTripCard /> : <CommuteCard onStartTravel={startTravel} />;
}

export function HomeScreen(): ReactElement {
  const data = useTransitData();
  const profile = useProfile();
  const position = usePosition();
  const riderStations = useRiderStations();
  const isTravelling = useTravelState().status === 'active';
  const hasCommute = useStore(useCommuteStore(), (state) => state.records.length > 0);
  const subject = useMemo(
    () => getHomeMapSubject(data, riderStations, position),
    [data, riderStations, position],
  );
  const lineIds = useMemo(() => listRiderLineIds(data, riderStations), [data, riderStations]);
  const [firstEntry] = riderStations;
  // The invitation to add a commute goes beneath the trains, which must show without a scroll.
  const isCardFirst = isTravelling || hasCommute;

  return (
    <MapSheetLayout subject={subject} riderPosition={position} controls={<SearchControls />}>
      <Column gap="md">
        {!isTravelling && <InterruptionCard station={firstEntry?.station} />}
        {isCardFirst && <TripOrCommuteCard />}
        <HomeWorkButtons />
        {riderStations.map((entry) => (
          <StationBlock key={entry.station.id} entry={entry} />
        ))}
        {firstEntry?.reason !== 'nearest' && (
          <StationPrompt hasStation={firstEntry !== undefined} />
        )}
        {profile.bike && <BikeStatusRow lineIds={lineIds} />}
        {!isCardFirst && <TripOrCommuteCard />}
        <Shortcuts />
      </Column>
    </MapSheetLayout>
  );
}
