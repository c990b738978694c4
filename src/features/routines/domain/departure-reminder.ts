import { type Instant, MINUTE_MS } from '@/core/time/time';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import { findClosestTrain, floorToMinute, MAX_TRAIN_SHIFT_MS, type Train } from './trains';

/** One departure. With `toId`, the whole trip is checked against each new timetable. */
export interface ReminderDeparture {
  readonly fromId: string;
  readonly toId?: string;
  readonly lineId: string;
  readonly terminusId: string;
  readonly departAt: Instant;
}

/** A one-off reminder. `departAt` stays the time that the rider chose, even if the train moves. */
export interface DepartureReminder extends ReminderDeparture {
  readonly id: string;
  readonly notifyBeforeMin: number;
}

export interface CheckedReminder {
  readonly reminder: DepartureReminder;
  /** Undefined when the train has left the timetable. */
  readonly train: Train | undefined;
  /** The train's current time, or the chosen time when there is no train. */
  readonly departAt: Instant;
  readonly deliverAt: Instant;
}

const OFFSET_OPTIONS_MIN = [2, 5, 10, 15, 30, 60];
const MAX_OFFSET_OPTION_COUNT = 5;

export function createDepartureReminder(
  { fromId, toId, lineId, terminusId, departAt }: ReminderDeparture,
  notifyBeforeMin: number,
): DepartureReminder {
  const departure = { fromId, toId, lineId, terminusId, departAt: floorToMinute(departAt) };
  // The id identifies the departure, so a second reminder for it replaces the first.
  const id = [departure.departAt, fromId, lineId, terminusId, toId ?? ''].join('_');
  return { id, ...departure, notifyBeforeMin };
}

/** Returns the offsets in minutes whose notification time is still ahead. */
export function listReminderOffsets(departAt: Instant, now: Instant): number[] {
  return OFFSET_OPTIONS_MIN.filter(
    (minutes) => floorToMinute(departAt) - minutes * MINUTE_MS > now,
  ).slice(-MAX_OFFSET_OPTION_COUNT);
}

export function checkReminder(data: TransitData, reminder: DepartureReminder): CheckedReminder {
  const train = findClosestTrain(data, reminder, reminder.departAt);
  const departAt = train?.departAt ?? reminder.departAt;
  // A later train does not postpone the notification, which may already have been delivered.
  const deliverAt = Math.min(departAt, reminder.departAt) - reminder.notifyBeforeMin * MINUTE_MS;
  return { reminder, train, departAt, deliverAt };
}

/** Returns the reminders whose train has not left, earliest first. */
export function listUpcomingReminders(
  data: TransitData,
  reminders: readonly DepartureReminder[],
  now: Instant,
): CheckedReminder[] {
  return reminders
    .map((reminder) => checkReminder(data, reminder))
    .filter(({ departAt }) => departAt >= floorToMinute(now))
    .sort((a, b) => a.departAt - b.departAt);
}

/** Finds the reminder for `departure`, also when the timetable has moved its train there. */
export function findDepartureReminder(
  reminders: readonly CheckedReminder[],
  departure: ReminderDeparture,
): CheckedReminder | undefined {
  return reminders.find(
    ({ reminder, departAt }) =>
      departAt === floorToMinute(departure.departAt) &&
      reminder.fromId === departure.fromId &&
      reminder.lineId === departure.lineId &&
      reminder.terminusId === departure.terminusId,
  );
}

/** True once no timetable change could put the reminder's train after `now`. */
export function isReminderObsolete(reminder: DepartureReminder, now: Instant): boolean {
  return reminder.departAt + MAX_TRAIN_SHIFT_MS < floorToMinute(now);
}
