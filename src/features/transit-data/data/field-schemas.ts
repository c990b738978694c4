import { isHttpsUrl } from '@/core/validation/https-url';
import { z } from '@/core/validation/zod';

/** The newest `formatVersion` that this build can read, and the one that `data:build` writes. */
export const FORMAT_VERSION = 1;
export const MAX_FILE_BYTES = 5_000_000;
export const MAX_DAY_SECONDS = 48 * 3600;
const MAX_TEXT_LENGTH = 1000;
const MAX_PRICE_CENTS = 100_000;
const ID_PATTERN = /^[a-z0-9][a-z0-9-]{0,99}$/;

export function isId(value: unknown): value is string {
  return typeof value === 'string' && ID_PATTERN.test(value);
}

export function isOptionalText(value: unknown): value is string {
  return typeof value === 'string' && value.length <= MAX_TEXT_LENGTH;
}

export function isText(value: unknown): value is string {
  return isOptionalText(value) && value.trim() !== '';
}

export function isLatitude(value: unknown): value is number {
  return typeof value === 'number' && value >= -90 && value <= 90;
}

export function isLongitude(value: unknown): value is number {
  return typeof value === 'number' && value >= -180 && value <= 180;
}

/** Checks a whole array in one step: without a JIT, a schema per item is several times slower. */
export function createArraySchema<Item>(
  isItem: (value: unknown) => value is Item,
  itemDescription: string,
): z.ZodMiniType<Item[], Item[]> {
  return z.custom<Item[]>(
    (value) => Array.isArray(value) && value.every(isItem),
    `expected an array of ${itemDescription}`,
  );
}

export const idSchema = z.custom<string>(isId, 'expected lowercase letters, digits and hyphens');
export const idArraySchema = createArraySchema(isId, 'ids');
export const textSchema = z.custom<string>(
  isText,
  `expected a text of 1 to ${MAX_TEXT_LENGTH} characters`,
);
export const textArraySchema = createArraySchema(isText, 'texts');
export const localizedTextSchema = z.object({ pt: textSchema, en: textSchema });
export const dateSchema = z.iso.date('expected a date as YYYY-MM-DD');
export const centsSchema = z.int().check(z.gte(0), z.lte(MAX_PRICE_CENTS));
export const httpsUrlSchema = z.string().check(z.refine(isHttpsUrl, 'expected an https URL'));
export const colorSchema = z.string().check(z.regex(/^#[0-9A-F]{6}$/i, "expected '#RRGGBB'"));

/** A zero-padded revision and a content hash. It is also part of a stored file's name. */
export const versionSchema = z.string().check(z.regex(/^\d{6}-[0-9a-f]{8}$/));

export const checkedAtSchema = z.union(
  [dateSchema, z.string().check(z.regex(/^\d{4}-(0[1-9]|1[0-2])$/))],
  'expected a date as YYYY-MM-DD or YYYY-MM',
);

export const sourceRefSchema = z.object({
  label: textSchema,
  url: z.optional(httpsUrlSchema),
  checkedAt: checkedAtSchema,
  isEstimate: z.boolean(),
});
