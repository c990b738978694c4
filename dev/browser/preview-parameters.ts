import { PERMISSION_STATES } from '@/core/devices/permission';
import type { Coordinates } from '@/core/geo/geo';
import { LANGUAGES } from '@/core/i18n/messages';
import { z } from '@/core/validation/zod';

import { parseLocalDateTime } from '../local-date-time';
import { parseCoordinates } from '../parse-coordinates';
import { NETWORK_MODES } from '../simulated-network';
import type { VerticalInsets } from './simulate-display';

const INSETS_PATTERN = /^(\d+),(\d+)$/;

function parseInsets(text: string): VerticalInsets | undefined {
  const match = INSETS_PATTERN.exec(text);
  return match === null ? undefined : { top: Number(match[1]), bottom: Number(match[2]) };
}

function parsePosition(text: string): Coordinates | null | undefined {
  return text === 'none' ? null : parseCoordinates(text);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** The route's own parameters share the query string, so unknown names are ignored. */
const parametersSchema = z.partial(
  z.object({
    now: z.pipe(z.transform(parseLocalDateTime), z.number()),
    clock: z.literal('frozen'),
    position: z.pipe(
      z.transform(parsePosition),
      z.nullable(z.object({ lat: z.number(), lon: z.number() })),
    ),
    location: z.enum(PERMISSION_STATES),
    notifications: z.enum(PERMISSION_STATES),
    exactAlarms: z.literal('denied'),
    language: z.enum(LANGUAGES),
    network: z.enum(NETWORK_MODES),
    bikeFeed: z.literal('on'),
    fontScale: z.coerce.number().check(z.positive()),
    insets: z.pipe(z.transform(parseInsets), z.object({ top: z.number(), bottom: z.number() })),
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
