import { CLOCK_TIME_PATTERN } from '@/core/time/time';
import {
  clockTimeSchema,
  type FieldErrorKey,
  MONDAY_TO_FRIDAY,
  validateWeeklyTrip,
  type WeeklyTrip,
  type WeeklyTripErrors,
} from '@/core/validation/weekly-trip';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

export const MAX_NAME_LENGTH = 40;
export const MAX_NOTIFY_BEFORE_MIN = 120;
const DEFAULT_NOTIFY_BEFORE_MIN = 15;
const DEFAULT_DEPART_TIME = '07:00';

/** `weekdays` are the days of `departTime`; the notification can fall on the evening before. */
export interface Routine extends WeeklyTrip {
  readonly id: string;
  /** May be empty. */
  readonly name: string;
  /** `HH:MM`. */
  readonly departTime: string;
  readonly notifyBeforeMin: number;
  readonly enabled: boolean;
}

export type RoutineErrors = WeeklyTripErrors & {
  readonly name?: 'nameTooLong';
  readonly departTime?: FieldErrorKey;
  readonly notifyBeforeMin?: 'offsetInvalid';
};

/** Counts code points, so an emoji is one character. */
export function isValidName(name: string): boolean {
  return [...name].length <= MAX_NAME_LENGTH;
}

export function isValidOffset(minutes: number): boolean {
  return Number.isInteger(minutes) && minutes >= 0 && minutes <= MAX_NOTIFY_BEFORE_MIN;
}

export function validateRoutine(data: TransitData, routine: Routine): RoutineErrors {
  return {
    ...validateWeeklyTrip(routine, data.stationsById),
    name: isValidName(routine.name) ? undefined : 'nameTooLong',
    departTime: CLOCK_TIME_PATTERN.test(routine.departTime) ? undefined : 'timeInvalid',
    notifyBeforeMin: isValidOffset(routine.notifyBeforeMin) ? undefined : 'offsetInvalid',
  };
}

/** Returns NaN, which `isValidOffset` rejects, unless `text` is a whole number. */
export function parseOffset(text: string): number {
  return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}

/** Fills a new routine from unchecked route parameters. An invalid value is left at its default. */
export function createRoutineDraft(
  data: TransitData,
  id: string,
  { fromId, toId, departTime }: Partial<Record<'fromId' | 'toId' | 'departTime', unknown>>,
): Routine {
  const getKnownId = (stationId: unknown): string =>
    typeof stationId === 'string' && data.stationsById.has(stationId) ? stationId : '';
  return {
    id,
    name: '',
    fromId: getKnownId(fromId),
    toId: getKnownId(toId),
    weekdays: MONDAY_TO_FRIDAY,
    departTime: clockTimeSchema.safeParse(departTime).data ?? DEFAULT_DEPART_TIME,
    notifyBeforeMin: DEFAULT_NOTIFY_BEFORE_MIN,
    enabled: true,
  };
}
