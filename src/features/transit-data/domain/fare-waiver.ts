import type { LocalDate } from '@/core/time/time';

import type { TransitData } from './transit-data';

/** True when a special operation cancels the charge for boarding `lineId` on `date`. */
export function isFareWaived(data: TransitData, lineId: string, date: LocalDate): boolean {
  return data.rules.specialOperations.some(
    (operation) =>
      operation.isFareWaived && operation.date === date && operation.lineIds.includes(lineId),
  );
}
