import { z } from '@/core/validation/zod';
import { isColor, isYear } from '@/features/transit-data/data/field-guards';
import type { SourceRef } from '@/features/transit-data/domain/source-ref';
import { AVAILABILITIES, LINE_MODES } from '@/features/transit-data/domain/timetable';

import {
  checkDistinct,
  createLookupSchema,
  createReferenceSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  sourceSchema,
  textSchema,
  translationsSchema,
} from './maintained-fields';
import { readYamlFile } from './yaml-file';

const gtfsIdSchema = z.pipe(z.union([z.int(), textSchema]), z.transform(String));

const stationSchema = z.strictObject({
  name: textSchema,
  otherNames: z._default(z.array(textSchema), []),
  address: textSchema,
  city: textSchema,
  isUnderground: z._default(z.boolean(), false),
  platforms: z
    .array(z.strictObject({ gtfsStopId: gtfsIdSchema, lat: latitudeSchema, lon: longitudeSchema }))
    .check(z.minLength(1)),
});

const accessibilitySchema = z.strictObject({
  elevator: z.enum(AVAILABILITIES),
  ramp: z.enum(AVAILABILITIES),
  lift: z.enum(AVAILABILITIES),
  year: z.custom<number>(isYear, 'expected a year'),
  helpNote: z.optional(translationsSchema),
});

const lineSchema = z.strictObject({
  name: textSchema,
  shortName: textSchema,
  mode: z.enum(LINE_MODES),
  region: textSchema,
  color: z.custom<string>(isColor, "expected '#RRGGBB', in quotes"),
  gtfsRouteId: gtfsIdSchema,
});

interface Sourced {
  readonly source: SourceRef;
}
export type MaintainedStation = z.output<typeof stationSchema> &
  Sourced & { readonly accessibility?: z.output<typeof accessibilitySchema> & Sourced };
export type MaintainedLine = z.output<typeof lineSchema> &
  Sourced & { readonly stations: string[] };

/** The sources, stations and lines, with the schemas by which the other files refer to them. */
export interface Network {
  readonly stations: Readonly<Record<string, MaintainedStation>>;
  readonly lines: Readonly<Record<string, MaintainedLine>>;
  readonly sourceIdSchema: z.ZodMiniType<SourceRef, string>;
  readonly stationIdSchema: z.ZodMiniString<string>;
  readonly lineIdSchema: z.ZodMiniString<string>;
}

export function readNetwork(dataDirectory: string): Network {
  const sources = readYamlFile(dataDirectory, 'sources.yaml', z.record(idSchema, sourceSchema));
  const source = createLookupSchema<SourceRef>(sources, 'sources.yaml');

  const accessibility = z.optional(z.extend(accessibilitySchema, { source }));
  const stations = readYamlFile(
    dataDirectory,
    'stations.yaml',
    z
      .record(idSchema, z.extend(stationSchema, { accessibility, source }))
      .check(
        checkDistinct<MaintainedStation>('gtfsStopId', ({ platforms }) =>
          platforms.map((platform) => platform.gtfsStopId),
        ),
      ),
  );
  const stationIdSchema = createReferenceSchema(stations, 'stations.yaml');

  const lineStations = z
    .array(stationIdSchema)
    .check(z.minLength(2), checkDistinct('station', String));
  const lines = readYamlFile(
    dataDirectory,
    'lines.yaml',
    z.record(idSchema, z.extend(lineSchema, { stations: lineStations, source })).check(
      checkDistinct<MaintainedLine>('gtfsRouteId', (line) => line.gtfsRouteId),
      checkDistinct<MaintainedLine>('shortName', (line) => line.shortName),
    ),
  );
  const lineIdSchema = createReferenceSchema(lines, 'lines.yaml');
  return { stations, lines, sourceIdSchema: source, stationIdSchema, lineIdSchema };
}
