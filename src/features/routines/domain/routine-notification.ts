import { getItem, getOrCompute, memoizeByObject } from '@/core/collections';
import { commonMessages } from '@/core/i18n/common-messages';
import { capitalizeText, formatDuration, formatList } from '@/core/i18n/format';
import { formatWeekdayDate } from '@/core/i18n/format-day';
import type { Language } from '@/core/i18n/messages';
import { getItineraryHref, getRoutineEditorHref } from '@/core/navigation/routes';
import {
  formatClockTime,
  getLocalDate,
  HOUR_MS,
  type Instant,
  MINUTE_MS,
  MINUTE_SECONDS,
} from '@/core/time/time';
import {
  getDepartureInstant,
  type Itinerary,
  listRides,
} from '@/features/routing/domain/itinerary';
import { findItineraryOperation } from '@/features/routing/domain/itinerary-operation';
import type { NoTrainReason } from '@/features/routing/domain/no-train';
import { getLine, getStation, type TransitData } from '@/features/transit-data/domain/transit-data';

import { notificationMessages } from '../messages/notification-messages';
import { formatRoute, prependOperationTitle } from './format';
import type { NotificationText, PlannedNotification } from './planned-notification';
import type { Routine } from './routine';
import { findTripDay, type TripDay } from './trip-day';

/** A routine's notification stays due until its train leaves, and at most this long after its time. */
export const MAX_DUE_DURATION_MS = HOUR_MS;

export interface RoutineNotification extends PlannedNotification {
  /** The routine's time on the notified day. */
  readonly departAt: Instant;
  /** The title without the routine's name, such as "train at 07:03". */
  readonly summary: string;
}

function describeTrains(
  data: TransitData,
  first: Itinerary,
  later: readonly Itinerary[],
  language: Language,
): NotificationText {
  const messages = notificationMessages[language];
  const ride = getItem(listRides(first), 0);
  const time = formatClockTime(first.departure);
  const origin = `${getStation(data, first.fromId).name} ${time}`;
  const destination = `${getStation(data, first.toId).name} ${formatClockTime(first.arrival)}`;
  const terminus = getStation(data, ride.terminusId).name;
  const direction = `${getLine(data, ride.lineId).name}, ${commonMessages[language].towards} ${terminus}`;
  const transfers =
    first.transferCount > 0 ? `, ${messages.withTransfers(first.transferCount)}` : '';
  const laterTimes = later.map(({ departure }) => formatClockTime(departure));

  const sentences = [`${origin} → ${destination}.`, `${direction}${transfers}.`];
  if (first.isEstimate)
    sentences.unshift(messages.unconfirmed(formatWeekdayDate(first.serviceDate, language)));
  sentences.push(
    later.length > 0 ? messages.laterTrains(formatList(laterTimes, language)) : messages.lastTrain,
  );
  const title = first.isEstimate ? messages.estimatedTrainAt(time) : messages.trainAt(time);
  const operation = findItineraryOperation(data, first);
  return { title, body: prependOperationTitle(sentences.join('\n'), operation, language) };
}

function describeNoTrain(
  data: TransitData,
  routine: Routine,
  departAt: Instant,
  reason: NoTrainReason,
  language: Language,
): NotificationText {
  const messages = notificationMessages[language];
  const route = formatRoute(data, routine, language);
  const day = formatWeekdayDate(getLocalDate(departAt), language);

  switch (reason.type) {
    case 'after_last':
      return {
        title: messages.endedTitle(routine.departTime),
        body: messages.ended(route, day, formatClockTime(reason.last.departure)),
      };
    case 'closed':
      return {
        title: messages.closedTitle,
        body: prependOperationTitle(messages.closed(route, day), reason.operation, language),
      };
    case 'unpublished':
      return {
        title: messages.unpublishedTitle,
        body: prependOperationTitle(messages.unpublished(day), reason.operation, language),
      };
    case 'expired':
      return { title: messages.expiredTitle, body: messages.expired(day) };
  }
}

function describeTripDay(
  data: TransitData,
  routine: Routine,
  departAt: Instant,
  tripDay: TripDay,
  language: Language,
): NotificationText {
  const messages = notificationMessages[language];
  const route = formatRoute(data, routine, language);

  switch (tripDay.status) {
    case 'trains':
      return describeTrains(data, tripDay.first, tripDay.later, language);
    case 'walk': {
      const minutes = (tripDay.walk.arrival - tripDay.walk.departure) / MINUTE_SECONDS;
      return { title: messages.walkTitle, body: messages.walk(route, formatDuration(minutes)) };
    }
    case 'no_train':
      return describeNoTrain(data, routine, departAt, tripDay.reason, language);
    case 'station_removed':
      return { title: messages.stationRemovedTitle, body: messages.stationRemoved };
  }
}

function buildRoutineNotification(
  data: TransitData,
  routine: Routine,
  departAt: Instant,
  language: Language,
): RoutineNotification {
  const tripDay = findTripDay(data, routine, departAt);
  const { title, body } = describeTripDay(data, routine, departAt, tripDay, language);
  const name = routine.name.trim();
  const first = tripDay.status === 'trains' ? tripDay.first : undefined;
  const href =
    tripDay.status === 'station_removed'
      ? getRoutineEditorHref({ id: routine.id })
      : getItineraryHref({ fromId: routine.fromId, toId: routine.toId, departAt });
  const trainLeftAt = first === undefined ? Infinity : getDepartureInstant(first) + MINUTE_MS;
  return {
    id: `routine/${routine.id}/${getLocalDate(departAt)}`,
    kind: 'routine',
    departAt,
    summary: title,
    // The time comes first, because the system cuts a long title.
    title: capitalizeText(name === '' ? title : `${title} · ${name}`),
    body,
    channel: 'reminders',
    target: { type: 'route', href },
    deliverAt: departAt - routine.notifyBeforeMin * MINUTE_MS,
    expiresAt: Math.min(trainLeftAt, departAt + MAX_DUE_DURATION_MS),
  };
}

const getNotificationCache = memoizeByObject((_data: TransitData) =>
  memoizeByObject((_routine: Routine) => new Map<string, RoutineNotification>()),
);

/** Cached, so that planning again on resume searches only the days that are new. */
export function getRoutineNotification(
  data: TransitData,
  routine: Routine,
  departAt: Instant,
  language: Language,
): RoutineNotification {
  return getOrCompute(getNotificationCache(data)(routine), `${language} ${departAt}`, () =>
    buildRoutineNotification(data, routine, departAt, language),
  );
}
