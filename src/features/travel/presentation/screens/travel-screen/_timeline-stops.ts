import { getItem } from '@/core/collections';
import type { Language } from '@/core/i18n/messages';
import type { Station } from '@/features/transit-data/domain/timetable';
import { getStation } from '@/features/transit-data/domain/transit-data';

import { countReachableRides } from '../../../domain/connections';
import type { StopRef } from '../../../domain/correct-position';
import { listRideDelays } from '../../../domain/travel-progress';
import {
  countAvailableRides,
  getAlertIndex,
  getExitIndex,
  getStopInstant,
  hasNoTrainLeft,
  type SessionRide,
} from '../../../domain/travel-session';
import { travelMessages } from '../../messages';
import type { ActiveTravel } from '../../service/travel-state';
import { formatDelayedTime } from '../../trip-summary';

export interface TimelineStop extends StopRef {
  readonly ride: SessionRide;
  readonly station: Station;
  /** Absent when no train is left to take; empty on a connection that will have left. */
  readonly time?: string;
  readonly state: 'passed' | 'current' | 'upcoming';
  readonly isExit: boolean;
  readonly isFinal: boolean;
  readonly hasPendingAlert: boolean;
  readonly notes: readonly string[];
}

function getStopState({ session, progress }: ActiveTravel, stop: StopRef): TimelineStop['state'] {
  const order = stop.rideIndex - session.rideIndex || stop.stopIndex - progress.stopIndex;
  if (order === 0) return 'current';
  return order < 0 ? 'passed' : 'upcoming';
}

function getPositionNote(travel: ActiveTravel, stop: StopRef, language: Language): string | false {
  const messages = travelMessages[language];
  const { isAboard, isAtStation, source, stopIndex } = travel.progress;
  if (stop.rideIndex !== travel.session.rideIndex) return false;
  if (stop.stopIndex === stopIndex + 1) return isAboard && messages.next;
  if (stop.stopIndex !== stopIndex) return false;
  if (!isAboard) return !hasNoTrainLeft(travel.session) && messages.boardHere;
  if (isAtStation) return messages.youAreHere;
  return source === 'gps' ? messages.departed : messages.probablyHere;
}

/** Returns the stops of each available ride, in order. A transfer station appears once per ride. */
export function listTimelineStops(travel: ActiveTravel, language: Language): TimelineStop[] {
  const { data, session } = travel;
  const messages = travelMessages[language];
  const delays = listRideDelays(data, session);
  const rides = session.rides.slice(0, countAvailableRides(session));
  const reachableCount = countReachableRides(data, session);
  return rides.flatMap((ride, rideIndex) =>
    ride.stops.map(({ stationId }, stopIndex) => {
      const stop = { rideIndex, stopIndex };
      const station = getStation(data, stationId);
      const state = getStopState(travel, stop);
      const isExit = stopIndex === getExitIndex(ride);
      const isFinal = isExit && rideIndex === rides.length - 1;
      const hasPendingAlert =
        !hasNoTrainLeft(session) &&
        ride.alert.status === 'pending' &&
        stopIndex === getAlertIndex(ride);
      const notes = [
        hasPendingAlert && (stopIndex === 0 ? messages.alertAtDeparture : messages.alertHere),
        getPositionNote(travel, stop, language),
        isExit && !isFinal && state !== 'passed' && messages.changeHere,
        station.isUnderground && state !== 'passed' && messages.underground,
      ].filter((note) => note !== false);
      const expectedTime =
        rideIndex < reachableCount
          ? formatDelayedTime(getStopInstant(ride, stopIndex), getItem(delays, rideIndex))
          : '';
      const time = hasNoTrainLeft(session) ? undefined : expectedTime;
      return { ...stop, ride, station, time, state, isExit, isFinal, hasPendingAlert, notes };
    }),
  );
}
