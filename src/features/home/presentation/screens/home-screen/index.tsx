import { type ReactElement, useMemo } from 'react';
import { useStore } from 'zustand';

import { Column } from '@/core/components/stack';
import { useToday } from '@/core/time/use-now';
import { findRelevantOperation } from '@/features/announcements/domain/operations';
import { AnnouncementBanner } from '@/features/announcements/presentation/components/announcement-banner';
import { BikeStatusRow } from '@/features/bikes/presentation/components/bike-status-row';
import { CommuteCard } from '@/features/commutes/presentation/components/commute-card';
import { HomeWorkButtons } from '@/features/commutes/presentation/components/home-work-buttons';
import { useCommuteStore } from '@/features/commutes/presentation/stores/commute-store';
import { MapSheetLayout } from '@/features/map/presentation/components/map-sheet-layout';
import { useProfile } from '@/features/profile/presentation/use-profile';
import { DueReminderBanner } from '@/features/routines/presentation/components/due-reminder-banner';
import { usePosition, useRiderStations } from '@/features/stations/presentation/use-rider-station';
import { FreshnessLine } from '@/features/transit-data/presentation/components/freshness-line';
import { RefreshBanner } from '@/features/transit-data/presentation/components/refresh-banner';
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

/** With no train to show, a whole region gets more of the screen. */
const REGION_MAP_HEIGHT_RATIO = 0.4;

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
  const hasAnnouncement = findRelevantOperation(data, lineIds, useToday()) !== undefined;
  const startTravel = useStartTravel();
  const [firstEntry, ...otherEntries] = riderStations;

  // The next train must show without a scroll, so banners and invitations come after it.
  return (
    <MapSheetLayout
      subject={subject}
      mapHeightRatio={subject.type === 'region' ? REGION_MAP_HEIGHT_RATIO : undefined}
      riderPosition={position}
      controls={<SearchControls />}
    >
      <Column gap="md">
        <DueReminderBanner />
        {isTravelling ? <ActiveTripCard /> : <InterruptionCard station={firstEntry?.station} />}
        {hasCommute && !isTravelling && <CommuteCard onStartTravel={startTravel} />}
        {firstEntry === undefined && <StationPrompt hasStation={false} />}
        <HomeWorkButtons />
        {firstEntry && <StationBlock entry={firstEntry} />}
        {hasAnnouncement ? <AnnouncementBanner lineIds={lineIds} /> : <RefreshBanner />}
        {otherEntries.map((entry) => (
          <StationBlock key={entry.station.id} entry={entry} />
        ))}
        {firstEntry && firstEntry.reason !== 'nearest' && <StationPrompt hasStation />}
        {profile.bike && <BikeStatusRow lineIds={lineIds} />}
        {!hasCommute && <CommuteCard onStartTravel={startTravel} />}
        <Shortcuts />
        {hasAnnouncement && <RefreshBanner />}
        <FreshnessLine />
      </Column>
    </MapSheetLayout>
  );
}
