import { getItem } from '@/core/collections';
import { type DaySeconds, MINUTE_SECONDS } from '@/core/time/time';
import type { Integration } from '@/features/transit-data/domain/timetable';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import { findDayItinerary } from './day-itineraries';
import { getBoardingStop, getExitStop, type Itinerary, listRides, type RideLeg } from './itinerary';
import { SAME_LINE_TRANSFER_SECONDS } from './routing-graph';

export interface Transfer {
  /** The station at which the rider leaves the first train. */
  readonly stationId: string;
  readonly ride: RideLeg;
  readonly nextRide: RideLeg;
  /** Undefined between two trains of one line. */
  readonly integration: Integration | undefined;
  /** From the arrival to the connecting departure, any walk included. */
  readonly waitMinutes: number;
  readonly isTight: boolean;
}

/** A transfer with less slack than this beyond its minimum time is tight. */
const TIGHT_SLACK_SECONDS = 3 * MINUTE_SECONDS;

function createTransfer(data: TransitData, ride: RideLeg, nextRide: RideLeg): Transfer {
  const exit = getExitStop(ride);
  const boarding = getBoardingStop(nextRide);
  const integration = data.timetable.integrations.find(
    ({ fromLine, toLine, stationId, toStationId }) =>
      fromLine === ride.lineId &&
      toLine === nextRide.lineId &&
      stationId === exit.stationId &&
      toStationId === boarding.stationId,
  );
  const waitSeconds = boarding.departure - exit.arrival;
  const minSeconds =
    integration === undefined
      ? SAME_LINE_TRANSFER_SECONDS
      : integration.minTransferMin * MINUTE_SECONDS;
  return {
    stationId: exit.stationId,
    ride,
    nextRide,
    integration,
    waitMinutes: Math.floor(waitSeconds / MINUTE_SECONDS),
    isTight: waitSeconds - minSeconds < TIGHT_SLACK_SECONDS,
  };
}

export function listTransfers(data: TransitData, itinerary: Itinerary): Transfer[] {
  const rides = listRides(itinerary);
  return rides.slice(1).map((ride, index) => createTransfer(data, getItem(rides, index), ride));
}

/** Returns the arrival after missing `transfer`, or undefined when no later train connects. */
export function findArrivalIfMissed(
  data: TransitData,
  { toId, serviceDate, transferCount }: Itinerary,
  transfer: Transfer,
): DaySeconds | undefined {
  const { stationId, departure } = getBoardingStop(transfer.nextRide);
  const query = { fromId: stationId, toId, serviceDate, maxTransferCount: transferCount };
  return findDayItinerary(data, query, departure + 1)?.arrival;
}
