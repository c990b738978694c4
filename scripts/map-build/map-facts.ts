import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Feature } from 'geojson';
import { parse as parseYaml } from 'yaml';

import { getItem } from '@/core/collections';
import type { MapBounds } from '@/core/devices/map-view';
import { z } from '@/core/validation/zod';
import { toMapLabel } from '@/features/map/domain/map-label';

export interface MapFacts {
  readonly regionBounds: readonly MapBounds[];
  readonly sea: readonly Feature[];
  readonly towns: readonly Feature[];
}

const DATA_DIRECTORY = path.join(__dirname, '../../data/map');

const sourceSchema = z.object({ label: z.string(), checkedAt: z.string() });
const pointsSchema = z.array(z.tuple([z.number(), z.number()])).check(z.minLength(4));
const coastSchema = z.object({
  source: sourceSchema,
  shoreline: pointsSchema,
  islands: z.array(z.object({ outline: pointsSchema })),
});
const regionsSchema = z.object({
  source: sourceSchema,
  regions: z.array(
    z.object({
      bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]),
      towns: z.array(z.object({ name: z.string(), lat: z.number(), lon: z.number() })),
    }),
  ),
});

function readYamlFile<Value>(fileName: string, schema: z.ZodMiniType<Value>): Value {
  const result = schema.safeParse(
    parseYaml(readFileSync(path.join(DATA_DIRECTORY, fileName), 'utf8')),
  );
  if (!result.success) throw new Error(`data/map/${fileName}: ${z.prettifyError(result.error)}`);
  return result.data;
}

/** Land is the map's background, so the sea is the polygon: the shoreline, closed at `northLat`. */
function buildSea({ shoreline, islands }: z.infer<typeof coastSchema>, northLat: number): Feature {
  const westPoint = getItem(shoreline, 0);
  const eastPoint = getItem(shoreline, shoreline.length - 1);
  const outline = [...shoreline, [eastPoint[0], northLat], [westPoint[0], northLat], westPoint];
  const holes = islands.map((island) => island.outline);
  return {
    type: 'Feature',
    properties: {},
    geometry: { type: 'Polygon', coordinates: [outline, ...holes] },
  };
}

export function readMapFacts(): MapFacts {
  const { regions } = readYamlFile('regions.yaml', regionsSchema);
  const regionBounds = regions.map((region) => region.bounds);
  const northLat = Math.max(...regionBounds.map(([, , , north]) => north));

  return {
    regionBounds,
    sea: [buildSea(readYamlFile('coast.yaml', coastSchema), northLat)],
    towns: regions
      .flatMap((region) => region.towns)
      .map(({ name, lat, lon }) => ({
        type: 'Feature',
        properties: { label: toMapLabel(name.toUpperCase()) },
        geometry: { type: 'Point', coordinates: [lon, lat] },
      })),
  };
}
