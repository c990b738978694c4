import { commonMessages } from '@/core/i18n/common-messages';
import { capitalizeText, formatWeekday } from '@/core/i18n/format';
import type { Language } from '@/core/i18n/messages';
import { countDaysBetween, formatDayMonth, type LocalDate } from '@/core/time/time';

/** Formats as `Today, 12/01`, `Tomorrow, 13/01` or `Saturday, 16/01`. */
export function formatEventDate(date: LocalDate, today: LocalDate, language: Language): string {
  const relativeNames = [commonMessages[language].today, commonMessages[language].tomorrow];
  const dayName = relativeNames[countDaysBetween(today, date)] ?? formatWeekday(date, language);
  return `${capitalizeText(dayName)}, ${formatDayMonth(date)}`;
}
