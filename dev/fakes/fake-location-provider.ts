import type { AppLifecycle } from '@/core/devices/app-lifecycle';
import type { Clock } from '@/core/devices/clock';
import type {
  LocationFix,
  LocationProvider,
  TrackingMode,
  TrackingNotice,
} from '@/core/devices/location-provider';
import type { PermissionState } from '@/core/devices/permission';
import type { Coordinates } from '@/core/geo/geo';

import { createEmitter } from './emitter';
import { createFakePermission, type FakePermission } from './fake-permission';

const DEFAULT_ACCURACY_METERS = 10;

export interface FakeTracking {
  readonly mode: Exclude<TrackingMode, 'unavailable'>;
  readonly notice: TrackingNotice;
}

export interface FakeLocationProvider extends LocationProvider, FakePermission {
  /** Notifies `watchPosition` listeners only. `null` simulates no signal. */
  readonly setPosition: (position: Coordinates | null, accuracy?: number | null) => void;
  readonly getPosition: () => Coordinates | null;
  /** Sets the phone's location switch. */
  readonly setEnabled: (isEnabled: boolean) => void;
  readonly isSwitchedOn: () => boolean;
  readonly isBackgroundRefused: () => boolean;
  /** When true, `startTracking` falls back to `foreground` mode. */
  readonly setBackgroundRefused: (isRefused: boolean) => void;
  /** Returns undefined while tracking is stopped. */
  readonly getTracking: () => FakeTracking | undefined;
  /** Moves the position and, where a phone would, runs the tracking task to completion. */
  readonly deliverFixes: (fixes: readonly LocationFix[]) => Promise<void>;
  readonly removeListeners: () => void;
}

interface FakeLocationOptions {
  readonly clock: Clock;
  readonly lifecycle: Pick<AppLifecycle, 'isActive'>;
  readonly position: Coordinates | null;
  readonly permission: PermissionState;
}

export function createFakeLocationProvider(options: FakeLocationOptions): FakeLocationProvider {
  const { clock, lifecycle } = options;
  const permission = createFakePermission(options.permission);
  const updates = createEmitter<LocationFix>();
  let position = options.position;
  let accuracy: number | null = DEFAULT_ACCURACY_METERS;
  let isEnabled = true;
  let isBackgroundRefused = false;
  let tracking: FakeTracking | undefined;
  let runTrackingTask: ((fixes: readonly LocationFix[]) => Promise<void>) | undefined;

  function canLocate(): boolean {
    return isEnabled && permission.getPermissionState() === 'granted';
  }

  function emitPosition(emit: (fix: LocationFix) => void, at = clock.now()): void {
    if (position === null || !canLocate() || !lifecycle.isActive()) return;
    emit({ lat: position.lat, lon: position.lon, accuracy, at });
  }

  return {
    ...permission,
    isEnabled: async () => isEnabled,
    watchPosition: (listener) => {
      const unsubscribe = updates.subscribe(listener);
      emitPosition(listener);
      return unsubscribe;
    },
    defineTrackingTask: (handler) => {
      runTrackingTask = handler;
    },
    startTracking: async (notice) => {
      if (permission.getPermissionState() !== 'granted') return 'unavailable';
      // Android refuses to start a foreground service from the background.
      const mode = isBackgroundRefused || !lifecycle.isActive() ? 'foreground' : 'background';
      tracking = { mode, notice };
      return mode;
    },
    stopTracking: async () => {
      tracking = undefined;
    },
    setPosition: (nextPosition, nextAccuracy = DEFAULT_ACCURACY_METERS) => {
      position = nextPosition;
      accuracy = nextAccuracy;
      emitPosition(updates.emit);
    },
    getPosition: () => position,
    setEnabled: (nextIsEnabled) => {
      isEnabled = nextIsEnabled;
      emitPosition(updates.emit);
    },
    isSwitchedOn: () => isEnabled,
    isBackgroundRefused: () => isBackgroundRefused,
    setBackgroundRefused: (isRefused) => {
      isBackgroundRefused = isRefused;
    },
    getTracking: () => tracking,
    deliverFixes: async (fixes) => {
      const lastFix = fixes.at(-1);
      if (lastFix === undefined) return;
      position = { lat: lastFix.lat, lon: lastFix.lon };
      accuracy = lastFix.accuracy;
      emitPosition(updates.emit, lastFix.at);
      if (tracking === undefined || !canLocate()) return;
      if (tracking.mode === 'background' || lifecycle.isActive()) await runTrackingTask?.(fixes);
    },
    removeListeners: updates.removeListeners,
  };
}
