import { getLocalDate, type Instant } from '@/core/time/time';
import type { Profile } from '@/features/profile/domain/profile';
import { findTripItineraries } from '@/features/routing/domain/find-trip-itineraries';
import type { Itinerary } from '@/features/routing/domain/itinerary';
import { explainNoTrain, type NoTrainReason } from '@/features/routing/domain/no-train';
import type { RiderStation } from '@/features/stations/domain/rider-station';
import type { Station } from '@/features/transit-data/domain/timetable';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

export type SavedStationTrip =
  | { readonly status: 'nearby' }
  | { readonly status: 'no_route' }
  | { readonly status: 'no_train'; readonly fromId: string; readonly reason: NoTrainReason }
  | {
      readonly status: 'found';
      readonly itinerary: Itinerary;
      /** True when the origin comes from the profile and not from the rider's position. */
      readonly isOriginAssumed: boolean;
    };

interface SavedStationQuery {
  readonly destination: Station;
  readonly riderStations: readonly RiderStation[];
  readonly profile: Profile;
}

/** Without a position, assumes a starred or picked station, else the other of Home and Work. */
function findAssumedOrigin(
  data: TransitData,
  { destination, riderStations, profile }: SavedStationQuery,
): Station | undefined {
  const savedStations = [profile.homeStationId, profile.workStationId].flatMap(
    (stationId) => data.stationsById.get(stationId ?? '') ?? [],
  );
  return [...riderStations.map(({ station }) => station), ...savedStations].find(
    ({ id, region }) => id !== destination.id && region === destination.region,
  );
}

/** Decides what the Home or Work button shows for the trip to `query.destination`. */
export function getSavedStationTrip(
  data: TransitData,
  query: SavedStationQuery,
  now: Instant,
): SavedStationTrip {
  const { destination, riderStations } = query;
  const nearest = riderStations.find(({ reason }) => reason === 'nearest')?.station;
  if (nearest?.id === destination.id) return { status: 'nearby' };
  const origin = nearest ?? findAssumedOrigin(data, query);
  if (origin?.region !== destination.region) return { status: 'no_route' };

  const route = { fromId: origin.id, toId: destination.id };
  const [itinerary] = findTripItineraries(data, { ...route, departAt: now, count: 1 });
  if (itinerary === undefined) {
    const reason = explainNoTrain(data, { ...route, serviceDate: getLocalDate(now) });
    return { status: 'no_train', fromId: origin.id, reason };
  }
  return { status: 'found', itinerary, isOriginAssumed: nearest === undefined };
}
