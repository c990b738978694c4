import { parseInstant } from '@tests/support/instants';
import { formatTimes, getItinerary } from '@tests/support/itineraries';
import { loadDataWithLateSaturdayTrain } from '@tests/support/transit-data';

import { formatServiceTime } from '@/core/time/time';
import { loadBundledData } from '@/features/transit-data/data/bundled-data';

import {
  findBestItinerary,
  findItineraries,
  findItinerariesArrivingBy,
  findLastItinerary,
} from './find-itineraries';

const data = loadBundledData();
const TO_PAPICU = { fromId: 'maracanau', toId: 'papicu' };

describe('findBestItinerary', () => {
  it('suggests the latest train that still makes the connection', () => {
    expect(formatTimes(getItinerary('benfica', 'papicu', '2027-01-12 07:30'))).toBe('08:11–08:55');
  });

  it('makes the same-minute transfer in Sobral', () => {
    const itinerary = getItinerary('cohab-iii', 'boulevard-do-arco', '2027-01-12 07:00');
    expect(formatServiceTime(itinerary.arrival)).toBe('07:19');
  });

  it.each([
    ['starts with', 'chico-da-silva', 'caucaia', ['walk', 'ride']],
    ['ends with', 'benfica', 'moura-brasil', ['ride', 'walk']],
    ['is only', 'chico-da-silva', 'moura-brasil', ['walk']],
  ])('counts no transfer when the trip %s the walk', (_name, fromId, toId, legTypes) => {
    const itinerary = getItinerary(fromId, toId, '2027-01-12 07:00');
    expect(itinerary.legs.map((leg) => leg.type)).toEqual(legTypes);
    expect(itinerary.transferCount).toBe(0);
  });

  it('does not offer a train that left a moment ago', () => {
    const itinerary = getItinerary('maracanau', 'benfica', '2027-01-12 07:03:00.500');
    expect(formatServiceTime(itinerary.departure)).toBe('07:21');
  });

  it('keeps the service date of a train that leaves after midnight', () => {
    const lateData = loadDataWithLateSaturdayTrain('24:19');
    const itinerary = getItinerary('parangaba', 'benfica', '2027-01-17 00:10', lateData);
    expect([itinerary.serviceDate, formatTimes(itinerary)]).toEqual(['2027-01-16', '24:19–24:29']);
  });

  it('marks the regular times of an unannounced holiday as estimates', () => {
    expect(getItinerary('maracanau', 'papicu', '2027-04-21 08:00').isEstimate).toBe(true);
  });

  it.each([
    ['after the last train', 'maracanau', 'papicu', '2027-01-12 23:30'],
    ['on a Sunday', 'maracanau', 'papicu', '2027-01-17 08:00'],
    ['on a closed line', 'junco', 'sumare', '2027-01-16 08:00'],
    ['beyond two transfers', 'caucaia', 'aeroporto', '2027-01-12 07:00'],
    ['to the same station', 'benfica', 'benfica', '2027-01-12 07:00'],
    ['for an unknown station', 'removed', 'benfica', '2027-01-12 07:00'],
  ])('finds nothing %s', (_name, fromId, toId, dateTime) => {
    const departAt = parseInstant(dateTime);
    expect(findBestItinerary(data, { fromId, toId, departAt })).toBeUndefined();
  });
});

describe('findItineraries', () => {
  it('lists successive connections', () => {
    const departAt = parseInstant('2027-01-12 08:30');
    expect(findItineraries(data, { ...TO_PAPICU, departAt, count: 3 }).map(formatTimes)).toEqual([
      '08:41–09:35',
      '09:03–10:15',
      '09:47–10:55',
    ]);
  });

  it('lists a walk once', () => {
    const query = { fromId: 'chico-da-silva', toId: 'moura-brasil', count: 3 };
    const departAt = parseInstant('2027-01-17 00:05');
    expect(
      findItineraries(loadDataWithLateSaturdayTrain('24:19'), { ...query, departAt }),
    ).toHaveLength(1);
  });
});

describe('findItinerariesArrivingBy', () => {
  it('lists the latest departure first, and accepts an arrival at the deadline', () => {
    const arriveBy = parseInstant('2027-01-12 10:15');
    expect(
      findItinerariesArrivingBy(data, { ...TO_PAPICU, arriveBy, count: 2 }).map(formatTimes),
    ).toEqual(['09:03–10:15', '08:41–09:35']);
  });

  it.each([
    ['00:30', ['2027-01-12']],
    ['05:00', []],
  ])('for a deadline at %s searches the service dates %j', (time, serviceDates) => {
    const arriveBy = parseInstant(`2027-01-13 ${time}`);
    const itineraries = findItinerariesArrivingBy(data, { ...TO_PAPICU, arriveBy, count: 1 });
    expect(itineraries.map((itinerary) => itinerary.serviceDate)).toEqual(serviceDates);
  });
});

describe('findLastItinerary', () => {
  it.each([
    ['parangaba', '23:02'],
    ['maracanau', '22:22'],
    ['caucaia', '18:47'],
  ])('leaves Papicu for %s at %s', (toId, time) => {
    const last = findLastItinerary(data, { fromId: 'papicu', toId, serviceDate: '2027-01-12' });
    expect(formatServiceTime(last.departure)).toBe(time);
  });

  it('has no last departure for a walk', () => {
    const query = { fromId: 'chico-da-silva', toId: 'moura-brasil', serviceDate: '2027-01-12' };
    expect(findLastItinerary(data, query)).toBeUndefined();
  });
});
