import { getItem, groupItems } from '@/core/collections';
import { capitalizeText, formatList } from '@/core/i18n/format';
import { formatWeekdayDate } from '@/core/i18n/format-day';
import type { Language } from '@/core/i18n/messages';
import { formatInstantTime, getLocalDate } from '@/core/time/time';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import { notificationMessages } from '../messages/notification-messages';
import { formatRoute } from './format';
import { WEEK_MS } from './occurrences';
import type { NotificationText, RefreshAlert } from './planned-notification';
import type { TrainChange } from './train-changes';
import { getTrainHref } from './train-href';

/** A change of the regular timetable is still news to a rider who opens the app days later. */
const RECURRING_CHANGE_DURATION_MS = WEEK_MS;

function describeTimes({ previous, current }: TrainChange, language: Language): string {
  const messages = notificationMessages[language];
  const previousTime = formatInstantTime(previous.departAt);
  if (current === undefined) return messages.trainRemoved(previousTime);

  const clauses = [
    current.departAt === previous.departAt
      ? messages.departureKept(previousTime)
      : messages.departureMoved(formatInstantTime(current.departAt), previousTime),
  ];
  const { arriveAt } = current;
  if (arriveAt !== undefined && previous.arriveAt !== undefined && arriveAt !== previous.arriveAt) {
    clauses.push(
      messages.arrivalMoved(formatInstantTime(arriveAt), formatInstantTime(previous.arriveAt)),
    );
  }
  return formatList(clauses, language);
}

function describeChange(
  data: TransitData,
  change: TrainChange,
  language: Language,
): NotificationText {
  const messages = notificationMessages[language];
  const day = capitalizeText(formatWeekdayDate(getLocalDate(change.previous.departAt), language));
  const sentences = [
    `${formatRoute(data, change.route, language)}.`,
    `${day}: ${describeTimes(change, language)}.`,
  ];
  if (change.hasLaterChanges) sentences.push(messages.otherChanges);
  return { title: messages.changedTitle, body: sentences.join(' ') };
}

function buildChangeAlert(data: TransitData, id: string, change: TrainChange): RefreshAlert {
  const { route, previous, current, hasLaterChanges } = change;
  const lastDepartAt = Math.max(previous.departAt, current?.departAt ?? 0);
  return {
    id,
    channel: 'reminders',
    text: { en: describeChange(data, change, 'en'), pt: describeChange(data, change, 'pt') },
    target: { type: 'route', href: getTrainHref(route, previous.departAt, current) },
    expiresAt: lastDepartAt + (hasLaterChanges ? RECURRING_CHANGE_DURATION_MS : 0),
  };
}

/** A routine, a commute and a reminder for the same train share one alert. */
export function buildChangeAlerts(
  data: TransitData,
  changes: readonly TrainChange[],
): RefreshAlert[] {
  const changesById = groupItems(
    changes,
    ({ route, previous }) =>
      `train-change/${route.fromId}/${route.toId ?? route.terminusId}/${previous.departAt}`,
  );
  return [...changesById].map(([id, sameTrain]) =>
    buildChangeAlert(data, id, getItem(sameTrain, 0)),
  );
}
