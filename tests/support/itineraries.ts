import { formatServiceTime } from '@/core/time/time';
import { findBestItinerary } from '@/features/routing/domain/find-itineraries';
import type { Itinerary } from '@/features/routing/domain/itinerary';
import { loadBundledData } from '@/features/transit-data/data/bundled-data';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import { parseInstant } from './instants';

/** Returns the best itinerary from `dateTime` (`YYYY-MM-DD HH:MM`), and throws when there is none. */
export function getItinerary(
  fromId: string,
  toId: string,
  dateTime: string,
  data: TransitData = loadBundledData(),
): Itinerary {
  const itinerary = findBestItinerary(data, { fromId, toId, departAt: parseInstant(dateTime) });
  if (itinerary === undefined)
    throw new Error(`No itinerary from ${fromId} to ${toId} at ${dateTime}`);
  return itinerary;
}

/** Formats as `HH:MM–HH:MM` on the service day. */
export function formatTimes(itinerary: Itinerary): string {
  return `${formatServiceTime(itinerary.departure)}–${formatServiceTime(itinerary.arrival)}`;
}
