import { type Coordinates, getDistanceMeters } from '@/core/geo/geo';
import type { Station } from '@/features/transit-data/domain/timetable';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import { getScreenDistance } from './mercator';

/** In points. Wider than a touch target's half, so that the start of the label counts too. */
const PRESS_RADIUS = 36;

export function findNearestStation(data: TransitData, point: Coordinates): Station {
  return data.timetable.stations.reduce((nearest, station) =>
    getDistanceMeters(point, station) < getDistanceMeters(point, nearest) ? station : nearest,
  );
}

export function findPressedStation(
  data: TransitData,
  point: Coordinates,
  zoom: number,
): Station | undefined {
  const station = findNearestStation(data, point);
  return getScreenDistance(point, station, zoom) <= PRESS_RADIUS ? station : undefined;
}
