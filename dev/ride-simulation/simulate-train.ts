import type { Random } from '@tests/support/random';

import { getItem } from '@/core/collections';
import { type Instant, SECOND_MS } from '@/core/time/time';
import type { RideLeg } from '@/features/routing/domain/itinerary';

/** One movement at constant speed, or one halt when both distances are equal. */
interface Movement {
  readonly startAt: Instant;
  readonly endAt: Instant;
  readonly startMeters: number;
  readonly endMeters: number;
}

export interface SimulatedTrain {
  /** The departure from the first stop, then the arrival at each other stop. */
  readonly stopTimes: readonly Instant[];
  readonly getMeters: (at: Instant) => number;
}

const DWELL_RANGE_SECONDS = [20, 45] as const;
const STALL_RANGE_SECONDS = [60, 240] as const;
/** Each run takes this percentage of its scheduled time. */
const PACE_RANGE_PERCENT = [85, 110] as const;
/** The average between two stops, acceleration included. */
const MAX_METERS_PER_SECOND = 17;

/**
 * Runs a train at a random multiple of each scheduled run time. That is deliberately not the
 * distance model with which the app estimates, so the simulation does not agree by construction.
 */
export function simulateTrain(
  ride: RideLeg,
  stopMeters: readonly number[],
  { departAt, hasStall }: { readonly departAt: Instant; readonly hasStall: boolean },
  random: Random,
): SimulatedTrain {
  const movements: Movement[] = [];
  const stopTimes = [departAt];
  const stalledStopIndex = hasStall ? random.nextInteger(1, stopMeters.length - 1) : undefined;
  let at = departAt;
  let meters = 0;

  function moveTo(endMeters: number, seconds: number): void {
    movements.push({
      startAt: at,
      endAt: at + seconds * SECOND_MS,
      startMeters: meters,
      endMeters,
    });
    at += seconds * SECOND_MS;
    meters = endMeters;
  }

  for (let stopIndex = 1; stopIndex < stopMeters.length; stopIndex++) {
    const endMeters = getItem(stopMeters, stopIndex);
    const distanceMeters = endMeters - meters;
    const dwellSeconds = random.nextInteger(...DWELL_RANGE_SECONDS);
    const scheduledSeconds =
      getItem(ride.stops, stopIndex).arrival - getItem(ride.stops, stopIndex - 1).arrival;
    const runSeconds = Math.max(
      (scheduledSeconds * random.nextInteger(...PACE_RANGE_PERCENT)) / 100 - dwellSeconds,
      distanceMeters / MAX_METERS_PER_SECOND,
    );
    const stallFraction = stopIndex === stalledStopIndex ? random.nextFraction() : 0;
    if (stallFraction > 0) {
      moveTo(meters + distanceMeters * stallFraction, runSeconds * stallFraction);
      moveTo(meters, random.nextInteger(...STALL_RANGE_SECONDS));
    }
    moveTo(endMeters, runSeconds * (1 - stallFraction));
    stopTimes.push(at);
    moveTo(endMeters, dwellSeconds);
  }

  return {
    stopTimes,
    getMeters(instant) {
      const movement = movements.findLast(({ startAt }) => startAt <= instant);
      if (movement === undefined) return 0;
      const { startAt, endAt, startMeters, endMeters } = movement;
      const fraction = Math.min(1, (instant - startAt) / (endAt - startAt));
      return startMeters + fraction * (endMeters - startMeters);
    },
  };
}
