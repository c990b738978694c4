import { getItem, groupItems } from '@/core/collections';
import { type DaySeconds, MINUTE_SECONDS } from '@/core/time/time';
import type { Integration, TripPattern } from '@/features/transit-data/domain/timetable';

/** An estimate for a change between two trains of one line and direction, on one platform. */
export const SAME_LINE_TRANSFER_SECONDS = MINUTE_SECONDS;

/** A stop of a route at which a rider can board. */
export interface BoardingPoint {
  readonly route: TripPattern;
  readonly stopIndex: number;
  /** Ascending, and parallel to `route.trips`. */
  readonly departures: readonly DaySeconds[];
  /** The transfers at the later stops of the route. */
  readonly transfers: TransferEdge[];
  /** The route's exits at any stop, by the station that they lead to. */
  readonly exitsByStationId: ReadonlyMap<string, readonly Exit[]>;
}

/** Leaves a route at its stop `exitIndex`, then takes `seconds` to walk or to change trains. */
export interface Exit {
  readonly exitIndex: number;
  /** Parallel to the route's trips. */
  readonly arrivals: readonly DaySeconds[];
  readonly seconds: number;
}

export interface TransferEdge extends Exit {
  readonly target: BoardingPoint;
}

/** Reaches `target` from `stationId`, by walking if it is at another station. */
export interface Entry {
  readonly stationId: string;
  readonly target: BoardingPoint;
  readonly walkSeconds: number;
}

export interface Footpath {
  readonly fromId: string;
  readonly toId: string;
  readonly seconds: number;
}

export interface RoutingGraph {
  readonly entriesByStationId: ReadonlyMap<string, readonly Entry[]>;
  readonly footpathsByStationId: ReadonlyMap<string, readonly Footpath[]>;
}

export type TransferRule = Pick<
  Integration,
  'fromLine' | 'toLine' | 'stationId' | 'toStationId' | 'minTransferMin'
>;

function getStationId({ route, stopIndex }: BoardingPoint): string {
  return getItem(route.stationIds, stopIndex);
}

function createExit(route: TripPattern, exitIndex: number, seconds: number): Exit {
  const arrivals = route.trips.map((trip) => getItem(trip.arrivals, exitIndex));
  return { exitIndex, arrivals, seconds };
}

function createBoardingPoints(
  route: TripPattern,
  footpathsByStationId: RoutingGraph['footpathsByStationId'],
): BoardingPoint[] {
  const exitsByStationId = new Map<string, Exit[]>();
  const addExit = (stationId: string, exit: Exit): void => {
    exitsByStationId.set(stationId, [...(exitsByStationId.get(stationId) ?? []), exit]);
  };
  route.stationIds.forEach((stationId, exitIndex) => {
    addExit(stationId, createExit(route, exitIndex, 0));
    for (const { toId, seconds } of footpathsByStationId.get(stationId) ?? []) {
      addExit(toId, createExit(route, exitIndex, seconds));
    }
  });
  return route.stationIds.slice(0, -1).map((_, stopIndex) => ({
    route,
    stopIndex,
    departures: route.trips.map((trip) => getItem(trip.departures, stopIndex)),
    transfers: [],
    exitsByStationId,
  }));
}

function listTransferEdges(
  route: TripPattern,
  rulesByStationId: ReadonlyMap<string, readonly TransferRule[]>,
  pointsByStationId: ReadonlyMap<string, readonly BoardingPoint[]>,
): TransferEdge[] {
  const edges: TransferEdge[] = [];
  route.stationIds.forEach((stationId, exitIndex) => {
    const addEdge = (target: BoardingPoint, seconds: number): void => {
      edges.push({ ...createExit(route, exitIndex, seconds), target });
    };
    // Only skipped stops, short turns and overtaking give one direction several routes.
    for (const target of pointsByStationId.get(stationId) ?? []) {
      const { lineId, directionId } = target.route;
      if (target.route !== route && lineId === route.lineId && directionId === route.directionId) {
        addEdge(target, SAME_LINE_TRANSFER_SECONDS);
      }
    }
    for (const rule of rulesByStationId.get(stationId) ?? []) {
      if (rule.fromLine !== route.lineId) continue;
      for (const target of pointsByStationId.get(rule.toStationId) ?? []) {
        if (target.route.lineId === rule.toLine)
          addEdge(target, rule.minTransferMin * MINUTE_SECONDS);
      }
    }
  });
  return edges;
}

/** Links `routes`, in none of which a trip may overtake another, by `rules`. */
export function buildRoutingGraph(
  routes: readonly TripPattern[],
  rules: readonly TransferRule[],
): RoutingGraph {
  const footpaths = rules
    .filter((rule) => rule.stationId !== rule.toStationId)
    .map((rule) => ({
      fromId: rule.stationId,
      toId: rule.toStationId,
      seconds: rule.minTransferMin * MINUTE_SECONDS,
    }));
  const footpathsByStationId = groupItems(footpaths, (footpath) => footpath.fromId);
  const rulesByStationId = groupItems(rules, (rule) => rule.stationId);
  const points = routes.flatMap((route) => createBoardingPoints(route, footpathsByStationId));
  const pointsByStationId = groupItems(points, getStationId);

  for (const [route, routePoints] of groupItems(points, (point) => point.route)) {
    const edges = listTransferEdges(route, rulesByStationId, pointsByStationId);
    for (const point of routePoints) {
      point.transfers.push(...edges.filter((edge) => edge.exitIndex > point.stopIndex));
    }
  }

  const entries: Entry[] = [
    ...points.map((target) => ({ stationId: getStationId(target), target, walkSeconds: 0 })),
    ...footpaths.flatMap(({ fromId, toId, seconds }) =>
      (pointsByStationId.get(toId) ?? []).map((target) => ({
        stationId: fromId,
        target,
        walkSeconds: seconds,
      })),
    ),
  ];
  return {
    entriesByStationId: groupItems(entries, (entry) => entry.stationId),
    footpathsByStationId,
  };
}
