import { getItem, groupItems } from '@/core/collections';
import type {
  PatternRecord,
  TimetableFile,
  TripTiming,
} from '@/features/transit-data/data/timetable-schema';
import type { SourceRef } from '@/features/transit-data/domain/source-ref';
import type {
  BikeStation,
  Integration,
  Station,
  Timetable,
  Trip,
  TripPattern,
} from '@/features/transit-data/domain/timetable';

export type TripTimes = Omit<Trip, 'id'>;
type StationFacts = Omit<Station, 'region' | 'lineIds'>;

/** A `Timetable` without the fields that the app derives when it loads the file. */
export interface TimetableFacts extends Omit<
  Timetable,
  'version' | 'stations' | 'patterns' | 'integrations'
> {
  readonly stations: readonly StationFacts[];
  readonly patterns: readonly (Omit<TripPattern, 'trips'> & { trips: readonly TripTimes[] })[];
  readonly integrations: readonly Omit<Integration, 'paid'>[];
}

function getTiming({ arrivals, departures }: TripTimes): Omit<TripTiming, 'starts'> {
  const dwellTimes = departures.map((seconds, index) => seconds - getItem(arrivals, index));
  return {
    departureOffsets: departures.map((seconds) => seconds - getItem(departures, 0)),
    dwellTimes: dwellTimes.some((dwell) => dwell > 0) ? dwellTimes : undefined,
  };
}

function encodeTimings(patterns: TimetableFacts['patterns']): TripTiming[] {
  const trips = patterns.flatMap((pattern) =>
    pattern.trips.map((trip) => ({
      serviceId: pattern.serviceId,
      startTime: getItem(trip.departures, 0),
      timing: getTiming(trip),
    })),
  );
  return [...groupItems(trips, (trip) => JSON.stringify(trip.timing)).values()].map((group) => ({
    ...getItem(group, 0).timing,
    starts: [...groupItems(group, (trip) => trip.serviceId)].map(([serviceId, serviceTrips]) => ({
      serviceId,
      times: serviceTrips.map((trip) => trip.startTime).sort((a, b) => a - b),
    })),
  }));
}

function encodePatterns(patterns: TimetableFacts['patterns']): PatternRecord[] {
  const groups = groupItems(patterns, ({ lineId, stationIds }) => [lineId, ...stationIds].join());
  return [...groups.values()].map((group) => {
    const { lineId, directionId, stationIds } = getItem(group, 0);
    return { lineId, directionId, stationIds, timings: encodeTimings(group) };
  });
}

function hasSeparateEntrance({
  entrances,
  lat,
  lon,
}: Pick<Station, 'entrances' | 'lat' | 'lon'>): boolean {
  return entrances.some((entrance) => entrance.lat !== lat || entrance.lon !== lon);
}

function encodeStations(
  stations: readonly StationFacts[],
): Pick<TimetableFile, 'stations' | 'stationSources'> {
  const stationSources: SourceRef[] = [];
  const getSourceIndex = (source: SourceRef): number => {
    if (!stationSources.includes(source)) stationSources.push(source);
    return stationSources.indexOf(source);
  };
  return {
    stationSources,
    stations: stations.map(({ source, accessibilitySource, ...station }) => ({
      ...station,
      entrances: hasSeparateEntrance(station) ? station.entrances : undefined,
      sourceIndex: getSourceIndex(source),
      accessibilitySourceIndex: accessibilitySource && getSourceIndex(accessibilitySource),
    })),
  };
}

function encodePoints(points: readonly BikeStation[]): TimetableFile['bikeStations'] {
  return {
    ids: points.map((point) => point.id),
    names: points.map((point) => point.name),
    lats: points.map((point) => point.lat),
    lons: points.map((point) => point.lon),
  };
}

/** The inverse of the app's `decodeTimetable`. */
export function encodeTimetable(facts: TimetableFacts): object {
  const { places } = facts;
  return {
    ...facts,
    ...encodeStations(facts.stations),
    patterns: encodePatterns(facts.patterns),
    places: {
      ...encodePoints(places),
      categories: places.map((place) => place.category),
      kinds: places.map((place) => place.kind),
      neighbourhoods: places.map((place) => place.neighbourhood),
      cities: places.map((place) => place.city),
    },
    placeAliases: places.flatMap(({ aliases }, index) =>
      aliases.length > 0 ? { index, aliases } : [],
    ),
    bikeStations: encodePoints(facts.bikeStations),
  };
}
