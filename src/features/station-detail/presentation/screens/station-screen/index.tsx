import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { BackButton } from '@/core/components/back-button';
import { Button } from '@/core/components/button';
import { Section } from '@/core/components/section';
import { Column, Row } from '@/core/components/stack';
import { useMessages } from '@/core/i18n/use-messages';
import { getPlannerHref } from '@/core/navigation/routes';
import { NotFoundScreen } from '@/core/screens/not-found-screen';
import { AnnouncementBanner } from '@/features/announcements/presentation/components/announcement-banner';
import { NearestBikeStationRow } from '@/features/bikes/presentation/components/nearest-bike-station-row';
import { MapSheetLayout } from '@/features/map/presentation/components/map-sheet-layout';
import { usePosition } from '@/features/stations/presentation/use-rider-station';
import { DepartureBoard } from '@/features/timetable/presentation/components/departure-board';
import type { Station } from '@/features/transit-data/domain/timetable';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { stationDetailMessages } from '../../../messages';
import { AboutSection } from './_about-section';
import { AccessibilitySection } from './_accessibility-section';
import { ConnectionsSection } from './_connections-section';
import { NearbySection } from './_nearby-section';
import { StationHeader } from './_station-header';
import { TimetableSection } from './_timetable-section';

const MAP_HEIGHT_RATIO = 0.27;

function StationDetails({ station }: { readonly station: Station }): ReactElement {
  const messages = useMessages(stationDetailMessages);
  return (
    <Column gap="xl">
      <Column gap="sm">
        <StationHeader station={station} />
        <DepartureBoard stationId={station.id} />
        <Row stacksOnLargeText>
          <Button
            isFlexible
            title={messages.goHere}
            onPress={() => router.push(getPlannerHref({ toId: station.id }))}
          />
          <Button
            isFlexible
            variant="secondary"
            title={messages.leaveFromHere}
            onPress={() => router.push(getPlannerHref({ fromId: station.id }))}
          />
        </Row>
        <AnnouncementBanner lineIds={station.lineIds} />
      </Column>
      <TimetableSection stationId={station.id} />
      <ConnectionsSection stationId={station.id} />
      <AccessibilitySection station={station} />
      <NearbySection station={station} />
      <Section title={messages.bikeShare}>
        <NearestBikeStationRow station={station} />
      </Section>
      <AboutSection station={station} />
    </Column>
  );
}

/** Follows the rider's position without re-rendering `children`. */
function StationMapLayout({
  stationId,
  children,
}: {
  readonly stationId: string;
  readonly children: ReactElement;
}): ReactElement {
  return (
    <MapSheetLayout
      subject={{ type: 'stations', stationIds: [stationId] }}
      riderPosition={usePosition()}
      mapHeightRatio={MAP_HEIGHT_RATIO}
      controls={<BackButton variant="floating" />}
      // The screen changes its station, so that taps do not pile up screens with a map each.
      onPressStation={(id) => router.setParams({ id })}
    >
      {children}
    </MapSheetLayout>
  );
}

export function StationScreen({ stationId }: { readonly stationId: string }): ReactElement {
  const station = useTransitData().stationsById.get(stationId);
  if (station === undefined) return <NotFoundScreen />;
  return (
    <StationMapLayout stationId={stationId}>
      <StationDetails key={stationId} station={station} />
    </StationMapLayout>
  );
}
