import { getItem } from '@/core/collections';
import type { LocationFix } from '@/core/devices/location-provider';
import { formatInstantTime, type Instant, SECOND_MS } from '@/core/time/time';
import { loadBundledData } from '@/features/transit-data/data/bundled-data';
import {
  advanceSession,
  createSession,
  type TravelEvent,
} from '@/features/travel/domain/advance-session';
import type { TravelEffect } from '@/features/travel/domain/transition';
import { getProgress, type TravelProgress } from '@/features/travel/domain/travel-progress';
import {
  getCurrentRide,
  getStopInstant,
  type TravelSession,
} from '@/features/travel/domain/travel-session';

import { parseTuesdayTime, planTestTrip, type TestTrip } from './travel';

/** Feeds events to the travel reducer and keeps its session and effects. Times are `HH:MM[:SS]`. */
export interface SessionDriver {
  session: TravelSession;
  readonly effects: TravelEffect[];
  readonly sendEvent: (event: TravelEvent, at: Instant) => void;
  readonly sendTick: (time: string) => void;
  /** Delivers each fix at its own time. */
  readonly sendFixes: (...fixes: readonly LocationFix[]) => void;
  readonly tapStop: (time: string, stopIndex: number, rideIndex?: number) => void;
  readonly listEffects: (type: TravelEffect['type']) => TravelEffect[];
  readonly getProgress: () => TravelProgress;
  readonly getStationId: () => string;
  readonly getAlertAt: (rideIndex?: number) => Instant | undefined;
  readonly listDepartures: () => string[];
}

/** Leaves at 07:03; Parangaba 07:24, Padre Cícero 07:31, Benfica (the alert) 07:34, exit 07:37. */
export const COMMUTE = planTestTrip('maracanau', 'jose-de-alencar', '07:00');

export function startTrip({ itinerary }: TestTrip, startTime: string): SessionDriver {
  const data = loadBundledData();
  let now = parseTuesdayTime(startTime);
  const session = createSession(itinerary, now);
  if (session === undefined) throw new Error('The itinerary has no ride');

  const driver: SessionDriver = {
    session,
    effects: [],
    sendEvent(event, at) {
      now = at;
      const transition = advanceSession(driver.session, event, { data, now });
      driver.session = transition.session;
      driver.effects.push(...transition.effects);
    },
    sendTick: (time) => driver.sendEvent({ type: 'tick' }, parseTuesdayTime(time)),
    sendFixes(...fixes) {
      for (const fix of fixes) driver.sendEvent({ type: 'fixes', fixes: [fix] }, fix.at);
    },
    tapStop: (time, stopIndex, rideIndex = 0) =>
      driver.sendEvent(
        { type: 'correction', stop: { rideIndex, stopIndex } },
        parseTuesdayTime(time),
      ),
    listEffects: (type) => driver.effects.filter((effect) => effect.type === type),
    getProgress: () => getProgress(data, driver.session, now),
    getStationId: () =>
      getItem(getCurrentRide(driver.session).stops, driver.getProgress().stopIndex).stationId,
    getAlertAt(rideIndex = 0) {
      const { alert } = getItem(driver.session.rides, rideIndex);
      return alert.status === 'pending' ? alert.at : undefined;
    },
    listDepartures: () =>
      driver.session.rides.map((ride) => formatInstantTime(getStopInstant(ride, 0))),
  };
  driver.sendTick(startTime);
  return driver;
}

/** Starts `COMMUTE` and brings the rider, on the train, to `stationId` at `time`. */
export function rideToStation(stationId: string, time: string): SessionDriver {
  const driver = startTrip(COMMUTE, '07:00');
  const fix = COMMUTE.createFix(time, stationId);
  const approachFix = COMMUTE.createFix(time, stationId, { offsetMeters: -200 });
  driver.sendFixes({ ...approachFix, at: fix.at - 15 * SECOND_MS }, fix);
  return driver;
}
