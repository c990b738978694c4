import { type Coordinates, getDistanceMeters } from '@/core/geo/geo';

import { getShape } from './map-camera';

export type LabelSide = 'east' | 'west' | 'north' | 'south';

/** Returns the side of a station that its label tries first: on screen, and away from `rider`. */
export function chooseLabelSide(
  subjectPoints: readonly Coordinates[],
  rider: Coordinates | undefined,
): LabelSide {
  const isWide = getShape(subjectPoints) === 'wide';
  if (rider === undefined) return isWide ? 'north' : 'east';

  const nearest = subjectPoints.reduce((best, point) =>
    getDistanceMeters(rider, point) < getDistanceMeters(rider, best) ? point : best,
  );
  if (isWide) return rider.lat > nearest.lat ? 'south' : 'north';
  return rider.lon > nearest.lon ? 'west' : 'east';
}
