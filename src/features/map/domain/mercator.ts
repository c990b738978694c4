import type { Coordinates } from '@/core/geo/geo';

/** A Web Mercator position, from 0 to 1 eastwards and southwards. */
export interface WorldPoint {
  readonly x: number;
  readonly y: number;
}

/** The width of MapLibre's world at zoom 0, in points. Each zoom level doubles it. */
export const WORLD_SIZE = 512;

export function projectToWorld({ lat, lon }: Coordinates): WorldPoint {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return { x: (lon + 180) / 360, y: 0.5 - mercatorY / (2 * Math.PI) };
}

/** Returns how far apart two positions are drawn at `zoom`, in points. */
export function getScreenDistance(from: Coordinates, to: Coordinates, zoom: number): number {
  const start = projectToWorld(from);
  const end = projectToWorld(to);
  return Math.hypot(end.x - start.x, end.y - start.y) * WORLD_SIZE * 2 ** zoom;
}
