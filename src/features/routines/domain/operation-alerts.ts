import { capitalizeText, formatList } from '@/core/i18n/format';
import { formatWeekdayDate } from '@/core/i18n/format-day';
import type { Language } from '@/core/i18n/messages';
import { DAY_SECONDS, getLocalDate, type Instant, toInstant } from '@/core/time/time';
import { announcementMessages } from '@/features/announcements/messages';
import type { SpecialOperation } from '@/features/transit-data/domain/rules';
import { getLine, type TransitData } from '@/features/transit-data/domain/transit-data';

import type { NotificationText, RefreshAlert } from './planned-notification';

/** Returns the operations of today or later whose id is not in `knownIds`. */
export function listNewOperations(
  data: TransitData,
  knownIds: ReadonlySet<string>,
  now: Instant,
): SpecialOperation[] {
  const today = getLocalDate(now);
  return data.rules.specialOperations.filter(({ id, date }) => date >= today && !knownIds.has(id));
}

function describeOperation(
  data: TransitData,
  { title, date, lineIds, effect, isFareWaived }: SpecialOperation,
  language: Language,
): NotificationText {
  const messages = announcementMessages[language];
  const lineNames = lineIds.map((lineId) => getLine(data, lineId).shortName);
  const lines =
    lineIds.length === data.linesById.size ? messages.allLines : formatList(lineNames, language);
  const sentences = [
    `${capitalizeText(formatWeekdayDate(date, language))} · ${lines}.`,
    `${messages.effects[effect.type]}.`,
  ];
  if (isFareWaived) sentences.push(`${messages.fareWaived}.`);
  return { title: title[language], body: sentences.join(' ') };
}

export function buildOperationAlert(data: TransitData, operation: SpecialOperation): RefreshAlert {
  return {
    id: `operation/${operation.id}`,
    channel: 'announcements',
    text: {
      en: describeOperation(data, operation, 'en'),
      pt: describeOperation(data, operation, 'pt'),
    },
    target: { type: 'link', url: operation.url },
    expiresAt: toInstant(operation.date, DAY_SECONDS),
  };
}
