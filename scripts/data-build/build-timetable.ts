import { getItem } from '@/core/collections';
import { z } from '@/core/validation/zod';
import { centsSchema, idSchema, textSchema } from '@/features/transit-data/data/field-schemas';
import {
  type PatternRecord,
  type TimetableFile,
  transferMinutesSchema,
} from '@/features/transit-data/data/timetable-schema';
import { PLACE_CATEGORIES, PLACE_KINDS } from '@/features/transit-data/domain/timetable';

import { readBikeRules } from './build-rules';
import {
  checkDistinct,
  createReferenceSchema,
  latitudeSchema,
  longitudeSchema,
  translationsSchema,
  WEEKDAY_NAMES,
} from './maintained-fields';
import type { Network } from './read-network';
import type { Service, ServicePattern } from './service-file';
import { readYamlFile } from './yaml-file';

export type TimetableContent = Omit<TimetableFile, 'formatVersion' | 'version'>;
type Aliases = Readonly<Record<string, string[]>>;

const pointSchema = z.strictObject({ name: textSchema, lat: latitudeSchema, lon: longitudeSchema });
const placeSchema = z.extend(pointSchema, {
  category: z.enum(PLACE_CATEGORIES),
  kind: z.enum(PLACE_KINDS),
  neighbourhood: z._default(textSchema, ''),
  city: textSchema,
  /** The OpenStreetMap element, for checking the place; it is not published. */
  osm: z.optional(textSchema),
});

function buildPointColumns(
  points: Readonly<Record<string, z.output<typeof pointSchema>>>,
): TimetableFile['bikeStations'] {
  const records = Object.values(points);
  return {
    ids: Object.keys(points),
    names: records.map((point) => point.name),
    lats: records.map((point) => point.lat),
    lons: records.map((point) => point.lon),
  };
}

function buildPlaceColumns(
  places: Readonly<Record<string, z.output<typeof placeSchema>>>,
  aliases: Aliases,
): TimetableFile['places'] {
  const records = Object.values(places);
  return {
    ...buildPointColumns(places),
    aliases: Object.keys(places).map((id) => aliases[id] ?? []),
    categories: records.map((place) => place.category),
    kinds: records.map((place) => place.kind),
    neighbourhoods: records.map((place) => place.neighbourhood),
    cities: records.map((place) => place.city),
  };
}

function buildStations(network: Network, aliases: Aliases): TimetableFile['stations'] {
  return Object.entries(network.stations).map(([id, station]) => {
    const { otherNames, platforms, accessibility, ...fields } = station;
    const positions = platforms.map(({ lat, lon }) => ({ lat, lon }));
    const entrances = [
      ...new Map(positions.map((point) => [JSON.stringify(point), point])).values(),
    ];
    return {
      id,
      ...fields,
      ...getItem(entrances, 0),
      aliases: [...new Set([...otherNames, ...(aliases[id] ?? [])])],
      entrances,
      hasElevator: accessibility?.elevator ?? 'unknown',
      hasRamp: accessibility?.ramp ?? 'unknown',
      hasLift: accessibility?.lift ?? 'unknown',
      helpNote: accessibility?.helpNote,
      accessibilityYear: accessibility?.year,
      accessibilitySource: accessibility?.source,
    };
  });
}

function buildLines(dataDirectory: string, network: Network): TimetableFile['lines'] {
  const trackSchema = z.array(z.tuple([longitudeSchema, latitudeSchema])).check(z.minLength(2));
  const { tracks } = readYamlFile(
    dataDirectory,
    'tracks.yaml',
    z.strictObject({
      source: network.sourceIdSchema,
      tracks: z.record(z.enum(Object.keys(network.lines)), trackSchema),
    }),
  );
  return Object.entries(network.lines).map(([id, line]) => {
    const { name, shortName, mode, region, color, source } = line;
    const track = tracks[id] ?? [];
    return { id, name, shortName, mode, region, color, stationIds: line.stations, track, source };
  });
}

