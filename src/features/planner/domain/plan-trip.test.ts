import { parseInstant } from '@tests/support/instants';
import { formatTimes, getItinerary } from '@tests/support/itineraries';

import { formatServiceTime } from '@/core/time/time';
import { getDepartureInstant } from '@/features/routing/domain/itinerary';
import { splitItinerary } from '@/features/routing/domain/two-part-trip';
import { loadBundledData } from '@/features/transit-data/data/bundled-data';

import { findLastWayBack, planTrip } from './plan-trip';

const data = loadBundledData();

function plan(fromId, toId, dateTime, type = 'depart', finalWalk = undefined) {
  return planTrip(data, { fromId, toId, time: { type, at: parseInstant(dateTime) }, finalWalk });
}

test.each([
  ['same_station', 'benfica', 'benfica'],
  ['different_regions', 'benfica', 'crato'],
  ['found', 'benfica', 'papicu'],
  ['two_parts', 'caucaia', 'aeroporto'],
])('the status is %s from %s to %s', (status, fromId, toId) => {
  expect(plan(fromId, toId, '2027-01-12 07:00').status).toBe(status);
});

test('Caucaia to Aeroporto splits at Parangaba and arrives at 09:10', () => {
  const [itinerary] = plan('caucaia', 'aeroporto', '2027-01-12 07:00').itineraries;
  const [first, second] = splitItinerary(data, itinerary);
  expect([first.toId, second.fromId]).toEqual(['parangaba', 'parangaba']);
  expect(formatServiceTime(second.arrival)).toBe('09:10');
});

test('the parts of every three-transfer trip connect and keep its times', () => {
  const westIds = data.linesById.get('oeste').stationIds.filter((id) => id !== 'moura-brasil');
  const pairs = westIds.flatMap((id) => [
    [id, 'aeroporto'],
    ['aeroporto', id],
  ]);
  for (const [fromId, toId] of pairs) {
    for (const itinerary of plan(fromId, toId, '2027-01-12 07:00').itineraries) {
      const [first, second] = splitItinerary(data, itinerary);
      expect([first.departure, second.arrival]).toEqual([itinerary.departure, itinerary.arrival]);
      expect(second.departure - first.arrival).toBeGreaterThanOrEqual(120);
    }
  }
});

test('a deadline at a place leaves time for the walk', () => {
  const { itineraries } = plan('maracanau', 'papicu', '2027-01-12 10:20', 'arrive', {
    minutes: 19,
  });
  expect(formatTimes(itineraries[0])).toBe('08:41–09:35');
});

describe('a deadline from Benfica to Papicu', () => {
  function planArrival(deadline, now) {
    const time = { type: 'arrive', at: parseInstant(deadline) };
    return planTrip(data, { fromId: 'benfica', toId: 'papicu', time, now: parseInstant(now) });
  }

  it('lists only the trains that have not left', () => {
    const { itineraries } = planArrival('2027-01-12 09:00', '2027-01-12 08:00');
    expect(itineraries.map(formatTimes)).toEqual(['08:11–08:55']);
  });

  it.each([
    ['every train in time has left', '2027-01-12 09:00', '2027-01-12 08:30', '2027-01-12 08:47'],
    ['even the first train has left', '2027-01-12 06:10', '2027-01-12 06:05', '2027-01-12 06:23'],
    ['the day is over', '2027-01-13 00:30', '2027-01-12 23:50', '2027-01-13 05:47'],
  ])('offers the next trip when %s', (_, deadline, now, expectedDeparture) => {
    const { reason, next } = planArrival(deadline, now);
    expect(reason.type).toBe('too_late');
    expect(getDepartureInstant(next)).toBe(parseInstant(expectedDeparture));
  });
});

describe('an empty result', () => {
  it.each([
    ['no_service', 'maracanau', 'papicu', '2027-01-17 10:00', '2027-01-18'],
    ['no_service', 'junco', 'sumare', '2027-01-16 10:00', '2027-01-18'],
    ['line_closed', 'aeroporto', 'benfica', '2027-01-16 10:00', '2027-01-18'],
    ['after_last', 'papicu', 'maracanau', '2027-01-12 22:40', '2027-01-13'],
    ['after_last', 'caucaia', 'aeroporto', '2027-01-15 22:00', '2027-01-18'],
    ['unpublished', 'maracanau', 'papicu', '2026-11-08 10:00', '2026-11-09'],
    ['expired', 'maracanau', 'papicu', '2028-01-04 10:00', undefined],
  ])('is %s from %s to %s at %s, and offers %s', (type, fromId, toId, dateTime, nextDate) => {
    const { reason, next } = plan(fromId, toId, dateTime);
    expect([reason.type, next?.serviceDate]).toEqual([type, nextDate]);
  });

  it('offers the first trip of the day when the deadline is too early', () => {
    const { reason, next } = plan('maracanau', 'papicu', '2027-01-12 05:00', 'arrive');
    expect([reason.type, next.serviceDate]).toEqual(['before_first', '2027-01-12']);
  });

  it('names the closed line and the nearest station with trains', () => {
    expect(plan('aeroporto', 'benfica', '2027-01-16 10:00').reason).toMatchObject({
      lineIds: ['aeroporto'],
      substitute: { end: 'from', station: { id: 'expedicionarios' } },
    });
  });
});

test('the last way back from the airport to Caucaia exceeds the transfer limit', () => {
  const [itinerary] = plan('caucaia', 'aeroporto', '2027-01-12 07:00').itineraries;
  expect(findLastWayBack(data, itinerary)).toMatchObject({ fromId: 'aeroporto', transferCount: 3 });
});

test('the last way back on the exam Sunday uses the special timetable', () => {
  const itinerary = getItinerary('maracanau', 'benfica', '2026-11-15 11:00');
  expect(findLastWayBack(data, itinerary).serviceDate).toBe('2026-11-15');
});
