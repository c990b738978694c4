import { getItem } from '@/core/collections';

import type { BikeRule, Rules } from '../domain/rules';
import type { Timetable } from '../domain/timetable';
import { MAX_DAY_SECONDS } from './field-guards';
import type { TimetableFile, TripTiming } from './timetable-schema';

/** Messages that name a field and its value. A consistent file yields none. */
type Violations = Generator<string, void>;
type LineRecord = TimetableFile['lines'][number];

function* checkUnique(field: string, values: readonly string[]): Violations {
  if (new Set(values).size === values.length) return;
  const seenValues = new Set<string>();
  for (const value of values) {
    if (seenValues.has(value)) yield `${field}: duplicate value "${value}"`;
    seenValues.add(value);
  }
}

function* checkKnown(
  field: string,
  values: readonly (string | undefined)[],
  knownValues: { readonly has: (value: string) => boolean },
): Violations {
  for (const value of values) {
    if (value !== undefined && !knownValues.has(value)) yield `${field}: unknown value "${value}"`;
  }
}

/** Returns whether `stationIds` is a subsequence of the line's stations in `directionId`. */
export function followsLine(
  stationIds: readonly string[],
  lineStationIds: readonly string[],
  directionId: 0 | 1,
): boolean {
  const orderedIds = directionId === 0 ? lineStationIds : [...lineStationIds].reverse();
  let matchCount = 0;
  for (const stationId of orderedIds) {
    if (stationId === stationIds[matchCount]) matchCount++;
  }
  return matchCount === stationIds.length;
}

function isTimingValid(timing: TripTiming, stationCount: number): boolean {
  const { starts, departureOffsets, dwellTimes } = timing;
  if (departureOffsets.length !== stationCount || departureOffsets[0] !== 0) return false;
  const maxStartTime = MAX_DAY_SECONDS - getItem(departureOffsets, stationCount - 1);
  if (starts.some(({ times }) => getItem(times, times.length - 1) > maxStartTime)) return false;
  if (new Set(starts.map((start) => start.serviceId)).size < starts.length) return false;
  if (dwellTimes === undefined) return true;

  // A train arrives no earlier than it left the previous station, or than the service day began.
  const dayStartOffset = -Math.min(...starts.map(({ times }) => getItem(times, 0)));
  return (
    dwellTimes.length === stationCount &&
    dwellTimes.every(
      (dwell, index) =>
        getItem(departureOffsets, index) - dwell >= (departureOffsets[index - 1] ?? dayStartOffset),
    )
  );
}

function* checkServices(file: TimetableFile, linesById: Map<string, LineRecord>): Violations {
  for (const { serviceId, start, end } of file.services) {
    if (end < start) yield `services: "${serviceId}" ends on ${end}, before its start ${start}`;
  }
  const serviceIds = new Set(file.services.map((service) => service.serviceId));
  for (const [index, { lineId, stationIds, directionId, timings }] of file.patterns.entries()) {
    if (!followsLine(stationIds, linesById.get(lineId)?.stationIds ?? [], directionId)) {
      yield `patterns[${index}].stationIds: not in the order of line "${lineId}", direction ${directionId}`;
    }
    const startServiceIds = timings.flatMap(({ starts }) => starts.map((start) => start.serviceId));
    yield* checkKnown(`patterns[${index}].timings.starts.serviceId`, startServiceIds, serviceIds);
    if (!timings.every((timing) => isTimingValid(timing, stationIds.length))) {
      yield `patterns[${index}].timings: expected ${stationIds.length} ascending times within 48 hours, once per service`;
    }
  }
}

function* checkStationSources({ stations, stationSources }: TimetableFile): Violations {
  for (const { id, sourceIndex, accessibilitySourceIndex = 0 } of stations) {
    const maxIndex = Math.max(sourceIndex, accessibilitySourceIndex);
    if (maxIndex >= stationSources.length) yield `stations: "${id}" has unknown source ${maxIndex}`;
  }
}

function* checkLines({ lines, stations }: TimetableFile): Violations {
  const stationIds = new Set(stations.map((station) => station.id));
  const regionsByStationId = new Map<string, string>();
  for (const [index, line] of lines.entries()) {
    yield* checkUnique(`lines[${index}].stationIds`, line.stationIds);
    yield* checkKnown(`lines[${index}].stationIds`, line.stationIds, stationIds);
    for (const stationId of line.stationIds) {
      if ((regionsByStationId.get(stationId) ?? line.region) !== line.region) {
        yield `lines[${index}].region: "${line.region}" is a second region for "${stationId}"`;
      }
      regionsByStationId.set(stationId, line.region);
    }
  }
  for (const stationId of stationIds) {
    if (!regionsByStationId.has(stationId)) yield `stations: "${stationId}" is on no line`;
  }
}

