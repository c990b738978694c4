import { MONDAY_TO_FRIDAY } from '@/core/validation/weekly-trip';
import type { Commute } from '@/features/commutes/domain/commute';

export const MORNING_COMMUTE: Commute = {
  id: 'morning',
  fromId: 'maracanau',
  toId: 'jose-de-alencar',
  windowStart: '06:00',
  windowEnd: '09:00',
  weekdays: MONDAY_TO_FRIDAY,
};

/** Needs a transfer at Parangaba, and its window crosses midnight. */
export const NIGHT_COMMUTE: Commute = {
  id: 'night',
  fromId: 'papicu',
  toId: 'maracanau',
  windowStart: '21:00',
  windowEnd: '00:30',
  weekdays: MONDAY_TO_FRIDAY,
};

/** Returns the stored records of `commutes`, by key. */
export function toCommuteRecords(...commutes: readonly Commute[]): Record<string, Commute> {
  return Object.fromEntries(commutes.map((commute) => [`commute/${commute.id}`, commute]));
}
