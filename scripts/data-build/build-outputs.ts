import path from 'node:path';

import { stringify } from 'yaml';

import { z } from '@/core/validation/zod';
import { FORMAT_VERSION, versionSchema } from '@/features/transit-data/data/field-guards';
import { parseTransitData } from '@/features/transit-data/data/parse-published-files';

import { buildRules } from './build-rules';
import { buildTimetable } from './build-timetable';
import { DataError } from './data-error';
import { encodeTimetable } from './encode-timetable';
import { readNetwork } from './read-network';
import { listServiceIds, readService } from './service-file';
import { deriveVersion } from './versions';
import { readYamlFile } from './yaml-file';

const VERSIONS_HEADER = '# Written by `npm run data:build`. Never edit or revert it.\n';
const versionsSchema = z.strictObject({ timetable: versionSchema, rules: versionSchema });

/** Returns the text of each generated file, by its path from `projectDirectory`. Writes nothing. */
export function buildOutputs(projectDirectory: string): Record<string, string> {
  const dataDirectory = path.join(projectDirectory, 'data');
  const network = readNetwork(dataDirectory);
  const services = Object.fromEntries(
    listServiceIds(dataDirectory).map((id) => [id, readService(dataDirectory, id, network)]),
  );
  const previousVersions = readYamlFile(dataDirectory, 'versions.yaml', versionsSchema);

  const timetable = {
    formatVersion: FORMAT_VERSION,
    ...encodeTimetable(buildTimetable(dataDirectory, network, services)),
  };
  const timetableVersion = deriveVersion(previousVersions.timetable, timetable);
  const rules = {
    formatVersion: FORMAT_VERSION,
    timetableVersion,
    ...buildRules(dataDirectory, network, services),
  };
  const rulesVersion = deriveVersion(previousVersions.rules, rules);

  const timetableText = JSON.stringify({ version: timetableVersion, ...timetable });
  const rulesText = JSON.stringify({ version: rulesVersion, ...rules });
  const data = parseTransitData(JSON.parse(timetableText), JSON.parse(rulesText));
  if (data.isErr()) throw new DataError(`The app would reject ${data.error.detail}`);

  return {
    'assets/data/timetable.json': `${timetableText}\n`,
    'assets/data/rules.json': `${rulesText}\n`,
    'data/versions.yaml':
      VERSIONS_HEADER + stringify({ timetable: timetableVersion, rules: rulesVersion }),
  };
}
