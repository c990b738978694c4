import { Redirect } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { BackButton } from '@/core/components/back-button';
import { IconButton } from '@/core/components/icon-button';
import { Column } from '@/core/components/stack';
import { useDevices } from '@/core/devices/use-devices';
import { useMessages } from '@/core/i18n/use-messages';
import { getPlannerHref } from '@/core/navigation/routes';
import { useNotices } from '@/core/notices/use-notices';
import { NotFoundScreen } from '@/core/screens/not-found-screen';
import type { MapSubject } from '@/features/map/domain/map-subject';
import { MapSheetLayout } from '@/features/map/presentation/components/map-sheet-layout';
import { findBestItinerary } from '@/features/routing/domain/find-itineraries';
import {
  getBoardingStop,
  getExitStop,
  isWalkOnly,
  type Itinerary,
  listRides,
} from '@/features/routing/domain/itinerary';
import { usePosition } from '@/features/stations/presentation/use-rider-station';
import { getStation } from '@/features/transit-data/domain/transit-data';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { estimateFinalWalk } from '../../../domain/final-walk';
import type { FinalWalk } from '../../../domain/plan-request';
import { itineraryMessages } from '../../../messages/itinerary-messages';
import { LastWayBackCard } from '../../components/last-way-back-card';
import { LongWalkBanner, ServiceBanner } from '../../components/trip-banners';
import { WalkingDirectionsButton } from '../../components/walking-directions-button';
import { endsOnFoot, type TripContext, useTripContext } from '../../trip-context';
import { useTripParams } from '../../use-trip-params';
import { formatShareText } from './_format-share-text';
import { PaymentSection } from './_payment-section';
import { StaffCardButton } from './_staff-card';
import { Timeline } from './_timeline';
import { TripActions } from './_trip-actions';
import { TripHeader } from './_trip-header';
import { TripSources } from './_trip-sources';

function getMapSubject({ itinerary, finalWalk }: TripContext): MapSubject {
  if (isWalkOnly(itinerary)) {
    return { type: 'stations', stationIds: [itinerary.fromId, itinerary.toId] };
  }
  const rides = listRides(itinerary).map((ride) => ({
    lineId: ride.lineId,
    fromId: getBoardingStop(ride).stationId,
    toId: getExitStop(ride).stationId,
  }));
  return { type: 'route', rides, place: finalWalk?.place };
}

interface ItineraryDetailProps {
  readonly itinerary: Itinerary;
  readonly finalWalk: FinalWalk | undefined;
}

function ItineraryDetail({ itinerary, finalWalk }: ItineraryDetailProps): ReactElement {
  const trip = useTripContext(itinerary, finalWalk);
  const messages = useMessages(itineraryMessages);
  const { links } = useDevices();
  const { showError } = useNotices();
  const riderPosition = usePosition();
  const hasRides = !isWalkOnly(itinerary);
  const destination = finalWalk?.place ?? getStation(trip.data, itinerary.toId);
  const { access } = trip.profile;

  return (
    <MapSheetLayout
      subject={getMapSubject(trip)}
      riderPosition={riderPosition}
      controls={
        <>
          <BackButton variant="floating" />
          <IconButton
            variant="floating"
            icon={Share}
            label={messages.share}
            onPress={() => void links.shareText(formatShareText(trip)).orTee(showError)}
          />
        </>
      }
      footer={hasRides ? <TripActions trip={trip} /> : undefined}
    >
      <Column gap="lg">
        <Column gap="sm">
          <TripHeader trip={trip} />
          <ServiceBanner itinerary={itinerary} />
          {hasRides && access !== 'none' && <StaffCardButton trip={trip} need={access} />}
          <Timeline trip={trip} />
          {finalWalk !== undefined && <LongWalkBanner walk={finalWalk} />}
          {endsOnFoot(trip) && <WalkingDirectionsButton destination={destination} />}
          <LastWayBackCard itinerary={itinerary} />
        </Column>
        {hasRides && <PaymentSection trip={trip} />}
        <TripSources trip={trip} />
      </Column>
    </MapSheetLayout>
  );
}

export function ItineraryScreen(): ReactElement {
  const data = useTransitData();
  const { fromId, toId, departAt, place } = useTripParams() ?? {};
  if (fromId === undefined || toId === undefined || departAt === undefined) {
    return <NotFoundScreen />;
  }
  const itinerary = findBestItinerary(data, { fromId, toId, departAt });
  if (itinerary === undefined) {
    // The planner says why, and offers the next step.
    return <Redirect href={getPlannerHref({ fromId, toId, departAt, placeId: place?.id })} />;
  }
  const finalWalk = place && estimateFinalWalk(getStation(data, toId), place);
  return <ItineraryDetail itinerary={itinerary} finalWalk={finalWalk} />;
}
