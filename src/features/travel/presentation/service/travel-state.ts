import type { TrackingMode } from '@/core/devices/location-provider';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import type { EndReason } from '../../domain/transition';
import type { TravelProgress } from '../../domain/travel-progress';
import type { TravelSession } from '../../domain/travel-session';

export interface ActiveTravel {
  readonly status: 'active';
  /** The data with which the session started, so that a refresh cannot remove its stations. */
  readonly data: TransitData;
  readonly session: TravelSession;
  readonly progress: TravelProgress;
  /** Undefined until this process has requested location updates. */
  readonly trackingMode?: TrackingMode;
  /** False when the system rejected a fallback notification. */
  readonly isAlertScheduled: boolean;
}

/** It holds names only: no position outlives the session. */
export interface EndedTravel {
  readonly status: 'ended';
  readonly reason: EndReason;
  readonly exitName: string;
  /** Set when the itinerary ends with a walk to another station. */
  readonly walkDestinationName?: string;
}

export type TravelState = { readonly status: 'idle' } | ActiveTravel | EndedTravel;
