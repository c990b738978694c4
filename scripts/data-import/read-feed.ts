import { getItem, groupItems } from '@/core/collections';
import type { DaySeconds, LocalDate } from '@/core/time/time';
import { isDate } from '@/features/transit-data/data/field-guards';

import type { Network } from '../data-build/read-network';
import { findBackwardStopIndex, parseTime, type StopTime } from '../data-build/stop-times';
import type { GtfsArchive, GtfsRow } from './gtfs-archive';

/** In GTFS, the `pickup_type` or `drop_off_type` of a stop at which riders may not. */
const NOT_AVAILABLE = '1';

export interface FeedTrip {
  readonly id: string;
  readonly lineId: string;
  readonly directionId: 0 | 1;
  readonly stationIds: string[];
  readonly stopTimes: StopTime[];
}

export interface Feed {
  readonly trips: readonly FeedTrip[];
  readonly endDate: LocalDate;
}

/** Converts the feed's id in a row to the project's id. */
type ResolveId = (row: GtfsRow) => string;

function createIdResolver(
  archive: GtfsArchive,
  table: { readonly name: string; readonly column: string },
  idsByFeedId: ReadonlyMap<string, string>,
  dataFileName: string,
): ResolveId {
  const { name, column } = table;
  const feedIds = new Set(archive.readTable(name, [column]).map((row) => row.getValue(column)));
  return (row) => {
    const id = idsByFeedId.get(row.getValue(column));
    if (id === undefined) throw row.createError(column, `is unknown to data/${dataFileName}`);
    if (!feedIds.has(row.getValue(column))) throw row.createError(column, `is not in ${name}`);
    return id;
  };
}

function readTime(row: GtfsRow, column: string): DaySeconds {
  const seconds = parseTime(row.getValue(column));
  if (seconds === undefined) throw row.createError(column, 'is not H:MM:SS, up to 48:00:00');
  return seconds;
}

function sortBySequence(rows: readonly GtfsRow[]): GtfsRow[] {
  const getSequence = (row: GtfsRow): number => Number(row.getValue('stop_sequence'));
  const sequences = new Set<number>();
  for (const row of rows) {
    if (!/^\d+$/.test(row.getValue('stop_sequence'))) {
      throw row.createError('stop_sequence', 'is not a whole number');
    }
    if (sequences.has(getSequence(row))) {
      throw row.createError('stop_sequence', `is repeated in trip ${row.getValue('trip_id')}`);
    }
    sequences.add(getSequence(row));
  }
  return [...rows].sort((a, b) => getSequence(a) - getSequence(b));
}

function readStopTimes(rows: readonly GtfsRow[]): StopTime[] {
  const stopTimes = rows.map((row) => ({
    arrival: readTime(row, 'arrival_time'),
    departure: readTime(row, 'departure_time'),
  }));
  const backwardIndex = findBackwardStopIndex(stopTimes);
  if (backwardIndex === -1) return stopTimes;

  const { arrival, departure } = getItem(stopTimes, backwardIndex);
  const row = getItem(rows, backwardIndex);
  const column = departure < arrival ? 'departure_time' : 'arrival_time';
  throw row.createError(column, `runs backwards in trip ${row.getValue('trip_id')}`);
}

/** The app offers every stop for boarding and alighting, so it cannot show a restricted one. */
function checkStopsAreUnrestricted(rows: readonly GtfsRow[]): void {
  const rowsByColumn = { pickup_type: rows.slice(0, -1), drop_off_type: rows.slice(1) };
  for (const [column, columnRows] of Object.entries(rowsByColumn)) {
    const restrictedRow = columnRows.find((row) => row.getValue(column) === NOT_AVAILABLE);
    if (restrictedRow !== undefined) throw restrictedRow.createError(column, 'is not supported');
  }
}

/** Derives the direction from the line's own order, which also exposes a renumbered stop. */
function findDirection(
  rows: readonly GtfsRow[],
  stationIds: readonly string[],
  line: { readonly id: string; readonly stationIds: readonly string[] },
): 0 | 1 {
  const lineIndexes = stationIds.map((stationId) => line.stationIds.indexOf(stationId));
  const step = getItem(lineIndexes, 0) < getItem(lineIndexes, 1) ? 1 : -1;
  for (const [index, lineIndex] of lineIndexes.entries()) {
    const isInOrder = index === 0 || (lineIndex - getItem(lineIndexes, index - 1)) * step > 0;
    if (lineIndex !== -1 && isInOrder) continue;
    const problem = lineIndex === -1 ? 'is not on' : 'is out of order for';
    throw getItem(rows, index).createError(
      'stop_id',
      `(${stationIds[index]}) ${problem} line "${line.id}" of data/lines.yaml`,
    );
  }
  return step === 1 ? 0 : 1;
}

