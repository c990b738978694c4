import type { ScreenState } from '../screen-state';

const MORNING = '2027-01-12T07:00';
const SOBRAL_POSITION = '-3.6830,-40.3500';

export const states: readonly ScreenState[] = [
  { name: 'bike-no', href: '/bike', simulation: { now: MORNING } },
  {
    name: 'bike-yes-counts',
    href: '/bike',
    simulation: { now: '2027-01-12T14:25', bikeFeed: 'on' },
  },
  { name: 'bike-sunday', href: '/bike', simulation: { now: '2027-01-17T10:00' } },
  { name: 'bike-holiday', href: '/bike', simulation: { now: '2027-04-21T10:00' } },
  { name: 'bike-no-position', href: '/bike', simulation: { now: MORNING, location: 'denied' } },
  { name: 'bike-none-nearby', href: '/bike?stationId=maracanau', simulation: { now: MORNING } },
  {
    name: 'bike-sobral-closed',
    href: '/bike',
    simulation: { now: '2027-01-16T14:00', position: SOBRAL_POSITION },
  },
  { name: 'bike-unknown-station', href: '/bike?stationId=removed' },
];