function buildPattern(serviceId: string, pattern: ServicePattern): PatternRecord {
  const trips = Object.entries(pattern.trips).sort(
    ([, a], [, b]) => getItem(a, 0).departure - getItem(b, 0).departure,
  );
  const rows = trips.map(([, stopTimes]) => stopTimes);
  const hasDwell = rows.flat().some(({ arrival, departure }) => arrival !== departure);
  return {
    serviceId,
    lineId: pattern.line,
    directionId: pattern.direction,
    stationIds: pattern.stations,
    tripIds: trips.map(([tripId]) => `${serviceId}/${tripId}`),
    departures: rows.map((row) => row.map((stopTime) => stopTime.departure)),
    arrivals: hasDwell ? rows.map((row) => row.map((stopTime) => stopTime.arrival)) : undefined,
  };
}

function readIntegrations(dataDirectory: string, network: Network): TimetableFile['integrations'] {
  const endSchema = z
    .strictObject({ line: network.lineIdSchema, station: network.stationIdSchema })
    .check(
      z.refine(
        ({ line, station }) => network.lines[line]?.stations.includes(station),
        'expected a station of that line',
      ),
    );
  const schema = z
    .array(
      z.strictObject({
        from: endSchema,
        to: endSchema,
        minutes: transferMinutesSchema,
        priceCents: centsSchema,
        source: network.sourceIdSchema,
      }),
    )
    .check(checkDistinct(({ from, to }) => `${from.line} to ${to.line} at ${from.station}`));
  return readYamlFile(dataDirectory, 'integrations.yaml', schema).map(
    ({ from, to, minutes, priceCents, source }) => ({
      fromLine: from.line,
      toLine: to.line,
      stationId: from.station,
      toStationId: to.station,
      priceCents,
      minTransferMin: minutes,
      source,
    }),
  );
}

export function buildTimetable(
  dataDirectory: string,
  network: Network,
  services: Readonly<Record<string, Service>>,
): TimetableContent {
  const source = network.sourceIdSchema;
  const placeFile = readYamlFile(
    dataDirectory,
    'places.yaml',
    z.strictObject({ source, places: z.record(idSchema, placeSchema) }),
  );
  const bikeFile = readYamlFile(
    dataDirectory,
    'bike-stations.yaml',
    z.strictObject({ source, stations: z.record(idSchema, pointSchema) }),
  );
  const aliases = readYamlFile(
    dataDirectory,
    'aliases.yaml',
    z.strictObject({
      stations: z.record(network.stationIdSchema, z.array(textSchema)),
      places: z.record(createReferenceSchema(placeFile.places, 'places.yaml'), z.array(textSchema)),
    }),
  );
  const credits = readYamlFile(
    dataDirectory,
    'credits.yaml',
    z.array(
      z.strictObject({ subject: translationsSchema, licence: z.optional(textSchema), source }),
    ),
  );

  return {
    lines: buildLines(dataDirectory, network),
    stations: buildStations(network, aliases.stations),
    services: Object.entries(services).map(([serviceId, service]) => ({
      serviceId,
      weekdays: WEEKDAY_NAMES.map((name) => service.weekdays.includes(name)),
      start: service.start,
      end: service.end,
      exceptions: service.exceptions,
      source: service.source,
    })),
    patterns: Object.entries(services).flatMap(([serviceId, { patterns }]) =>
      patterns.map((pattern) => buildPattern(serviceId, pattern)),
    ),
    integrations: readIntegrations(dataDirectory, network),
    places: buildPlaceColumns(placeFile.places, aliases.places),
    placeSource: placeFile.source,
    bikeStations: buildPointColumns(bikeFile.stations),
    bikeStationSource: bikeFile.source,
    bikeRules: readBikeRules(dataDirectory, network),
    credits,
  };
}
