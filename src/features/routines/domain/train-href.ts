import { getItineraryHref, getPlannerHref, getStationHref } from '@/core/navigation/routes';
import type { Instant } from '@/core/time/time';

import type { Train, TrainRoute } from './trains';

/** Opens the trip of `train`, the alternatives when it is gone, or the station without `toId`. */
export function getTrainHref(
  { fromId, toId }: TrainRoute,
  expectedAt: Instant,
  train: Train | undefined,
): string {
  if (toId === undefined) return getStationHref(fromId);
  return train === undefined
    ? getPlannerHref({ fromId, toId, departAt: expectedAt })
    : getItineraryHref({ fromId, toId, departAt: train.departAt });
}
