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

export interface TransferEdge {
  readonly exitIndex: number;
  readonly seconds: number;
  readonly target: BoardingPoint;
}

/** Reaches `stationId` by leaving the route at `exitIndex`, then walking if it is another stop. */
export interface Exit {
  readonly stationId: string;
  readonly exitIndex: number;
  readonly walkSeconds: number;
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

function createBoardingPoints(route: TripPattern, footpaths: readonly Footpath[]): BoardingPoint[] {
  const exits = route.stationIds.flatMap((stationId, exitIndex): Exit[] => [
    { stationId, exitIndex, walkSeconds: 0 },
    ...footpaths
      .filter(({ fromId }) => fromId === stationId)
      .map(({ toId, seconds }) => ({ stationId: toId, exitIndex, walkSeconds: seconds })),
  ]);
  const exitsByStationId = groupItems(exits, (exit) => exit.stationId);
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
  rules: readonly TransferRule[],
  pointsByStationId: ReadonlyMap<string, readonly BoardingPoint[]>,
): TransferEdge[] {
  const lineRules = rules.filter((rule) => rule.fromLine === route.lineId);
  return route.stationIds.flatMap((stationId, exitIndex) => {
    // Only skipped stops, short turns and overtaking give one direction several routes.
    const sameLineEdges = (pointsByStationId.get(stationId) ?? [])
      .filter(
        ({ route: other }) =>
          other !== route &&
          other.lineId === route.lineId &&
          other.directionId === route.directionId,
      )
      .map((target) => ({ exitIndex, seconds: SAME_LINE_TRANSFER_SECONDS, target }));
    const integrationEdges = lineRules
      .filter((rule) => rule.stationId === stationId)
      .flatMap((rule) =>
        (pointsByStationId.get(rule.toStationId) ?? [])
          .filter((target) => target.route.lineId === rule.toLine)
          .map((target) => ({ exitIndex, seconds: rule.minTransferMin * MINUTE_SECONDS, target })),
      );
    return [...sameLineEdges, ...integrationEdges];
  });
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
  const points = routes.flatMap((route) => createBoardingPoints(route, footpaths));
  const pointsByStationId = groupItems(points, getStationId);

  for (const [route, routePoints] of groupItems(points, (point) => point.route)) {
    const edges = listTransferEdges(route, rules, pointsByStationId);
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
    footpathsByStationId: groupItems(footpaths, (footpath) => footpath.fromId),
  };
}
