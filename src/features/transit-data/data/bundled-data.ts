import rulesJson from '@assets/data/rules.json';
import timetableJson from '@assets/data/timetable.json';

import type { TransitData } from '../domain/transit-data';
import { parseTransitData } from './parse-published-files';
import type { Snapshot } from './snapshot';

let bundledData: TransitData | undefined;

/** Returns the copy that ships with the app: always the same object. */
export function loadBundledData(): TransitData {
  bundledData ??= parseTransitData(timetableJson, rulesJson).match(
    (data) => data,
    (error) => {
      throw new Error(`The bundled data is invalid; run "npm run data:build". ${error.detail}`);
    },
  );
  return bundledData;
}

export function loadBundledSnapshot(): Snapshot {
  return { data: loadBundledData(), json: { timetable: timetableJson, rules: rulesJson } };
}

/** The rules name their timetable, so their version orders the pair. */
export function isOlderThanBundled(rulesVersion: string): boolean {
  return rulesVersion < rulesJson.version;
}
