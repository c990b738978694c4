import { getItem, getOrCompute, groupItems, memoizeByObject } from '@/core/collections';
import { formatList, formatWeekday } from '@/core/i18n/format';
import { formatWeekdayDate } from '@/core/i18n/format-day';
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
import {
  type Departure,
  findEarliestResumingDeparture,
} from '@/features/timetable/domain/departures';
import { getLineService } from '@/features/timetable/domain/line-service';
import type { Station } from '@/features/transit-data/domain/timetable';
import { getStation, type TransitData } from '@/features/transit-data/domain/transit-data';

import { notificationMessages } from '../messages/notification-messages';
import { WEEK_DAY_COUNT } from './occurrences';
import type { PlannedNotification } from './planned-notification';

export const SUNDAY_NOTICE_TIME = '18:00';
/** The notices stop after this many weeks in which the app has not run. */
const PLANNED_WEEK_COUNT = 4;

/** A region's first departure is at a station where some trip starts. */
const listOriginIdsByRegion = memoizeByObject((data: TransitData) => {
  const originIds = new Set(
    data.timetable.patterns.map(({ stationIds }) => getItem(stationIds, 0)),
  );
  return [...groupItems(originIds, (stationId) => getStation(data, stationId).region).values()];
});

const getFirstTrainCache = memoizeByObject((_data: TransitData) => new Map<string, Departure[]>());

/** Returns the first train of `station`, or of each region that resumes first, earliest first. */
function listFirstTrains(
  data: TransitData,
  station: Station | undefined,
  sunday: LocalDate,
): Departure[] {
  return getOrCompute(getFirstTrainCache(data), `${sunday} ${station?.id ?? ''}`, () => {
    const departures = (station === undefined ? listOriginIdsByRegion(data) : [[station.id]])
      .flatMap((stationIds) => findEarliestResumingDeparture(data, stationIds, sunday) ?? [])
      .sort((a, b) => a.at - b.at);
    return departures.filter(({ serviceDate }) => serviceDate === departures[0]?.serviceDate);
  });
}

function buildSundayNotice(
  data: TransitData,
  station: Station | undefined,
  sunday: LocalDate,
  language: Language,
): PlannedNotification | undefined {
  const isClosed = data.timetable.lines
    .filter((line) => station === undefined || line.region === station.region)
    .every((line) => getLineService(data, line.id, sunday).status === 'closed');
  const trains = isClosed ? listFirstTrains(data, station, sunday) : [];
  const resumeDate = trains[0]?.serviceDate;
  if (resumeDate === undefined) return undefined;

  const messages = notificationMessages[language];
  const isThisWeek = countDaysBetween(sunday, resumeDate) < WEEK_DAY_COUNT;
  const times = trains.map(
    ({ seconds, stationId }) =>
      `${formatClockTime(seconds)} (${station?.name ?? getStation(data, stationId).region})`,
  );
  const resumes = messages.resumes(
    (isThisWeek ? formatWeekday : formatWeekdayDate)(resumeDate, language),
    formatList(times, language),
  );
  const isEstimate = trains.some((train) => train.isEstimate);
  return {
    id: `sunday/${sunday}`,
    kind: 'sunday',
    title: messages.sundayTitle,
    body: isEstimate ? `${resumes} ${messages.resumesUnconfirmed}` : resumes,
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
