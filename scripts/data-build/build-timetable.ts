import { getItem } from '@/core/collections';
import { z } from '@/core/validation/zod';
import { isTransferMinutes } from '@/features/transit-data/data/field-guards';
import { PLACE_CATEGORIES, PLACE_KINDS } from '@/features/transit-data/domain/timetable';

import { readBikeRules } from './build-rules';
import type { TimetableFacts } from './encode-timetable';
import {
  centsSchema,
  checkDistinct,
  createReferenceSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  textSchema,
  translationsSchema,
  WEEKDAY_NAMES,
} from './maintained-fields';
import type { Network } from './read-network';
import type { Service, ServicePattern } from './service-file';
import { readYamlFile } from './yaml-file';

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

function buildStations(network: Network, aliases: Aliases): TimetableFacts['stations'] {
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

function buildLines(dataDirectory: string, network: Network): TimetableFacts['lines'] {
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

function buildPattern(
  serviceId: string,
  pattern: ServicePattern,
): TimetableFacts['patterns'][number] {
  return {
    serviceId,
    lineId: pattern.line,
    directionId: pattern.direction,
    stationIds: pattern.stations,
    trips: Object.values(pattern.trips).map((stopTimes) => ({
      arrivals: stopTimes.map((stopTime) => stopTime.arrival),
      departures: stopTimes.map((stopTime) => stopTime.departure),
    })),
  };
}

function readIntegrations(dataDirectory: string, network: Network): TimetableFacts['integrations'] {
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
        minutes: z.custom<number>(isTransferMinutes, 'expected whole minutes, up to 60'),
        priceCents: centsSchema,
        source: network.sourceIdSchema,
      }),
    )
    .check(
      checkDistinct('transfer', ({ from, to }) => `${from.line} to ${to.line} at ${from.station}`),
    );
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
): TimetableFacts {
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
    places: Object.entries(placeFile.places).map(([id, place]) => ({
      id,
      ...place,
      aliases: aliases.places[id] ?? [],
    })),
    placeSource: placeFile.source,
    bikeStations: Object.entries(bikeFile.stations).map(([id, station]) => ({ id, ...station })),
    bikeStationSource: bikeFile.source,
    bikeRules: readBikeRules(dataDirectory, network),
    credits,
  };
}
