import { getItem, getOrCompute } from '@/core/collections';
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

function groupOperations(
  operations: readonly SpecialOperation[],
  getKey: (operation: SpecialOperation) => string,
): Map<string, SpecialOperation[]> {
  const groups = new Map<string, SpecialOperation[]>();
  for (const operation of operations)
    getOrCompute(groups, getKey(operation), () => []).push(operation);
  return groups;
}

/** An announcement has one operation for each date. Returns each one's operations in date order. */
export function groupByAnnouncement(operations: readonly SpecialOperation[]): SpecialOperation[][] {
  const sortedOperations = [...operations].sort((a, b) => a.date.localeCompare(b.date));
  return [...groupOperations(sortedOperations, ({ url, title }) => `${url} ${title.pt}`).values()];
}

function describeEffect(
  data: TransitData,
  { lineIds, effect, isFareWaived }: SpecialOperation,
  language: Language,
): string {
  const messages = announcementMessages[language];
  const lineNames = lineIds.map((lineId) => getLine(data, lineId).shortName);
  const lines =
    lineIds.length === data.linesById.size ? messages.allLines : formatList(lineNames, language);
  const sentences = [`${lines}.`, `${messages.effects[effect.type]}.`];
  if (isFareWaived) sentences.push(`${messages.fareWaived}.`);
  return sentences.join(' ');
}

/** Dates with the same lines and effect share one line of the body. */
function describeAnnouncement(
  data: TransitData,
  operations: readonly SpecialOperation[],
  language: Language,
): NotificationText {
  const groups = groupOperations(operations, (operation) =>
    describeEffect(data, operation, language),
  );
  const bodyLines = [...groups].map(([effectText, group]) => {
    const days = group.map(({ date }) => formatWeekdayDate(date, language));
    return `${capitalizeText(formatList(days, language))} · ${effectText}`;
  });
  return { title: getItem(operations, 0).title[language], body: bodyLines.join('\n') };
}

/** `operations` is one group of `groupByAnnouncement`. */
export function buildOperationAlert(
  data: TransitData,
  operations: readonly SpecialOperation[],
): RefreshAlert {
  const first = getItem(operations, 0);
  const last = getItem(operations, operations.length - 1);
  return {
    id: `operation/${first.id}`,
    channel: 'announcements',
    text: {
      en: describeAnnouncement(data, operations, 'en'),
      pt: describeAnnouncement(data, operations, 'pt'),
    },
    target: { type: 'link', url: first.url },
    expiresAt: toInstant(last.date, DAY_SECONDS),
  };
}
