import { createFakeDevices, type FakeDevices } from '@dev/fakes/create-fake-devices';

import type { LocationFix } from '@/core/devices/location-provider';
import { DAY_MS, type Instant } from '@/core/time/time';
import type { Itinerary } from '@/features/routing/domain/itinerary';
import type { TransitData } from '@/features/transit-data/domain/transit-data';
import { ALERT_ID_PREFIX } from '@/features/travel/presentation/service/travel-notifier';
import { createTravelService } from '@/features/travel/presentation/service/travel-service';

export interface ReplayedAlert {
  readonly rideIndex: number;
  readonly at: Instant;
  readonly title: string;
}

export interface TrackedTrip {
  readonly devices: FakeDevices;
  /** Advances the clock to `fix` and runs the tracking task with it. */
  readonly deliverFix: (fix: LocationFix) => Promise<void>;
}

/** Starts the phone's travel service on fake devices, then turns the screen off. */
export async function startTrackedTrip(
  data: TransitData,
  itinerary: Itinerary,
  startAt: Instant,
): Promise<TrackedTrip> {
  const devices = createFakeDevices({ now: startAt, position: null });
  const service = createTravelService({
    devices,
    getData: () => data,
    getPreferences: () => ({ sound: true, voice: false, language: 'en' }),
    reportError: (error) => {
      throw new Error(error.detail);
    },
  });
  devices.location.defineTrackingTask(service.handleFixes);
  await service.start(itinerary);
  devices.lifecycle.setActive(false);

  return {
    devices,
    deliverFix(fix) {
      // An out-of-order fix arrives late; the clock never goes back.
      devices.clock.setNow(Math.max(fix.at, devices.clock.now()));
      return devices.location.deliverFixes([fix]);
    },
  };
}

/**
 * Returns the get-off alerts of a trip during which code runs only when one of `fixes` arrives,
 * and a scheduled notification is delivered when its time passes.
 */
export async function replayRide(
  data: TransitData,
  itinerary: Itinerary,
  startAt: Instant,
  fixes: readonly LocationFix[],
): Promise<ReplayedAlert[]> {
  const { devices, deliverFix } = await startTrackedTrip(data, itinerary, startAt);
  for (const fix of fixes) await deliverFix(fix);
  devices.clock.advance(DAY_MS);

  return devices.notifications
    .getDelivered()
    .filter(({ id }) => id.startsWith(ALERT_ID_PREFIX))
    .map(({ id, deliveredAt, title }) => ({
      rideIndex: Number(id.slice(ALERT_ID_PREFIX.length)),
      at: deliveredAt,
      title,
    }));
}
