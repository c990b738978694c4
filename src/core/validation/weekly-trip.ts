import { defineMessages } from '@/core/i18n/messages';
import { CLOCK_TIME_PATTERN, type WeekdayFlags } from '@/core/time/time';

import { z } from './zod';

/** What a commute and a routine share: a trip that repeats on some weekdays. */
export interface WeeklyTrip {
  readonly fromId: string;
  readonly toId: string;
  readonly weekdays: WeekdayFlags;
}

export const MONDAY_TO_FRIDAY: WeekdayFlags = [false, true, true, true, true, true, false];

export const fieldErrorMessages = defineMessages({
  en: {
    stationRequired: 'Choose a station.',
    stationRemoved: 'This station is no longer in the timetable. Choose it again.',
    sameStation: 'Choose a destination other than the origin.',
    differentRegions: 'No train links these two stations. Choose one in the same region.',
    weekdayRequired: 'Choose at least one day.',
    timeInvalid: 'Choose a time as HH:MM.',
  },
  pt: {
    stationRequired: 'Escolha uma estação.',
    stationRemoved: 'Esta estação não está mais nos horários. Escolha de novo.',
    sameStation: 'Escolha um destino diferente da origem.',
    differentRegions: 'Não há trem entre essas duas estações. Escolha uma da mesma região.',
    weekdayRequired: 'Escolha pelo menos um dia.',
    timeInvalid: 'Escolha um horário no formato HH:MM.',
  },
});

export const clockTimeSchema = z.string().check(z.regex(CLOCK_TIME_PATTERN));

/** The stored form of `WeeklyTrip`, to spread into a record's `z.object`. */
export const weeklyTripShape = {
  fromId: z.string(),
  toId: z.string(),
  weekdays: z.array(z.boolean()).check(z.length(MONDAY_TO_FRIDAY.length)),
};

export type FieldErrorKey = keyof typeof fieldErrorMessages.en;
export type WeeklyTripErrors = Readonly<Partial<Record<keyof WeeklyTrip, FieldErrorKey>>>;
type StationRegions = ReadonlyMap<string, { readonly region: string }>;

function validateStation(
  stationId: string,
  stationsById: StationRegions,
): FieldErrorKey | undefined {
  if (stationId === '') return 'stationRequired';
  return stationsById.has(stationId) ? undefined : 'stationRemoved';
}

function validateStationPair(
  { fromId, toId }: WeeklyTrip,
  stationsById: StationRegions,
): FieldErrorKey | undefined {
  if (fromId === toId) return 'sameStation';
  const origin = stationsById.get(fromId);
  const isLinked = origin === undefined || origin.region === stationsById.get(toId)?.region;
  return isLinked ? undefined : 'differentRegions';
}

/** Validates an editor's values, in which a station not yet chosen is the empty string. */
export function validateWeeklyTrip(
  trip: WeeklyTrip,
  stationsById: StationRegions,
): WeeklyTripErrors {
  return {
    fromId: validateStation(trip.fromId, stationsById),
    toId: validateStation(trip.toId, stationsById) ?? validateStationPair(trip, stationsById),
    weekdays: trip.weekdays.includes(true) ? undefined : 'weekdayRequired',
  };
}

export function hasFieldErrors(errors: Readonly<Record<string, string | undefined>>): boolean {
  return Object.values(errors).some((error) => error !== undefined);
}
