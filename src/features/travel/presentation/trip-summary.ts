import { getItem } from '@/core/collections';
import { commonMessages } from '@/core/i18n/common-messages';
import type { Language } from '@/core/i18n/messages';
import { formatInstantTime, type Instant, MINUTE_MS } from '@/core/time/time';
import { getLine, getStation } from '@/features/transit-data/domain/transit-data';

import { countReachableRides } from '../domain/connections';
import { listRideDelays } from '../domain/travel-progress';
import {
  getBoardingStationId,
  getCurrentRide,
  getExitIndex,
  getExitInstant,
  getExitStationId,
  getLastRide,
  getStopInstant,
  hasNoConnectionLeft,
  hasNoTrainLeft,
} from '../domain/travel-session';
import { travelMessages } from './messages';
import type { ActiveTravel } from './service/travel-state';

/** What to do next, as in "Get off in", "4", "stations". */
interface Instruction {
  readonly lead: string;
  readonly value?: string;
  readonly unit?: string;
}

/** The headline of a running trip, for its screen and for its card on Home. */
export interface TripSummary extends Instruction {
  readonly lineColor: string;
  readonly direction: string;
  readonly exitName: string;
  /** Absent when no train is left to take. */
  readonly exitTime?: string;
  /** The arrival at the end of the last ride, while a transfer lies ahead, or that none is left. */
  readonly finalArrival?: string;
  readonly spokenText: string;
}

/** Shifts by whole minutes, so that the times shown do not flicker from one fix to the next. */
export function formatDelayedTime(scheduledAt: Instant, delayMs: number): string {
  return formatInstantTime(scheduledAt + Math.round(delayMs / MINUTE_MS) * MINUTE_MS);
}

function getInstruction(
  { data, session, progress }: ActiveTravel,
  language: Language,
): Instruction {
  const messages = travelMessages[language];
  const ride = getCurrentRide(session);
  const missedTrain = session.phase.status === 'waiting' ? session.phase.missedTrain : undefined;
  const boardingName = getStation(data, getBoardingStationId(ride)).name;
  if (missedTrain === 'no_alternative') {
    // Trains may still call here without reaching a later connection.
    return {
      lead: messages.noTrainTo(getStation(data, getExitStationId(getLastRide(session))).name),
    };
  }

  if (!progress.isAboard) {
    const value = formatInstantTime(getStopInstant(ride, 0));
    if (missedTrain === 'replanned') return { lead: messages.nextTrainFrom(boardingName), value };
    const formatLead = session.rideIndex === 0 ? messages.boardAt : messages.changeAt;
    return { lead: formatLead(boardingName), value };
  }
  const count = getExitIndex(ride) - progress.stopIndex;
  if (count > 0) {
    return { lead: messages.getOffIn, value: String(count), unit: messages.stations(count) };
  }
  const lead = progress.source === 'gps' ? messages.atExit : messages.atExitEstimate;
  return { lead, value: messages.getOff };
}

function listSpokenStations(
  { data, session, progress }: ActiveTravel,
  language: Language,
): string[] {
  if (!progress.isAboard) return [];
  const { spokenCurrent, spokenNext } = travelMessages[language];
  return getCurrentRide(session)
    .stops.slice(progress.stopIndex, progress.stopIndex + 2)
    .map(({ stationId }, index) =>
      (index === 0 ? spokenCurrent : spokenNext)(getStation(data, stationId).name),
    );
}

export function summarizeTrip(travel: ActiveTravel, language: Language): TripSummary {
  const { data, session } = travel;
  const messages = travelMessages[language];
  const ride = getCurrentRide(session);
  const line = getLine(data, ride.lineId);
  const delays = listRideDelays(data, session);
  const hasTrain = !hasNoTrainLeft(session);

  const instruction = getInstruction(travel, language);
  const exitName = getStation(data, getExitStationId(ride)).name;
  const exitTime = formatDelayedTime(getExitInstant(ride), getItem(delays, session.rideIndex));
  const lastRide = getLastRide(session);
  const finalName = getStation(data, getExitStationId(lastRide)).name;
  const finalTime = formatDelayedTime(getExitInstant(lastRide), delays.at(-1) ?? 0);
  const hasTransfer =
    hasTrain && lastRide !== ride && countReachableRides(data, session) === session.rides.length;
  const noConnectionText =
    hasTrain && hasNoConnectionLeft(session) ? messages.noTrainTo(finalName) : undefined;
  const terminusName = getStation(data, ride.terminusId).name;

  return {
    ...instruction,
    lineColor: line.color,
    direction: `${line.name} · ${commonMessages[language].towards} ${terminusName}`,
    exitName,
    exitTime: hasTrain ? exitTime : undefined,
    finalArrival: hasTransfer ? messages.finalArrival(finalName, finalTime) : noConnectionText,
    spokenText: [
      ...listSpokenStations(travel, language),
      [instruction.lead, instruction.value, instruction.unit].join(' ').trim(),
      ...(hasTrain ? [messages.spokenArrival(exitName, exitTime)] : []),
      ...(hasTransfer ? [messages.spokenArrival(finalName, finalTime)] : []),
      ...(noConnectionText === undefined ? [] : [noConnectionText]),
    ].join('. '),
  };
}
