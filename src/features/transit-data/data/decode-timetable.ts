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
    // Without a JIT, a spread that adds fields is slower than a literal.
    return {
      id: station.id,
      name: station.name,
      aliases: station.aliases,
      address: station.address,
      city: station.city,
      lat: station.lat,
      lon: station.lon,
      isUnderground: station.isUnderground,
      hasElevator: station.hasElevator,
      hasRamp: station.hasRamp,
      hasLift: station.hasLift,
      helpNote: station.helpNote,
      accessibilityYear: station.accessibilityYear,
      entrances: station.entrances ?? [{ lat: station.lat, lon: station.lon }],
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

/** A class, because a getter is slow to define on each of many literals. A spread drops `trips`. */
class LazyTripPattern implements TripPattern {
  readonly lineId: string;
  readonly directionId: 0 | 1;
  readonly stationIds: readonly string[];
  private expandedTrips: Trip[] | undefined;

  constructor(
    private readonly record: PatternRecord,
    readonly serviceId: string,
  ) {
    this.lineId = record.lineId;
    this.directionId = record.directionId;
    this.stationIds = record.stationIds;
  }

  get trips(): readonly Trip[] {
    return (this.expandedTrips ??= expandTrips(this.record, this.serviceId));
  }
}

/** Returns one pattern for each service that has trips in `record`. */
function decodePatterns(record: PatternRecord): TripPattern[] {
  const serviceIds = record.timings.flatMap(({ starts }) => starts.map((start) => start.serviceId));
  return [...new Set(serviceIds)].map((serviceId) => new LazyTripPattern(record, serviceId));
}

function decodePlaces({ places, placeAliases }: TimetableFile): Place[] {
  const aliasesByIndex = new Map(placeAliases.map(({ index, aliases }) => [index, aliases]));
  return places.ids.map((id, index) => ({
    id,
    name: getItem(places.names, index),
    lat: getItem(places.lats, index),
    lon: getItem(places.lons, index),
    aliases: aliasesByIndex.get(index) ?? [],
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
