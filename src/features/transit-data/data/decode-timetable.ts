import { getItem } from '@/core/collections';

import type {
  BikeStation,
  Line,
  Place,
  Station,
  Timetable,
  TripPattern,
} from '../domain/timetable';
import type { PatternRecord, TimetableFile } from './timetable-schema';

function decodeStations({ lines, stations }: TimetableFile): Station[] {
  const linesByStationId = new Map<string, Line[]>(stations.map((station) => [station.id, []]));
  for (const line of lines) {
    for (const stationId of line.stationIds) linesByStationId.get(stationId)?.push(line);
  }
  return stations.map((station) => {
    const stationLines = linesByStationId.get(station.id) ?? [];
    return {
      ...station,
      region: getItem(stationLines, 0).region,
      lineIds: stationLines.map((line) => line.id),
    };
  });
}

function decodePattern({ tripIds, departures, arrivals, ...pattern }: PatternRecord): TripPattern {
  return {
    ...pattern,
    trips: departures.map((times, index) => ({
      id: getItem(tripIds, index),
      arrivals: arrivals?.[index] ?? times,
      departures: times,
    })),
  };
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

/** Converts a file that has passed `checkTimetable` to the domain model. */
export function decodeTimetable(file: TimetableFile): Timetable {
  return {
    ...file,
    stations: decodeStations(file),
    patterns: file.patterns.map(decodePattern),
    integrations: file.integrations.map((item) => ({ ...item, paid: item.priceCents > 0 })),
    places: decodePlaces(file),
    bikeStations: decodeBikeStations(file),
  };
}
