import { formatServiceTime } from '@/core/time/time';
import { z } from '@/core/validation/zod';
import { listDepartures } from '@/features/timetable/domain/departures';
import { getStation, type TransitData } from '@/features/transit-data/domain/transit-data';

const requestSchema = z.object({ stationId: z.string(), date: z.iso.date() });

interface DepartureRow {
  readonly time: string;
  readonly lineId: string;
  readonly terminusId: string;
  readonly isEstimate: boolean;
}

/** Lists a station's departures for one whole service day. */
export function answerQuery(data: TransitData, request: unknown): { departures: DepartureRow[] } {
  const { stationId, date } = requestSchema.parse(request);
  const station = getStation(data, stationId);
  return {
    departures: listDepartures(data, { stationId: station.id }, date).map(
      ({ seconds, lineId, terminusId, isEstimate }) => ({
        time: formatServiceTime(seconds),
        lineId,
        terminusId,
        isEstimate,
      }),
    ),
  };
}
