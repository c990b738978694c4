import type { Coordinates } from '@/core/geo/geo';
import type { DaySeconds } from '@/core/time/time';
import { z } from '@/core/validation/zod';

import type { DataCredit, SourceRef } from '../domain/source-ref';
import {
  AVAILABILITIES,
  type Integration,
  type Line,
  LINE_MODES,
  PLACE_CATEGORIES,
  PLACE_KINDS,
  type ServiceDay,
  type Station,
  type TripPattern,
} from '../domain/timetable';
import {
  FORMAT_VERSION,
  isBoolean,
  isCents,
  isColor,
  isDate,
  isDaySeconds,
  isId,
  isLatitude,
  isLocalizedText,
  isLongitude,
  isPoint,
  isSourceRef,
  isText,
  isTextOrEmpty,
  isTransferMinutes,
  isYear,
  versionSchema,
} from './field-guards';
import { bikeRulesSchema } from './rules-schema';
import {
  createArrayGuard,
  createColumnSchema,
  createEnumGuard,
  createIntegerGuard,
  createListSchema,
  createOptionalGuard,
  createRecordGuard,
} from './type-guards';

/** The trips of a pattern that take the same time between stations. */
export interface TripTiming {
  /** Each trip's first departure, ascending. A service is listed at most once. */
  readonly starts: readonly { readonly serviceId: string; readonly times: readonly DaySeconds[] }[];
  /** Seconds from the start, parallel to the pattern's `stationIds`. The first is 0. */
  readonly departureOffsets: readonly number[];
  /** Seconds that the train waits at each station before it departs. Absent when all are 0. */
  readonly dwellTimes?: readonly number[];
}

/** One stop sequence, with its trips in every service. */
export type PatternRecord = Omit<TripPattern, 'serviceId' | 'trips'> & {
  readonly timings: readonly TripTiming[];
};

/** The lines determine `region` and `lineIds`. The sources are indexes into `stationSources`. */
export interface StationRecord extends Omit<
  Station,
  'region' | 'lineIds' | 'entrances' | 'source' | 'accessibilitySource'
> {
  /** Absent when the station's own position is its only entrance. */
  readonly entrances?: Station['entrances'];
  readonly sourceIndex: number;
  readonly accessibilitySourceIndex?: number;
}

function isWeekdayFlags(value: unknown): value is boolean[] {
  return Array.isArray(value) && value.length === 7 && value.every(isBoolean);
}

/** Accepts one or more integer seconds that never decrease. */
function isAscendingTimes(value: unknown): value is number[] {
  if (!Array.isArray(value) || value.length === 0) return false;
  let previousSeconds = 0;
  for (let index = 0; index < value.length; index++) {
    const seconds: unknown = value[index];
    if (typeof seconds !== 'number' || seconds % 1 !== 0 || seconds < previousSeconds) return false;
    previousSeconds = seconds;
  }
  return isDaySeconds(previousSeconds);
}

function hasEqualColumnLengths(columns: Record<string, readonly unknown[]>): boolean {
  return new Set(Object.values(columns).map((column) => column.length)).size === 1;
}

const isAvailability = createEnumGuard(AVAILABILITIES);
const isIndex = createIntegerGuard(0, Number.MAX_SAFE_INTEGER);
const isTextArray = createArrayGuard(isText);
/** The consistency checks look up each id, which makes a check of its spelling redundant. */
const isStationSequence = createArrayGuard(isText, 2);

const linesSchema = createListSchema<Line>({
  id: isId,
  name: isText,
  shortName: isText,
  mode: createEnumGuard(LINE_MODES),
  region: isText,
  color: isColor,
  stationIds: isStationSequence,
  track: createArrayGuard(isPoint, 2),
  source: isSourceRef,
});

const stationsSchema = createListSchema<StationRecord>({
  id: isId,
  name: isText,
  aliases: isTextArray,
  address: isText,
  city: isText,
  lat: isLatitude,
  lon: isLongitude,
  isUnderground: isBoolean,
  entrances: createOptionalGuard(
    createArrayGuard(createRecordGuard<Coordinates>({ lat: isLatitude, lon: isLongitude }), 1),
  ),
  hasElevator: isAvailability,
  hasRamp: isAvailability,
  hasLift: isAvailability,
  helpNote: createOptionalGuard(isLocalizedText),
  accessibilityYear: createOptionalGuard(isYear),
  accessibilitySourceIndex: createOptionalGuard(isIndex),
  sourceIndex: isIndex,
});

const servicesSchema = createListSchema<ServiceDay>({
  serviceId: isId,
  weekdays: isWeekdayFlags,
  start: isDate,
  end: isDate,
  exceptions: createArrayGuard(createRecordGuard({ date: isDate, added: isBoolean })),
  source: isSourceRef,
});

const isTripTiming = createRecordGuard<TripTiming>({
  starts: createArrayGuard(createRecordGuard({ serviceId: isText, times: isAscendingTimes }), 1),
  departureOffsets: isAscendingTimes,
  dwellTimes: createOptionalGuard(createArrayGuard(isDaySeconds)),
});

const patternsSchema = createListSchema<PatternRecord>({
  lineId: isText,
  directionId: createEnumGuard([0, 1]),
  stationIds: isStationSequence,
  timings: createArrayGuard(isTripTiming, 1),
});

const integrationsSchema = createListSchema<Omit<Integration, 'paid'>>({
  fromLine: isId,
  toLine: isId,
  stationId: isId,
  toStationId: isId,
  priceCents: isCents,
  minTransferMin: isTransferMinutes,
  source: isSourceRef,
});

const pointColumns = {
  ids: createColumnSchema(isText),
  names: createColumnSchema(isText),
  lats: createColumnSchema(isLatitude),
  lons: createColumnSchema(isLongitude),
};

const placeColumnsSchema = z
  .object({
    ...pointColumns,
    categories: createColumnSchema(createEnumGuard(PLACE_CATEGORIES)),
    kinds: createColumnSchema(createEnumGuard(PLACE_KINDS)),
    neighbourhoods: createColumnSchema(isTextOrEmpty),
    cities: createColumnSchema(isText),
  })
  .check(z.refine(hasEqualColumnLengths, 'expected columns of equal length'));

const bikeStationColumnsSchema = z
  .object(pointColumns)
  .check(z.refine(hasEqualColumnLengths, 'expected columns of equal length'));

const sourceRefSchema = z.custom<SourceRef>(isSourceRef, 'expected a source');

/** The format of timetable.json. The long lists are parallel columns, which load faster. */
export const timetableFileSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  version: versionSchema,
  lines: linesSchema.check(z.minLength(1)),
  stations: stationsSchema,
  stationSources: createColumnSchema(isSourceRef),
  services: servicesSchema,
  patterns: patternsSchema.check(z.minLength(1)),
  integrations: integrationsSchema,
  places: placeColumnsSchema,
  /** `index` is a position in the columns of `places`. */
  placeAliases: createListSchema({ index: isIndex, aliases: isTextArray }),
  placeSource: sourceRefSchema,
  bikeStations: bikeStationColumnsSchema,
  bikeStationSource: sourceRefSchema,
  bikeRules: bikeRulesSchema,
  credits: createListSchema<DataCredit>({
    subject: isLocalizedText,
    licence: createOptionalGuard(isText),
    source: isSourceRef,
  }),
});

export type TimetableFile = z.output<typeof timetableFileSchema>;
