import { createReminder, createRoutine, EVERY_DAY } from '@tests/support/routines';

import type { ScreenState } from '../screen-state';

const routines = [
  createRoutine({ name: 'Trabalho' }),
  createRoutine({
    id: 'college',
    name: 'Faculdade de Engenharia, campus do Pici',
    fromId: 'sao-joao-do-tauape',
    toId: 'juscelino-kubitschek',
    weekdays: [false, true, false, true, false, true, false],
    departTime: '17:40',
    notifyBeforeMin: 75,
  }),
  createRoutine({ id: 'off', name: '', weekdays: EVERY_DAY, departTime: '21:00', enabled: false }),
];
const routineRecords = Object.fromEntries(
  routines.map((routine) => [`routine/${routine.id}`, routine]),
);
const reminderRecords = Object.fromEntries(
  [createReminder('2027-01-12 07:57'), createReminder('2027-01-14 07:00', 'benfica')].map(
    (reminder) => [`reminder/${reminder.id}`, reminder],
  ),
);

export const states: readonly ScreenState[] = [
  { name: 'routines-empty', href: '/routines' },
  { name: 'routines-list', href: '/routines', records: routineRecords },
  {
    name: 'routines-denied',
    href: '/routines',
    simulation: { notifications: 'blocked' },
    records: { 'routine/work': createRoutine({ name: '', toId: 'removed' }) },
  },
  {
    name: 'routines-inexact',
    href: '/routines',
    simulation: { exactAlarms: 'denied' },
    records: reminderRecords,
  },
  {
    name: 'routines-reminder-dialog',
    href: '/routines',
    records: reminderRecords,
    prepare: (page) => page.getByRole('button', { name: /07:57, Maracanaú/ }).click(),
  },
  { name: 'routines-editor', href: '/routines/edit?id=work', records: routineRecords },
  {
    name: 'routines-editor-preview',
    href: '/routines/edit?id=college',
    records: routineRecords,
    prepare: (page) => page.getByRole('switch').scrollIntoViewIfNeeded(),
  },
  {
    name: 'routines-editor-errors',
    href: '/routines/edit',
    async prepare(page) {
      await page.getByRole('textbox').last().fill('180');
      await page.getByRole('button', { name: /^(Save|Salvar)$/ }).click();
    },
  },
  {
    name: 'routines-due-early-closing',
    href: '/',
    simulation: { notifications: 'denied', now: '2026-12-24T20:50' },
    records: { 'routine/work': createRoutine({ departTime: '21:00' }) },
  },
  {
    name: 'routines-due',
    href: '/',
    simulation: { notifications: 'denied', now: '2027-01-12T06:50' },
    records: routineRecords,
  },
];
