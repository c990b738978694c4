import rulesJson from '@assets/data/rules.json';
import timetableJson from '@assets/data/timetable.json';

import type { TransitData } from '../domain/transit-data';
import { parseTransitData } from './parse-published-files';

/** Known without loading the files, which a launch with newer downloads never needs. */
export const BUNDLED_VERSIONS = { timetable: timetableJson.version, rules: rulesJson.version };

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
