import { MORNING_COMMUTE, NIGHT_COMMUTE } from '@tests/support/commutes';
import { parseInstant } from '@tests/support/instants';

import { parseClockTime } from '@/core/time/time';
import { loadBundledData } from '@/features/transit-data/data/bundled-data';

import { getCommuteStatus } from './commute-status';
import { findCommuteWindow } from './commute-window';

const data = loadBundledData();
const DAILY_COMMUTE = { ...MORNING_COMMUTE, weekdays: Array(7).fill(true) };

function getStatus(commute, dateTime, isReversed) {
  const now = parseInstant(dateTime);
  return getCommuteStatus(data, findCommuteWindow([commute], now), now, isReversed);
}

test('inside its window, a commute has the next train and the following one', () => {
  expect(getStatus(MORNING_COMMUTE, '2027-01-12 06:50')).toMatchObject({
    status: 'active',
    next: { departure: parseClockTime('07:03'), arrival: parseClockTime('07:37') },
    following: { departure: parseClockTime('07:21') },
    lastDepartureAt: undefined,
  });
});

test('a reversed commute goes from the destination to the origin', () => {
  const { next } = getStatus(MORNING_COMMUTE, '2027-01-12 06:50', true);

  expect(next).toMatchObject({ fromId: 'jose-de-alencar', toId: 'maracanau' });
});

test("outside its window, a commute has the next window's first train", () => {
  const { status, next } = getStatus(
    { ...MORNING_COMMUTE, windowStart: '06:50' },
    '2027-01-12 12:00',
  );

  expect(status).toBe('upcoming');
  expect(next).toMatchObject({ serviceDate: '2027-01-13', departure: parseClockTime('07:03') });
});

test.each([
  ['2027-01-12 21:00', undefined],
  ['2027-01-12 21:22', parseInstant('2027-01-12 22:22')],
])('the last train that makes the transfer is announced an hour ahead (%s)', (now, expected) => {
  expect(getStatus(NIGHT_COMMUTE, now).lastDepartureAt).toBe(expected);
});

test('after the last train, a commute says when it left and when trains resume', () => {
  const { reason, resuming } = getStatus(NIGHT_COMMUTE, '2027-01-12 22:30');

  expect(reason).toMatchObject({
    type: 'after_last',
    last: { serviceDate: '2027-01-12', departure: parseClockTime('22:22') },
  });
  expect(resuming).toMatchObject({ serviceDate: '2027-01-13', departure: parseClockTime('05:37') });
});

test("after midnight, an overnight window does not offer the morning's first train as its own", () => {
  expect(getStatus(NIGHT_COMMUTE, '2027-01-13 00:10')).toMatchObject({
    reason: {
      type: 'after_last',
      last: { serviceDate: '2027-01-12', departure: parseClockTime('22:22') },
    },
    resuming: { serviceDate: '2027-01-13', departure: parseClockTime('05:37') },
  });
});

test("on a Sunday, a commute resumes with Monday's first train", () => {
  expect(getStatus(DAILY_COMMUTE, '2027-01-17 07:00')).toMatchObject({
    reason: { type: 'closed' },
    resuming: { serviceDate: '2027-01-18', departure: parseClockTime('05:33') },
  });
});

test('past the end of the timetable, the reason is its expiry', () => {
  expect(getStatus(MORNING_COMMUTE, '2028-01-04 07:00').reason).toEqual({ type: 'expired' });
});

test('on a holiday without an announcement, the train is an estimate', () => {
  expect(getStatus(MORNING_COMMUTE, '2027-04-21 07:00').next.isEstimate).toBe(true);
});

test('a commute that needs three transfers still has a train', () => {
  const commute = { ...MORNING_COMMUTE, fromId: 'caucaia', toId: 'aeroporto' };

  expect(getStatus(commute, '2027-01-12 07:00').next.arrival).toBe(parseClockTime('09:10'));
});

test('a commute between two linked stations is a walk', () => {
  const commute = { ...MORNING_COMMUTE, fromId: 'moura-brasil', toId: 'chico-da-silva' };

  expect(getStatus(commute, '2027-01-12 07:00')).toMatchObject({ status: 'walk', minutes: 5 });
});

test('a station that has left the data is reported', () => {
  const commute = { ...MORNING_COMMUTE, toId: 'removed' };

  expect(getStatus(commute, '2027-01-12 07:00')).toEqual({ status: 'station_removed' });
});
