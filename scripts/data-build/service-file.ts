import { readdirSync } from 'node:fs';
import path from 'node:path';

import { z } from '@/core/validation/zod';
import { followsLine } from '@/features/transit-data/data/consistency-checks';
import { isId } from '@/features/transit-data/data/field-guards';

import { DataError } from './data-error';
import { dateSchema, sourceSchema, textSchema, WEEKDAY_NAMES } from './maintained-fields';
import type { Network } from './read-network';
import { findBackwardStopIndex, parseStopTime, type StopTime } from './stop-times';
import { readYamlFile } from './yaml-file';

const SERVICE_DIRECTORY = 'services';
const EXTENSION = '.yaml';

const calendarSchema = z.strictObject({
  weekdays: z.array(z.enum(WEEKDAY_NAMES)),
  start: dateSchema,
  end: dateSchema,
  exceptions: z._default(z.array(z.strictObject({ date: dateSchema, added: z.boolean() })), []),
  source: sourceSchema,
});

/** One trip: its times in the order of the pattern's stations, separated by spaces. */
const stopTimesSchema = z.pipe(
  z.string(),
  z.transform((text, context) => {
    const cells = text.trim().split(/\s+/);
    const stopTimes = cells.flatMap((cell) => parseStopTime(cell) ?? []);
    const malformedCell = cells.find((cell) => parseStopTime(cell) === undefined);
    const backwardCell = cells[findBackwardStopIndex(stopTimes)];
    if (malformedCell !== undefined) {
      context.issues.push({ code: 'custom', input: malformedCell, message: 'expected HH:MM' });
    } else if (backwardCell !== undefined) {
      context.issues.push({ code: 'custom', input: backwardCell, message: 'time runs backwards' });
    }
    return stopTimes;
  }),
);

export interface ServicePattern {
  readonly line: string;
  readonly direction: 0 | 1;
  readonly stations: string[];
  /** By the operator's trip id. */
  readonly trips: Record<string, StopTime[]>;
}

export type Service = z.output<typeof calendarSchema> & {
  readonly patterns: readonly ServicePattern[];
};

function createPatternSchema(network: Network): z.ZodMiniType<ServicePattern> {
  return z
    .strictObject({
      line: network.lineIdSchema,
      direction: z.literal([0, 1]),
      stations: z.array(network.stationIdSchema).check(z.minLength(2)),
      trips: z.record(textSchema, stopTimesSchema),
    })
    .check(
      z.superRefine(({ line, direction, stations, trips }, context) => {
        if (!followsLine(stations, network.lines[line]?.stations ?? [], direction)) {
          const message = `expected the order of line "${line}" in direction ${direction}`;
          context.addIssue({ code: 'custom', path: ['stations'], input: stations, message });
        }
        for (const [tripId, { length }] of Object.entries(trips)) {
          if (length === stations.length) continue;
          const message = `expected ${stations.length} times, one per station`;
          context.addIssue({ code: 'custom', path: ['trips', tripId], input: length, message });
        }
      }),
    );
}

export function getServiceFileName(serviceId: string): string {
  return `${SERVICE_DIRECTORY}/${serviceId}${EXTENSION}`;
}

/** Each service's id is the name of its file. */
export function listServiceIds(dataDirectory: string): string[] {
  return readdirSync(path.join(dataDirectory, SERVICE_DIRECTORY))
    .filter((fileName) => fileName.endsWith(EXTENSION) && !fileName.startsWith('.'))
    .map((fileName) => {
      const serviceId = path.basename(fileName, EXTENSION);
      if (isId(serviceId)) return serviceId;
      throw new DataError(
        `data/${getServiceFileName(serviceId)}: expected a file name of lowercase letters, digits and hyphens`,
      );
    })
    .sort();
}

export function readService(dataDirectory: string, serviceId: string, network: Network): Service {
  const schema = z
    .extend(calendarSchema, { patterns: z.array(createPatternSchema(network)) })
    .check(
      z.superRefine(({ start, end }, context) => {
        if (start <= end) return;
        const message = `expected a date on or after ${start}`;
        context.addIssue({ code: 'custom', path: ['end'], input: end, message });
      }),
    );
  return readYamlFile(dataDirectory, getServiceFileName(serviceId), schema);
}
