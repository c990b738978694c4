import {
  countDaysBetween,
  DAY_MS,
  getLocalDate,
  type Instant,
  type LocalDate,
} from '@/core/time/time';

import type { TransitData } from './transit-data';

const STALE_AFTER_MS = 7 * DAY_MS;
const SOURCE_OLD_AFTER_DAY_COUNT = 30;

export type FreshnessStatus = 'fresh' | 'stale' | 'failed';

export interface DataVersion {
  readonly kind: 'timetable' | 'rules';
  readonly version: string;
  /** The last successful refresh. Absent until one has confirmed the data in use. */
  readonly fetchedAt?: Instant;
  /** As of the last refresh. `getFreshness` also accounts for the time since. */
  readonly status: FreshnessStatus;
}

export type DataVersions = Readonly<Record<DataVersion['kind'], DataVersion>>;

export interface Freshness {
  readonly status: FreshnessStatus;
  /** Independent of `status`: data can be stale while the last refresh also failed. */
  readonly isStale: boolean;
  readonly fetchedAt?: Instant;
  /** When the operator's timetable was read: the oldest among the regular services in force. */
  readonly sourceCheckedAt?: string;
  readonly isSourceOld: boolean;
}

function findSourceCheckedAt(data: TransitData, today: LocalDate): string | undefined {
  return data.timetable.services
    .filter(({ weekdays, end }) => weekdays.includes(true) && end >= today)
    .map((service) => service.source.checkedAt)
    .sort()[0];
}

export function getFreshness(data: TransitData, versions: DataVersions, now: Instant): Freshness {
  const { fetchedAt } = versions.timetable;
  // A refresh far in the future was dated by a wrong clock, so its age is unknown.
  const isStale = fetchedAt === undefined || Math.abs(now - fetchedAt) > STALE_AFTER_MS;
  const hasFailed = versions.timetable.status === 'failed' || versions.rules.status === 'failed';

  const today = getLocalDate(now);
  const sourceCheckedAt = findSourceCheckedAt(data, today);
  // A date with month precision parses as the first day of that month.
  const isSourceOld =
    sourceCheckedAt !== undefined &&
    countDaysBetween(sourceCheckedAt, today) > SOURCE_OLD_AFTER_DAY_COUNT;

  const statusByAge = isStale ? 'stale' : 'fresh';
  const status = hasFailed ? 'failed' : statusByAge;
  return { status, isStale, fetchedAt, sourceCheckedAt, isSourceOld };
}
