import type { Coordinates } from '@/core/geo/geo';
import type { LocalizedText } from '@/core/i18n/messages';
import type { DaySeconds, LocalDate, WeekdayFlags } from '@/core/time/time';

import type { BikeRule } from './rules';
import type { DataCredit, SourceRef } from './source-ref';

export const LINE_MODES = ['metro', 'light_rail'] as const;

export interface Line {
  readonly id: string;
  /** "Linha Sul". Not unique across regions. */
  readonly name: string;
  /** The badge's text: "Sul", "Sobral Norte". Unique. */
  readonly shortName: string;
  readonly mode: (typeof LINE_MODES)[number];
  /** The name of the region: "Fortaleza", "Sobral" or "Cariri". No rail links two regions. */
  readonly region: string;
  /** `#RRGGBB`. */
  readonly color: string;
  /** Every station of the line, in the order of direction 0. */
  readonly stationIds: readonly string[];
  /** `[lon, lat]` points, in the order of `stationIds`. */
  readonly track: readonly (readonly [number, number])[];
  readonly source: SourceRef;
}

export const AVAILABILITIES = ['yes', 'no', 'unknown'] as const;
export type Availability = (typeof AVAILABILITIES)[number];

export interface Station extends Coordinates {
  readonly id: string;
  /** Not unique: show `city` where two names could be confused. */
  readonly name: string;
  /** Former names, nicknames and other spellings. */
  readonly aliases: readonly string[];
  readonly address: string;
  readonly city: string;
  readonly region: string;
  readonly lineIds: readonly string[];
  readonly isUnderground: boolean;
  /** At least one. No entrance is published, so these are the platforms' positions. */
  readonly entrances: readonly Coordinates[];
  readonly hasElevator: Availability;
  readonly hasRamp: Availability;
  readonly hasLift: Availability;
  readonly helpNote?: LocalizedText;
  /** The year that the accessibility facts describe. Absent when all three are unknown. */
  readonly accessibilityYear?: number;
  readonly accessibilitySource?: SourceRef;
  readonly source: SourceRef;
}

/** Both arrays are parallel to the pattern's `stationIds`. */
export interface Trip {
  readonly id: string;
  readonly arrivals: readonly DaySeconds[];
  readonly departures: readonly DaySeconds[];
}

/** The trips of one service that share a stop sequence. Its last station is their headsign. */
export interface TripPattern {
  readonly serviceId: string;
  readonly lineId: string;
  readonly directionId: 0 | 1;
  /** At least two, with no repetition. */
  readonly stationIds: readonly string[];
  /** Sorted by first departure. A trip may overtake another. */
  readonly trips: readonly Trip[];
}

/** A special service has no weekday set: it runs only where a special operation names it. */
export interface ServiceDay {
  readonly serviceId: string;
  readonly weekdays: WeekdayFlags;
  readonly start: LocalDate;
  readonly end: LocalDate;
  readonly exceptions: readonly { readonly date: LocalDate; readonly added: boolean }[];
  readonly source: SourceRef;
}

export const PLACE_CATEGORIES = ['hospital', 'university', 'mall', 'transport', 'other'] as const;
export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];

export const PLACE_KINDS = [
  'airport',
  'beach',
  'bus_terminal',
  'church',
  'court',
  'culture',
  'government',
  'health',
  'mall',
  'market',
  'museum',
  'park',
  'school',
  'square',
  'stadium',
  'theatre',
  'university',
] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export interface Place extends Coordinates {
  readonly id: string;
  readonly name: string;
  readonly aliases: readonly string[];
  readonly category: PlaceCategory;
  /** Finer than `category`; selects the icon and label. */
  readonly kind: PlaceKind;
  /** Empty when unknown. */
  readonly neighbourhood: string;
  readonly city: string;
}

/** One direction of a transfer. */
export interface Integration {
  readonly fromLine: string;
  readonly toLine: string;
  readonly stationId: string;
  /** Equal to `stationId` unless the transfer is a walk between two stations. */
  readonly toStationId: string;
  readonly paid: boolean;
  /** 0 when the transfer is free. */
  readonly priceCents: number;
  /** An estimate. */
  readonly minTransferMin: number;
  readonly source: SourceRef;
}

export interface BikeStation extends Coordinates {
  readonly id: string;
  readonly name: string;
}

export interface Timetable {
  /** Versions of one file compare chronologically as strings. */
  readonly version: string;
  readonly lines: readonly Line[];
  readonly stations: readonly Station[];
  readonly services: readonly ServiceDay[];
  readonly patterns: readonly TripPattern[];
  readonly integrations: readonly Integration[];
  readonly places: readonly Place[];
  readonly placeSource: SourceRef;
  readonly bikeStations: readonly BikeStation[];
  readonly bikeStationSource: SourceRef;
  readonly bikeRules: readonly BikeRule[];
  readonly credits: readonly DataCredit[];
}
