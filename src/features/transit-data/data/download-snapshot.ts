import { ok, type ResultAsync, safeTry } from 'neverthrow';

import type { TimetableSource } from '@/core/devices/timetable-source';
import type { AppError } from '@/core/errors/app-error';

import { isOlderThanBundled } from './bundled-data';
import { combineFiles, parseJson, parseRules, parseTimetable } from './parse-published-files';
import type { Snapshot } from './snapshot';

/**
 * Resolves to what the host publishes, or to `current` itself when that is the same. The host may
 * withdraw a wrong timetable by going back a version, though not behind the bundled copy.
 */
export function downloadSnapshot(
  source: TimetableSource,
  current: Snapshot,
  options: { readonly isManual: boolean },
): ResultAsync<Snapshot, AppError> {
  return safeTry(async function* () {
    const rulesJson = yield* source.download('rules.json').andThen(parseJson);
    const rules = yield* parseRules(rulesJson);
    if (isOlderThanBundled(rules.version)) return ok(current);

    let timetableJson = current.json.timetable;
    let { timetable } = current.data;
    const isTimetableChanged = rules.timetableVersion !== timetable.version;
    if (isTimetableChanged || options.isManual) {
      timetableJson = yield* source.download('timetable.json').andThen(parseJson);
      timetable = yield* parseTimetable(timetableJson);
    }

    const data = yield* combineFiles(timetable, rules);
    const isChanged = isTimetableChanged || rules.version !== current.data.rules.version;
    return ok(isChanged ? { data, json: { timetable: timetableJson, rules: rulesJson } } : current);
  });
}
