import { getItem } from '@/core/collections';
import {
  addLocalDays,
  type DaySeconds,
  getLocalDate,
  type Instant,
  type LocalDate,
  SECOND_MS,
  toInstant,
} from '@/core/time/time';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import { getLineService, listServiceDates } from './line-service';

export interface Departure {
  readonly stationId: string;
  readonly lineId: string;
  readonly directionId: 0 | 1;
  readonly terminusId: string;
  readonly tripId: string;
  readonly serviceDate: LocalDate;
  readonly seconds: DaySeconds;
  readonly at: Instant;
  /** True on a day whose timetable is unconfirmed. */
  readonly isEstimate: boolean;
}

/** Omitted fields match every line or direction. */
export interface DepartureFilter {
  readonly stationId: string;
  readonly lineId?: string;
  readonly directionId?: 0 | 1;
}

/** Returns the service day from `startAt` on, in time order. A trip's last stop is not a departure. */
export function listDepartures(
  data: TransitData,
  filter: DepartureFilter,
  serviceDate: LocalDate,
  startAt: Instant = -Infinity,
): Departure[] {
  const { stationId } = filter;
  const midnight = toInstant(serviceDate, 0);
  const departures: Departure[] = [];

  for (const pattern of data.patternsByStationId.get(stationId) ?? []) {
    const { lineId, directionId, stationIds } = pattern;
    if ((filter.lineId ?? lineId) !== lineId) continue;
    if ((filter.directionId ?? directionId) !== directionId) continue;
    const { status, service } = getLineService(data, lineId, serviceDate);
    const terminusId = getItem(stationIds, stationIds.length - 1);
    if (service?.serviceId !== pattern.serviceId || terminusId === stationId) continue;

    const stopIndex = stationIds.indexOf(stationId);
    for (const trip of pattern.trips) {
      const seconds = getItem(trip.departures, stopIndex);
      const at = midnight + seconds * SECOND_MS;
      if (at < startAt) continue;
      departures.push({
        stationId,
        lineId,
        directionId,
        terminusId,
        tripId: trip.id,
        serviceDate,
        seconds,
        at,
        isEstimate: status === 'unconfirmed',
      });
    }
  }
  return departures.sort((a, b) => a.at - b.at);
}

/** Returns the departures at or after `now` of yesterday's service day and of today's. */
export function listRemainingDepartures(
  data: TransitData,
  filter: DepartureFilter,
  now: Instant,
): Departure[] {
  const today = getLocalDate(now);
  return [addLocalDays(today, -1), today]
    .flatMap((serviceDate) => listDepartures(data, filter, serviceDate, now))
    .sort((a, b) => a.at - b.at);
}

/** Returns the first departure of the first service day after `date` that has one. */
export function findResumingDeparture(
  data: TransitData,
  filter: DepartureFilter,
  date: LocalDate,
): Departure | undefined {
  for (const serviceDate of listServiceDates(addLocalDays(date, 1))) {
    const [departure] = listDepartures(data, filter, serviceDate);
    if (departure !== undefined) return departure;
  }
  return undefined;
}

/** Like `findResumingDeparture`, over all of `stationIds`. */
export function findEarliestResumingDeparture(
  data: TransitData,
  stationIds: readonly string[],
  date: LocalDate,
): Departure | undefined {
  return stationIds
    .flatMap((stationId) => findResumingDeparture(data, { stationId }, date) ?? [])
    .sort((a, b) => a.at - b.at)[0];
}
