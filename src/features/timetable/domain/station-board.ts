import { getLocalDate, type Instant } from '@/core/time/time';
import { getLine, getStation, type TransitData } from '@/features/transit-data/domain/transit-data';

import {
  type Departure,
  findResumingDeparture,
  listDepartures,
  listRemainingDepartures,
} from './departures';
import { getLineService } from './line-service';

/** One way to leave a station. */
export interface StationDirection {
  readonly stationId: string;
  readonly lineId: string;
  readonly directionId: 0 | 1;
  /** The end of the line; a single trip may stop short of it. */
  readonly terminusId: string;
}

export type NextDepartures =
  | { readonly status: 'upcoming'; readonly next: Departure; readonly following?: Departure }
  | { readonly status: 'ended'; readonly last: Departure; readonly resuming?: Departure }
  | { readonly status: 'closed'; readonly resuming?: Departure }
  /** Trains were announced for today, and there is no timetable to estimate them from. */
  | { readonly status: 'unpublished' }
  | { readonly status: 'expired' };

/** A terminus has one direction for its line; every other station has two. */
export function listStationDirections(data: TransitData, stationId: string): StationDirection[] {
  return getStation(data, stationId).lineIds.flatMap((lineId) => {
    const { stationIds } = getLine(data, lineId);
    return ([1, 0] as const).flatMap((directionId) => {
      const terminusId = stationIds.at(directionId === 0 ? -1 : 0) ?? stationId;
      return terminusId === stationId ? [] : { stationId, lineId, directionId, terminusId };
    });
  });
}

export function findNextDepartures(
  data: TransitData,
  direction: StationDirection,
  now: Instant,
): NextDepartures {
  const [next, following] = listRemainingDepartures(data, direction, now);
  if (next !== undefined) return { status: 'upcoming', next, following };

  const today = getLocalDate(now);
  const { status } = getLineService(data, direction.lineId, today);
  if (status === 'expired') return { status };

  const last = listDepartures(data, direction, today).at(-1);
  if (last === undefined && status === 'unconfirmed') return { status: 'unpublished' };
  const resuming = findResumingDeparture(data, direction, today);
  return last === undefined ? { status: 'closed', resuming } : { status: 'ended', last, resuming };
}
