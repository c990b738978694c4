import type { Devices } from '@/core/devices/devices';
import type { LocationFix, LocationProvider } from '@/core/devices/location-provider';
import type {
  LocalNotification,
  NotificationScheduler,
} from '@/core/devices/notification-scheduler';
import { SECOND_MS } from '@/core/time/time';

import type { Simulation } from '../dev-context';
import { createFakeDevices } from '../fakes/create-fake-devices';
import type { FakeLocationProvider } from '../fakes/fake-location-provider';
import { createSimulatedBikeFeed } from '../simulated-bike-feed';
import type { SimulatedNetwork } from '../simulated-network';

/** The app receives the phone's fixes until `fake` has a position, and then only those of `fake`. */
function combineLocation(
  real: LocationProvider,
  fake: FakeLocationProvider,
  getOffsetMs: () => number,
): LocationProvider {
  function adaptRealFixes(fixes: readonly LocationFix[]): LocationFix[] {
    if (fake.getPosition() !== null) return [];
    return fixes.map((fix) => ({ ...fix, at: fix.at + getOffsetMs() }));
  }

  return {
    ...real,
    watchPosition: (listener) => {
      const stopFake = fake.watchPosition(listener);
      const stopReal = real.watchPosition((fix) =>
        adaptRealFixes([fix]).forEach((adapted) => listener(adapted)),
      );
      return () => {
        stopFake();
        stopReal();
      };
    },
    defineTrackingTask: (handler) => {
      fake.defineTrackingTask(handler);
      real.defineTrackingTask((fixes) => handler(adaptRealFixes(fixes)));
    },
    startTracking: (notice) => fake.startTracking(notice).then(() => real.startTracking(notice)),
    stopTracking: () => fake.stopTracking().then(real.stopTracking),
  };
}

/** The system delivers by the real time, while the app schedules by the simulated one. */
function shiftNotifications(
  real: NotificationScheduler,
  getOffsetMs: () => number,
): NotificationScheduler {
  function shift(notification: LocalNotification, shiftMs: number): LocalNotification {
    return { ...notification, deliverAt: notification.deliverAt + shiftMs };
  }

  return {
    ...real,
    schedule: (notification) => real.schedule(shift(notification, -getOffsetMs())),
    listPending: () =>
      real.listPending().map((pending) => pending.map((entry) => shift(entry, getOffsetMs()))),
  };
}

/** Starts out as the `real` devices: the real time, position and permissions. */
export function createPhoneSimulation(real: Devices, network: SimulatedNetwork): Simulation {
  const fakes = createFakeDevices({ now: real.clock.now(), position: null });
  fakes.clock.setRunning(true);
  const bikeFeed = createSimulatedBikeFeed(fakes.clock);
  // Rounded, so that a pending notification reads back with the time at which it was scheduled.
  const getOffsetMs = (): number =>
    Math.round((fakes.clock.now() - real.clock.now()) / SECOND_MS) * SECOND_MS;

  const appDevices: Devices = {
    ...real,
    clock: fakes.clock,
    location: combineLocation(real.location, fakes.location, getOffsetMs),
    notifications: shiftNotifications(real.notifications, getOffsetMs),
    background: {
      ...real.background,
      defineRefreshTask: (handler) => {
        fakes.background.defineRefreshTask(handler);
        real.background.defineRefreshTask(handler);
      },
    },
    speech: {
      ...real.speech,
      speak: (text, language) =>
        fakes.speech.speak(text, language).then(() => real.speech.speak(text, language)),
    },
    bikeFeed,
  };
  return { appDevices, devices: fakes, network, bikeFeed };
}
