import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import type {
  LocationFix,
  LocationProvider,
  TrackingNotice,
} from '@/core/devices/location-provider';
import { MINUTE_MS, SECOND_MS } from '@/core/time/time';

import { callNative, callNativeBestEffort } from './native-call';
import { toPermissionState } from './permission-state';

const TRACKING_TASK_NAME = 'track-trip';
/** Long enough for the alert's sound and speech. */
const TRACKING_TASK_TIMEOUT_MS = MINUTE_MS;

const LAST_KNOWN_OPTIONS = { maxAge: 2 * MINUTE_MS, requiredAccuracy: 500 };
const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.Balanced,
  timeInterval: 10 * SECOND_MS,
  distanceInterval: 25,
};
/** Without a distance filter, a stalled train still reports fixes. iOS ignores `timeInterval`. */
const TRACKING_OPTIONS = {
  accuracy: Location.Accuracy.High,
  timeInterval: 3 * SECOND_MS,
  distanceInterval: 0,
};

function toFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  // iOS reports fractional milliseconds, and a negative radius for an invalid position.
  const accuracy = coords.accuracy !== null && coords.accuracy >= 0 ? coords.accuracy : null;
  return { lat: coords.latitude, lon: coords.longitude, accuracy, at: Math.round(timestamp) };
}

function subscribeToFixes(
  options: Location.LocationOptions,
  listener: (fix: LocationFix) => void,
): () => void {
  let isSubscribed = true;
  const subscription = Location.watchPositionAsync(
    // By default Android interrupts the rider with a dialog about Google's location accuracy.
    { ...options, mayShowUserSettingsDialog: false },
    (location) => isSubscribed && listener(toFix(location)),
  ).catch(() => undefined);
  return () => {
    isSubscribed = false;
    void subscription.then((started) => started?.remove());
  };
}

function watchPosition(listener: (fix: LocationFix) => void): () => void {
  let needsLastKnownFix = true;
  void callNativeBestEffort(() => Location.getLastKnownPositionAsync(LAST_KNOWN_OPTIONS)).then(
    (location) => needsLastKnownFix && location && listener(toFix(location)),
  );
  const unsubscribe = subscribeToFixes(WATCH_OPTIONS, (fix) => {
    needsLastKnownFix = false;
    listener(fix);
  });
  return () => {
    needsLastKnownFix = false;
    unsubscribe();
  };
}

/** With a foreground service, Android needs no background permission; nor does iOS. */
function startBackgroundUpdates({ title, body }: TrackingNotice): Promise<void> {
  return Location.startLocationUpdatesAsync(TRACKING_TASK_NAME, {
    ...TRACKING_OPTIONS,
    activityType: Location.ActivityType.OtherNavigation,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: title,
      notificationBody: body,
      // The rider expects the alert after swiping the app away too.
      killServiceOnDestroy: false,
    },
  });
}

export function createExpoLocationProvider(): LocationProvider {
  let handleFixes: ((fixes: readonly LocationFix[]) => Promise<void>) | undefined;
  let stopForegroundUpdates: (() => void) | undefined;

  const getPermission: LocationProvider['getPermission'] = () =>
    callNativeBestEffort(Location.getForegroundPermissionsAsync).then(toPermissionState);

  function runTrackingHandler(fixes: readonly LocationFix[]): Promise<void> {
    return callNativeBestEffort(async () => handleFixes?.(fixes), TRACKING_TASK_TIMEOUT_MS);
  }

  return {
    getPermission,
    requestPermission: () =>
      Location.requestForegroundPermissionsAsync().then(toPermissionState, getPermission),
    isEnabled: async () => (await callNativeBestEffort(Location.hasServicesEnabledAsync)) ?? false,
    watchPosition,

    defineTrackingTask: (handler) => {
      handleFixes = handler;
      TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
        TRACKING_TASK_NAME,
        // An event with only an error has no fixes, and still lets the handler end an expired trip.
        ({ data }) =>
          runTrackingHandler(
            (data?.locations ?? []).map(toFix).sort((first, second) => first.at - second.at),
          ),
      );
    },

    startTracking: async (notice) => {
      if ((await getPermission()) !== 'granted') return 'unavailable';
      const start = await callNative(() => startBackgroundUpdates(notice), 'locationFailed');
      stopForegroundUpdates?.();
      if (start.isOk()) return 'background';
      stopForegroundUpdates = subscribeToFixes(
        TRACKING_OPTIONS,
        (fix) => void runTrackingHandler([fix]),
      );
      return 'foreground';
    },

    stopTracking: async () => {
      stopForegroundUpdates?.();
      // Rejects when the task is not registered.
      await callNativeBestEffort(() => Location.stopLocationUpdatesAsync(TRACKING_TASK_NAME));
    },
  };
}
