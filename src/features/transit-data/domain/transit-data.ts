import type { Rules } from './rules';
import type { Line, Station, Timetable, TripPattern } from './timetable';

/**
 * Both validated files with their look-up tables. It is immutable: a refresh creates a new one,
 * so derived values can be cached with `memoizeByObject`.
 */
export interface TransitData {
  readonly timetable: Timetable;
  readonly rules: Rules;
  readonly linesById: ReadonlyMap<string, Line>;
  readonly stationsById: ReadonlyMap<string, Station>;
  /** The patterns of every service that call at each station. */
  readonly patternsByStationId: ReadonlyMap<string, readonly TripPattern[]>;
}

export function indexTransitData(timetable: Timetable, rules: Rules): TransitData {
  const patternsByStationId = new Map<string, TripPattern[]>(
    timetable.stations.map((station) => [station.id, []]),
  );
  for (const pattern of timetable.patterns) {
    for (const stationId of pattern.stationIds) patternsByStationId.get(stationId)?.push(pattern);
  }
  return {
    timetable,
    rules,
    linesById: new Map(timetable.lines.map((line) => [line.id, line])),
    stationsById: new Map(timetable.stations.map((station) => [station.id, station])),
    patternsByStationId,
  };
}

/** For ids read from `data` itself. Stored ids and route parameters use `stationsById`. */
export function getStation(data: TransitData, stationId: string): Station {
  const station = data.stationsById.get(stationId);
  if (station === undefined) throw new Error(`Unknown stationId "${stationId}"`);
  return station;
}

/** For ids read from `data` itself. Stored ids and route parameters use `linesById`. */
export function getLine(data: TransitData, lineId: string): Line {
  const line = data.linesById.get(lineId);
  if (line === undefined) throw new Error(`Unknown lineId "${lineId}"`);
  return line;
}

/** Returns the regions in the order of the lines, with `firstRegion` moved to the front. */
export function listRegions(data: TransitData, firstRegion?: string): string[] {
  const regions = [...new Set(data.timetable.lines.map((line) => line.region))];
  return regions.sort((a, b) => Number(b === firstRegion) - Number(a === firstRegion));
}
