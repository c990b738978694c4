import type { LocalizedText } from '@/core/i18n/messages';
import type { DaySeconds, LocalDate } from '@/core/time/time';

import type { SourceRef } from './source-ref';

export type OperationEffect =
  | { readonly type: 'closed' }
  | { readonly type: 'special_service'; readonly serviceId: string }
  /** Different hours were announced without a timetable. */
  | { readonly type: 'unconfirmed' }
  | { readonly type: 'information' };

export interface SpecialOperation {
  readonly id: string;
  readonly title: LocalizedText;
  readonly description?: LocalizedText;
  readonly date: LocalDate;
  /** At least one. */
  readonly lineIds: readonly string[];
  readonly effect: OperationEffect;
  readonly isFareWaived: boolean;
  /** Overrides the bike rules for the whole day. */
  readonly bikes?: 'allowed' | 'forbidden';
  /** The original news item; https. */
  readonly url: string;
  readonly publishedAt: LocalDate;
  readonly source: SourceRef;
}

/** Service on a holiday is unconfirmed until a special operation announces it. */
export interface Holiday {
  readonly date: LocalDate;
  readonly name: LocalizedText;
  /** Absent when the holiday applies to every region. */
  readonly region?: string;
  readonly source: SourceRef;
}

export const PAYMENT_METHODS = ['cash', 'pix', 'metrofor_card', 'electronic_card'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export interface Fare {
  readonly lineId: string;
  readonly fullCents: number;
  readonly halfCents: number;
  readonly paymentMethods: readonly PaymentMethod[];
  /** The largest note for which the ticket office gives change. */
  readonly maxChangeCents?: number;
  readonly note?: LocalizedText;
  readonly source: SourceRef;
}

export interface FareBenefit {
  readonly id: string;
  readonly discount: 'half' | 'free';
  readonly group: LocalizedText;
  /** What the rider shows at the gate. */
  readonly requirement: LocalizedText;
  readonly cardId?: string;
  readonly source: SourceRef;
}

/** From `from` inclusive to `to` exclusive. */
export interface TimeWindow {
  readonly from: DaySeconds;
  /** Absent when the window lasts until the line closes. */
  readonly to?: DaySeconds;
}

export interface WeeklyHours {
  /** 0 is Sunday. */
  readonly weekdays: readonly number[];
  readonly windows: readonly TimeWindow[];
}

export interface CardDesk {
  readonly stationId: string;
  readonly hours: readonly WeeklyHours[];
}

export interface FareCard {
  readonly id: string;
  readonly name: LocalizedText;
  readonly lineIds: readonly string[];
  /** Empty when no station issues the card; `terms` then says where to get it. */
  readonly desks: readonly CardDesk[];
  readonly documents: readonly LocalizedText[];
  readonly terms: readonly LocalizedText[];
  /** Where to order the card, or the list of shops. */
  readonly url?: string;
  readonly source: SourceRef;
}

/** A line that no rule names has no published rule. */
export interface BikeRule {
  readonly lineIds: readonly string[];
  readonly allowedHours: readonly WeeklyHours[];
  readonly note: LocalizedText;
  readonly source: SourceRef;
}

export interface Rules {
  readonly version: string;
  /** The version of the timetable that is published with this file. */
  readonly timetableVersion: string;
  readonly specialOperations: readonly SpecialOperation[];
  readonly holidays: readonly Holiday[];
  readonly fares: readonly Fare[];
  readonly benefits: readonly FareBenefit[];
  readonly cards: readonly FareCard[];
  readonly bikeRules: readonly BikeRule[];
}
