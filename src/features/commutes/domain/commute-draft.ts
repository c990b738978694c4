import {
  MONDAY_TO_FRIDAY,
  validateWeeklyTrip,
  type WeeklyTripErrors,
} from '@/core/validation/weekly-trip';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import type { Commute } from './commute';

export type CommuteErrors = WeeklyTripErrors & { readonly windowEnd?: 'emptyWindow' };

type StationPair = Pick<Commute, 'fromId' | 'toId'>;

const MORNING_WINDOW = { windowStart: '06:00', windowEnd: '09:00' };
const AFTERNOON_WINDOW = { windowStart: '16:30', windowEnd: '19:30' };
const NIGHT_WINDOW = { windowStart: '20:30', windowEnd: '23:30' };
const NOON = '12:00';

export function findOppositeCommute(
  commutes: readonly Commute[],
  { fromId, toId }: StationPair,
): Commute | undefined {
  return commutes.find((other) => other.fromId === toId && other.toId === fromId);
}

/** The way back of one of `commutes` takes its weekdays, and a window later in the day. */
export function createCommuteDraft(
  id: string,
  stations: StationPair,
  commutes: readonly Commute[],
): Commute {
  const outbound = findOppositeCommute(commutes, stations);
  if (outbound === undefined)
    return { id, ...stations, ...MORNING_WINDOW, weekdays: MONDAY_TO_FRIDAY };
  const window = outbound.windowStart < NOON ? AFTERNOON_WINDOW : NIGHT_WINDOW;
  return { id, ...stations, ...window, weekdays: outbound.weekdays };
}

export function validateCommute(data: TransitData, draft: Commute): CommuteErrors {
  return {
    ...validateWeeklyTrip(draft, data.stationsById),
    windowEnd: draft.windowEnd === draft.windowStart ? 'emptyWindow' : undefined,
  };
}
