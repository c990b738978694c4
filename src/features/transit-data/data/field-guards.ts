import type { LocalizedText } from '@/core/i18n/messages';
import type { LocalDate } from '@/core/time/time';
import { isHttpsUrl } from '@/core/validation/https-url';
import { z } from '@/core/validation/zod';

import type { SourceRef } from '../domain/source-ref';
import { createIntegerGuard, createOptionalGuard, createRecordGuard } from './type-guards';

/** The newest `formatVersion` that this build can read, and the one that `data:build` writes. */
export const FORMAT_VERSION = 1;
export const MAX_FILE_BYTES = 5_000_000;
export const MAX_DAY_SECONDS = 48 * 3600;
export const MAX_TEXT_LENGTH = 1000;

const ID_PATTERN = /^[a-z0-9][a-z0-9-]{0,119}$/;
/** It knows the length of each month, leap years included. */
const DATE_PATTERN = z.regexes.date;
const MONTH_PATTERN = /^\d{4}-(0[1-9]|1[0-2])$/;
const COLOR_PATTERN = /^#[0-9A-F]{6}$/i;

/** A zero-padded revision and a content hash, so versions compare chronologically as strings. */
export const versionSchema = z.string().check(z.regex(/^\d{6}-[0-9a-f]{8}$/));

export function isBoolean(value: unknown): value is boolean {
  return typeof value === 'boolean';
}

export function isId(value: unknown): value is string {
  return typeof value === 'string' && ID_PATTERN.test(value);
}

export function isText(value: unknown): value is string {
  return typeof value === 'string' && value !== '' && value.length <= MAX_TEXT_LENGTH;
}

export function isDate(value: unknown): value is LocalDate {
  return typeof value === 'string' && DATE_PATTERN.test(value);
}

export function isDateOrMonth(value: unknown): value is string {
  return typeof value === 'string' && (MONTH_PATTERN.test(value) || DATE_PATTERN.test(value));
}

export function isColor(value: unknown): value is string {
  return typeof value === 'string' && COLOR_PATTERN.test(value);
}

export function isLink(value: unknown): value is string {
  return isText(value) && isHttpsUrl(value);
}

export function isLatitude(value: unknown): value is number {
  return typeof value === 'number' && value >= -90 && value <= 90;
}

export function isLongitude(value: unknown): value is number {
  return typeof value === 'number' && value >= -180 && value <= 180;
}

export function isPoint(value: unknown): value is [number, number] {
  return (
    Array.isArray(value) && value.length === 2 && isLongitude(value[0]) && isLatitude(value[1])
  );
}

export function isTextOrEmpty(value: unknown): value is string {
  return value === '' || isText(value);
}

export const isCents = createIntegerGuard(0, 100_000);
export const isDaySeconds = createIntegerGuard(0, MAX_DAY_SECONDS);
export const isTransferMinutes = createIntegerGuard(0, 60);
export const isYear = createIntegerGuard(1900, 2999);
export const isLocalizedText = createRecordGuard<LocalizedText>({ pt: isText, en: isText });

export const isSourceRef = createRecordGuard<SourceRef>({
  label: isText,
  url: createOptionalGuard(isLink),
  checkedAt: isDateOrMonth,
  isEstimate: isBoolean,
});
