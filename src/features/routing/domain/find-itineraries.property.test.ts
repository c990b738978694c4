import { createRandom } from '@tests/support/random';

import { parseClockTime, toInstant } from '@/core/time/time';
import { indexTransitData } from '@/features/transit-data/domain/transit-data';

import {
  findBestItinerary,
  findItinerariesArrivingBy,
  findLastItinerary,
} from './find-itineraries';
import { getBoardingStop, getExitStop, listRides } from './itinerary';
import { SAME_LINE_TRANSFER_SECONDS } from './routing-graph';

const DATE = '2027-01-12';
const START = parseClockTime('22:30');
const SEEDS = Array.from({ length: 50 }, (_, index) => index + 1);
const STATION_IDS = [...'abcdefghi'];
const LINE_IDS = ['l1', 'l2', 'l3', 'l4'];

function pickStations(random, count) {
  const remaining = [...STATION_IDS];
  return Array.from({ length: count }, () => remaining.splice(random(remaining.length), 1)[0]);
}

/** Run times vary enough between trips for overtaking, and many trips pass 24:00. */
function createTrip(random, id, stopCount) {
  const arrivals = [];
  const departures = [];
  let time = START + random(100) * 60;
  for (let index = 0; index < stopCount; index++) {
    arrivals.push(time);
    time += random(3) * 60;
    departures.push(time);
    time += random(12) * 60;
  }
  return { id, arrivals, departures };
}

function createPatterns(random, line, directionId) {
  const all = directionId === 0 ? line.stationIds : [...line.stationIds].reverse();
  const skippedIndex = 1 + random(all.length - 2);
  const skipStop = all.filter((_, index) => index !== skippedIndex);
  const variants = [all, skipStop, all.slice(0, -1), all.slice(1)].filter(() => random(2) === 0);
  return variants.map((stationIds, variantIndex) => ({
    serviceId: 'daily',
    lineId: line.id,
    directionId,
    stationIds,
    trips: Array.from({ length: 1 + random(3) }, (_, tripIndex) =>
      createTrip(random, [line.id, directionId, variantIndex, tripIndex].join(), stationIds.length),
    ).sort((a, b) => a.departures[0] - b.departures[0]),
  }));
}

/** Each direction is drawn on its own, and some integrations are walks between two stations. */
function createIntegrations(random, lines) {
  return lines.flatMap((from) =>
    lines
      .filter((to) => to !== from)
      .flatMap((to) => {
        const sharedIds = from.stationIds.filter((id) => to.stationIds.includes(id));
        const ends = sharedIds.filter(() => random(3) > 0).map((id) => [id, id]);
        const walk = [from.stationIds[random(3)], to.stationIds[random(3)]];
        if (random(5) === 0 && walk[0] !== walk[1]) ends.push(walk);
        return ends.map(([stationId, toStationId]) => ({
          fromLine: from.id,
          toLine: to.id,
          stationId,
          toStationId,
          minTransferMin: random(6),
        }));
      }),
  );
}

function createNetwork(seed) {
  const { nextInteger } = createRandom(seed);
  const random = (limit) => nextInteger(0, limit - 1);
  const lines = LINE_IDS.map((id) => ({ id, stationIds: pickStations(random, 3 + random(3)) }));
  const weekdays = Array(7).fill(true);
  const timetable = {
    lines,
    stations: STATION_IDS.map((id) => ({ id })),
    services: [{ serviceId: 'daily', weekdays, start: DATE, end: DATE, exceptions: [] }],
    patterns: lines.flatMap((line) => [0, 1].flatMap((id) => createPatterns(random, line, id))),
    integrations: createIntegrations(random, lines),
  };
  return indexTransitData(timetable, { specialOperations: [], holidays: [] });
}

function listWalks({ timetable }, stationId) {
  const walks = timetable.integrations
    .filter((rule) => rule.stationId === stationId && rule.toStationId !== stationId)
    .map((rule) => ({ stationId: rule.toStationId, seconds: rule.minTransferMin * 60 }));
  return [{ stationId, seconds: 0 }, ...walks];
}

/** Returns the least time from leaving ride `from` to boarding ride `to`, or Infinity. */
function getTransferSeconds({ timetable }, from, to) {
  const isSamePlatform =
    from.lineId === to.lineId && from.directionId === to.directionId && from.toId === to.fromId;
  if (isSamePlatform) return SAME_LINE_TRANSFER_SECONDS;
  const rules = timetable.integrations.filter(
    (rule) =>
      rule.fromLine === from.lineId &&
      rule.toLine === to.lineId &&
      rule.stationId === from.toId &&
      rule.toStationId === to.fromId,
  );
  return Math.min(...rules.map((rule) => rule.minTransferMin * 60));
}

