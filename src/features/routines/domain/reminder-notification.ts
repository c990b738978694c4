import { capitalizeText } from '@/core/i18n/format';
import type { Language } from '@/core/i18n/messages';
import { formatInstantTime, MINUTE_MS } from '@/core/time/time';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import { notificationMessages } from '../messages/notification-messages';
import type { CheckedReminder } from './departure-reminder';
import { formatRoute, prependOperationTitle } from './format';
import type { NotificationText, PlannedNotification } from './planned-notification';
import { getTrainHref } from './train-href';

function describeReminder(
  data: TransitData,
  { reminder, train }: CheckedReminder,
  language: Language,
): NotificationText {
  const messages = notificationMessages[language];
  const route = formatRoute(data, reminder, language);
  const chosenTime = formatInstantTime(reminder.departAt);
  if (train === undefined) {
    return {
      title: messages.removedTitle(chosenTime),
      body: `${route}. ${messages.seeAlternatives}`,
    };
  }
  const time = formatInstantTime(train.departAt);
  const sentences = [`${route}.`];
  if (train.arriveAt !== undefined)
    sentences.push(messages.arrival(formatInstantTime(train.arriveAt)));
  if (time !== chosenTime) sentences.push(messages.reminderMoved(chosenTime));
  const title = train.isEstimate ? messages.estimatedTrainAt(time) : messages.trainAt(time);
  return {
    title: capitalizeText(title),
    body: prependOperationTitle(sentences.join(' '), train.operation, language),
  };
}

export function buildReminderNotification(
  data: TransitData,
  checked: CheckedReminder,
  language: Language,
): PlannedNotification {
  const { reminder, train, departAt, deliverAt } = checked;
  return {
    id: `reminder/${reminder.id}`,
    kind: 'reminder',
    ...describeReminder(data, checked, language),
    channel: 'reminders',
    target: { type: 'route', href: getTrainHref(reminder, departAt, train) },
    deliverAt,
    expiresAt: departAt + MINUTE_MS,
  };
}
