import { commonMessages } from '@/core/i18n/common-messages';
import { formatWeekday } from '@/core/i18n/format';
import type { Language } from '@/core/i18n/messages';
import {
  countDaysBetween,
  formatDayMonth,
  formatInstantTime,
  getLocalDate,
  type LocalDate,
} from '@/core/time/time';

import type { BikePermission, NextAllowedTime } from '../domain/bike-permission';
import { bikeMessages } from '../messages';

export interface BikePermissionText {
  readonly answer: string;
  /** When the answer changes. */
  readonly change?: string;
  /** Absent when the rule's hours alone explain the answer. */
  readonly reason?: string;
}

const WEEK_DAY_COUNT = 7;

function formatNextAllowedTime(
  { at, isEstimate }: NextAllowedTime,
  today: LocalDate,
  language: Language,
): string {
  const { allowedFrom, allowedOnDay } = bikeMessages[language];
  const { tomorrow, estimate } = commonMessages[language];
  const time = isEstimate ? `${formatInstantTime(at)} (${estimate})` : formatInstantTime(at);
  const date = getLocalDate(at);
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return allowedFrom(time);
  if (dayCount === 1) return allowedOnDay(tomorrow.toLowerCase(), time);
  const day = dayCount < WEEK_DAY_COUNT ? formatWeekday(date, language) : formatDayMonth(date);
  return allowedOnDay(day, time);
}

export function formatBikePermission(
  permission: BikePermission,
  today: LocalDate,
  language: Language,
): BikePermissionText {
  const messages = bikeMessages[language];
  switch (permission.status) {
    case 'yes':
      return {
        answer: messages.yes,
        change:
          permission.until === undefined
            ? messages.untilLastTrain
            : messages.until(formatInstantTime(permission.until)),
        reason: permission.day.operation && messages.exemption,
      };
    case 'no':
      return {
        answer: messages.no,
        change: permission.next && formatNextAllowedTime(permission.next, today, language),
        reason:
          permission.reason === 'outside_hours' ? undefined : messages.reasons[permission.reason],
      };
    case 'unknown':
      return {
        answer: permission.reason === 'no_rule' ? messages.noRule : messages.notConfirmed,
        reason: messages.reasons[permission.reason],
      };
  }
}
