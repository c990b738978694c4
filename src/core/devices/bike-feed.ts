import type { ResultAsync } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';
import type { Instant } from '@/core/time/time';

export interface BikeCount {
  readonly bikeStationId: string;
  readonly bikes: number;
  readonly updatedAt: Instant;
}

export interface BikeFeed {
  /** Takes no position or station id, so a request reveals nothing about the rider. */
  readonly fetchCounts: () => ResultAsync<readonly BikeCount[], AppError>;
}
