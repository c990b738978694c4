export interface Coordinates {
  readonly lat: number;
  readonly lon: number;
}

export interface WalkEstimate {
  /** Straight-line distance times the detour factor. */
  readonly meters: number;
  readonly minutes: number;
}

export const METERS_PER_DEGREE = 111_195;
const RADIANS_PER_DEGREE = Math.PI / 180;
const WALK_DETOUR_FACTOR = 1.3;
const WALK_METERS_PER_MINUTE = 80;

/** Equirectangular distance: within 0.1% of the great-circle distance anywhere in Ceará. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const meanLatitude = ((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE;
  const eastDegrees = (to.lon - from.lon) * Math.cos(meanLatitude);
  const northDegrees = to.lat - from.lat;
  return Math.sqrt(eastDegrees * eastDegrees + northDegrees * northDegrees) * METERS_PER_DEGREE;
}

export function estimateWalk(straightLineMeters: number): WalkEstimate {
  const meters = straightLineMeters * WALK_DETOUR_FACTOR;
  return { meters, minutes: Math.ceil(meters / WALK_METERS_PER_MINUTE) };
}
