import { z } from '@/core/validation/zod';

import {
  centsSchema,
  dateSchema,
  FORMAT_VERSION,
  httpsUrlSchema,
  idArraySchema,
  idSchema,
  localizedTextSchema,
  MAX_DAY_SECONDS,
  sourceRefSchema,
  textSchema,
  versionSchema,
} from './field-schemas';

export const paymentMethodSchema = z.enum(['cash', 'pix', 'metrofor_card', 'electronic_card']);

const lineIdsSchema = idArraySchema.check(z.minLength(1));
const daySecondsSchema = z.int().check(z.gte(0), z.lte(MAX_DAY_SECONDS));

const timeWindowSchema = z
  .object({ from: daySecondsSchema, to: z.optional(daySecondsSchema) })
  .check(z.refine(({ from, to }) => to === undefined || from < to, 'expected "from" before "to"'));

const weeklyHoursSchema = z.object({
  weekdays: z.array(z.int().check(z.gte(0), z.lte(6))).check(z.minLength(1)),
  windows: z.array(timeWindowSchema).check(z.minLength(1)),
});

const specialOperationSchema = z.object({
  id: idSchema,
  title: localizedTextSchema,
  description: z.optional(localizedTextSchema),
  date: dateSchema,
  lineIds: lineIdsSchema,
  effect: z.discriminatedUnion('type', [
    z.object({ type: z.literal('closed') }),
    z.object({ type: z.literal('special_service'), serviceId: idSchema }),
    z.object({ type: z.literal('unconfirmed') }),
    z.object({ type: z.literal('information') }),
  ]),
  isFareWaived: z.boolean(),
  bikes: z.optional(z.enum(['allowed', 'forbidden'])),
  url: httpsUrlSchema,
  publishedAt: dateSchema,
  source: sourceRefSchema,
});

const holidaySchema = z.object({
  date: dateSchema,
  name: localizedTextSchema,
  region: z.optional(textSchema),
  source: sourceRefSchema,
});

const fareSchema = z.object({
  lineId: idSchema,
  fullCents: centsSchema,
  halfCents: centsSchema,
  paymentMethods: z.array(paymentMethodSchema),
  maxChangeCents: z.optional(centsSchema),
  note: z.optional(localizedTextSchema),
  source: sourceRefSchema,
});

const benefitSchema = z.object({
  id: idSchema,
  discount: z.enum(['half', 'free']),
  group: localizedTextSchema,
  requirement: localizedTextSchema,
  cardId: z.optional(idSchema),
  source: sourceRefSchema,
});

const cardSchema = z.object({
  id: idSchema,
  name: localizedTextSchema,
  lineIds: idArraySchema,
  desks: z.array(z.object({ stationId: idSchema, hours: z.array(weeklyHoursSchema) })),
  documents: z.array(localizedTextSchema),
  terms: z.array(localizedTextSchema),
  url: z.optional(httpsUrlSchema),
  source: sourceRefSchema,
});

export const bikeRuleSchema = z.object({
  lineIds: lineIdsSchema,
  allowedHours: z.array(weeklyHoursSchema),
  note: localizedTextSchema,
  source: sourceRefSchema,
});

/** The format of rules.json, which is the `Rules` model as it stands. */
export const rulesFileSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  version: versionSchema,
  timetableVersion: versionSchema,
  specialOperations: z.array(specialOperationSchema),
  holidays: z.array(holidaySchema),
  fares: z.array(fareSchema),
  benefits: z.array(benefitSchema),
  cards: z.array(cardSchema),
  bikeRules: z.array(bikeRuleSchema),
});

export type RulesFile = z.output<typeof rulesFileSchema>;
