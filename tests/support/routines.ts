import { MONDAY_TO_FRIDAY } from '@/core/validation/weekly-trip';
import {
  createDepartureReminder,
  type DepartureReminder,
} from '@/features/routines/domain/departure-reminder';
import type { Routine } from '@/features/routines/domain/routine';
import type { Trip, TripPattern } from '@/features/transit-data/domain/timetable';
import { indexTransitData, type TransitData } from '@/features/transit-data/domain/transit-data';

import { parseInstant } from './instants';

export const EVERY_DAY = [true, true, true, true, true, true, true];

/** By default, its train leaves at 07:03 and arrives at 07:37, and it notifies at 06:45. */
export function createRoutine(fields: Partial<Routine> = {}): Routine {
  return {
    id: 'work',
    name: 'Work',
    fromId: 'maracanau',
    toId: 'jose-de-alencar',
    weekdays: MONDAY_TO_FRIDAY,
    departTime: '07:00',
    notifyBeforeMin: 15,
    enabled: true,
    ...fields,
  };
}

/** A reminder 10 minutes before a northbound train from Maracanaú, such as `2027-01-12 07:03`. */
export function createReminder(dateTime: string, toId?: string): DepartureReminder {
  const route = { fromId: 'maracanau', toId, lineId: 'sul', terminusId: 'chico-da-silva' };
  return createDepartureReminder({ ...route, departAt: parseInstant(dateTime) }, 10);
}

export function changeTrips(
  { timetable, rules }: TransitData,
  change: (pattern: TripPattern) => readonly Trip[],
): TransitData {
  const patterns = timetable.patterns.map((pattern) => ({ ...pattern, trips: change(pattern) }));
  return indexTransitData({ ...timetable, patterns }, rules);
}

/** Moves every train by `minutes`, which may be negative. */
export function shiftTrains(data: TransitData, minutes: number): TransitData {
  const shiftTimes = (times: readonly number[]): number[] =>
    times.map((time) => time + minutes * 60);
  return changeTrips(data, ({ trips }) =>
    trips.map(({ id, arrivals, departures }) => ({
      id,
      arrivals: shiftTimes(arrivals),
      departures: shiftTimes(departures),
    })),
  );
}
