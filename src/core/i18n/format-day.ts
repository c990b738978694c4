import { countDaysBetween, formatDayMonth, type LocalDate } from '@/core/time/time';

import { commonMessages } from './common-messages';
import { formatWeekday } from './format';
import type { Language } from './messages';

/** Formats as `Monday 18/01`. */
export function formatWeekdayDate(date: LocalDate, language: Language): string {
  return `${formatWeekday(date, language)} ${formatDayMonth(date)}`;
}

/** Formats for use within a sentence: `today`, `tomorrow` or `Monday 18/01`. */
export function formatRelativeDate(date: LocalDate, today: LocalDate, language: Language): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return commonMessages[language].today.toLowerCase();
  if (dayCount === 1) return commonMessages[language].tomorrow.toLowerCase();
  return formatWeekdayDate(date, language);
}
