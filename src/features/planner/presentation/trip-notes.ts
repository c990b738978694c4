import type { LucideIcon } from 'lucide-react-native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Bike from 'lucide-react-native/icons/bike';
import Check from 'lucide-react-native/icons/check';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { formatList, formatMoney } from '@/core/i18n/format';
import type { ColorName } from '@/core/theme/colors';
import { formatClockTime } from '@/core/time/time';
import { listFlaggedStations } from '@/features/routing/domain/access-flags';
import { getBoardingStop, listRides, type RideLeg } from '@/features/routing/domain/itinerary';
import { getItineraryFare } from '@/features/routing/domain/itinerary-fare';
import {
  findArrivalIfMissed,
  listTransfers,
  type Transfer,
} from '@/features/routing/domain/transfers';
import { getLine, getStation } from '@/features/transit-data/domain/transit-data';

import { getRideBikePermission } from '../domain/bike-check';
import { getFinalArrival } from '../domain/final-walk';
import { tripMessages } from '../messages/trip-messages';
import { formatAccessibleDuration } from './format-trip';
import type { TripContext } from './trip-context';

/** One line of advice about an itinerary. */
export interface Note {
  readonly icon: LucideIcon;
  readonly tone: ColorName;
  readonly text: string;
  /** Defaults to `text`. */
  readonly spoken?: string;
}

export function listSpokenNotes(notes: readonly Note[]): string[] {
  return notes.map(({ text, spoken = text }) => spoken);
}

function formatTransferPrice(
  { data, itinerary, language }: TripContext,
  transfer: Transfer,
): string {
  const messages = tripMessages[language];
  if (transfer.integration === undefined) return messages.sameLineTransfer;
  const rideIndex = listRides(itinerary).indexOf(transfer.nextRide);
  // The charge differs from the integration's price on a day whose fare is waived.
  const cents = getItineraryFare(data, itinerary).charges[rideIndex]?.cents ?? 0;
  return cents === 0 ? messages.freeTransfer : messages.paidTransfer(formatMoney(cents));
}

function formatMissedTransfer(trip: TripContext, transfer: Transfer): string {
  const { data, itinerary, finalWalk, language } = trip;
  const messages = tripMessages[language];
  const arrival = findArrivalIfMissed(data, itinerary, transfer);
  if (arrival === undefined) return messages.noLaterConnection;
  if (arrival === itinerary.arrival) return messages.missedWithoutDelay;
  return messages.arrivalIfMissed(formatClockTime(getFinalArrival({ arrival }, finalWalk)));
}

/** A `summary` names the station and is quieter; in the `timeline` the row's title names it. */
export function listTransferNotes(
  trip: TripContext,
  transfer: Transfer,
  variant: 'summary' | 'timeline',
): Note[] {
  const { data, language } = trip;
  const messages = tripMessages[language];
  const { isTight, waitMinutes, stationId } = transfer;
  const isSummary = variant === 'summary';
  const verdict = isTight ? messages.tightTransfer : messages.canCatch;
  const location = isSummary ? ` ${messages.atStation(getStation(data, stationId).name)}` : '';
  const price = formatTransferPrice(trip, transfer);
  const texts = formatAccessibleDuration(
    waitMinutes,
    language,
    (wait) => `${verdict}: ${waitMinutes === 0 ? messages.sameMinute : wait}${location} · ${price}`,
  );
  if (!isTight) return [{ icon: Check, tone: isSummary ? 'secondaryText' : 'success', ...texts }];
  return [
    { icon: TriangleAlert, tone: 'warning', ...texts },
    { icon: CornerDownRight, tone: 'secondaryText', text: formatMissedTransfer(trip, transfer) },
  ];
}

export function getBikeNote({ data, itinerary, language }: TripContext, ride: RideLeg): Note {
  const messages = tripMessages[language];
  const permission = getRideBikePermission(data, itinerary, ride);
  const line = getLine(data, ride.lineId).name;
  switch (permission.status) {
    case 'yes':
      return { icon: Bike, tone: 'success', text: messages.bikeAllowed };
    case 'no': {
      const time = formatClockTime(getBoardingStop(ride).departure);
      return { icon: Bike, tone: 'warning', text: messages.bikeForbidden(line, time) };
    }
    case 'unknown': {
      const describe =
        permission.reason === 'no_rule' ? messages.bikeNoRule : messages.bikeUnconfirmed;
      return { icon: Bike, tone: 'secondaryText', text: describe(line) };
    }
  }
}

/** Says that the bike is allowed only when every ride allows it. */
function summarizeBikeNotes(trip: TripContext): Note[] {
  const notes = listRides(trip.itinerary).map((ride) => getBikeNote(trip, ride));
  const problems = notes.filter(({ tone }) => tone !== 'success');
  return problems.length > 0 ? problems : notes.slice(0, 1);
}

function summarizeAccessNotes({ data, itinerary, profile, language }: TripContext): Note[] {
  const names = listFlaggedStations(data, itinerary, profile.access).map(({ name }) => name);
  if (names.length === 0) return [];
  const text = tripMessages[language].checkAccess(formatList(names, language));
  return [{ icon: Accessibility, tone: 'warning', text }];
}

/** Returns what a result row says under its badges. */
export function listSummaryNotes(trip: TripContext): Note[] {
  return [
    ...listTransfers(trip.data, trip.itinerary).flatMap((transfer) =>
      listTransferNotes(trip, transfer, 'summary'),
    ),
    ...summarizeAccessNotes(trip),
    ...(trip.profile.bike ? summarizeBikeNotes(trip) : []),
  ];
}
