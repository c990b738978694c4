import { parseInstant } from '@tests/support/instants';
import { buildPlan } from '@tests/support/notification-plan';
import { createReminder, createRoutine, EVERY_DAY } from '@tests/support/routines';

import { loadBundledData } from '@/features/transit-data/data/bundled-data';

import { findNextRoutineNotification } from './notification-plan';

const data = loadBundledData();

function createBusyRoutines() {
  return Array.from({ length: 20 }, (_, index) =>
    createRoutine({ id: `${index}`, departTime: `07:${10 + index}` }),
  );
}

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

test("a routine's next notification skips the one that is already due", () => {
  const next = findNextRoutineNotification(
    data,
    createRoutine(),
    parseInstant('2027-01-12 06:45'),
    'en',
  );
  expect(next?.deliverAt).toBe(parseInstant('2027-01-13 06:45'));
});
