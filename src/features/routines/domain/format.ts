import { commonMessages } from '@/core/i18n/common-messages';
import type { Language } from '@/core/i18n/messages';
import type { SpecialOperation } from '@/features/transit-data/domain/rules';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import { notificationMessages } from '../messages/notification-messages';
import type { TrainRoute } from './trains';

/** Accepts a stored `stationId` that has left the data. */
function formatStationName(data: TransitData, stationId: string, language: Language): string {
  return data.stationsById.get(stationId)?.name ?? notificationMessages[language].unknownStation;
}

/** Formats as `Maracanaú → Benfica`, or as `Maracanaú, towards Chico da Silva` without `toId`. */
export function formatRoute(data: TransitData, route: TrainRoute, language: Language): string {
  const origin = formatStationName(data, route.fromId, language);
  if (route.toId !== undefined)
    return `${origin} → ${formatStationName(data, route.toId, language)}`;
  const terminus = formatStationName(data, route.terminusId ?? '', language);
  return `${origin}, ${commonMessages[language].towards} ${terminus}`;
}

/** Like `formatRoute`, without the arrow, which screen readers read as a symbol's name. */
export function formatSpokenRoute(
  data: TransitData,
  route: TrainRoute,
  language: Language,
): string {
  return toSpokenText(formatRoute(data, route, language), language);
}

/** Puts the title of `operation` first, because the system cuts a long `body`. */
export function prependOperationTitle(
  body: string,
  operation: SpecialOperation | undefined,
  language: Language,
): string {
  return operation === undefined ? body : `${operation.title[language]}.\n${body}`;
}

export function toSpokenText(text: string, language: Language): string {
  return text.replaceAll('→', notificationMessages[language].spokenArrow);
}
