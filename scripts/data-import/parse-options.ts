import { parseArgs } from 'node:util';

import { isDate, isId } from '@/features/transit-data/data/field-guards';

import { DataError } from '../data-build/data-error';
import type { ImportOptions } from './import-feed';

const USAGE =
  'Usage: npm run data:import -- FEED.zip --service ID --checked-at YYYY-MM-DD [--force]';

function createUsageError(name: string, expected: string, value: unknown): DataError {
  const actual = JSON.stringify(value) ?? 'nothing';
  return new DataError(`${name}: expected ${expected}; got ${actual}\n${USAGE}`);
}

export function parseOptions(args: string[]): ImportOptions {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      service: { type: 'string' },
      'checked-at': { type: 'string' },
      force: { type: 'boolean', default: false },
    },
  });
  const [feedPath] = positionals;
  if (feedPath === undefined || positionals.length > 1) {
    throw createUsageError('FEED.zip', 'one path', positionals);
  }
  if (!isId(values.service)) {
    throw createUsageError('--service', 'lowercase letters, digits and hyphens', values.service);
  }
  const checkedAt = values['checked-at'];
  if (!isDate(checkedAt)) {
    throw createUsageError('--checked-at', 'a date as YYYY-MM-DD', checkedAt);
  }
  return { feedPath, serviceId: values.service, checkedAt, isForced: values.force };
}
