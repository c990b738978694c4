import type { Feature, FeatureCollection, GeoJsonProperties } from 'geojson';

import { groupItems, memoizeByObject } from '@/core/collections';
import type { Coordinates } from '@/core/geo/geo';
import type { Line, PlaceKind, Station } from '@/features/transit-data/domain/timetable';
import { getLine, type TransitData } from '@/features/transit-data/domain/transit-data';

import { listTrackPoints, type MapFocus } from './map-focus';
import { toMapLabel } from './map-label';

/** `major` is a terminus or an interchange. `dimmed` is off the focused tracks. */
export type StationRank = 'focus' | 'major' | 'minor' | 'dimmed';

/** The kinds that people find their way by, most useful first. Other places stay off the map. */
const LANDMARK_KINDS: readonly PlaceKind[] = [
  'airport',
  'beach',
  'stadium',
  'park',
  'mall',
  'university',
  'culture',
  'museum',
  'market',
  'health',
  'church',
  'square',
];
/** Longer names would take three rows of the map. */
const MAX_LANDMARK_LABEL_LENGTH = 30;
/** A neighbourhood is labelled amid its places, so it needs a few of them. */
const MIN_NEIGHBOURHOOD_PLACE_COUNT = 2;

export function createPoint({ lon, lat }: Coordinates, properties: GeoJsonProperties): Feature {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: [lon, lat] } };
}

function createPath(points: readonly Coordinates[], properties: GeoJsonProperties): Feature {
  const coordinates = points.map(({ lon, lat }) => [lon, lat]);
  return { type: 'Feature', properties, geometry: { type: 'LineString', coordinates } };
}

export function collectFeatures(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

/** Drops a note in parentheses: "Estádio Presidente Vargas (PV)". */
function getPlaceLabel(name: string): string {
  return toMapLabel(name.replace(/ \(.*\)/, ''));
}

export function buildTrackFeatures(
  data: TransitData,
  focus: MapFocus,
  getLineColor: (line: Line) => string,
): FeatureCollection {
  const isDimmed = focus.tracks.length > 0;
  return collectFeatures([
    ...data.timetable.lines.map((line) =>
      createPath(listTrackPoints(line), {
        kind: isDimmed ? 'dimmed' : 'line',
        color: getLineColor(line),
      }),
    ),
    ...focus.tracks.map(({ line, points }) =>
      createPath(points, { kind: 'line', color: getLineColor(line) }),
    ),
    ...focus.walks.map((points) => createPath(points, { kind: 'walk' })),
  ]);
}

function rankStation(data: TransitData, focus: MapFocus, station: Station): StationRank {
  if (focus.stations.includes(station)) return 'focus';
  if (focus.tracks.length > 0) {
    return focus.tracks.some((track) => track.stationIds.includes(station.id)) ? 'minor' : 'dimmed';
  }
  const isTerminus = station.lineIds.some((lineId) => {
    const { stationIds } = getLine(data, lineId);
    return stationIds[0] === station.id || stationIds.at(-1) === station.id;
  });
  return isTerminus || station.lineIds.length > 1 ? 'major' : 'minor';
}

/** The focused place is drawn like a focused station, but filled. */
export function buildStationFeatures(
  data: TransitData,
  focus: MapFocus,
  getLineColor: (line: Line) => string,
): FeatureCollection {
  const lines = [...focus.tracks.map((track) => track.line), ...data.timetable.lines];
  const features = data.timetable.stations.flatMap((station) => {
    const line = lines.find(({ id }) => station.lineIds.includes(id));
    if (line === undefined) return [];
    return createPoint(station, {
      label: toMapLabel(station.name),
      rank: rankStation(data, focus, station),
      lineCount: station.lineIds.length,
      color: getLineColor(line),
    });
  });
  if (focus.place !== undefined) {
    const label = getPlaceLabel(focus.place.name);
    features.push(createPoint(focus.place, { label, rank: 'focus', lineCount: 0, isPlace: true }));
  }
  return collectFeatures(features);
}

export const getLandmarkFeatures = memoizeByObject(({ timetable }: TransitData) =>
  collectFeatures(
    timetable.places.flatMap((place) => {
      const priority = LANDMARK_KINDS.indexOf(place.kind);
      const label = getPlaceLabel(place.name);
      const isShown = priority >= 0 && label.length <= MAX_LANDMARK_LABEL_LENGTH;
      return isShown ? createPoint(place, { label, priority, kind: place.kind }) : [];
    }),
  ),
);

export const getNeighbourhoodFeatures = memoizeByObject(({ timetable }: TransitData) => {
  const groups = groupItems(timetable.places, (place) => `${place.city}/${place.neighbourhood}`);
  return collectFeatures(
    [...groups.values()].flatMap((places) => {
      const name = places[0]?.neighbourhood ?? '';
      if (name === '' || places.length < MIN_NEIGHBOURHOOD_PLACE_COUNT) return [];
      const center = {
        lat: places.reduce((sum, place) => sum + place.lat, 0) / places.length,
        lon: places.reduce((sum, place) => sum + place.lon, 0) / places.length,
      };
      return createPoint(center, {
        label: toMapLabel(name.toUpperCase()),
        priority: -places.length,
      });
    }),
  );
});