function listAllRides({ timetable }) {
  return timetable.patterns.flatMap(({ lineId, directionId, stationIds, trips }) =>
    trips.flatMap((trip) =>
      stationIds.flatMap((fromId, fromIndex) =>
        stationIds.slice(fromIndex + 1).map((toId) => ({
          tripId: trip.id,
          lineId,
          directionId,
          fromId,
          toId,
          departure: trip.departures[fromIndex],
          arrival: trip.arrivals[stationIds.indexOf(toId)],
        })),
      ),
    ),
  );
}

/** Lists every way from `fromId` with one to three rides, without any pruning. */
function searchExhaustively(data, fromId) {
  const rides = listAllRides(data);
  const journeys = [];
  const extend = (ride, departure, transferCount) => {
    for (const { stationId, seconds } of listWalks(data, ride.toId)) {
      journeys.push({ toId: stationId, departure, arrival: ride.arrival + seconds, transferCount });
    }
    if (transferCount === 2) return;
    for (const next of rides) {
      if (next.departure < ride.arrival) continue;
      if (ride.arrival + getTransferSeconds(data, ride, next) <= next.departure) {
        extend(next, departure, transferCount + 1);
      }
    }
  };
  for (const { stationId, seconds } of listWalks(data, fromId)) {
    for (const ride of rides) {
      if (ride.fromId === stationId) extend(ride, ride.departure - seconds, 0);
    }
  }
  return journeys;
}

function rankJourneys(a, b) {
  return a.arrival - b.arrival || a.transferCount - b.transferCount || b.departure - a.departure;
}

function rankByLatestDeparture(a, b) {
  return b.departure - a.departure || rankJourneys(a, b);
}

function summarize(journey) {
  return journey && [journey.departure, journey.arrival, journey.transferCount];
}

describe.each(SEEDS)('random network %i', (seed) => {
  const data = createNetwork(seed);
  const pairs = STATION_IDS.flatMap((fromId) => {
    const journeys = searchExhaustively(data, fromId);
    return STATION_IDS.filter((toId) => toId !== fromId).map((toId) => ({
      route: { fromId, toId },
      journeys: journeys.filter((journey) => journey.toId === toId),
      walks: listWalks(data, fromId).filter((walk) => walk.stationId === toId),
    }));
  });
  const times = [0, 35, 70, 95].map((minutes) => START + minutes * 60);

  it('ranks as exhaustive search does', () => {
    for (const { route, journeys, walks } of pairs) {
      for (const time of times) {
        const [expected] = [
          ...journeys.filter((journey) => journey.departure >= time),
          ...walks.map(({ seconds }) => ({
            departure: time,
            arrival: time + seconds,
            transferCount: 0,
          })),
        ].sort(rankJourneys);
        const actual = findBestItinerary(data, { ...route, departAt: toInstant(DATE, time) });
        // After midnight a walk alone belongs to the new day.
        const offset = actual && actual.serviceDate !== DATE ? 86_400 : 0;

        expect(
          actual && [actual.departure + offset, actual.arrival + offset, actual.transferCount],
        ).toEqual(summarize(expected));
      }
    }
  });

  it('leaves as late as exhaustive search does for a deadline', () => {
    for (const { route, journeys } of pairs.filter(({ walks }) => walks.length === 0)) {
      for (const time of times) {
        const [expected] = journeys
          .filter((journey) => journey.arrival <= time)
          .sort(rankByLatestDeparture);
        const arriveBy = toInstant(DATE, time);
        const [actual] = findItinerariesArrivingBy(data, { ...route, arriveBy, count: 1 });

        expect(summarize(actual)).toEqual(summarize(expected));
      }
    }
  });

  it('finds the last itinerary that exhaustive search does', () => {
    for (const { route, journeys } of pairs.filter(({ walks }) => walks.length === 0)) {
      const [expected] = [...journeys].sort(rankByLatestDeparture);

      expect(summarize(findLastItinerary(data, { ...route, serviceDate: DATE }))).toEqual(
        summarize(expected),
      );
    }
  });

  it('returns only rides that exist and transfers that can be made', () => {
    const allRides = listAllRides(data);
    for (const { route } of pairs) {
      const itinerary = findBestItinerary(data, { ...route, departAt: toInstant(DATE, START) });
      const rides = (itinerary ? listRides(itinerary) : []).map((ride) => ({
        tripId: ride.tripId,
        lineId: ride.lineId,
        directionId: ride.directionId,
        fromId: getBoardingStop(ride).stationId,
        toId: getExitStop(ride).stationId,
        departure: getBoardingStop(ride).departure,
        arrival: getExitStop(ride).arrival,
      }));

      expect(allRides).toEqual(expect.arrayContaining(rides));
      rides.slice(1).forEach((ride, index) => {
        const readyAt = rides[index].arrival + getTransferSeconds(data, rides[index], ride);
        expect(readyAt).toBeLessThanOrEqual(ride.departure);
      });
    }
  });
});
