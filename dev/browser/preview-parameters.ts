import { PERMISSION_STATES } from '@/core/devices/permission';
import { LANGUAGES } from '@/core/i18n/messages';
import { z } from '@/core/validation/zod';

import { parseLocalDateTime } from '../local-date-time';
import { NETWORK_MODES } from '../simulated-network';

const DECIMAL_PAIR_PATTERN = /^-?\d+(\.\d+)?,-?\d+(\.\d+)?$/;

function parseDecimalPair(text: string): readonly [number, number] {
  const [first, second] = text.split(',');
  return [Number(first), Number(second)];
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

const decimalPairSchema = z.pipe(
  z.string().check(z.regex(DECIMAL_PAIR_PATTERN)),
  z.transform(parseDecimalPair),
);

/** The route's own parameters share the query string, so unknown names are ignored. */
const parametersSchema = z.partial(
  z.object({
    now: z.pipe(z.transform(parseLocalDateTime), z.number()),
    clock: z.literal('frozen'),
    position: z.union([
      z.pipe(
        z.literal('none'),
        z.transform(() => null),
      ),
      z.pipe(
        decimalPairSchema,
        z.transform(([lat, lon]) => ({ lat, lon })),
      ),
    ]),
    location: z.enum(PERMISSION_STATES),
    notifications: z.enum(PERMISSION_STATES),
    exactAlarms: z.literal('denied'),
    language: z.enum(LANGUAGES),
    network: z.enum(NETWORK_MODES),
    bikeFeed: z.literal('on'),
    fontScale: z.coerce.number().check(z.positive()),
    insets: z.pipe(
      decimalPairSchema,
      z.transform(([top, bottom]) => ({ top, bottom })),
    ),
    marker: z.literal('hidden'),
    storage: z.pipe(z.transform(parseJson), z.record(z.string(), z.unknown())),
  }),
);

export type PreviewParameters = z.infer<typeof parametersSchema>;

/** Throws for an invalid value, so that a test never runs in a state that it did not ask for. */
export function parsePreviewParameters(queryString: string): PreviewParameters {
  const values = Object.fromEntries(new URLSearchParams(queryString));
  const result = parametersSchema.safeParse(values);
  if (result.success) return result.data;
  const name = String(result.error.issues[0]?.path[0]);
  throw new Error(`Invalid URL parameter ${name}="${values[name]}". See docs/building.md.`);
}
