import type { Language } from '@/core/i18n/messages';
import { DAY_MS, type Instant, MINUTE_MS } from '@/core/time/time';
import type { Station } from '@/features/transit-data/domain/timetable';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import { notificationMessages } from '../messages/notification-messages';
import { type DepartureReminder, listUpcomingReminders } from './departure-reminder';
import { listOccurrences, WEEK_MS } from './occurrences';
import type { PlannedNotification } from './planned-notification';
import { buildReminderNotification } from './reminder-notification';
import type { Routine } from './routine';
import {
  getRoutineNotification,
  MAX_DUE_DURATION_MS,
  type RoutineNotification,
} from './routine-notification';
import { listSundayNotices } from './sunday-notice';

export interface NotificationState {
  readonly data: TransitData;
  readonly language: Language;
  readonly routines: readonly Routine[];
  readonly reminders: readonly DepartureReminder[];
  readonly isSundayNoticeEnabled: boolean;
  /** The station whose first train the Sunday notice gives. */
  readonly riderStation?: Station;
}

/** iOS keeps 64 pending notifications, and travel mode needs 4. */
export const MAX_PLAN_LENGTH = 60;
/** This many one-off reminders are planned even when they lie beyond the last planned routine. */
const RESERVED_REMINDER_COUNT = 20;

function sortByDelivery<Item extends { readonly deliverAt: Instant }>(items: Item[]): Item[] {
  return items.sort((a, b) => a.deliverAt - b.deliverAt);
}

/** Searches the timetable only for the occurrences that can enter the plan. */
function listRoutineNotifications(
  { data, routines, language }: NotificationState,
  now: Instant,
): PlannedNotification[] {
  const enabledRoutines = routines.filter(({ enabled }) => enabled);
  const weeklyCount = enabledRoutines.flatMap(({ weekdays }) => weekdays).filter(Boolean).length;
  if (weeklyCount === 0) return [];
  // Enough weeks to fill the plan, and a day for later departures that notify earlier.
  const endAt = now + Math.ceil(MAX_PLAN_LENGTH / weeklyCount) * WEEK_MS + DAY_MS;

  const occurrences = enabledRoutines.flatMap((routine) =>
    listOccurrences(routine.weekdays, routine.departTime, now - MAX_DUE_DURATION_MS, endAt).map(
      (departAt) => ({
        routine,
        departAt,
        deliverAt: departAt - routine.notifyBeforeMin * MINUTE_MS,
      }),
    ),
  );
  const notifications: PlannedNotification[] = [];
  for (const { routine, departAt } of sortByDelivery(occurrences)) {
    const notification = getRoutineNotification(data, routine, departAt, language);
    if (notification.expiresAt > now) notifications.push(notification);
    if (notifications.length === MAX_PLAN_LENGTH) break;
  }
  return notifications;
}

/** Nothing extends the plan on an offline phone, so its last routine asks to open the app. */
function addRenewalHint(plan: PlannedNotification[], language: Language): PlannedNotification[] {
  const last = plan.filter(({ kind }) => kind === 'routine').at(-1);
  const { renewal } = notificationMessages[language];
  return plan.map((entry) =>
    entry === last ? { ...entry, body: `${entry.body} ${renewal}` } : entry,
  );
}

/** Returns what should be pending at `now`, and what is due, in order of delivery. */
export function buildNotificationPlan(
  state: NotificationState,
  now: Instant,
): PlannedNotification[] {
  const { data, language } = state;
  const reminders = listUpcomingReminders(data, state.reminders, now).map((checked) =>
    buildReminderNotification(data, checked, language),
  );
  const others = sortByDelivery([
    ...reminders.slice(RESERVED_REMINDER_COUNT),
    ...listRoutineNotifications(state, now),
    ...(state.isSundayNoticeEnabled
      ? listSundayNotices(data, state.riderStation, now, language)
      : []),
  ]);
  const plan = [...reminders.slice(0, RESERVED_REMINDER_COUNT), ...others].slice(
    0,
    MAX_PLAN_LENGTH,
  );
  return addRenewalHint(sortByDelivery(plan), language);
}

/** Returns the first notification of `routine` that is still to be delivered, enabled or not. */
export function findNextRoutineNotification(
  data: TransitData,
  routine: Routine,
  now: Instant,
  language: Language,
): RoutineNotification | undefined {
  const startAt = now + routine.notifyBeforeMin * MINUTE_MS + 1;
  const [departAt] = listOccurrences(
    routine.weekdays,
    routine.departTime,
    startAt,
    startAt + WEEK_MS,
  );
  return departAt === undefined
    ? undefined
    : getRoutineNotification(data, routine, departAt, language);
}
