import { getItem } from '@/core/collections';

import type {
  BikeStation,
  Line,
  Place,
  Station,
  Timetable,
  Trip,
  TripPattern,
} from '../domain/timetable';
import type { PatternRecord, TimetableFile } from './timetable-schema';

function decodeStations({ lines, stations, stationSources }: TimetableFile): Station[] {
  const linesByStationId = new Map<string, Line[]>(stations.map((station) => [station.id, []]));
  for (const line of lines) {
    for (const stationId of line.stationIds) linesByStationId.get(stationId)?.push(line);
  }
  return stations.map((station) => {
    const { sourceIndex, accessibilitySourceIndex } = station;
    const stationLines = linesByStationId.get(station.id) ?? [];
    return {
      ...station,
      region: getItem(stationLines, 0).region,
      lineIds: stationLines.map((line) => line.id),
      source: getItem(stationSources, sourceIndex),
      accessibilitySource:
        accessibilitySourceIndex === undefined
          ? undefined
          : stationSources[accessibilitySourceIndex],
    };
  });
}

/** A trip's id depends only on its route and start, so it survives a change to other trips. */
function expandTrips({ lineId, stationIds, timings }: PatternRecord, serviceId: string): Trip[] {
  const idPrefix = `${serviceId}/${lineId}/${stationIds[0]}/${stationIds.at(-1)}/`;
  const trips: Trip[] = [];
  for (const { starts, departureOffsets, dwellTimes } of timings) {
    for (const startTime of starts.find((start) => start.serviceId === serviceId)?.times ?? []) {
      const departures = departureOffsets.map((offset) => startTime + offset);
      const arrivals = dwellTimes?.map((dwell, index) => getItem(departures, index) - dwell);
      trips.push({ id: idPrefix + startTime, arrivals: arrivals ?? departures, departures });
    }
  }
  // The trips of one timing are already in order.
  if (timings.length > 1) trips.sort((a, b) => getItem(a.departures, 0) - getItem(b.departures, 0));
  return trips;
}

/** Returns one pattern for each service that has trips in `record`. */
function decodePatterns(record: PatternRecord): TripPattern[] {
  const { lineId, directionId, stationIds, timings } = record;
  const serviceIds = timings.flatMap(({ starts }) => starts.map((start) => start.serviceId));
  return [...new Set(serviceIds)].map((serviceId) => {
    let trips: Trip[] | undefined;
    return {
      serviceId,
      lineId,
      directionId,
      stationIds,
      get trips() {
        return (trips ??= expandTrips(record, serviceId));
      },
    };
  });
}

function decodePlaces({ places }: TimetableFile): Place[] {
  return places.ids.map((id, index) => ({
    id,
    name: getItem(places.names, index),
    lat: getItem(places.lats, index),
    lon: getItem(places.lons, index),
    aliases: getItem(places.aliases, index),
    category: getItem(places.categories, index),
    kind: getItem(places.kinds, index),
    neighbourhood: getItem(places.neighbourhoods, index),
    city: getItem(places.cities, index),
  }));
}

function decodeBikeStations({ bikeStations }: TimetableFile): BikeStation[] {
  return bikeStations.ids.map((id, index) => ({
    id,
    name: getItem(bikeStations.names, index),
    lat: getItem(bikeStations.lats, index),
    lon: getItem(bikeStations.lons, index),
  }));
}

/**
 * Converts a file that has passed `checkTimetable` to the domain model. Trips, places and bike
 * stations are expanded on first use: a launch needs only a few patterns of one service.
 */
export function decodeTimetable(file: TimetableFile): Timetable {
  let places: Place[] | undefined;
  let bikeStations: BikeStation[] | undefined;
  return {
    version: file.version,
    lines: file.lines,
    stations: decodeStations(file),
    services: file.services,
    patterns: file.patterns.flatMap(decodePatterns),
    integrations: file.integrations.map((item) => ({ ...item, paid: item.priceCents > 0 })),
    get places() {
      return (places ??= decodePlaces(file));
    },
    placeSource: file.placeSource,
    get bikeStations() {
      return (bikeStations ??= decodeBikeStations(file));
    },
    bikeStationSource: file.bikeStationSource,
    bikeRules: file.bikeRules,
    credits: file.credits,
  };
}
