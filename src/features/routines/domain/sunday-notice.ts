import { getItem, memoizeByObject } from '@/core/collections';
import { formatWeekday } from '@/core/i18n/format';
import type { Language } from '@/core/i18n/messages';
import { ROUTES } from '@/core/navigation/routes';
import {
  addLocalDays,
  countDaysBetween,
  DAY_SECONDS,
  formatClockTime,
  getLocalDate,
  getWeekday,
  type Instant,
  type LocalDate,
  parseClockTime,
  toInstant,
} from '@/core/time/time';
import { findEarliestResumingDeparture } from '@/features/timetable/domain/departures';
import { getLineService } from '@/features/timetable/domain/line-service';
import type { Station } from '@/features/transit-data/domain/timetable';
import { getStation, type TransitData } from '@/features/transit-data/domain/transit-data';

import { notificationMessages } from '../messages/notification-messages';
import { formatDay } from './format';
import type { PlannedNotification } from './planned-notification';

export const SUNDAY_NOTICE_TIME = '18:00';
const WEEK_DAY_COUNT = 7;
/** The notices stop after this many weeks in which the app has not run. */
const PLANNED_WEEK_COUNT = 4;

/** The network's first departure is at one of these stations. */
const listOriginIds = memoizeByObject(({ timetable }: TransitData) => [
  ...new Set(timetable.patterns.map(({ stationIds }) => getItem(stationIds, 0))),
]);

function buildSundayNotice(
  data: TransitData,
  station: Station | undefined,
  sunday: LocalDate,
  language: Language,
): PlannedNotification | undefined {
  const isClosed = data.timetable.lines
    .filter((line) => station === undefined || line.region === station.region)
    .every((line) => getLineService(data, line.id, sunday).status === 'closed');
  if (!isClosed) return undefined;
  const stationIds = station === undefined ? listOriginIds(data) : [station.id];
  const first = findEarliestResumingDeparture(data, stationIds, sunday);
  if (first === undefined) return undefined;

  const messages = notificationMessages[language];
  const isThisWeek = countDaysBetween(sunday, first.serviceDate) < WEEK_DAY_COUNT;
  const resumes = messages.resumes(
    (isThisWeek ? formatWeekday : formatDay)(first.serviceDate, language),
    formatClockTime(first.seconds),
    getStation(data, first.stationId).name,
  );
  return {
    id: `sunday/${sunday}`,
    kind: 'sunday',
    title: messages.sundayTitle,
    body: first.isEstimate ? `${resumes} ${messages.resumesUnconfirmed}` : resumes,
    channel: 'announcements',
    target: { type: 'route', href: ROUTES.home },
    deliverAt: toInstant(sunday, parseClockTime(SUNDAY_NOTICE_TIME)),
    expiresAt: toInstant(sunday, DAY_SECONDS),
  };
}

/**
 * Returns the notices of the coming Sundays, today included, on which no line runs in the region
 * of `station`. Without `station`, they cover the whole network.
 */
export function listSundayNotices(
  data: TransitData,
  station: Station | undefined,
  now: Instant,
  language: Language,
): PlannedNotification[] {
  const today = getLocalDate(now);
  const daysUntilSunday = (WEEK_DAY_COUNT - getWeekday(today)) % WEEK_DAY_COUNT;
  return Array.from({ length: PLANNED_WEEK_COUNT }, (_, weekIndex) =>
    addLocalDays(today, daysUntilSunday + weekIndex * WEEK_DAY_COUNT),
  ).flatMap((sunday) => buildSundayNotice(data, station, sunday, language) ?? []);
}
