import { z } from '@/core/validation/zod';
import type { RulesFile } from '@/features/transit-data/data/rules-schema';
import { PAYMENT_METHODS } from '@/features/transit-data/domain/rules';

import {
  centsSchema,
  checkDistinct,
  createReferenceSchema,
  dateSchema,
  httpsUrlSchema,
  idSchema,
  sourceSchema,
  translationsSchema,
  weeklyHoursSchema,
} from './maintained-fields';
import type { Network } from './read-network';
import type { Service } from './service-file';
import { readYamlFile } from './yaml-file';

export type RulesContent = Omit<RulesFile, 'formatVersion' | 'version' | 'timetableVersion'>;

/** Catches last year's number in a date, with which an operation would never take effect. */
const checkDatesFollowPublication = z.superRefine<{ dates: string[]; publishedAt: string }>(
  ({ dates, publishedAt }, context) => {
    const input = dates.find((date) => date < publishedAt);
    const message = `expected dates on or after publishedAt ${publishedAt}`;
    if (input !== undefined) context.addIssue({ code: 'custom', path: ['dates'], input, message });
  },
);

function createLineListSchema(network: Network): z.ZodMiniType<string[]> {
  return z.array(network.lineIdSchema).check(z.minLength(1), checkDistinct('line', String));
}

function readSpecialOperations(
  dataDirectory: string,
  network: Network,
  services: Readonly<Record<string, Service>>,
): RulesFile['specialOperations'] {
  const commonFields = {
    title: translationsSchema,
    description: z.optional(translationsSchema),
    dates: z.array(dateSchema).check(z.minLength(1), checkDistinct('date', String)),
    lines: z._default(createLineListSchema(network), Object.keys(network.lines)),
    isFareWaived: z._default(z.boolean(), false),
    bikes: z.optional(z.enum(['allowed', 'forbidden'])),
    publishedAt: dateSchema,
    source: z.extend(sourceSchema, { url: httpsUrlSchema }),
  };
  const announcementSchema = z.discriminatedUnion('effect', [
    z.strictObject({ ...commonFields, effect: z.enum(['closed', 'unconfirmed', 'information']) }),
    z.strictObject({
      ...commonFields,
      effect: z.literal('special_service'),
      service: createReferenceSchema(services, 'services/'),
    }),
  ]);
  const announcements = readYamlFile(
    dataDirectory,
    'special-operations.yaml',
    z.record(idSchema, announcementSchema.check(checkDatesFollowPublication)),
  );

  return Object.entries(announcements).flatMap(([id, announcement]) =>
    announcement.dates.map((date) => ({
      id: `${id}-${date}`,
      title: announcement.title,
      description: announcement.description,
      date,
      lineIds: announcement.lines,
      effect:
        announcement.effect === 'special_service'
          ? { type: announcement.effect, serviceId: announcement.service }
          : { type: announcement.effect },
      isFareWaived: announcement.isFareWaived,
      bikes: announcement.bikes,
      url: announcement.source.url,
      publishedAt: announcement.publishedAt,
      source: announcement.source,
    })),
  );
}

function readHolidays(dataDirectory: string, network: Network): RulesFile['holidays'] {
  const regions = [...new Set(Object.values(network.lines).map((line) => line.region))];
  const holidaySchema = z.strictObject({
    date: dateSchema,
    name: translationsSchema,
    region: z.optional(z.enum(regions)),
  });
  const { source, holidays } = readYamlFile(
    dataDirectory,
    'holidays.yaml',
    z.strictObject({ source: network.sourceIdSchema, holidays: z.array(holidaySchema) }),
  );
  return holidays.map((holiday) => ({ ...holiday, source }));
}

function readFares(dataDirectory: string, network: Network): RulesFile['fares'] {
  const fareSchema = z.strictObject({
    fullCents: centsSchema,
    halfCents: centsSchema,
    paymentMethods: z.array(z.enum(PAYMENT_METHODS)),
    maxChangeCents: z.optional(centsSchema),
    note: z.optional(translationsSchema),
    source: network.sourceIdSchema,
  });
  // An enum as the key requires an entry for every line.
  const schema = z.record(z.enum(Object.keys(network.lines)), fareSchema);
  const fares = readYamlFile(dataDirectory, 'fares.yaml', schema);
  return Object.entries(fares).map(([lineId, fare]) => ({ lineId, ...fare }));
}

function readCardsAndBenefits(
  dataDirectory: string,
  network: Network,
): Pick<RulesFile, 'cards' | 'benefits'> {
  const cardSchema = z.strictObject({
    name: translationsSchema,
    lines: z._default(createLineListSchema(network), []),
    desks: z._default(z.record(network.stationIdSchema, weeklyHoursSchema), {}),
    documents: z._default(z.array(translationsSchema), []),
    terms: z._default(z.array(translationsSchema), []),
    url: z.optional(httpsUrlSchema),
    source: network.sourceIdSchema,
  });
  const cards = readYamlFile(dataDirectory, 'cards.yaml', z.record(idSchema, cardSchema));

  const benefitSchema = z.strictObject({
    discount: z.enum(['half', 'free']),
    group: translationsSchema,
    requirement: translationsSchema,
    card: z.optional(createReferenceSchema(cards, 'cards.yaml')),
    source: network.sourceIdSchema,
  });
  const benefits = readYamlFile(dataDirectory, 'benefits.yaml', z.record(idSchema, benefitSchema));

  return {
    cards: Object.entries(cards).map(([id, { lines, desks, ...card }]) => ({
      id,
      ...card,
      lineIds: lines,
      desks: Object.entries(desks).map(([stationId, hours]) => ({ stationId, hours })),
    })),
    benefits: Object.entries(benefits).map(([id, { card, ...benefit }]) => ({
      id,
      ...benefit,
      cardId: card,
    })),
  };
}

export function readBikeRules(dataDirectory: string, network: Network): RulesFile['bikeRules'] {
  const ruleSchema = z.strictObject({
    lines: createLineListSchema(network),
    allowedHours: weeklyHoursSchema,
    note: translationsSchema,
    source: network.sourceIdSchema,
  });
  const schema = z
    .array(ruleSchema)
    .check(checkDistinct<z.output<typeof ruleSchema>>('line', (rule) => rule.lines));
  return readYamlFile(dataDirectory, 'bike-rules.yaml', schema).map(({ lines, ...rule }) => ({
    lineIds: lines,
    ...rule,
  }));
}

export function buildRules(
  dataDirectory: string,
  network: Network,
  services: Readonly<Record<string, Service>>,
): RulesContent {
  return {
    specialOperations: readSpecialOperations(dataDirectory, network, services),
    holidays: readHolidays(dataDirectory, network),
    fares: readFares(dataDirectory, network),
    ...readCardsAndBenefits(dataDirectory, network),
    bikeRules: readBikeRules(dataDirectory, network),
  };
}
