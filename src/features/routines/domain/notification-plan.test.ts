import { parseInstant } from '@tests/support/instants';
import {
  changeTrips,
  createReminder,
  createRoutine,
  EVERY_DAY,
  shiftTrains,
} from '@tests/support/routines';
import { addOperation, loadDataWithLateSaturdayTrain } from '@tests/support/transit-data';

import { getItineraryHref, getRoutineEditorHref } from '@/core/navigation/routes';
import { loadBundledData } from '@/features/transit-data/data/bundled-data';

import {
  buildNotificationPlan,
  findNextRoutineNotification,
  type NotificationState,
} from './notification-plan';
import type { Routine } from './routine';

const data = loadBundledData();
const TUESDAY = '2027-01-12 05:00';

function buildPlan(state: Partial<NotificationState>, dateTime = TUESDAY) {
  return buildNotificationPlan(
    { data, language: 'en', routines: [], reminders: [], isSundayNoticeEnabled: false, ...state },
    parseInstant(dateTime),
  );
}

function getFirstNotification(fields: Partial<Routine>, dateTime = TUESDAY, planData = data) {
  const routines = [createRoutine({ weekdays: EVERY_DAY, ...fields })];
  return buildPlan({ data: planData, routines }, dateTime)[0];
}

function createBusyRoutines() {
  return Array.from({ length: 20 }, (_, index) =>
    createRoutine({ id: `${index}`, departTime: `07:${10 + index}` }),
  );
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
    expect(getFirstNotification({}, TUESDAY, closedData)?.body).toContain('Test operation');
  });

  test('reports no trains when a line in the middle of the trip is closed', () => {
    const closedData = addOperation(data, { date: '2027-01-12', lineIds: ['nordeste'] });
    expect(getFirstNotification({ toId: 'aeroporto' }, TUESDAY, closedData)?.title).toBe(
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

describe('the plan', () => {
  test("has only a routine's weekdays", () => {
    const ids = buildPlan({ routines: [createRoutine()] }, '2027-01-15 05:00').map(({ id }) => id);
    expect(ids.slice(0, 2)).toEqual(['routine/work/2027-01-15', 'routine/work/2027-01-18']);
  });

  test.each([
    ['is disabled', { enabled: false }],
    ['has no weekday', { weekdays: EVERY_DAY.map(() => false) }],
  ])('leaves out a routine that %s', (_description, fields) => {
    expect(buildPlan({ routines: [createRoutine(fields)] })).toEqual([]);
  });

  test('reaches 12 weeks ahead for one weekday routine', () => {
    expect(buildPlan({ routines: [createRoutine()] }).at(-1)?.id).toBe('routine/work/2027-04-05');
  });

  test('keeps the earliest 60 notifications of 20 routines', () => {
    const plan = buildPlan({ routines: createBusyRoutines(), isSundayNoticeEnabled: true });
    expect([plan.length, plan.at(-1)?.id]).toEqual([60, 'routine/19/2027-01-14']);
  });

  test('keeps a one-off reminder that lies beyond the last planned routine', () => {
    const plan = buildPlan({
      routines: createBusyRoutines(),
      reminders: [createReminder('2027-01-22 07:03')],
    });
    expect([plan.length, plan.at(-1)?.kind]).toEqual([60, 'reminder']);
  });

  test('asks to open the app in its last routine notification only', () => {
    const plan = buildPlan({ routines: [createRoutine()] });
    expect(plan.filter(({ body }) => body.includes('Open the app'))).toEqual([plan.at(-1)]);
  });
});

describe('the Sunday notice', () => {
  const sundayState = {
    isSundayNoticeEnabled: true,
    riderStation: data.stationsById.get('maracanau'),
  };

  test("gives Monday's first train at the rider's station at 18:00", () => {
    expect(buildPlan(sundayState)[0]).toMatchObject({
      title: 'No service today',
      body: 'Resumes Monday 05:33 (Maracanaú).',
      deliverAt: parseInstant('2027-01-17 18:00'),
    });
  });

  test("gives each region's first train when the rider has no station", () => {
    expect(buildPlan({ isSundayNoticeEnabled: true })[0]?.body).toBe(
      'Resumes Monday 05:27 (Sobral), 05:30 (Fortaleza) and 06:00 (Cariri).',
    );
  });

  test('names the real next day when Monday is closed', () => {
    const closedData = addOperation(data, { date: '2027-01-18' });
    expect(buildPlan({ ...sundayState, data: closedData })[0]?.body).toBe(
      'Resumes Tuesday 05:33 (Maracanaú).',
    );
  });

  test('calls the time an estimate when Monday is an unannounced holiday', () => {
    expect(buildPlan(sundayState, '2027-11-14 10:00')[0]?.body).toContain('estimate');
  });

  test.each([
    ['with a timetable', '2026-11-15'],
    ['without a timetable', '2026-11-08'],
  ])('is suppressed by Sunday service %s', (_description, date) => {
    expect(buildPlan(sundayState, `${date} 10:00`).map(({ id }) => id)).not.toContain(
      `sunday/${date}`,
    );
  });

  test('is not suppressed by service in another region', () => {
    const effect = { type: 'unconfirmed' } as const;
    const caririData = addOperation(data, { date: '2027-01-17', lineIds: ['cariri'], effect });
    expect(buildPlan({ ...sundayState, data: caririData })[0]?.id).toBe('sunday/2027-01-17');
  });

  test('is not sent past the end of the timetable', () => {
    expect(buildPlan(sundayState, '2028-01-03 10:00')).toEqual([]);
  });
});

describe('a one-off reminder', () => {
  const reminders = [createReminder('2027-01-12 07:03')];

  test('names its train and opens the station', () => {
    expect(buildPlan({ reminders })).toMatchObject([
      {
        title: 'Train at 07:03',
        body: 'Maracanaú, towards Chico da Silva.',
        deliverAt: parseInstant('2027-01-12 06:53'),
        target: { href: '/station/maracanau' },
      },
    ]);
  });

  test('gives the arrival when it has a destination', () => {
    const [notification] = buildPlan({
      reminders: [createReminder('2027-01-12 07:03', 'jose-de-alencar')],
    });
    expect(notification?.body).toBe('Maracanaú → José de Alencar. Arrives at 07:37.');
  });

  test.each([undefined, 'benfica'])(
    'starts with the early closing of Christmas Eve (toId: %s)',
    (toId) => {
      const [notification] = buildPlan(
        { reminders: [createReminder('2026-12-24 21:00', toId)] },
        '2026-12-24 05:00',
      );
      expect(notification?.body).toMatch(/^Lines close early on Christmas Eve\.\n/);
    },
  );

  test('moves earlier with its train', () => {
    expect(buildPlan({ reminders, data: shiftTrains(data, -4) })).toMatchObject([
      { title: 'Train at 06:59', deliverAt: parseInstant('2027-01-12 06:49') },
    ]);
  });

  test('keeps its time when the train moves later', () => {
    expect(buildPlan({ reminders, data: shiftTrains(data, 4) })).toMatchObject([
      { title: 'Train at 07:07', deliverAt: parseInstant('2027-01-12 06:53') },
    ]);
  });

  test('says when its train has left the timetable', () => {
    const [notification] = buildPlan({ reminders, data: changeTrips(data, () => []) });
    expect(notification?.title).toBe('The 07:03 train is no longer in the timetable');
  });

  test('does not describe a removed train as departed in Portuguese', () => {
    const [notification] = buildPlan({
      reminders,
      data: changeTrips(data, () => []),
      language: 'pt',
    });
    expect(notification?.title).toBe('Não há mais o trem das 07:03');
  });

  test('leaves the plan after its train', () => {
    expect(buildPlan({ reminders }, '2027-01-12 07:04')).toEqual([]);
  });
});

test("a routine's next notification skips the one that is already due", () => {
  const next = findNextRoutineNotification(
    data,
    createRoutine(),
    parseInstant('2027-01-12 06:45'),
    'en',
  );
  expect(next?.deliverAt).toBe(parseInstant('2027-01-13 06:45'));
});
