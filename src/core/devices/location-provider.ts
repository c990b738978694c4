import type { Coordinates } from '@/core/geo/geo';
import type { Instant } from '@/core/time/time';

import type { PermissionState } from './permission';

export interface LocationFix extends Coordinates {
  readonly at: Instant;
  /** Radius in metres; null when the system reports none. */
  readonly accuracy: number | null;
}

/** `foreground`: the system refused background updates, so fixes arrive only with the app open. */
export type TrackingMode = 'background' | 'foreground' | 'unavailable';

/** The text of Android's foreground service notification. */
export interface TrackingNotice {
  readonly title: string;
  readonly body: string;
}

export interface LocationProvider {
  readonly getPermission: () => Promise<PermissionState>;
  /** Requests the while-in-use permission. The background permission is never requested. */
  readonly requestPermission: () => Promise<PermissionState>;
  /** Returns whether the phone's location switch is on. */
  readonly isEnabled: () => Promise<boolean>;
  /** Delivers a recent known fix, then low-power updates. Returns the unsubscribe function. */
  readonly watchPosition: (listener: (fix: LocationFix) => void) => () => void;
  /** Defines the tracking task. Must be called while the entry module is being evaluated. */
  readonly defineTrackingTask: (handler: (fixes: readonly LocationFix[]) => Promise<void>) => void;
  /** Starts high-accuracy updates to the tracking task. Never rejects. */
  readonly startTracking: (notice: TrackingNotice) => Promise<TrackingMode>;
  /** Does nothing when tracking is not running. Never rejects. */
  readonly stopTracking: () => Promise<void>;
}
