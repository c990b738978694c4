import type { ScreenState } from '../screen-state';

const href = '/announcements';
const ONLINE = { network: 'valid' };

export const states: readonly ScreenState[] = [
  { name: 'announcements-upcoming', href, simulation: ONLINE },
  { name: 'announcements-many', href, simulation: { ...ONLINE, now: '2026-11-08T09:00' } },
  { name: 'announcements-empty', href, simulation: { ...ONLINE, now: '2027-01-18T09:00' } },
  { name: 'announcements-offline', href },
];
