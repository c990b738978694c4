import { getItem } from '@/core/collections';
import type { Coordinates } from '@/core/geo/geo';
import { getTrackSegments } from '@/features/travel/domain/line-track';
import type { RideRoute } from '@/features/travel/domain/ride-route';

/** Returns the point of the track at `meters` from the ride's boarding station. */
export function getRoutePoint(route: RideRoute, meters: number): Coordinates {
  const trackMeters = route.originTrackMeters + meters * route.trackSign;
  const segments = getTrackSegments(route.line);
  const { start, end, startMeters, lengthMeters } =
    segments.findLast((segment) => segment.startMeters <= trackMeters) ?? getItem(segments, 0);
  const fraction = (trackMeters - startMeters) / lengthMeters;
  return {
    lat: start.lat + fraction * (end.lat - start.lat),
    lon: start.lon + fraction * (end.lon - start.lon),
  };
}
