import {
  buildNotificationPlan,
  type NotificationState,
} from '@/features/routines/domain/notification-plan';
import { loadBundledData } from '@/features/transit-data/data/bundled-data';

import { parseInstant } from './instants';

/** A Tuesday, before the first train. */
export const PLAN_DATE_TIME = '2027-01-12 05:00';

/** Builds the plan on the bundled data, in English, with only what `state` adds. */
export function buildPlan(
  state: Partial<NotificationState>,
  dateTime = PLAN_DATE_TIME,
): ReturnType<typeof buildNotificationPlan> {
  const data = loadBundledData();
  return buildNotificationPlan(
    { data, language: 'en', routines: [], reminders: [], isSundayNoticeEnabled: false, ...state },
    parseInstant(dateTime),
  );
}
