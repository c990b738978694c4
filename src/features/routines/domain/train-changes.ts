import {
  DAY_MS,
  DAY_SECONDS,
  getLocalDate,
  type Instant,
  parseClockTime,
  SECOND_MS,
  toInstant,
} from '@/core/time/time';
import type { WeeklyTrip } from '@/core/validation/weekly-trip';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import type { DepartureReminder } from './departure-reminder';
import { listOccurrences, WEEK_MS } from './occurrences';
import type { Routine } from './routine';
import { findClosestTrain, listTrains, type Train, type TrainRoute } from './trains';

/** A commute: the rider takes any train of the window, which may cross midnight. */
export interface WindowedTrip extends WeeklyTrip {
  readonly windowStart: string;
  readonly windowEnd: string;
}

export interface SavedTrips {
  readonly routines: readonly Routine[];
  readonly commutes: readonly WindowedTrip[];
  readonly reminders: readonly DepartureReminder[];
}

export interface DataUpdate {
  readonly previousData: TransitData;
  readonly data: TransitData;
  readonly now: Instant;
}

export interface TrainChange {
  readonly route: TrainRoute;
  readonly previous: Train;
  /** Undefined when no train runs near the previous time. */
  readonly current: Train | undefined;
  /** True when a later train of the same saved trip changed too. */
  readonly hasLaterChanges: boolean;
}

const COMPARED_PERIOD_MS = 4 * WEEK_MS;

/** Starts a day back, because a window that has opened can still have trains ahead. */
function listComparedTimes({ weekdays }: WeeklyTrip, time: string, now: Instant): Instant[] {
  return listOccurrences(weekdays, time, now - DAY_MS, now + COMPARED_PERIOD_MS);
}

function* listRoutineTrains({ previousData, now }: DataUpdate, routine: Routine): Generator<Train> {
  for (const departAt of listComparedTimes(routine, routine.departTime, now)) {
    const [train] = listTrains(previousData, routine, departAt);
    if (train !== undefined) yield train;
  }
}

function* listCommuteTrains(
  { previousData, now }: DataUpdate,
  commute: WindowedTrip,
): Generator<Train> {
  const { windowStart, windowEnd } = commute;
  const windowSeconds =
    (parseClockTime(windowEnd) - parseClockTime(windowStart) + DAY_SECONDS) % DAY_SECONDS;
  for (const startAt of listComparedTimes(commute, windowStart, now)) {
    for (const train of listTrains(previousData, commute, startAt)) {
      if (train.departAt > startAt + windowSeconds * SECOND_MS) break;
      yield train;
    }
  }
}

function hasTrainsOnDay(data: TransitData, route: TrainRoute, instant: Instant): boolean {
  const [train] = listTrains(data, route, toInstant(getLocalDate(instant), 0));
  return train !== undefined;
}

/** Returns the first of `previousTrains` that has changed, in a list of at most one. */
function findFirstChange(
  { data, now }: DataUpdate,
  route: TrainRoute,
  previousTrains: Iterable<Train>,
  { reportsClosedDays }: { readonly reportsClosedDays: boolean },
): TrainChange[] {
  let firstChange: TrainChange | undefined;
  for (const previous of previousTrains) {
    if (previous.departAt < now) continue;
    const current = findClosestTrain(data, route, previous.departAt);
    if (current?.departAt === previous.departAt && current.arriveAt === previous.arriveAt) continue;
    const isDayClosed = current === undefined && !hasTrainsOnDay(data, route, previous.departAt);
    if (isDayClosed && !reportsClosedDays) continue;
    if (firstChange !== undefined) return [{ ...firstChange, hasLaterChanges: true }];
    firstChange = { route, previous, current, hasLaterChanges: false };
  }
  return firstChange === undefined ? [] : [firstChange];
}

/**
 * Returns at most one change per saved trip. A closed day is not a change of a weekly trip: its
 * announcement and the routine's own notification report it.
 */
export function findTrainChanges(update: DataUpdate, trips: SavedTrips): TrainChange[] {
  const weekly = { reportsClosedDays: false };
  return [
    ...trips.routines
      .filter(({ enabled }) => enabled)
      .flatMap((routine) =>
        findFirstChange(update, routine, listRoutineTrains(update, routine), weekly),
      ),
    ...trips.commutes.flatMap((commute) =>
      findFirstChange(update, commute, listCommuteTrains(update, commute), weekly),
    ),
    ...trips.reminders.flatMap((reminder) => {
      const previous = findClosestTrain(update.previousData, reminder, reminder.departAt);
      if (previous === undefined) return [];
      return findFirstChange(update, reminder, [previous], { reportsClosedDays: true });
    }),
  ];
}
