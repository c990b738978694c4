import { getItem } from '@/core/collections';
import { commonMessages } from '@/core/i18n/common-messages';
import { capitalizeText, formatList } from '@/core/i18n/format';
import type { Language } from '@/core/i18n/messages';
import type { WeekdayFlags } from '@/core/time/time';

import { formMessages } from './messages';

const MIN_RANGE_LENGTH = 3;

function describeWeekdays(
  flags: WeekdayFlags,
  names: readonly string[],
  language: Language,
): string {
  const { everyDay, weekdayRange } = formMessages[language];
  if (!flags.includes(false)) return everyDay;
  const selectedNames = names.filter((_name, weekday) => flags[weekday]);
  const first = flags.indexOf(true);
  const last = flags.lastIndexOf(true);
  const isRange = selectedNames.length >= MIN_RANGE_LENGTH && last - first < selectedNames.length;
  return isRange
    ? weekdayRange(getItem(names, first), getItem(names, last))
    : formatList(selectedNames, language);
}

/** Formats as `Mon to Fri` or `Mon, Wed and Fri`. */
export function formatWeekdays(flags: WeekdayFlags, language: Language): string {
  return capitalizeText(describeWeekdays(flags, commonMessages[language].shortWeekdays, language));
}

export function formatSpokenWeekdays(flags: WeekdayFlags, language: Language): string {
  return describeWeekdays(flags, commonMessages[language].weekdays, language);
}
