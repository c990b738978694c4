import type { MapBounds, MapCamera, MapLimits } from '@/core/devices/map-view';
import type { Coordinates } from '@/core/geo/geo';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import type { MapFocus } from './map-focus';
import { projectToWorld, WORLD_SIZE } from './mercator';

/** The map's size and the parts of it that the controls and the sheet cover, in points. */
export interface MapViewport {
  readonly width: number;
  readonly height: number;
  readonly coveredTop: number;
  readonly coveredBottom: number;
}

/** Further out, the ends of the bundled coast come into view. */
export const MIN_ZOOM = 8.6;
/** Further in, a map without streets looks empty. */
const MAX_ZOOM = 14.5;
/** Keeps a single station's neighbours in view. */
const MAX_FIT_ZOOM = 12.6;
/** Room for the labels beside the outermost stations, in points. */
const HORIZONTAL_MARGIN = 76;
const VERTICAL_MARGINS = { wide: 26, tall: 12 } as const;
const WIDE_ASPECT_RATIO = 1.3;
const MIN_FIT_SIZE = 40;
/** How far the centre can be panned beyond a region's stations. */
const PAN_MARGIN_DEGREES = 0.08;

export function getBounds(points: readonly Coordinates[]): MapBounds {
  const lons = points.map((point) => point.lon);
  const lats = points.map((point) => point.lat);
  return [Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats)];
}

/** A wide subject reaches the screen's sides, so its labels go above and below it. */
export function getShape(points: readonly Coordinates[]): 'wide' | 'tall' {
  const [west, south, east, north] = getBounds(points);
  return east - west > WIDE_ASPECT_RATIO * (north - south) ? 'wide' : 'tall';
}

function listRegionStations(data: TransitData, region: string): Coordinates[] {
  return data.timetable.stations.filter((station) => station.region === region);
}

export function getMapLimits(data: TransitData, region: string): MapLimits {
  const [west, south, east, north] = getBounds(listRegionStations(data, region));
  const margin = PAN_MARGIN_DEGREES;
  return {
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    centerBounds: [west - margin, south - margin, east + margin, north + margin],
  };
}

/** Returns what the camera frames. A `rider` outside the region is left out. */
export function listFramedPoints(
  data: TransitData,
  focus: MapFocus,
  rider: Coordinates | undefined,
): Coordinates[] {
  const points = [
    ...focus.stations,
    ...focus.tracks.flatMap((track) => track.points),
    ...(focus.place === undefined ? [] : [focus.place]),
  ];
  if (points.length === 0) return listRegionStations(data, focus.region);
  if (rider === undefined) return points;

  const [west, south, east, north] = getMapLimits(data, focus.region).centerBounds;
  const isInRegion = west < rider.lon && rider.lon < east && south < rider.lat && rider.lat < north;
  return isInRegion ? [...points, rider] : points;
}

/** Returns the camera that shows all of `points` in the uncovered part of `viewport`. */
export function fitCamera(points: readonly Coordinates[], viewport: MapViewport): MapCamera {
  const [west, south, east, north] = getBounds(points);
  const northWest = projectToWorld({ lon: west, lat: north });
  const southEast = projectToWorld({ lon: east, lat: south });
  const visibleHeight = viewport.height - viewport.coveredTop - viewport.coveredBottom;
  const fitWidth = Math.max(viewport.width - 2 * HORIZONTAL_MARGIN, MIN_FIT_SIZE);
  const fitHeight = Math.max(visibleHeight - 2 * VERTICAL_MARGINS[getShape(points)], MIN_FIT_SIZE);
  const worldSize = Math.min(
    fitWidth / (southEast.x - northWest.x),
    fitHeight / (southEast.y - northWest.y),
  );

  return {
    center: [(west + east) / 2, (south + north) / 2],
    zoom: Math.max(MIN_ZOOM, Math.min(Math.log2(worldSize / WORLD_SIZE), MAX_FIT_ZOOM)),
    padding: {
      top: Math.round(viewport.coveredTop),
      right: 0,
      bottom: Math.round(viewport.coveredBottom),
      left: 0,
    },
  };
}
