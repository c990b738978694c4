import type { Coordinates } from '@/core/geo/geo';

const COORDINATES_PATTERN = /^(-?\d+(?:\.\d+)?), ?(-?\d+(?:\.\d+)?)$/;

/** Parses `lat,lon` in decimal degrees. Undefined when invalid. */
export function parseCoordinates(text: string): Coordinates | undefined {
  const match = COORDINATES_PATTERN.exec(text.trim());
  const coordinates = { lat: Number(match?.[1]), lon: Number(match?.[2]) };
  return Math.abs(coordinates.lat) <= 90 && Math.abs(coordinates.lon) <= 180
    ? coordinates
    : undefined;
}
