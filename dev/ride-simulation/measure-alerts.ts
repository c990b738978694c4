import { createRandom } from '@tests/support/random';

import { getItem } from '@/core/collections';
import { MINUTE_MS, SECOND_MS, toInstant } from '@/core/time/time';
import { findBestItinerary } from '@/features/routing/domain/find-itineraries';
import {
  getDepartureInstant,
  type Itinerary,
  listRides,
} from '@/features/routing/domain/itinerary';
import { listDepartures } from '@/features/timetable/domain/departures';
import { getLine, type TransitData } from '@/features/transit-data/domain/transit-data';
import { getAlertIndex, getExitIndex } from '@/features/travel/domain/travel-session';

import { replayRide } from './replay-ride';
import { ADVERSE_CONDITIONS, simulateTrip } from './simulate-trip';

export interface AlertMeasurement {
  readonly seed: number;
  readonly alertCount: number;
  /** True for a ride of 2 or 3 stations, whose alert is due at departure. */
  readonly isDepartureAlert: boolean;
  /** From the train's stop at the alert station, or its departure, to the alert; negative when early. */
  readonly offsetSeconds: number;
  readonly secondsBeforeExit: number;
}

export const ALERT_WINDOW_SECONDS = { earliest: -180, latest: 30 } as const;

/** A Tuesday with regular service. */
const SERVICE_DATE = '2027-01-12';
const PLATFORM_WAIT_MS = 3 * MINUTE_MS;

/** Picks a random train of the line and a random pair of its stations. */
function pickItinerary(data: TransitData, lineId: string, seed: number): Itinerary {
  const random = createRandom(seed);
  const { stationIds } = getLine(data, lineId);
  const fromId = random.pickItem(stationIds);
  const toId = random.pickItem(stationIds.filter((stationId) => stationId !== fromId));
  const directionId = stationIds.indexOf(fromId) < stationIds.indexOf(toId) ? 0 : 1;
  const departures = listDepartures(data, { stationId: fromId, lineId, directionId }, SERVICE_DATE);
  const departAt = toInstant(SERVICE_DATE, random.pickItem(departures).seconds);
  const itinerary = findBestItinerary(data, { fromId, toId, departAt });
  if (itinerary === undefined) throw new Error(`No itinerary from "${fromId}" to "${toId}"`);
  return itinerary;
}

/** Replays `itinerary` under `ADVERSE_CONDITIONS` and measures the alert of each of its rides. */
export async function measureTripAlerts(
  data: TransitData,
  itinerary: Itinerary,
  seed: number,
): Promise<AlertMeasurement[]> {
  const rides = listRides(itinerary);
  const startAt = getDepartureInstant(itinerary) - PLATFORM_WAIT_MS;
  const options = { ...ADVERSE_CONDITIONS, seed, startAt };
  const trip = simulateTrip(data, itinerary.serviceDate, rides, options);
  const alerts = await replayRide(data, itinerary, startAt, trip.fixes);

  return rides.map((ride, rideIndex) => {
    const stopTimes = getItem(trip.stopTimes, rideIndex);
    const rideAlerts = alerts.filter((alert) => alert.rideIndex === rideIndex);
    const alertAt = rideAlerts[0]?.at ?? Infinity;
    return {
      seed,
      alertCount: rideAlerts.length,
      isDepartureAlert: getAlertIndex(ride) === 0,
      offsetSeconds: (alertAt - getItem(stopTimes, getAlertIndex(ride))) / SECOND_MS,
      secondsBeforeExit: (getItem(stopTimes, getExitIndex(ride)) - alertAt) / SECOND_MS,
    };
  });
}

/** Measures `rideCount` seeded rides between random stations of one line. */
export async function measureLineAlerts(
  data: TransitData,
  lineId: string,
  rideCount: number,
): Promise<AlertMeasurement[]> {
  const measurements: AlertMeasurement[] = [];
  for (let seed = 1; seed <= rideCount; seed++) {
    // The negated seed keeps the choice of the ride independent of its disturbances.
    measurements.push(...(await measureTripAlerts(data, pickItinerary(data, lineId, -seed), seed)));
  }
  return measurements;
}

export function isInAlertWindow({ offsetSeconds }: AlertMeasurement): boolean {
  return (
    offsetSeconds >= ALERT_WINDOW_SECONDS.earliest && offsetSeconds <= ALERT_WINDOW_SECONDS.latest
  );
}
