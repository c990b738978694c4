import { getItem, groupItems } from '@/core/collections';
import type { TimetableFile, TripTiming } from '@/features/transit-data/data/timetable-schema';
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

function getTiming({ arrivals, departures }: TripTimes): Omit<TripTiming, 'startTimes'> {
  const dwellTimes = departures.map((seconds, index) => seconds - getItem(arrivals, index));
  return {
    departureOffsets: departures.map((seconds) => seconds - getItem(departures, 0)),
    dwellTimes: dwellTimes.some((dwell) => dwell > 0) ? dwellTimes : undefined,
  };
}

function encodeTimings(trips: readonly TripTimes[]): TripTiming[] {
  const getStartTime = (trip: TripTimes): number => getItem(trip.departures, 0);
  const sortedTrips = [...trips].sort((a, b) => getStartTime(a) - getStartTime(b));
  const groups = groupItems(sortedTrips, (trip) => JSON.stringify(getTiming(trip)));
  return [...groups.values()].map((group) => ({
    ...getTiming(getItem(group, 0)),
    startTimes: group.map(getStartTime),
  }));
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
    patterns: facts.patterns.map(({ trips, ...pattern }) => ({
      ...pattern,
      timings: encodeTimings(trips),
    })),
    places: {
      ...encodePoints(places),
      aliases: places.map((place) => place.aliases),
      categories: places.map((place) => place.category),
      kinds: places.map((place) => place.kind),
      neighbourhoods: places.map((place) => place.neighbourhood),
      cities: places.map((place) => place.city),
    },
    bikeStations: encodePoints(facts.bikeStations),
  };
}
