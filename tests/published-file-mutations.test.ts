import { createValidFiles } from '@dev/data-server/published-files';
import { parseInstant } from '@tests/support/instants';
import { createRandom } from '@tests/support/random';

import { getLocalDate } from '@/core/time/time';
import {
  listUnannouncedHolidays,
  listUpcomingOperations,
} from '@/features/announcements/domain/operations';
import { getBikePermission } from '@/features/bikes/domain/bike-permission';
import { findNearestBikeStations } from '@/features/bikes/domain/bike-stations';
import { getDeskStatus } from '@/features/fares/domain/desk-status';
import { findServiceInterruption } from '@/features/home/domain/service-interruption';
import { getLineDay } from '@/features/lines/domain/line-day';
import { planTrip } from '@/features/planner/domain/plan-trip';
import { listFlaggedStations } from '@/features/routing/domain/access-flags';
import { getItineraryFare } from '@/features/routing/domain/itinerary-fare';
import { listTransfers } from '@/features/routing/domain/transfers';
import { searchDestinations } from '@/features/search/domain/search-destinations';
import { listConnectingTrains } from '@/features/station-detail/domain/connections';
import { listNearbyPlaces } from '@/features/station-detail/domain/nearby-places';
import {
  findNextDepartures,
  listStationDirections,
} from '@/features/timetable/domain/station-board';
import { parseJson, parseTransitData } from '@/features/transit-data/data/parse-published-files';

const MUTATION_COUNT = 1000;
const FILES = createValidFiles();
/** A weekday, a Saturday with a closure, a special service and a holiday. */
const INSTANTS = [
  '2027-01-12 07:00',
  '2027-01-16 23:50',
  '2026-11-15 12:00',
  '2027-04-21 10:00',
].map(parseInstant);
const HOSTILE_VALUES = [
  null,
  true,
  0,
  -1,
  0.5,
  1e308,
  '',
  ' ',
  '__proto__',
  'constructor',
  '2027-02-30',
  'javascript:alert(1)',
  [],
  [null],
  {},
];

/** Each changes `parent[key]`. The plausible ones get past the schema, to the deeper checks. */
const VALUE_MUTATIONS = [
  (parent, key) => (Array.isArray(parent) ? parent.splice(Number(key), 1) : delete parent[key]),
  (parent, key, random) => (parent[key] = random.pickItem(HOSTILE_VALUES)),
  (parent, key, random) => (parent[key] = random.pickItem(Object.values(parent))),
  (parent, key, random) => (parent[key] = createSimilarValue(parent[key], random)),
  (parent, key, random) => (parent[key] = createSimilarValue(parent[key], random)),
];

function createSimilarValue(value, random) {
  if (typeof value === 'number') return value + random.pickItem([-3600, -60, -1, 1, 60, 3600]);
  if (typeof value === 'boolean') return !value;
  if (typeof value === 'string')
    return random.pickItem(['sul', 'cariri', 'parangaba', 'saturday', 'Sobral', '2027-01-12']);
  if (!Array.isArray(value)) return { ...value, unknownField: 1 };
  return random.pickItem([[], value.slice(0, 1), [...value].reverse(), [...value, ...value]]);
}

/** Descends one random key at a time, so a short list is hit as often as a long one. */
function mutateValue(text, random) {
  const json = JSON.parse(text);
  let parent = json;
  let key = random.pickItem(Object.keys(parent));
  const isContainer = (value) => typeof value === 'object' && Object.keys(value).length > 0;
  while (isContainer(parent[key]) && random.nextFraction() < 0.85) {
    parent = parent[key];
    key = random.pickItem(Object.keys(parent));
  }
  random.pickItem(VALUE_MUTATIONS)(parent, key, random);
  return JSON.stringify(json);
}

function mutateText(text, random) {
  const index = random.nextInteger(0, text.length - 1);
  const suffix = random.nextFraction() < 0.2 ? '' : text.slice(index + 1);
  return text.slice(0, index) + random.pickItem([...'09a"{],-']) + suffix;
}

function loadMutatedFiles(random) {
  const fileName = random.pickItem(['timetable.json', 'timetable.json', 'rules.json']);
  const mutate = random.nextFraction() < 0.1 ? mutateText : mutateValue;
  const files = { ...FILES, [fileName]: mutate(FILES[fileName], random) };
  return parseJson(files['timetable.json']).andThen((timetable) =>
    parseJson(files['rules.json']).andThen((rules) => parseTransitData(timetable, rules)),
  );
}

function runTripQueries(data, fromId, toId, now) {
  const { itineraries = [] } = planTrip(data, { fromId, toId, time: { type: 'depart', at: now } });
  return itineraries.map((itinerary) => [
    itinerary,
    getItineraryFare(data, itinerary),
    listTransfers(data, itinerary),
    listFlaggedStations(data, itinerary, 'wheelchair'),
  ]);
}

function runQueries(data, random) {
  const { lines, stations, integrations } = data.timetable;
  const now = random.pickItem(INSTANTS);
  const station = random.pickItem(stations);
  return [
    stations
      .flatMap(({ id }) => listStationDirections(data, id))
      .map((direction) => findNextDepartures(data, direction, now)),
    lines.map(({ id }) => [getLineDay(data, id, now), getBikePermission(data, id, now)]),
    lines.map(({ stationIds }) => runTripQueries(data, 'parangaba', stationIds.at(-1), now)),
    integrations.map((integration) => listConnectingTrains(data, integration, now)),
    data.rules.cards.flatMap(({ desks }) => desks.map((desk) => getDeskStatus(data, desk, now))),
    findServiceInterruption(data, station, now),
    findNearestBikeStations(data, station.entrances, 3),
    listNearbyPlaces(data, station),
    searchDestinations(data, station.name),
    listUpcomingOperations(data, getLocalDate(now)),
    listUnannouncedHolidays(data, getLocalDate(now)),
  ];
}

function hasInvalidNumber(value) {
  if (typeof value === 'number') return Number.isNaN(value);
  return typeof value === 'object' && value !== null && Object.values(value).some(hasInvalidNumber);
}

test('each mutated file is rejected whole, or loads into data that every query can use', () => {
  const failures = [];
  let loadedCount = 0;
  for (let seed = 1; seed <= MUTATION_COUNT; seed++) {
    const random = createRandom(seed);
    try {
      const data = loadMutatedFiles(random);
      if (data.isErr()) continue;
      loadedCount++;
      if (hasInvalidNumber(runQueries(data.value, random))) failures.push(`seed ${seed}: NaN`);
    } catch (error) {
      failures.push(`seed ${seed}: ${error.stack}`);
    }
  }

  expect(failures).toEqual([]);
  // Both outcomes must be common, or the test would show nothing about one of them.
  expect(loadedCount).toBeGreaterThan(MUTATION_COUNT * 0.1);
  expect(loadedCount).toBeLessThan(MUTATION_COUNT * 0.9);
});
