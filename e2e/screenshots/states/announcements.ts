import { parseInstant } from '@tests/support/instants';

import { loadBundledData } from '@/features/transit-data/data/bundled-data';
import { DATA_VERSIONS_KEY } from '@/features/transit-data/data/stored-versions';

import type { ScreenState } from '../screen-state';

const href = '/announcements';
const ONLINE = { network: 'valid' };

const { timetable, rules } = loadBundledData();
const outcome = { status: 'fresh', fetchedAt: parseInstant('2027-01-11 18:00') };
const RECENT_VERSIONS = {
  timetable: { kind: 'timetable', version: timetable.version, ...outcome },
  rules: { kind: 'rules', version: rules.version, ...outcome },
};

export const states: readonly ScreenState[] = [
  { name: 'announcements-upcoming', href, simulation: ONLINE },
  { name: 'announcements-many', href, simulation: { ...ONLINE, now: '2026-11-08T09:00' } },
  { name: 'announcements-empty', href, simulation: { ...ONLINE, now: '2027-01-18T09:00' } },
  { name: 'announcements-stale', href },
  { name: 'announcements-refresh-failed', href, records: { [DATA_VERSIONS_KEY]: RECENT_VERSIONS } },
  {
    name: 'announcements-banner',
    href: '/',
    simulation: { ...ONLINE, position: '-3.683,-40.353' },
  },
  {
    name: 'announcements-source-old',
    href: '/',
    simulation: { ...ONLINE, now: '2027-02-01T09:00' },
  },
];