function* checkIntegrations(file: TimetableFile, linesById: Map<string, LineRecord>): Violations {
  for (const [index, { fromLine, toLine, stationId, toStationId }] of file.integrations.entries()) {
    const field = `integrations[${index}]`;
    if (!linesById.get(fromLine)?.stationIds.includes(stationId)) {
      yield `${field}.stationId: "${stationId}" is not on line "${fromLine}"`;
    } else if (!linesById.get(toLine)?.stationIds.includes(toStationId)) {
      yield `${field}.toStationId: "${toStationId}" is not on line "${toLine}"`;
    } else if (linesById.get(fromLine)?.region !== linesById.get(toLine)?.region) {
      yield `${field}.toLine: "${toLine}" is not in the region of "${fromLine}"`;
    }
  }
  yield* checkUnique(
    'integrations',
    file.integrations.map((item) => `${item.fromLine} to ${item.toLine} at ${item.stationId}`),
  );
}

function* checkBikeRules(bikeRules: readonly BikeRule[], lineIds: Set<string>): Violations {
  const ruleLineIds = bikeRules.flatMap((rule) => rule.lineIds);
  yield* checkKnown('bikeRules.lineIds', ruleLineIds, lineIds);
  yield* checkUnique('bikeRules.lineIds', ruleLineIds);
}

/** Checks what a schema cannot: references, uniqueness and the order of stops and times. */
export function* checkTimetable(file: TimetableFile): Violations {
  const linesById = new Map(file.lines.map((line) => [line.id, line]));
  yield* checkUnique(
    'lines.id',
    file.lines.map((line) => line.id),
  );
  yield* checkUnique(
    'lines.shortName',
    file.lines.map((line) => line.shortName),
  );
  yield* checkUnique(
    'stations.id',
    file.stations.map((station) => station.id),
  );
  yield* checkUnique(
    'services.serviceId',
    file.services.map((service) => service.serviceId),
  );
  yield* checkUnique('places.ids', file.places.ids);
  for (const { index } of file.placeAliases) {
    if (index >= file.places.ids.length) yield `placeAliases: unknown place index ${index}`;
  }
  yield* checkUnique('bikeStations.ids', file.bikeStations.ids);
  yield* checkLines(file);
  yield* checkStationSources(file);
  yield* checkServices(file, linesById);
  yield* checkIntegrations(file, linesById);
  yield* checkBikeRules(file.bikeRules, new Set(linesById.keys()));
}

/** Checks `rules` against itself and against the timetable that it is used with. */
export function* checkRules(rules: Rules, timetable: Timetable): Violations {
  if (rules.timetableVersion !== timetable.version) {
    yield `timetableVersion: "${rules.timetableVersion}", but the timetable is "${timetable.version}"`;
  }
  const lineIds = new Set(timetable.lines.map((line) => line.id));
  const regions = new Set(timetable.lines.map((line) => line.region));
  const stationIds = new Set(timetable.stations.map((station) => station.id));
  const serviceIds = new Set(timetable.services.map((service) => service.serviceId));

  yield* checkUnique(
    'specialOperations.id',
    rules.specialOperations.map(({ id }) => id),
  );
  for (const [index, { effect, ...operation }] of rules.specialOperations.entries()) {
    const field = `specialOperations[${index}]`;
    yield* checkKnown(`${field}.lineIds`, operation.lineIds, lineIds);
    yield* checkUnique(`${field}.lineIds`, operation.lineIds);
    if (effect.type === 'special_service') {
      yield* checkKnown(`${field}.effect.serviceId`, [effect.serviceId], serviceIds);
    }
  }
  yield* checkKnown(
    'holidays.region',
    rules.holidays.map(({ region }) => region),
    regions,
  );

  const fareLineIds = rules.fares.map((fare) => fare.lineId);
  yield* checkKnown('fares.lineId', fareLineIds, lineIds);
  yield* checkUnique('fares.lineId', fareLineIds);
  const pricedLineIds = new Set(fareLineIds);
  for (const lineId of lineIds) {
    if (!pricedLineIds.has(lineId)) yield `fares: line "${lineId}" has no fare`;
  }

  const cardIds = rules.cards.map((card) => card.id);
  yield* checkUnique('cards.id', cardIds);
  for (const [index, card] of rules.cards.entries()) {
    yield* checkKnown(`cards[${index}].lineIds`, card.lineIds, lineIds);
    yield* checkKnown(
      `cards[${index}].desks`,
      card.desks.map((desk) => desk.stationId),
      stationIds,
    );
  }
  yield* checkUnique(
    'benefits.id',
    rules.benefits.map(({ id }) => id),
  );
  yield* checkKnown(
    'benefits.cardId',
    rules.benefits.map(({ cardId }) => cardId),
    new Set(cardIds),
  );
  yield* checkBikeRules(rules.bikeRules, lineIds);
}
