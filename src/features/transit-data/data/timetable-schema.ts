import { z } from '@/core/validation/zod';

import { PLACE_CATEGORIES, PLACE_KINDS } from '../domain/timetable';
import {
  centsSchema,
  colorSchema,
  createArraySchema,
  dateSchema,
  FORMAT_VERSION,
  idArraySchema,
  idSchema,
  isLatitude,
  isLongitude,
  isOptionalText,
  isText,
  localizedTextSchema,
  MAX_DAY_SECONDS,
  sourceRefSchema,
  textArraySchema,
  textSchema,
  versionSchema,
} from './field-schemas';
import { bikeRuleSchema } from './rules-schema';

function isPoint(value: unknown): value is [number, number] {
  return (
    Array.isArray(value) && value.length === 2 && isLongitude(value[0]) && isLatitude(value[1])
  );
}

function isTextArray(value: unknown): value is string[] {
  return Array.isArray(value) && value.every(isText);
}

/** Accepts integer seconds that never decrease. */
function isTimeArray(value: unknown): value is number[] {
  if (!Array.isArray(value)) return false;
  let previousSeconds = 0;
  for (let index = 0; index < value.length; index++) {
    const seconds: unknown = value[index];
    if (typeof seconds !== 'number' || seconds % 1 !== 0 || seconds < previousSeconds) return false;
    previousSeconds = seconds;
  }
  return previousSeconds <= MAX_DAY_SECONDS;
}

function createEnumColumnSchema<Item>(items: readonly Item[]): z.ZodMiniType<Item[], Item[]> {
  const knownItems = new Set<unknown>(items);
  return createArraySchema((value): value is Item => knownItems.has(value), items.join(', '));
}

function hasEqualColumnLengths(columns: Record<string, readonly unknown[]>): boolean {
  return new Set(Object.values(columns).map((column) => column.length)).size === 1;
}

export const availabilitySchema = z.enum(['yes', 'no', 'unknown']);
export const lineModeSchema = z.enum(['metro', 'light_rail']);
export const trackSchema = createArraySchema(isPoint, '[lon, lat] points').check(z.minLength(2));
export const transferMinutesSchema = z.int().check(z.gte(0), z.lte(60));
export const yearSchema = z.int().check(z.gte(1900), z.lte(2999));

const latitudeSchema = z.custom<number>(isLatitude, 'expected a latitude');
const longitudeSchema = z.custom<number>(isLongitude, 'expected a longitude');
const timeRowsSchema = createArraySchema(isTimeArray, 'arrays of non-decreasing seconds');

const lineSchema = z.object({
  id: idSchema,
  name: textSchema,
  shortName: textSchema,
  mode: lineModeSchema,
  region: textSchema,
  color: colorSchema,
  stationIds: idArraySchema.check(z.minLength(2)),
  track: trackSchema,
  source: sourceRefSchema,
});

const stationSchema = z.object({
  id: idSchema,
  name: textSchema,
  aliases: textArraySchema,
  address: textSchema,
  city: textSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  isUnderground: z.boolean(),
  entrances: z.array(z.object({ lat: latitudeSchema, lon: longitudeSchema })).check(z.minLength(1)),
  hasElevator: availabilitySchema,
  hasRamp: availabilitySchema,
  hasLift: availabilitySchema,
  helpNote: z.optional(localizedTextSchema),
  accessibilityYear: z.optional(yearSchema),
  accessibilitySource: z.optional(sourceRefSchema),
  source: sourceRefSchema,
});

const serviceSchema = z
  .object({
    serviceId: idSchema,
    weekdays: z.array(z.boolean()).check(z.length(7)),
    start: dateSchema,
    end: dateSchema,
    exceptions: z.array(z.object({ date: dateSchema, added: z.boolean() })),
    source: sourceRefSchema,
  })
  .check(z.refine(({ start, end }) => start <= end, 'expected "start" on or before "end"'));

const patternSchema = z.object({
  serviceId: idSchema,
  lineId: idSchema,
  directionId: z.literal([0, 1]),
  stationIds: idArraySchema.check(z.minLength(2)),
  tripIds: textArraySchema.check(z.minLength(1)),
  /** One row per trip, one column per station. */
  departures: timeRowsSchema,
  /** Absent when equal to `departures`. */
  arrivals: z.optional(timeRowsSchema),
});

const integrationSchema = z.object({
  fromLine: idSchema,
  toLine: idSchema,
  stationId: idSchema,
  toStationId: idSchema,
  priceCents: centsSchema,
  minTransferMin: transferMinutesSchema,
  source: sourceRefSchema,
});

const pointColumns = {
  ids: idArraySchema,
  names: textArraySchema,
  lats: createArraySchema(isLatitude, 'latitudes'),
  lons: createArraySchema(isLongitude, 'longitudes'),
};

const placeColumnsSchema = z
  .object({
    ...pointColumns,
    aliases: createArraySchema(isTextArray, 'arrays of texts'),
    categories: createEnumColumnSchema(PLACE_CATEGORIES),
    kinds: createEnumColumnSchema(PLACE_KINDS),
    neighbourhoods: createArraySchema(isOptionalText, 'texts'),
    cities: textArraySchema,
  })
  .check(z.refine(hasEqualColumnLengths, 'expected columns of equal length'));

const bikeStationColumnsSchema = z
  .object(pointColumns)
  .check(z.refine(hasEqualColumnLengths, 'expected columns of equal length'));

/** The format of timetable.json. The long lists are parallel columns, which validate faster. */
export const timetableFileSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  version: versionSchema,
  lines: z.array(lineSchema).check(z.minLength(1)),
  stations: z.array(stationSchema),
  services: z.array(serviceSchema).check(z.minLength(1)),
  patterns: z.array(patternSchema).check(z.minLength(1)),
  integrations: z.array(integrationSchema),
  places: placeColumnsSchema,
  placeSource: sourceRefSchema,
  bikeStations: bikeStationColumnsSchema,
  bikeStationSource: sourceRefSchema,
  bikeRules: z.array(bikeRuleSchema),
  credits: z.array(
    z.object({
      subject: localizedTextSchema,
      licence: z.optional(textSchema),
      source: sourceRefSchema,
    }),
  ),
});

export type TimetableFile = z.output<typeof timetableFileSchema>;
export type PatternRecord = TimetableFile['patterns'][number];
