import { parseInstant } from '@tests/support/instants';
import { buildPlan, PLAN_DATE_TIME } from '@tests/support/notification-plan';
import { createRoutine, EVERY_DAY } from '@tests/support/routines';
import { addOperation, loadDataWithLateSaturdayTrain } from '@tests/support/transit-data';

import { getItineraryHref, getRoutineEditorHref } from '@/core/navigation/routes';
import { loadBundledData } from '@/features/transit-data/data/bundled-data';

import type { Routine } from './routine';

const data = loadBundledData();

function getFirstNotification(
  fields: Partial<Routine>,
  dateTime = PLAN_DATE_TIME,
  planData = data,
) {
  const routines = [createRoutine({ weekdays: EVERY_DAY, ...fields })];
  return buildPlan({ data: planData, routines }, dateTime)[0];
}

describe("a routine's notification", () => {
  test('is delivered at its time minus the offset', () => {
    expect(getFirstNotification({})?.deliverAt).toBe(parseInstant('2027-01-12 06:45'));
  });

  test("gives that day's trains as clock times", () => {
    expect(getFirstNotification({})).toMatchObject({
      title: 'Train at 07:03 · Work',
      body: 'Maracanaú 07:03 → José de Alencar 07:37.\nLinha Sul, towards Chico da Silva.\nThen 07:21 and 07:39.',
    });
  });

  test('opens the itinerary', () => {
    const departAt = parseInstant('2027-01-12 07:00');
    const href = getItineraryHref({ fromId: 'maracanau', toId: 'jose-de-alencar', departAt });
    expect(getFirstNotification({})?.target).toEqual({ type: 'route', href });
  });

  test('is in the language of the app', () => {
    const [notification] = buildPlan({ routines: [createRoutine({ name: ' ' })], language: 'pt' });
    expect(notification?.title).toBe('Trem às 07:03');
  });

  test('falls on the evening before when the offset crosses midnight', () => {
    const weekdays = [false, false, false, true, false, false, false];
    expect(
      getFirstNotification({ weekdays, departTime: '00:30', notifyBeforeMin: 60 }),
    ).toMatchObject({
      id: 'routine/work/2027-01-13',
      deliverAt: parseInstant('2027-01-12 23:30'),
    });
  });

  test("gives Saturday's train past midnight for an early Sunday time", () => {
    const fields = { fromId: 'parangaba', toId: 'benfica', departTime: '00:10' };
    const lateData = loadDataWithLateSaturdayTrain('24:19');
    expect(getFirstNotification(fields, '2027-01-16 22:00', lateData)?.title).toBe(
      'Train at 00:19 · Work',
    );
  });

  test('says so at the same time on a closed day', () => {
    expect(getFirstNotification({}, '2027-01-17 05:00')).toMatchObject({
      title: 'No trains · Work',
      body: 'No trains for Maracanaú → José de Alencar on Sunday 17/01.',
      deliverAt: parseInstant('2027-01-17 06:45'),
    });
  });

  test('names the operation that closes the line', () => {
    const closedData = addOperation(data, { date: '2027-01-12' });
    expect(getFirstNotification({}, PLAN_DATE_TIME, closedData)?.body).toContain('Test operation');
  });

  test('reports no trains when a line in the middle of the trip is closed', () => {
    const closedData = addOperation(data, { date: '2027-01-12', lineIds: ['nordeste'] });
    expect(getFirstNotification({ toId: 'aeroporto' }, PLAN_DATE_TIME, closedData)?.title).toBe(
      'No trains · Work',
    );
  });

  test('labels the usual times as estimates on an unannounced holiday', () => {
    expect(getFirstNotification({}, '2027-02-09 05:00')).toMatchObject({
      title: 'Train at 07:03 (estimate) · Work',
      body: expect.stringContaining('The timetable for Tuesday 09/02 is not published.'),
    });
  });

  test.each(['21:00', '23:50'])(
    'at %s starts with the early closing of Christmas Eve',
    (departTime) => {
      expect(getFirstNotification({ departTime }, '2026-12-24 05:00')?.body).toMatch(
        /^Lines close early on Christmas Eve\.\n/,
      );
    },
  );

  test('gives no time on a Sunday whose special timetable is not published', () => {
    expect(getFirstNotification({}, '2026-11-08 05:00')?.title).toBe(
      'Timetable not published · Work',
    );
  });

  test('tells an expired timetable from a day without service', () => {
    expect(getFirstNotification({}, '2028-01-04 05:00')?.title).toBe('Timetable expired · Work');
  });

  test('gives the last train when its time is after it', () => {
    const notification = getFirstNotification({
      fromId: 'papicu',
      toId: 'benfica',
      departTime: '23:30',
    });
    expect(notification?.body).toBe(
      'The last train for Papicu → Benfica on Tuesday 12/01 is at 23:02.',
    );
  });

  test('gives a trip with three transfers', () => {
    expect(getFirstNotification({ fromId: 'caucaia', toId: 'aeroporto' })?.body).toContain(
      '3 transfers',
    );
  });

  test('names no train for a trip that is only a walk', () => {
    expect(getFirstNotification({ fromId: 'chico-da-silva', toId: 'moura-brasil' })?.title).toBe(
      'Go on foot · Work',
    );
  });

  test('opens the editor when a station has left the data', () => {
    expect(getFirstNotification({ toId: 'demolished' })).toMatchObject({
      title: 'Choose the station again · Work',
      target: { href: getRoutineEditorHref({ id: 'work' }) },
    });
  });

  test('stays in the plan until its train has left', () => {
    const ids = ['07:03', '07:04'].map(
      (time) => getFirstNotification({}, `2027-01-12 ${time}`)?.id,
    );
    expect(ids).toEqual(['routine/work/2027-01-12', 'routine/work/2027-01-13']);
  });
});
