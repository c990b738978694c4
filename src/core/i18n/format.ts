import type { WalkEstimate } from '@/core/geo/geo';
import { getWeekday, type LocalDate, padTwoDigits } from '@/core/time/time';

import { commonMessages } from './common-messages';
import type { Language } from './messages';

/** Formats as the ticket offices do, in both languages: `R$ 3,60`. */
export function formatMoney(cents: number): string {
  return `R$ ${Math.floor(cents / 100)},${padTwoDigits(cents % 100)}`;
}

/** Formats as `54 min` or `1 h 12`. */
export function formatDuration(minutes: number): string {
  if (minutes < 60) return `${minutes} min`;
  const hours = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 === 0 ? hours : `${hours} ${padTwoDigits(minutes % 60)}`;
}

/** Spells the units out, because screen readers read "min" and "m" inconsistently. */
export function formatSpokenDuration(minutes: number, language: Language): string {
  const { spokenHours, spokenMinutes } = commonMessages[language];
  if (minutes < 60) return spokenMinutes(minutes);
  const hours = spokenHours(Math.floor(minutes / 60));
  return minutes % 60 === 0 ? hours : formatList([hours, spokenMinutes(minutes % 60)], language);
}

function roundMeters(meters: number): number {
  return Math.round(meters / 10) * 10;
}

/** Formats as `210 m` or `1,2 km`. */
export function formatDistance(meters: number, language: Language): string {
  if (roundMeters(meters) < 1000) return `${roundMeters(meters)} m`;
  return `${(meters / 1000).toFixed(1).replace('.', commonMessages[language].decimalSeparator)} km`;
}

/** Formats as `3 min a pé · 210 m (estimativa)`. */
export function formatWalk(walk: WalkEstimate, language: Language): string {
  return commonMessages[language].walk(
    formatDuration(walk.minutes),
    formatDistance(walk.meters, language),
  );
}

export function formatSpokenWalk(walk: WalkEstimate, language: Language): string {
  const messages = commonMessages[language];
  return messages.spokenWalk(
    formatSpokenDuration(walk.minutes, language),
    messages.spokenMeters(roundMeters(walk.meters)),
  );
}

export function formatWeekday(date: LocalDate, language: Language): string {
  return commonMessages[language].weekdays[getWeekday(date)] ?? '';
}

export function formatShortWeekday(date: LocalDate, language: Language): string {
  return commonMessages[language].shortWeekdays[getWeekday(date)] ?? '';
}

/** Formats as `A, B and C`. Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[], language: Language): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${commonMessages[language].conjunction} ${items.at(-1)}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
