import { commonMessages } from '@/core/i18n/common-messages';
import type { Language } from '@/core/i18n/messages';
import { formatInstantTime, type Instant } from '@/core/time/time';

import type { Departure } from '../domain/departures';
import type { NextDepartures } from '../domain/station-board';
import { timetableMessages } from '../messages';
import { formatCountdown } from './format-countdown';

export interface NextDeparturesText {
  /** The train to count down to. */
  readonly departure?: Departure;
  readonly captions: readonly string[];
  readonly spokenParts: readonly string[];
}

function formatUpcoming(
  next: Departure,
  following: Departure | undefined,
  now: Instant,
  language: Language,
): NextDeparturesText {
  const messages = timetableMessages[language];
  const { isClockTime, spoken } = formatCountdown(next.at, now, language);
  const nextTimes = isClockTime ? [] : [formatInstantTime(next.at)];
  // A following train of another service day is the next morning's first.
  if (following?.serviceDate !== next.serviceDate) {
    return {
      departure: next,
      captions: [...nextTimes, messages.lastTrain],
      spokenParts: [spoken, messages.lastTrain],
    };
  }
  const followingTime = formatInstantTime(following.at);
  return {
    departure: next,
    captions: [...nextTimes, isClockTime ? messages.following(followingTime) : followingTime],
    spokenParts: [spoken, messages.following(followingTime)],
  };
}

/** An estimated last train does not prove that the service has ended, so its time is left out. */
function formatLastDeparture(last: Departure, language: Language): string {
  const { unconfirmedToday, lastWasAt } = timetableMessages[language];
  return last.isEstimate ? unconfirmedToday : lastWasAt(formatInstantTime(last.at));
}

function formatWithoutEstimate(
  departures: NextDepartures,
  now: Instant,
  language: Language,
): NextDeparturesText {
  const messages = timetableMessages[language];
  if (departures.status === 'upcoming') {
    return formatUpcoming(departures.next, departures.following, now, language);
  }
  if (departures.status === 'expired' || departures.status === 'unpublished') {
    return { captions: [messages[departures.status]], spokenParts: [messages[departures.status]] };
  }
  const { resuming } = departures;
  const reason =
    departures.status === 'ended'
      ? formatLastDeparture(departures.last, language)
      : messages.closedToday;
  const spokenResuming = resuming
    ? [`${messages.nextTrain} ${formatCountdown(resuming.at, now, language).spoken}`]
    : [];
  return { departure: resuming, captions: [reason], spokenParts: [reason, ...spokenResuming] };
}

export function formatNextDepartures(
  departures: NextDepartures,
  now: Instant,
  language: Language,
): NextDeparturesText & { readonly estimateLabel?: string } {
  const text = formatWithoutEstimate(departures, now, language);
  if (text.departure?.isEstimate !== true) return text;
  const { estimate } = commonMessages[language];
  return { ...text, estimateLabel: estimate, spokenParts: [...text.spokenParts, estimate] };
}
