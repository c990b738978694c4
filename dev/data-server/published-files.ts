import rulesJson from '@assets/data/rules.json';
import timetableJson from '@assets/data/timetable.json';

import type { PublishedFileName } from '@/core/devices/timetable-source';
import { addLocalDays, getWeekday, type LocalDate, MINUTE_SECONDS } from '@/core/time/time';
import { type RulesFile, rulesFileSchema } from '@/features/transit-data/data/rules-schema';
import { timetableFileSchema } from '@/features/transit-data/data/timetable-schema';

/** The text of both files, as a host would serve them. */
export type PublishedFiles = Readonly<Record<PublishedFileName, string>>;

export const RETIMED_DELAY_MINUTES = 4;

// Above any real revision, so the app never takes these files for older than its bundled copy.
const NEW_OPERATION_VERSION = '900001-00000000';
const RETIMED_VERSION = '900002-00000000';

function serializeFiles(timetable: object, rules: object): PublishedFiles {
  return { 'timetable.json': JSON.stringify(timetable), 'rules.json': JSON.stringify(rules) };
}

export function createValidFiles(): PublishedFiles {
  return serializeFiles(timetableJson, rulesJson);
}

/** Announces the Saturday timetable, free of charge, for the first Sunday after `today`. */
export function createNewOperationFiles(today: LocalDate): PublishedFiles {
  const rules = rulesFileSchema.parse(rulesJson);
  const date = addLocalDays(today, 7 - getWeekday(today));
  const url = 'https://www.ce.gov.br/metrofor/';
  const operation: RulesFile['specialOperations'][number] = {
    id: `simulated-${date}`,
    title: { pt: 'Domingo com trens (simulação)', en: 'Sunday service (simulated)' },
    date,
    lineIds: ['sul', 'oeste', 'nordeste'],
    effect: { type: 'special_service', serviceId: 'saturday' },
    isFareWaived: true,
    url,
    publishedAt: today,
    source: { label: 'Dev data server', url, checkedAt: today, isEstimate: false },
  };
  return serializeFiles(timetableJson, {
    ...rules,
    version: NEW_OPERATION_VERSION,
    specialOperations: [...rules.specialOperations, operation],
  });
}

/** Moves every train `RETIMED_DELAY_MINUTES` later. */
export function createRetimedFiles(): PublishedFiles {
  const timetable = timetableFileSchema.parse(timetableJson);
  const patterns = timetable.patterns.map((pattern) => ({
    ...pattern,
    timings: pattern.timings.map((timing) => ({
      ...timing,
      starts: timing.starts.map(({ serviceId, times }) => ({
        serviceId,
        times: times.map((time) => time + RETIMED_DELAY_MINUTES * MINUTE_SECONDS),
      })),
    })),
  }));
  return serializeFiles(
    { ...timetable, version: RETIMED_VERSION, patterns },
    { ...rulesJson, version: RETIMED_VERSION, timetableVersion: RETIMED_VERSION },
  );
}
