import { parseInstant } from '@tests/support/instants';
import { buildPlan } from '@tests/support/notification-plan';
import { changeTrips, createReminder, shiftTrains } from '@tests/support/routines';

import { loadBundledData } from '@/features/transit-data/data/bundled-data';

const data = loadBundledData();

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
