import { memoizeByObject } from '@/core/collections';
import type { LocalDate } from '@/core/time/time';
import { getLineService } from '@/features/timetable/domain/line-service';
import type { TripPattern } from '@/features/transit-data/domain/timetable';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import { reverseRoute, splitIntoRoutes } from './pattern-routes';
import { buildRoutingGraph, type RoutingGraph, type TransferRule } from './routing-graph';

export interface DayGraphs {
  readonly forward: RoutingGraph;
  /** The same day with time negated: its earliest arrival is `forward`'s latest departure. */
  readonly backward: RoutingGraph;
}

function reverseTransferRule(rule: TransferRule): TransferRule {
  return {
    fromLine: rule.toLine,
    toLine: rule.fromLine,
    stationId: rule.toStationId,
    toStationId: rule.stationId,
    minTransferMin: rule.minTransferMin,
  };
}

export function listRunningPatterns(data: TransitData, serviceDate: LocalDate): TripPattern[] {
  return data.timetable.patterns.filter(
    ({ lineId, serviceId }) =>
      getLineService(data, lineId, serviceDate).service?.serviceId === serviceId,
  );
}

function buildDayGraphs(data: TransitData, serviceDate: LocalDate): DayGraphs {
  const { integrations } = data.timetable;
  const routes = listRunningPatterns(data, serviceDate).flatMap(splitIntoRoutes);
  return {
    forward: buildRoutingGraph(routes, integrations),
    backward: buildRoutingGraph(routes.map(reverseRoute), integrations.map(reverseTransferRule)),
  };
}

const getGraphCache = memoizeByObject((_data: TransitData) => ({
  byDate: new Map<LocalDate, DayGraphs>(),
  byServiceIds: new Map<string, DayGraphs>(),
}));

/** Dates on which the same services run share their graphs, so all regular weekdays cost one. */
export function getDayGraphs(data: TransitData, serviceDate: LocalDate): DayGraphs {
  const { byDate, byServiceIds } = getGraphCache(data);
  let graphs = byDate.get(serviceDate);
  if (graphs === undefined) {
    const serviceIds = JSON.stringify(
      data.timetable.lines.map(
        ({ id }) => getLineService(data, id, serviceDate).service?.serviceId,
      ),
    );
    graphs = byServiceIds.get(serviceIds) ?? buildDayGraphs(data, serviceDate);
    byServiceIds.set(serviceIds, graphs);
    byDate.set(serviceDate, graphs);
  }
  return graphs;
}
