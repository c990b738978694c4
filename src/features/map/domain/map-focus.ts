import { getItem } from '@/core/collections';
import { type Coordinates, getDistanceMeters } from '@/core/geo/geo';
import type { Line, Station } from '@/features/transit-data/domain/timetable';
import { listRegions, type TransitData } from '@/features/transit-data/domain/transit-data';

import type { MapPlace, MapRide, MapSubject } from './map-subject';
import { findNearestStation } from './station-press';

export interface FocusTrack {
  readonly line: Line;
  readonly points: readonly Coordinates[];
  readonly stationIds: readonly string[];
}

/** A subject resolved against the data. */
export interface MapFocus {
  readonly region: string;
  /** Drawn large and always labelled. */
  readonly stations: readonly Station[];
  /** When there is any, the rest of the network is dimmed. */
  readonly tracks: readonly FocusTrack[];
  /** Each is a start and an end. */
  readonly walks: readonly (readonly Coordinates[])[];
  readonly place?: MapPlace;
}

export function listTrackPoints(line: Line): Coordinates[] {
  return line.track.map(([lon, lat]) => ({ lon, lat }));
}

/** Returns the index of the segment of `points` that needs the least detour to reach `station`. */
function findSegmentIndex(points: readonly Coordinates[], station: Station): number {
  const detours = points.slice(1).map((end, index) => {
    const start = getItem(points, index);
    const viaStation = getDistanceMeters(start, station) + getDistanceMeters(station, end);
    return viaStation - getDistanceMeters(start, end);
  });
  return detours.indexOf(Math.min(...detours));
}

function sliceTrack(line: Line, from: Station, to: Station): FocusTrack {
  const fromIndex = line.stationIds.indexOf(from.id);
  const toIndex = line.stationIds.indexOf(to.id);
  if (fromIndex > toIndex) return sliceTrack(line, to, from);

  const points = listTrackPoints(line);
  const between = points.slice(
    findSegmentIndex(points, from) + 1,
    findSegmentIndex(points, to) + 1,
  );
  return {
    line,
    points: [from, ...between, to],
    stationIds: line.stationIds.slice(fromIndex, toIndex + 1),
  };
}

function resolveRoute(
  data: TransitData,
  mapRides: readonly MapRide[],
  place: MapPlace | undefined,
): Omit<MapFocus, 'region'> {
  const rides = mapRides.flatMap(({ lineId, fromId, toId }) => {
    const line = data.linesById.get(lineId);
    const from = data.stationsById.get(fromId);
    const to = data.stationsById.get(toId);
    return line && from && to ? { line, from, to } : [];
  });
  const walks = rides.flatMap(({ to }, index) => {
    const walkEnd = rides[index + 1]?.from ?? place;
    return walkEnd === undefined || walkEnd === to ? [] : [[to, walkEnd]];
  });
  return {
    stations: [...new Set(rides.flatMap(({ from, to }) => [from, to]))],
    tracks: rides.map(({ line, from, to }) => sliceTrack(line, from, to)),
    walks,
    place,
  };
}

function resolveContent(data: TransitData, subject: MapSubject): Omit<MapFocus, 'region'> {
  switch (subject.type) {
    case 'region':
      return { stations: [], tracks: [], walks: [] };
    case 'stations': {
      const stations = subject.stationIds.flatMap((id) => data.stationsById.get(id) ?? []);
      // Stations of two regions are too far apart to share a frame.
      const region = stations[0]?.region;
      return { stations: stations.filter((item) => item.region === region), tracks: [], walks: [] };
    }
    case 'line': {
      const rides = data.timetable.lines
        .filter((line) => line.id === subject.lineId)
        .map(({ id, stationIds }) => ({
          lineId: id,
          fromId: getItem(stationIds, 0),
          toId: getItem(stationIds, stationIds.length - 1),
        }));
      return resolveRoute(data, rides, undefined);
    }
    case 'route':
      return resolveRoute(data, subject.rides, subject.place);
  }
}

/** A subject that names nothing in `data` resolves to the whole of the first region. */
export function resolveMapFocus(data: TransitData, subject: MapSubject): MapFocus {
  const content = resolveContent(data, subject);
  const region =
    subject.type === 'region'
      ? subject.region
      : (content.stations[0] ?? (content.place && findNearestStation(data, content.place)))?.region;
  return { ...content, region: getItem(listRegions(data, region), 0) };
}
