import { z } from '@/core/validation/zod';

import {
  type BikeRule,
  type CardDesk,
  type Fare,
  type FareBenefit,
  type FareCard,
  type Holiday,
  type OperationEffect,
  PAYMENT_METHODS,
  type SpecialOperation,
  type TimeWindow,
  type WeeklyHours,
} from '../domain/rules';
import {
  FORMAT_VERSION,
  isBoolean,
  isCents,
  isDate,
  isDaySeconds,
  isId,
  isLink,
  isLocalizedText,
  isSourceRef,
  isText,
  versionSchema,
} from './field-guards';
import {
  createArrayGuard,
  createEnumGuard,
  createIntegerGuard,
  createListSchema,
  createOptionalGuard,
  createRecordGuard,
} from './type-guards';

const hasWindowFields = createRecordGuard<TimeWindow>({
  from: isDaySeconds,
  to: createOptionalGuard(isDaySeconds),
});

function isTimeWindow(value: unknown): value is TimeWindow {
  return hasWindowFields(value) && value.from < (value.to ?? Infinity);
}

const isWeeklyHours = createRecordGuard<WeeklyHours>({
  weekdays: createArrayGuard(createIntegerGuard(0, 6), 1),
  windows: createArrayGuard(isTimeWindow, 1),
});

const isPlainEffect = createRecordGuard({
  type: createEnumGuard(['closed', 'unconfirmed', 'information']),
});
const isServiceEffect = createRecordGuard({
  type: createEnumGuard(['special_service']),
  serviceId: isId,
});

function isEffect(value: unknown): value is OperationEffect {
  return isPlainEffect(value) || isServiceEffect(value);
}

const specialOperationsSchema = createListSchema<SpecialOperation>({
  id: isId,
  title: isLocalizedText,
  description: createOptionalGuard(isLocalizedText),
  date: isDate,
  lineIds: createArrayGuard(isText, 1),
  effect: isEffect,
  isFareWaived: isBoolean,
  bikes: createOptionalGuard(createEnumGuard(['allowed', 'forbidden'])),
  url: isLink,
  publishedAt: isDate,
  source: isSourceRef,
});

const holidaysSchema = createListSchema<Holiday>({
  date: isDate,
  name: isLocalizedText,
  region: createOptionalGuard(isText),
  source: isSourceRef,
});

const faresSchema = createListSchema<Fare>({
  lineId: isId,
  fullCents: isCents,
  halfCents: isCents,
  paymentMethods: createArrayGuard(createEnumGuard(PAYMENT_METHODS)),
  maxChangeCents: createOptionalGuard(isCents),
  note: createOptionalGuard(isLocalizedText),
  source: isSourceRef,
});

const benefitsSchema = createListSchema<FareBenefit>({
  id: isId,
  discount: createEnumGuard(['half', 'free']),
  group: isLocalizedText,
  requirement: isLocalizedText,
  cardId: createOptionalGuard(isId),
  source: isSourceRef,
});

const cardsSchema = createListSchema<FareCard>({
  id: isId,
  name: isLocalizedText,
  lineIds: createArrayGuard(isText),
  desks: createArrayGuard(
    createRecordGuard<CardDesk>({ stationId: isId, hours: createArrayGuard(isWeeklyHours) }),
  ),
  documents: createArrayGuard(isLocalizedText),
  terms: createArrayGuard(isLocalizedText),
  url: createOptionalGuard(isLink),
  source: isSourceRef,
});

export const bikeRulesSchema = createListSchema<BikeRule>({
  lineIds: createArrayGuard(isText, 1),
  allowedHours: createArrayGuard(isWeeklyHours),
  note: isLocalizedText,
  source: isSourceRef,
});

/** The format of rules.json, which is the `Rules` model as it stands. */
export const rulesFileSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  version: versionSchema,
  timetableVersion: versionSchema,
  specialOperations: specialOperationsSchema,
  holidays: holidaysSchema,
  fares: faresSchema,
  benefits: benefitsSchema,
  cards: cardsSchema,
  bikeRules: bikeRulesSchema,
});

export type RulesFile = z.output<typeof rulesFileSchema>;
