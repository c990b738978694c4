import { CLOCK_TIME_PATTERN } from '@/core/time/time';
import {
  type FieldErrorKey,
  validateWeeklyTrip,
  type WeeklyTrip,
  type WeeklyTripErrors,
} from '@/core/validation/weekly-trip';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

export const MAX_NAME_LENGTH = 40;
export const MAX_NOTIFY_BEFORE_MIN = 120;
export const DEFAULT_NOTIFY_BEFORE_MIN = 15;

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
