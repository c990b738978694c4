import { getItem } from '@/core/collections';
import { type DaySeconds, type Instant, type LocalDate, toInstant } from '@/core/time/time';

export interface RideStop {
  readonly stationId: string;
  readonly arrival: DaySeconds;
  readonly departure: DaySeconds;
}

export interface RideLeg {
  readonly type: 'ride';
  readonly lineId: string;
  readonly directionId: 0 | 1;
  readonly tripId: string;
  readonly terminusId: string;
  /** From the boarding station to the exit station, both included. */
  readonly stops: readonly RideStop[];
}

/** The walk between two linked stations. A transfer within one station has no leg. */
export interface WalkLeg {
  readonly type: 'walk';
  readonly fromId: string;
  readonly toId: string;
  readonly departure: DaySeconds;
  readonly arrival: DaySeconds;
}

export type Leg = RideLeg | WalkLeg;

/** Plain serializable data. Every time is on `serviceDate` and may exceed 24:00. */
export interface Itinerary {
  readonly serviceDate: LocalDate;
  readonly fromId: string;
  readonly toId: string;
  readonly departure: DaySeconds;
  readonly arrival: DaySeconds;
  readonly legs: readonly Leg[];
  readonly transferCount: number;
  /** True when a ride's line has an unconfirmed timetable on `serviceDate`. */
  readonly isEstimate: boolean;
}

export function listRides(itinerary: Itinerary): RideLeg[] {
  return itinerary.legs.filter((leg) => leg.type === 'ride');
}

export function getBoardingStop(ride: RideLeg): RideStop {
  return getItem(ride.stops, 0);
}

export function getExitStop(ride: RideLeg): RideStop {
  return getItem(ride.stops, ride.stops.length - 1);
}

export function getDepartureInstant(itinerary: Itinerary): Instant {
  return toInstant(itinerary.serviceDate, itinerary.departure);
}

export function getArrivalInstant(itinerary: Itinerary): Instant {
  return toInstant(itinerary.serviceDate, itinerary.arrival);
}

export function isWalkOnly(itinerary: Itinerary): boolean {
  return itinerary.legs.every((leg) => leg.type === 'walk');
}
