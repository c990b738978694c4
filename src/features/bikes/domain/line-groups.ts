import { getItem, groupItems } from '@/core/collections';
import type { Instant } from '@/core/time/time';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import { type BikePermission, getBikePermission } from './bike-permission';

export interface LineGroup {
  readonly lineIds: readonly string[];
  /** That of the first line. The others differ at most in `day.hours` and `day.serviceStatus`. */
  readonly permission: BikePermission;
}

function getGroupKey({ day, ...answer }: BikePermission): string {
  return JSON.stringify([answer, day.date, day.rule?.lineIds, day.operation?.id]);
}

/** Groups the lines that have the same answer at `at`, for the same reason. */
export function groupLinesByBikePermission(
  data: TransitData,
  lineIds: readonly string[],
  at: Instant,
): LineGroup[] {
  const lines = lineIds.map((id) => ({ id, permission: getBikePermission(data, id, at) }));
  return [...groupItems(lines, ({ permission }) => getGroupKey(permission)).values()].map(
    (group) => ({ lineIds: group.map(({ id }) => id), permission: getItem(group, 0).permission }),
  );
}
