import { readFileSync } from 'node:fs';

import type { Feature } from 'geojson';

import { z } from '@/core/validation/zod';

export interface OsmLayers {
  readonly majorStreets: Feature[];
  readonly minorStreets: Feature[];
  readonly rivers: Feature[];
  readonly lakes: Feature[];
}

const MAJOR_HIGHWAY_PATTERN = /^(motorway|trunk|primary|secondary)(_link)?$/;
const MINOR_HIGHWAY_PATTERN = /^(tertiary|tertiary_link|residential|unclassified|living_street)$/;
const WATERWAY_PATTERN = /^(river|canal|stream)$/;

const lineSchema = z.array(z.array(z.number()));
const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(lineSchema) }),
  z.object({ type: z.literal('Polygon'), coordinates: z.array(lineSchema) }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(z.array(lineSchema)) }),
]);
const tagsSchema = z.object({
  highway: z.nullish(z.string()),
  waterway: z.nullish(z.string()),
  natural: z.nullish(z.string()),
});
const extractSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(z.object({ properties: z.nullable(tagsSchema), geometry: z.unknown() })),
});

function selectLayer(
  { highway, waterway, natural }: z.infer<typeof tagsSchema>,
  geometryType: string,
): keyof OsmLayers | undefined {
  if (geometryType.endsWith('Polygon')) return natural === 'water' ? 'lakes' : undefined;
  if (MAJOR_HIGHWAY_PATTERN.test(highway ?? '')) return 'majorStreets';
  if (MINOR_HIGHWAY_PATTERN.test(highway ?? '')) return 'minorStreets';
  return WATERWAY_PATTERN.test(waterway ?? '') ? 'rivers' : undefined;
}

function readExtractFile(filePath: string): z.infer<typeof extractSchema> {
  // TextDecoder drops a byte-order mark.
  const text = new TextDecoder().decode(readFileSync(filePath));
  try {
    return extractSchema.parse(JSON.parse(text));
  } catch (cause) {
    throw new Error(`${filePath} is not a GeoJSON FeatureCollection`, { cause });
  }
}

/** Sorts the streets and water of a GeoJSON file, whose properties are OSM tags, into layers. */
export function readOsmExtract(filePath: string): OsmLayers {
  const layers: OsmLayers = { majorStreets: [], minorStreets: [], rivers: [], lakes: [] };
  for (const feature of readExtractFile(filePath).features) {
    const { data: geometry } = geometrySchema.safeParse(feature.geometry);
    if (geometry === undefined) continue;
    const layerName = selectLayer(feature.properties ?? {}, geometry.type);
    if (layerName !== undefined) {
      layers[layerName].push({ type: 'Feature', properties: {}, geometry });
    }
  }
  if (Object.values(layers).every((features) => features.length === 0)) {
    throw new Error(`${filePath} has no feature tagged highway, waterway or natural=water`);
  }
  return layers;
}
