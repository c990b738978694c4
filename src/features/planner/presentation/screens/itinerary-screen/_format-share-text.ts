import { formatWalk } from '@/core/i18n/format';
import { formatWeekdayDate } from '@/core/i18n/format-day';
import { formatClockTime, getLocalDate } from '@/core/time/time';
import {
  getBoardingStop,
  getDepartureInstant,
  getExitStop,
  type RideLeg,
} from '@/features/routing/domain/itinerary';
import { getLine, getStation } from '@/features/transit-data/domain/transit-data';

import { itineraryMessages } from '../../../messages/itinerary-messages';
import { tripMessages } from '../../../messages/trip-messages';
import {
  formatDirection,
  formatTotalFare,
  formatTripDuration,
  formatTripTimes,
  formatWalkLeg,
} from '../../format-trip';
import type { TripContext } from '../../trip-context';

function formatRide(trip: TripContext, ride: RideLeg): string {
  const { data } = trip;
  const boarding = getBoardingStop(ride);
  const exit = getExitStop(ride);
  const from = `${formatClockTime(boarding.departure)} ${getStation(data, boarding.stationId).name}`;
  const to = `${formatClockTime(exit.arrival)} ${getStation(data, exit.stationId).name}`;
  return `${from} → ${to} (${getLine(data, ride.lineId).name}, ${formatDirection(trip, ride)})`;
}

/** States the date, never "today", because the message may be read later. */
export function formatShareText(trip: TripContext): string {
  const { data, itinerary, finalWalk, language } = trip;
  const messages = itineraryMessages[language];
  return [
    messages.shareHeading(
      getStation(data, itinerary.fromId).name,
      (finalWalk?.place ?? getStation(data, itinerary.toId)).name,
      formatWeekdayDate(getLocalDate(getDepartureInstant(itinerary)), language),
    ),
    [formatTripTimes(trip).text, formatTripDuration(trip).text, formatTotalFare(trip)].join(' · '),
    '',
    ...itinerary.legs.map((leg) =>
      leg.type === 'ride' ? formatRide(trip, leg) : formatWalkLeg(trip, leg).text,
    ),
    ...(finalWalk === undefined ? [] : [formatWalk(finalWalk, language)]),
    '',
    ...(itinerary.isEstimate ? [tripMessages[language].estimatedTimesTitle] : []),
    messages.shareFooter,
  ].join('\n');
}
