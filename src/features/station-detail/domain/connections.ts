import { getLocalDate, type Instant, MINUTE_MS } from '@/core/time/time';
import { type Departure, listRemainingDepartures } from '@/features/timetable/domain/departures';
import { getLineService } from '@/features/timetable/domain/line-service';
import {
  findNextDepartures,
  listStationDirections,
  type StationDirection,
} from '@/features/timetable/domain/station-board';
import type { Integration } from '@/features/transit-data/domain/timetable';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

export type ConnectingTrain = { readonly direction: StationDirection } & (
  | { readonly status: 'catchable'; readonly departure: Departure }
  | { readonly status: 'ended' | 'closed' | 'unpublished' | 'expired' }
);

/** Returns the transfers that start at the station. */
export function listStationIntegrations(data: TransitData, stationId: string): Integration[] {
  return data.timetable.integrations.filter((integration) => integration.stationId === stationId);
}

/** Returns, for each direction of the connecting line, the first train after the transfer time. */
export function listConnectingTrains(
  data: TransitData,
  { toStationId, toLine, minTransferMin }: Integration,
  now: Instant,
): ConnectingTrain[] {
  const readyAt = now + minTransferMin * MINUTE_MS;
  return listStationDirections(data, toStationId)
    .filter((direction) => direction.lineId === toLine)
    .map((direction) => {
      const departure = listRemainingDepartures(data, direction, now).find(
        ({ at }) => at >= readyAt,
      );
      if (departure !== undefined) return { direction, status: 'catchable', departure };
      // Estimated times do not prove that the service has ended.
      if (getLineService(data, toLine, getLocalDate(now)).status === 'unconfirmed') {
        return { direction, status: 'unpublished' };
      }
      const { status } = findNextDepartures(data, direction, now);
      // An upcoming train that cannot be caught is the day's last.
      return { direction, status: status === 'upcoming' ? 'ended' : status };
    });
}
