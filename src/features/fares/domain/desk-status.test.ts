import { parseInstant } from '@tests/support/instants';

import { parseClockTime } from '@/core/time/time';
import { loadBundledData } from '@/features/transit-data/data/bundled-data';

import { getDeskStatus } from './desk-status';

const data = loadBundledData();

function getStatus(cardId: string, stationId: string, dateTime: string) {
  const card = data.rules.cards.find(({ id }) => id === cardId)!;
  const desk = card.desks.find((candidate) => candidate.stationId === stationId)!;
  return getDeskStatus(data, desk, parseInstant(dateTime));
}

test.each([
  ['parangaba', '2027-01-12 12:30', { status: 'open', until: parseClockTime('13:00') }],
  ['benfica', '2027-01-12 12:30', { status: 'closed', opensAt: parseClockTime('13:00') }],
  ['benfica', '2027-01-12 17:00', { status: 'closed' }],
  ['benfica', '2027-01-16 10:00', { status: 'closed' }],
])('the desk at %s on %s is %j', (stationId, dateTime, expected) => {
  expect(getStatus('student', stationId, dateTime)).toEqual(expected);
});

test('a desk is not called open on a holiday', () => {
  expect(getStatus('student', 'benfica', '2027-04-21 10:00').status).toBe('unconfirmed');
});

test('a holiday of another region does not apply', () => {
  expect(getStatus('student', 'jose-euclides', '2027-04-13 10:00').status).toBe('open');
});

test('a desk is not called open while its line is closed', () => {
  expect(getStatus('student', 'jose-euclides', '2027-01-16 10:00').status).toBe('unconfirmed');
});

test('a desk without published hours is not called closed', () => {
  expect(getStatus('multiplo', 'benfica', '2027-01-12 10:00').status).toBe('unpublished');
});
