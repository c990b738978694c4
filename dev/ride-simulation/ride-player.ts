import type { FakeDevices } from '@dev/fakes/create-fake-devices';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Instant, MINUTE_MS } from '@/core/time/time';
import { getCurrentRide, getStopInstant } from '@/features/travel/domain/travel-session';
import type { TravelService } from '@/features/travel/presentation/service/travel-service';
import type { ActiveTravel } from '@/features/travel/presentation/service/travel-state';

import { ADVERSE_CONDITIONS, type SimulatedTrip, simulateTrip } from './simulate-trip';

export type ScenarioName = 'on_time' | 'adverse' | 'no_signal';

export interface RidePlayer {
  readonly store: StoreApi<{ readonly isPlaying: boolean; readonly speed: number }>;
  /** Advances the clock and delivers fixes until the trip ends or `pause` is called. */
  readonly play: (scenarioName: ScenarioName) => Promise<void>;
  readonly pause: () => void;
}

const FRAME_MS = 100;
const FIX_INTERVAL_SECONDS = 3;
const DEFAULT_SPEED = 30;

const playersByService = new WeakMap<TravelService, RidePlayer>();

/** The wait for the first train is cut to one minute. */
function getPlaybackStart({ session }: ActiveTravel): Instant {
  return getStopInstant(getCurrentRide(session), 0) - MINUTE_MS;
}

function simulateScenario(
  travel: ActiveTravel,
  scenarioName: ScenarioName,
): SimulatedTrip['fixes'] {
  if (scenarioName === 'no_signal') return [];
  const { data, session } = travel;
  const rides = session.rides.slice(session.rideIndex);
  return simulateTrip(data, getCurrentRide(session).serviceDate, rides, {
    ...(scenarioName === 'adverse' && { ...ADVERSE_CONDITIONS, stallProbability: 1 }),
    // A fixed seed lets a paused ride continue.
    seed: session.startedAt,
    startAt: getPlaybackStart(travel),
    fixIntervalSeconds: FIX_INTERVAL_SECONDS,
  }).fixes;
}

function createRidePlayer({ clock, location }: FakeDevices, service: TravelService): RidePlayer {
  const store = createStore(() => ({ isPlaying: false, speed: DEFAULT_SPEED }));
  let playbackId = 0;

  function pause(): void {
    playbackId += 1;
    store.setState({ isPlaying: false });
  }

  async function play(scenarioName: ScenarioName): Promise<void> {
    const travel = service.store.getState();
    if (travel.status !== 'active') return;
    const ownId = ++playbackId;
    const fixes = simulateScenario(travel, scenarioName);
    store.setState({ isPlaying: true });
    clock.setRunning(false);
    clock.setNow(Math.max(clock.now(), getPlaybackStart(travel)));

    while (ownId === playbackId) {
      const state = service.store.getState();
      if (state.status !== 'active' || state.session.startedAt !== travel.session.startedAt) {
        return pause();
      }
      const frameStart = clock.now();
      const frameEnd = frameStart + FRAME_MS * store.getState().speed;
      clock.setNow(frameEnd);
      // One batch a frame, since rendering after each fix could not keep up with the top speed.
      await location.deliverFixes(fixes.filter(({ at }) => at > frameStart && at <= frameEnd));
      await new Promise((resolve) => setTimeout(resolve, FRAME_MS));
    }
  }

  return { store, play, pause };
}

/** Returns the one player of `service`, which outlives the panel that controls it. */
export function getRidePlayer(devices: FakeDevices, service: TravelService): RidePlayer {
  const player = playersByService.get(service) ?? createRidePlayer(devices, service);
  playersByService.set(service, player);
  return player;
}
