import { commonMessages } from '@/core/i18n/common-messages';
import { formatDuration, formatMoney, formatSpokenDuration } from '@/core/i18n/format';
import type { Language } from '@/core/i18n/messages';
import { type DaySeconds, formatClockTime, type Instant, MINUTE_SECONDS } from '@/core/time/time';
import {
  getDepartureInstant,
  isWalkOnly,
  type RideLeg,
  type WalkLeg,
} from '@/features/routing/domain/itinerary';
import { getItineraryFare } from '@/features/routing/domain/itinerary-fare';
import { getCountdownValue } from '@/features/timetable/domain/countdown';
import { getStation } from '@/features/transit-data/domain/transit-data';

import { getFinalArrival } from '../domain/final-walk';
import { tripMessages } from '../messages/trip-messages';
import { endsOnFoot, type TripContext } from './trip-context';

/** A text with its form for a screen reader, in which units are spelled out. */
export interface AccessibleText {
  readonly text: string;
  readonly spoken: string;
}

export function joinSentences(parts: readonly (string | undefined)[]): string {
  return parts.flatMap((part) => part?.replace(/\.$/, '') ?? []).join('. ');
}

/** Prevents a line break inside `R$ 3,60`, `21 min` or `1,5 km`. */
export function insertNoBreakSpaces(text: string): string {
  return text.replace(/(R\$|\d) (?=\d|min\b|k?m\b)/g, '$1\u00A0');
}

/** Counts between the minutes that the clock shows, so that the duration agrees with the times. */
export function countMinutes(start: DaySeconds, end: DaySeconds): number {
  return Math.floor(end / MINUTE_SECONDS) - Math.floor(start / MINUTE_SECONDS);
}

/** Passes the written and the spoken form of `minutes` to `buildText`. */
export function formatAccessibleDuration(
  minutes: number,
  language: Language,
  buildText: (duration: string) => string = (duration) => duration,
): AccessibleText {
  return {
    text: buildText(formatDuration(minutes)),
    spoken: buildText(formatSpokenDuration(minutes, language)),
  };
}

export function formatFare(cents: number | undefined, language: Language): string {
  if (cents === undefined) return tripMessages[language].unknownFare;
  return cents === 0 ? tripMessages[language].free : formatMoney(cents);
}

export function formatTotalFare({ data, itinerary, language }: TripContext): string {
  if (isWalkOnly(itinerary)) return tripMessages[language].onFoot;
  return formatFare(getItineraryFare(data, itinerary).totalCents, language);
}

/** Formats as `towards Iate`. */
export function formatDirection({ data, language }: TripContext, ride: RideLeg): string {
  return `${commonMessages[language].towards} ${getStation(data, ride.terminusId).name}`;
}

/** Formats as `08:41 → 09:35`, with `~` before an arrival that is an estimate. */
export function formatTripTimes(trip: TripContext): AccessibleText {
  const { itinerary, finalWalk, language } = trip;
  const departure = formatClockTime(itinerary.departure);
  const arrival = formatClockTime(getFinalArrival(itinerary, finalWalk));
  const spoken = tripMessages[language].spokenTimes(departure, arrival);
  return itinerary.isEstimate || endsOnFoot(trip)
    ? {
        text: `${departure} → ~${arrival}`,
        spoken: `${spoken}, ${commonMessages[language].estimate}`,
      }
    : { text: `${departure} → ${arrival}`, spoken };
}

export function formatTripDuration({
  itinerary,
  finalWalk,
  language,
}: TripContext): AccessibleText {
  const minutes = countMinutes(itinerary.departure, getFinalArrival(itinerary, finalWalk));
  return formatAccessibleDuration(minutes, language);
}

/** Returns undefined for a walk alone, and when the departure is an hour or more away. */
export function formatTripCountdown(
  { itinerary, language }: TripContext,
  now: Instant,
): AccessibleText | undefined {
  if (isWalkOnly(itinerary)) return undefined;
  const { hasLeft, leavesNow, leavesIn } = tripMessages[language];
  const departAt = getDepartureInstant(itinerary);
  if (departAt < now) return { text: hasLeft, spoken: hasLeft };
  const countdown = getCountdownValue(departAt, now);
  if (countdown.type === 'now') return { text: leavesNow, spoken: leavesNow };
  return countdown.type === 'minutes'
    ? formatAccessibleDuration(countdown.minutes, language, leavesIn)
    : undefined;
}

export function formatWalkLeg({ data, language }: TripContext, walk: WalkLeg): AccessibleText {
  const { name } = getStation(data, walk.toId);
  return formatAccessibleDuration(
    countMinutes(walk.departure, walk.arrival),
    language,
    (duration) => tripMessages[language].walkTo(duration, name),
  );
}
