import { parseClockTime } from '@/core/time/time';
import { z } from '@/core/validation/zod';
import {
  isCents,
  isDate,
  isDateOrMonth,
  isId,
  isLink,
  isText,
  MAX_TEXT_LENGTH,
} from '@/features/transit-data/data/field-guards';

/** Indexed like `getWeekday`. */
export const WEEKDAY_NAMES = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;
const WINDOW_PATTERN = /^([01]\d|2[0-4]):[0-5]\d-(([01]\d|2[0-4]):[0-5]\d|close)$/;

export const idSchema = z
  .string()
  .check(z.refine(isId, 'expected lowercase letters, digits and hyphens'));
export const textSchema = z
  .string()
  .check(z.trim(), z.refine(isText, `expected 1 to ${MAX_TEXT_LENGTH} characters`));
export const dateSchema = z.custom<string>(isDate, 'expected a date as YYYY-MM-DD');
export const centsSchema = z.custom<number>(isCents, 'expected whole cents, such as 360');
export const httpsUrlSchema = z.custom<string>(isLink, 'expected an https URL');

// Every object is strict: a misspelled optional field would otherwise be dropped in silence.
export const translationsSchema = z.strictObject({ pt: textSchema, en: textSchema });

export const sourceSchema = z.strictObject({
  label: textSchema,
  url: z.optional(httpsUrlSchema),
  checkedAt: z.custom<string>(isDateOrMonth, 'expected YYYY-MM-DD or YYYY-MM'),
  isEstimate: z._default(z.boolean(), false),
});

/** The bounds of Ceará, which catch a lost sign and swapped coordinates. */
export const latitudeSchema = z.number().check(z.gte(-8), z.lte(-2.5));
export const longitudeSchema = z.number().check(z.gte(-41.5), z.lte(-37));

export const weekdaysSchema = z.pipe(
  z.array(z.enum(WEEKDAY_NAMES)),
  z.transform((names) => names.map((name) => WEEKDAY_NAMES.indexOf(name))),
);

const windowSchema = z.pipe(
  z.string().check(
    z.regex(WINDOW_PATTERN, { error: 'expected HH:MM-HH:MM or HH:MM-close', abort: true }),
    z.refine((text) => text.slice(0, 5) < text.slice(6), 'expected the start before the end'),
  ),
  z.transform((text) => ({
    from: parseClockTime(text),
    to: text.endsWith('close') ? undefined : parseClockTime(text.slice(6)),
  })),
);

export const weeklyHoursSchema = z.array(
  z.strictObject({
    weekdays: weekdaysSchema.check(z.minLength(1)),
    windows: z.array(windowSchema).check(z.minLength(1)),
  }),
);

/** Accepts the keys of `records`, which `fileName` defines. */
export function createReferenceSchema(records: object, fileName: string): z.ZodMiniString<string> {
  return z.string().check(
    z.refine((id) => Object.hasOwn(records, id), {
      error: `expected an id from data/${fileName}`,
      abort: true,
    }),
  );
}

/** Like `createReferenceSchema`, and replaces the id by its record. */
export function createLookupSchema<Value>(
  records: Readonly<Record<string, Value>>,
  fileName: string,
): z.ZodMiniType<Value, string> {
  return z.pipe(
    createReferenceSchema(records, fileName),
    z.transform((id) => records[id] ?? z.NEVER),
  );
}

/** Rejects a list or record in which a value of `listValues` occurs twice, at the second entry. */
export function checkDistinct<Item>(
  valueName: string,
  listValues: (item: Item) => string | readonly string[],
): z.core.$ZodCheck<readonly Item[] | Readonly<Record<string, Item>>> {
  return z.superRefine((items, context) => {
    const seenValues = new Set<string>();
    for (const [key, item] of Object.entries(items)) {
      for (const input of [listValues(item)].flat()) {
        if (seenValues.has(input)) {
          const path = [Array.isArray(items) ? Number(key) : key];
          context.addIssue({ code: 'custom', path, input, message: `duplicate ${valueName}` });
        }
        seenValues.add(input);
      }
    }
  });
}
