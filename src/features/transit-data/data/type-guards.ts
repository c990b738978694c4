import { z } from '@/core/validation/zod';

/**
 * The published files are validated at every launch, without a JIT. A zod schema per field takes
 * about five times as long as these guards, so zod sees each list as one check.
 */
export type TypeGuard<Value> = (value: unknown) => value is Value;

/** One guard for each field of `Fields`. The compiler rejects a missing or mistyped one. */
export type FieldGuards<Fields> = {
  readonly [Name in keyof Required<Fields>]: TypeGuard<Fields[Name]>;
};

function isObject(value: unknown): value is Readonly<Record<string, unknown>> {
  return typeof value === 'object' && value !== null;
}

export function createOptionalGuard<Value>(
  isValue: TypeGuard<Value>,
): TypeGuard<Value | undefined> {
  return (value): value is Value | undefined => value === undefined || isValue(value);
}

export function createEnumGuard<const Value>(values: readonly Value[]): TypeGuard<Value> {
  const knownValues = new Set<unknown>(values);
  return (value): value is Value => knownValues.has(value);
}

export function createIntegerGuard(min: number, max: number): TypeGuard<number> {
  return (value): value is number =>
    typeof value === 'number' && value % 1 === 0 && value >= min && value <= max;
}

export function createArrayGuard<Item>(isItem: TypeGuard<Item>, minLength = 0): TypeGuard<Item[]> {
  return (value): value is Item[] =>
    Array.isArray(value) && value.length >= minLength && value.every(isItem);
}

function findInvalidField<Fields>(
  guards: FieldGuards<Fields>,
  record: Readonly<Record<string, unknown>>,
): string | undefined {
  for (const name in guards) {
    if (!guards[name](record[name])) return name;
  }
  return undefined;
}

/** Ignores unknown fields, so that a later file can add some. */
export function createRecordGuard<Fields>(guards: FieldGuards<Fields>): TypeGuard<Fields> {
  return (value): value is Fields =>
    isObject(value) && findInvalidField(guards, value) === undefined;
}

/** A schema for an array of scalars. */
export function createColumnSchema<Item>(isItem: TypeGuard<Item>): z.ZodMiniType<Item[]> {
  return z.custom<Item[]>(createArrayGuard(isItem), {
    error: ({ input }) =>
      Array.isArray(input)
        ? `item ${input.findIndex((item) => !isItem(item))} is invalid`
        : 'expected an array',
  });
}

/** A schema for an array of records. Its error names the first invalid item and field. */
export function createListSchema<Fields>(guards: FieldGuards<Fields>): z.ZodMiniType<Fields[]> {
  const isItem = createRecordGuard(guards);
  return z.custom<Fields[]>(createArrayGuard(isItem), {
    error({ input }) {
      if (!Array.isArray(input)) return 'expected an array';
      const index = input.findIndex((item) => !isItem(item));
      const item: unknown = input[index];
      return isObject(item)
        ? `item ${index} has an invalid "${findInvalidField(guards, item)}"`
        : `item ${index} is not an object`;
    },
  });
}
