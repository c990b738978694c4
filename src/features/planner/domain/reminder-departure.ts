import { getItem } from '@/core/collections';
import type { ReminderDeparture } from '@/features/routines/domain/departure-reminder';
import {
  getDepartureInstant,
  type Itinerary,
  listRides,
} from '@/features/routing/domain/itinerary';

/** For an itinerary with at least one ride. */
export function toReminderDeparture(itinerary: Itinerary): ReminderDeparture {
  const { fromId, toId } = itinerary;
  const { lineId, terminusId } = getItem(listRides(itinerary), 0);
  return { fromId, toId, lineId, terminusId, departAt: getDepartureInstant(itinerary) };
}
