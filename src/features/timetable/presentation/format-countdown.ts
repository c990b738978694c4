import { formatShortWeekday, formatSpokenDuration, formatWeekday } from '@/core/i18n/format';
import type { Language } from '@/core/i18n/messages';
import { formatDayMonth, formatInstantTime, getLocalDate, type Instant } from '@/core/time/time';

import { getCountdownValue } from '../domain/countdown';
import { timetableMessages } from '../messages';

export interface CountdownText {
  /** The day, before a departure that is not today. */
  readonly prefix?: string;
  readonly value: string;
  readonly unit?: string;
  /** True when `value` is the clock time, which then needs no repetition beneath. */
  readonly isClockTime: boolean;
  /** For a screen reader: "in 5 minutes, at 07:24". */
  readonly spoken: string;
}

export function formatCountdown(at: Instant, now: Instant, language: Language): CountdownText {
  const messages = timetableMessages[language];
  const countdown = getCountdownValue(at, now);
  const date = getLocalDate(at);
  const time = formatInstantTime(at);
  const spokenTime = messages.atTime(time);

  switch (countdown.type) {
    case 'now':
      return { value: messages.now, isClockTime: false, spoken: `${messages.now}, ${spokenTime}` };
    case 'minutes':
      return {
        value: String(countdown.minutes),
        unit: messages.minuteUnit,
        isClockTime: false,
        spoken: `${messages.inDuration(formatSpokenDuration(countdown.minutes, language))}, ${spokenTime}`,
      };
    case 'time':
      return { value: time, isClockTime: true, spoken: spokenTime };
    case 'weekday':
      return {
        prefix: formatShortWeekday(date, language),
        value: time,
        isClockTime: true,
        spoken: `${formatWeekday(date, language)} ${spokenTime}`,
      };
    case 'date':
      return {
        prefix: formatDayMonth(date),
        value: time,
        isClockTime: true,
        spoken: `${formatDayMonth(date)} ${spokenTime}`,
      };
  }
}
