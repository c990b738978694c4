import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { createTaskQueue } from '@/core/async/task-queue';
import type { Devices } from '@/core/devices/devices';
import type { LocationFix } from '@/core/devices/location-provider';
import type { AppError } from '@/core/errors/app-error';
import { createStoredValue } from '@/core/storage/stored-value';
import type { Itinerary } from '@/features/routing/domain/itinerary';
import { getStation, type TransitData } from '@/features/transit-data/domain/transit-data';

import { isSessionInData, SESSION_KEY, sessionSchema } from '../../data/session-schema';
import { advanceSession, createSession, type TravelEvent } from '../../domain/advance-session';
import type { EndReason } from '../../domain/transition';
import { getProgress } from '../../domain/travel-progress';
import { getExitStationId, getLastRide, type TravelSession } from '../../domain/travel-session';
import { announcementMessages } from './announcement-messages';
import { createTravelAnnouncer } from './travel-announcer';
import { type AlertPreferences, createTravelNotifier } from './travel-notifier';
import type { ActiveTravel, EndedTravel, TravelState } from './travel-state';

export interface TravelDependencies {
  readonly devices: Devices;
  readonly getData: () => TransitData;
  readonly getPreferences: () => AlertPreferences;
  readonly reportError: (error: AppError) => void;
}

/** Runs the travel reducer on the phone. Its methods run one at a time, and none rejects. */
export interface TravelService {
  readonly store: StoreApi<TravelState>;
  /** Replaces the running trip. Does nothing for an itinerary without a ride. */
  readonly start: (itinerary: Itinerary) => Promise<void>;
  readonly dispatch: (event: TravelEvent) => Promise<void>;
  /** The tracking task's handler. */
  readonly handleFixes: (fixes: readonly LocationFix[]) => Promise<void>;
  /** Loads the stored session and catches up with the time. */
  readonly hydrate: () => Promise<void>;
  /** Requests location updates and schedules the alerts again, since permissions may have changed. */
  readonly resume: () => Promise<void>;
}

const TICK: TravelEvent = { type: 'tick' };

function describeEnd(data: TransitData, session: TravelSession, reason: EndReason): EndedTravel {
  const exitId = getExitStationId(getLastRide(session));
  const { destinationId } = session;
  return {
    status: 'ended',
    reason,
    exitName: getStation(data, exitId).name,
    walkDestinationName:
      destinationId === exitId ? undefined : getStation(data, destinationId).name,
  };
}

export function createTravelService(dependencies: TravelDependencies): TravelService {
  const { devices, getData, getPreferences, reportError } = dependencies;
  const store = createStore<TravelState>(() => ({ status: 'idle' }));
  const storedSession = createStoredValue(devices.keyValues, SESSION_KEY, sessionSchema);
  const notifier = createTravelNotifier(devices, getPreferences);
  const announcer = createTravelAnnouncer(devices, notifier, getPreferences);
  const queue = createTaskQueue();
  let stopTicks: (() => void) | undefined;

  function getActiveTravel(): ActiveTravel | undefined {
    const state = store.getState();
    return state.status === 'active' ? state : undefined;
  }

  function activateSession(data: TransitData, session: TravelSession): void {
    const progress = getProgress(data, session, devices.clock.now());
    store.setState({ status: 'active', data, session, progress, isAlertScheduled: true }, true);
    stopTicks ??= devices.clock.onTick(() => void dispatch(TICK));
  }

  async function discardSession(state: Exclude<TravelState, ActiveTravel>): Promise<void> {
    stopTicks?.();
    stopTicks = undefined;
    store.setState(state, true);
    await notifier.cancelAlerts();
    await storedSession.remove().orTee(reportError);
    // Without location updates, the system suspends the app in the middle of a sentence.
    if (!devices.lifecycle.isActive()) await announcer.waitForAudio();
    await devices.location.stopTracking();
  }

  async function processEvent(event: TravelEvent): Promise<void> {
    const travel = getActiveTravel();
    if (travel === undefined) return;
    const { data } = travel;
    const now = devices.clock.now();
    const transition = advanceSession(travel.session, event, { data, now });
    const { session } = transition;
    await announcer.announce(data, transition);

    const end = transition.effects.find((effect) => effect.type === 'end');
    if (end !== undefined) return discardSession(describeEnd(data, session, end.reason));

    const isAlertScheduled = await notifier.scheduleAlerts(data, session);
    const nextProgress = getProgress(data, session, now);
    const progress = shallow(nextProgress, travel.progress) ? travel.progress : nextProgress;
    const nextTravel = { ...travel, session, progress, isAlertScheduled };
    if (!shallow(nextTravel, travel)) store.setState(nextTravel, true);
    // `start` reports a failing storage once. The trip goes on in memory.
    if (session !== travel.session) await storedSession.update(() => session);
  }

  async function startTracking(): Promise<void> {
    const travel = getActiveTravel();
    if (travel === undefined) return;
    const messages = announcementMessages[getPreferences().language];
    const trackingMode = await devices.location.startTracking({
      title: messages.trackingTitle(getStation(travel.data, travel.session.destinationId).name),
      body: messages.trackingBody,
    });
    store.setState({ ...travel, trackingMode }, true);
    await devices.sound.prepareSession();
  }

  function dispatch(event: TravelEvent): Promise<void> {
    return queue(() => processEvent(event));
  }

  return {
    store,
    dispatch,

    start: (itinerary) =>
      queue(async () => {
        const session = createSession(itinerary, devices.clock.now());
        if (session === undefined) return;
        await notifier.cancelAlerts();
        activateSession(getData(), session);
        await storedSession.update(() => session).orTee(reportError);
        await processEvent(TICK);
        await startTracking();
      }),

    async handleFixes(fixes) {
      await queue(() =>
        // The system keeps the task registered across restarts, with or without a session.
        getActiveTravel() === undefined
          ? devices.location.stopTracking()
          : processEvent({ type: 'fixes', fixes }),
      );
      // With the screen off, Android runs JavaScript only until the task resolves.
      await announcer.waitForAudio();
    },

    hydrate: () =>
      queue(async () => {
        const result = await storedSession.read();
        if (result.isErr()) return discardSession({ status: 'idle' });
        const session = result.value;
        if (session === undefined) return store.setState({ status: 'idle' }, true);
        if (!isSessionInData(session, getData())) return discardSession({ status: 'idle' });
        activateSession(getData(), session);
        await processEvent(TICK);
      }),

    resume: () =>
      queue(async () => {
        notifier.invalidate();
        await processEvent(TICK);
        await startTracking();
      }),
  };
}
