import { parseInstant } from '@tests/support/instants';
import { changeTrips, createReminder, createRoutine, shiftTrains } from '@tests/support/routines';
import { addOperation } from '@tests/support/transit-data';

import { MONDAY_TO_FRIDAY } from '@/core/validation/weekly-trip';
import { loadBundledData } from '@/features/transit-data/data/bundled-data';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import { buildChangeAlerts } from './train-change-alerts';
import { findTrainChanges, type SavedTrips } from './train-changes';

const previousData = loadBundledData();
const routines = [createRoutine()];
const commute = {
  fromId: 'maracanau',
  toId: 'jose-de-alencar',
  weekdays: MONDAY_TO_FRIDAY,
  windowStart: '07:00',
  windowEnd: '08:00',
};

function listAlertBodies(
  data: TransitData,
  trips: Partial<SavedTrips>,
  dateTime = '2027-01-12 05:00',
) {
  const changes = findTrainChanges(
    { previousData, data, now: parseInstant(dateTime) },
    { routines: [], commutes: [], reminders: [], ...trips },
  );
  return buildChangeAlerts(data, changes).map(({ text }) => text.en.body);
}

function removeTripsBetween(startHour: number, endHour: number) {
  return changeTrips(previousData, ({ trips }) =>
    trips.filter(
      ({ departures: [first = 0] }) => first < startHour * 3600 || first > endHour * 3600,
    ),
  );
}

test("gives the old and new times of a routine's train", () => {
  expect(listAlertBodies(shiftTrains(previousData, 4), { routines })).toEqual([
    'Maracanaú → José de Alencar. Tuesday 12/01: it leaves at 07:07 instead of 07:03 and arrives at 07:41 instead of 07:37. Later trains changed too.',
  ]);
});

test("follows a train that moved to before the routine's time", () => {
  expect(listAlertBodies(shiftTrains(previousData, -5), { routines })).toEqual([
    expect.stringContaining('leaves at 06:58 instead of 07:03'),
  ]);
});

test('reports a later arrival with the same departure', () => {
  const slowerData = changeTrips(previousData, ({ trips }) =>
    trips.map((trip) => ({ ...trip, arrivals: trip.arrivals.map((time) => time + 60) })),
  );
  expect(listAlertBodies(slowerData, { routines })).toEqual([
    expect.stringContaining('still leaves at 07:03 and arrives at 07:38 instead of 07:37'),
  ]);
});

test('reports a train that was removed', () => {
  expect(listAlertBodies(removeTripsBetween(6, 8), { routines })).toEqual([
    expect.stringContaining('there is no 07:03 train'),
  ]);
});

test('starts from the next day once the train has left', () => {
  expect(listAlertBodies(shiftTrains(previousData, 4), { routines }, '2027-01-12 07:30')).toEqual([
    expect.stringContaining('Wednesday 13/01'),
  ]);
});

test("reports a change to any train of a commute's window", () => {
  expect(listAlertBodies(removeTripsBetween(7.4, 7.7), { commutes: [commute] })).toEqual([
    expect.stringContaining('instead of 07:39'),
  ]);
});

test('reports a window that crosses midnight', () => {
  const commutes = [{ ...commute, windowStart: '22:00', windowEnd: '00:30' }];
  expect(listAlertBodies(shiftTrains(previousData, 4), { commutes })).toHaveLength(1);
});

test('sends one alert for a routine and a commute that share a train', () => {
  expect(
    listAlertBodies(shiftTrains(previousData, 4), { routines, commutes: [commute] }),
  ).toHaveLength(1);
});

test("reports the closure of a one-off reminder's day", () => {
  const closedData = addOperation(previousData, { date: '2027-01-12' });
  expect(listAlertBodies(closedData, { reminders: [createReminder('2027-01-12 07:03')] })).toEqual([
    'Maracanaú, towards Chico da Silva. Tuesday 12/01: there is no 07:03 train.',
  ]);
});

test.each([
  ['the times are the same', shiftTrains(previousData, 0), routines],
  ['only other trains changed', removeTripsBetween(12, 14), routines],
  [
    'a day was closed by an announcement',
    addOperation(previousData, { date: '2027-01-12' }),
    routines,
  ],
  ['the routine is disabled', shiftTrains(previousData, 4), [createRoutine({ enabled: false })]],
  [
    'a station has left the data',
    shiftTrains(previousData, 4),
    [createRoutine({ toId: 'demolished' })],
  ],
])('reports nothing when %s', (_description, data, savedRoutines) => {
  expect(listAlertBodies(data, { routines: savedRoutines })).toEqual([]);
});
