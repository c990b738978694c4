import { addLocalDays, type LocalDate } from '@/core/time/time';
import type { Holiday, SpecialOperation } from '@/features/transit-data/domain/rules';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

/** A banner announces an operation from this many days before its date. */
const BANNER_LEAD_DAY_COUNT = 6;
const EFFECTS_BY_SEVERITY = ['closed', 'unconfirmed', 'special_service', 'information'];

function compareOperations(a: SpecialOperation, b: SpecialOperation): number {
  if (a.date !== b.date) return a.date < b.date ? -1 : 1;
  return EFFECTS_BY_SEVERITY.indexOf(a.effect.type) - EFFECTS_BY_SEVERITY.indexOf(b.effect.type);
}

/** Returns the operations from `today` on, soonest first, and within a date most severe first. */
export function listUpcomingOperations(data: TransitData, today: LocalDate): SpecialOperation[] {
  return data.rules.specialOperations.filter(({ date }) => date >= today).sort(compareOperations);
}

/** Returns the operations before `today`, latest first. */
export function listPastOperations(data: TransitData, today: LocalDate): SpecialOperation[] {
  return data.rules.specialOperations
    .filter(({ date }) => date < today)
    .sort((a, b) => compareOperations(b, a));
}

/** Returns the first operation on any of `lineIds` from `today` to `lastDate`, inclusive. */
export function findRelevantOperation(
  data: TransitData,
  lineIds: readonly string[],
  today: LocalDate,
  lastDate: LocalDate = addLocalDays(today, BANNER_LEAD_DAY_COUNT),
): SpecialOperation | undefined {
  return listUpcomingOperations(data, today).find(
    (operation) =>
      operation.date <= lastDate && operation.lineIds.some((lineId) => lineIds.includes(lineId)),
  );
}

/** Returns the holidays from `today` on about which nothing has been announced, soonest first. */
export function listUnannouncedHolidays(data: TransitData, today: LocalDate): Holiday[] {
  const announcedDates = new Set(data.rules.specialOperations.map(({ date }) => date));
  return data.rules.holidays
    .filter(({ date }) => date >= today && !announcedDates.has(date))
    .sort((a, b) => (a.date < b.date ? -1 : 1));
}