/** The operator's feed holds one day's trips. Several services would be merged into one day. */
function readEndDate(archive: GtfsArchive, tripRows: readonly GtfsRow[]): LocalDate {
  const firstRow = getItem(tripRows, 0);
  const serviceId = firstRow.getValue('service_id');
  const otherRow = tripRows.find((row) => row.getValue('service_id') !== serviceId);
  if (otherRow !== undefined) {
    throw otherRow.createError('service_id', `is a second service, after "${serviceId}"`);
  }
  const calendarRow = archive
    .readTable('calendar.txt', ['service_id', 'end_date'])
    .find((row) => row.getValue('service_id') === serviceId);
  if (calendarRow === undefined) throw firstRow.createError('service_id', 'is not in calendar.txt');

  const endDate = calendarRow.getValue('end_date').replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  if (isDate(endDate)) return endDate;
  throw calendarRow.createError('end_date', 'is not a date as YYYYMMDD');
}

function groupStopRowsByTrip(
  archive: GtfsArchive,
  tripRows: readonly GtfsRow[],
): Map<string, GtfsRow[]> {
  const tripIds = new Set<string>();
  for (const row of tripRows) {
    const tripId = row.getValue('trip_id');
    if (tripId === '') throw row.createError('trip_id', 'is empty');
    if (tripIds.has(tripId)) throw row.createError('trip_id', 'is repeated');
    tripIds.add(tripId);
  }
  const columns = ['trip_id', 'stop_id', 'stop_sequence', 'arrival_time', 'departure_time'];
  const stopRows = archive.readTable('stop_times.txt', columns);
  const orphanRow = stopRows.find((row) => !tripIds.has(row.getValue('trip_id')));
  if (orphanRow !== undefined) throw orphanRow.createError('trip_id', 'is not in trips.txt');
  return groupItems(stopRows, (row) => row.getValue('trip_id'));
}

/** Reads only ids and times: the feed's names, positions, colours and weekdays are unreliable. */
export function readFeed(archive: GtfsArchive, network: Network): Feed {
  const resolveLineId = createIdResolver(
    archive,
    { name: 'routes.txt', column: 'route_id' },
    new Map(Object.entries(network.lines).map(([id, line]) => [line.gtfsRouteId, id])),
    'lines.yaml',
  );
  const resolveStationId = createIdResolver(
    archive,
    { name: 'stops.txt', column: 'stop_id' },
    new Map(
      Object.entries(network.stations).flatMap(([id, { platforms }]) =>
        platforms.map((platform) => [platform.gtfsStopId, id]),
      ),
    ),
    'stations.yaml',
  );
  const tripRows = archive.readTable('trips.txt', ['trip_id', 'route_id', 'service_id']);
  const stopRowsByTripId = groupStopRowsByTrip(archive, tripRows);

  const tripIdsByStart = new Map<string, string>();
  const trips = tripRows.map((tripRow) => {
    const id = tripRow.getValue('trip_id');
    const lineId = resolveLineId(tripRow);
    const rows = sortBySequence(stopRowsByTripId.get(id) ?? []);
    if (rows.length < 2) throw tripRow.createError('trip_id', 'has fewer than 2 stop times');
    checkStopsAreUnrestricted(rows);
    const stationIds = rows.map(resolveStationId);
    const line = { id: lineId, stationIds: network.lines[lineId]?.stations ?? [] };
    const directionId = findDirection(rows, stationIds, line);
    const stopTimes = readStopTimes(rows);

    const start = `${lineId} ${stationIds[0]} ${stationIds.at(-1)} ${stopTimes[0]?.departure}`;
    const otherId = tripIdsByStart.get(start);
    if (otherId !== undefined) throw tripRow.createError('trip_id', `duplicates trip ${otherId}`);
    tripIdsByStart.set(start, id);
    return { id, lineId, directionId, stationIds, stopTimes };
  });
  return { trips, endDate: readEndDate(archive, tripRows) };
}
