import { commonMessages } from '@/core/i18n/common-messages';
import type { Language } from '@/core/i18n/messages';
import { formatClockTime, type Instant, toInstant } from '@/core/time/time';
import { formatCountdown } from '@/features/timetable/presentation/format-countdown';

import type { LineDay, LineHours } from '../domain/line-day';
import { lineMessages } from '../messages';

export interface LineDayText {
  readonly kind: 'running' | 'stopped' | 'uncertain';
  readonly status: string;
  readonly detail?: string;
}

function labelEstimate(text: string, hours: LineHours, language: Language): string {
  return hours.isEstimate ? `${text} (${commonMessages[language].estimate})` : text;
}

function formatResuming(hours: LineHours, now: Instant, language: Language): string {
  const { spoken } = formatCountdown(
    toInstant(hours.serviceDate, hours.firstDeparture),
    now,
    language,
  );
  return labelEstimate(lineMessages[language].resumes(spoken), hours, language);
}

export function formatLineDay(day: LineDay, now: Instant, language: Language): LineDayText {
  const messages = lineMessages[language];
  const status = messages.statuses[day.status];
  switch (day.status) {
    case 'running':
    case 'ended': {
      const { hours } = day;
      const range = messages.hours(
        formatClockTime(hours.firstDeparture),
        formatClockTime(hours.lastDeparture),
      );
      const detail = labelEstimate(range, hours, language);
      if (hours.isEstimate) return { kind: 'uncertain', status: messages.unconfirmed, detail };
      return { kind: day.status === 'running' ? 'running' : 'stopped', status, detail };
    }
    case 'closed':
      return {
        kind: 'stopped',
        status,
        detail: day.resuming && formatResuming(day.resuming, now, language),
      };
    case 'unpublished':
    case 'expired':
      return { kind: 'uncertain', status };
  }
}

export function formatSpokenLineDay({ status, detail }: LineDayText): string {
  return detail === undefined ? status : `${status}, ${detail}`;
}
