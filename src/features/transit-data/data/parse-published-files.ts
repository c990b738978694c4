import { err, ok, Result } from 'neverthrow';

import type { PublishedFileName } from '@/core/devices/timetable-source';
import { type AppError, createError } from '@/core/errors/app-error';
import { z } from '@/core/validation/zod';

import type { Rules } from '../domain/rules';
import type { Timetable } from '../domain/timetable';
import { indexTransitData, type TransitData } from '../domain/transit-data';
import { checkRules, checkTimetable } from './consistency-checks';
import { decodeTimetable } from './decode-timetable';
import { FORMAT_VERSION } from './field-guards';
import { rulesFileSchema } from './rules-schema';
import { timetableFileSchema } from './timetable-schema';

const newerFormatSchema = z.object({ formatVersion: z.int().check(z.gt(FORMAT_VERSION)) });

export const parseJson = Result.fromThrowable(
  (text: string): unknown => JSON.parse(text),
  (cause) => createError('fileMalformed', cause),
);

function applySchema<File>(
  fileName: PublishedFileName,
  schema: z.ZodMiniType<File>,
  json: unknown,
): Result<File, AppError> {
  const file = schema.safeParse(json);
  if (file.success) return ok(file.data);
  const newerFormat = newerFormatSchema.safeParse(json);
  if (newerFormat.success) {
    const detail = `${fileName}: formatVersion ${newerFormat.data.formatVersion} exceeds ${FORMAT_VERSION}`;
    return err(createError('appUpdateRequired', detail));
  }
  const [issue] = file.error.issues;
  const field = z.core.toDotPath(issue?.path ?? []);
  return err(createError('fileMalformed', `${fileName}: ${field}: ${issue?.message}`));
}

function rejectViolation(
  fileName: PublishedFileName,
  [violation]: Iterable<string>,
): Result<void, AppError> {
  return violation === undefined
    ? ok()
    : err(createError('fileMalformed', `${fileName}: ${violation}`));
}

export function parseTimetable(json: unknown): Result<Timetable, AppError> {
  return applySchema('timetable.json', timetableFileSchema, json)
    .andThrough((file) => rejectViolation('timetable.json', checkTimetable(file)))
    .map(decodeTimetable);
}

/** The references of the rules are checked by `combineFiles`, which has the timetable. */
export function parseRules(json: unknown): Result<Rules, AppError> {
  return applySchema('rules.json', rulesFileSchema, json);
}

export function combineFiles(timetable: Timetable, rules: Rules): Result<TransitData, AppError> {
  return rejectViolation('rules.json', checkRules(rules, timetable)).map(() =>
    indexTransitData(timetable, rules),
  );
}

/** Validates both files whole, with every reference, and indexes them. */
export function parseTransitData(
  timetableJson: unknown,
  rulesJson: unknown,
): Result<TransitData, AppError> {
  return Result.combine([parseTimetable(timetableJson), parseRules(rulesJson)]).andThen(
    ([timetable, rules]) => combineFiles(timetable, rules),
  );
}
