import { getItem, memoizeByObject } from '@/core/collections';
import { type Coordinates, getDistanceMeters, METERS_PER_DEGREE } from '@/core/geo/geo';
import type { Line, Station } from '@/features/transit-data/domain/timetable';

export interface TrackProjection {
  /** Distance along the track, in direction 0. */
  readonly trackMeters: number;
  /** Distance from the track. */
  readonly offsetMeters: number;
}

export interface TrackSegment {
  readonly start: Coordinates;
  readonly end: Coordinates;
  readonly startMeters: number;
  readonly lengthMeters: number;
}

export const getTrackSegments = memoizeByObject((line: Line): readonly TrackSegment[] => {
  const points = line.track.map(([lon, lat]) => ({ lat, lon }));
  const segments: TrackSegment[] = [];
  let startMeters = 0;
  for (let index = 1; index < points.length; index++) {
    const start = getItem(points, index - 1);
    const end = getItem(points, index);
    const lengthMeters = getDistanceMeters(start, end);
    if (lengthMeters > 0) segments.push({ start, end, startMeters, lengthMeters });
    startMeters += lengthMeters;
  }
  return segments;
});

/** Returns the point of the track nearest to `point`. */
export function projectOntoTrack(line: Line, point: Coordinates): TrackProjection {
  const longitudeScale = Math.cos((point.lat * Math.PI) / 180);
  let trackMeters = 0;
  let minSquaredDegrees = Infinity;
  for (const { start, end, startMeters, lengthMeters } of getTrackSegments(line)) {
    const segmentX = (end.lon - start.lon) * longitudeScale;
    const segmentY = end.lat - start.lat;
    const pointX = (point.lon - start.lon) * longitudeScale;
    const pointY = point.lat - start.lat;
    const ratio = (pointX * segmentX + pointY * segmentY) / (segmentX ** 2 + segmentY ** 2);
    const fraction = Math.min(1, Math.max(0, ratio));
    const squaredDegrees =
      (pointX - fraction * segmentX) ** 2 + (pointY - fraction * segmentY) ** 2;
    if (squaredDegrees < minSquaredDegrees) {
      minSquaredDegrees = squaredDegrees;
      trackMeters = startMeters + fraction * lengthMeters;
    }
  }
  return { trackMeters, offsetMeters: Math.sqrt(minSquaredDegrees) * METERS_PER_DEGREE };
}

/** An interchange has one platform per line: this uses the one nearest to the track of `line`. */
export function getStationTrackMeters(line: Line, station: Station): number {
  const projections = station.entrances
    .map((entrance) => projectOntoTrack(line, entrance))
    .sort((a, b) => a.offsetMeters - b.offsetMeters);
  return getItem(projections, 0).trackMeters;
}
