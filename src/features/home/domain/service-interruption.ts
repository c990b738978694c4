import { getLocalDate, type Instant } from '@/core/time/time';
import {
  type Departure,
  findEarliestResumingDeparture,
  listDepartures,
  listRemainingDepartures,
} from '@/features/timetable/domain/departures';
import { getLineService, type LineService } from '@/features/timetable/domain/line-service';
import type { Station } from '@/features/transit-data/domain/timetable';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

export type ServiceInterruption =
  | { readonly status: 'expired' }
  /** `hasEstimates`: the regular times are shown in place of the unpublished ones. */
  | { readonly status: 'unconfirmed'; readonly cause: LineService; readonly hasEstimates: boolean }
  | { readonly status: 'ended'; readonly last: Departure; readonly resuming?: Departure }
  | { readonly status: 'closed'; readonly cause: LineService; readonly resuming?: Departure };

/**
 * Explains why the rider cannot count on a train for the rest of today at `station`, or anywhere
 * when it is undefined. Returns undefined while confirmed trains remain.
 */
export function findServiceInterruption(
  data: TransitData,
  station: Station | undefined,
  now: Instant,
): ServiceInterruption | undefined {
  const today = getLocalDate(now);
  const stations = station === undefined ? data.timetable.stations : [station];
  const stationIds = stations.map(({ id }) => id);
  const listRemaining = (stationId: string): Departure[] =>
    listRemainingDepartures(data, { stationId }, now);
  if (stationIds.some((id) => listRemaining(id).some(({ isEstimate }) => !isEstimate))) {
    return undefined;
  }

  const lineServices = [...new Set(stations.flatMap(({ lineIds }) => lineIds))].map((lineId) =>
    getLineService(data, lineId, today),
  );
  if (lineServices.some(({ status }) => status === 'expired')) return { status: 'expired' };

  const unconfirmed = lineServices.find(({ status }) => status === 'unconfirmed');
  if (unconfirmed !== undefined) {
    const hasEstimates = unconfirmed.service !== undefined;
    return { status: 'unconfirmed', cause: unconfirmed, hasEstimates };
  }

  const resuming = findEarliestResumingDeparture(data, stationIds, today);
  const [last] = stationIds
    .flatMap((stationId) => listDepartures(data, { stationId }, today).at(-1) ?? [])
    .sort((a, b) => b.at - a.at);
  if (last !== undefined) return { status: 'ended', last, resuming };

  const cause = lineServices.find(({ operation }) => operation !== undefined) ?? lineServices[0];
  return cause && { status: 'closed', cause, resuming };
}
