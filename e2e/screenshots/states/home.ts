import type { ScreenState } from '../screen-state';

const NEAR_MARACANAU = '-3.8765,-38.6225';
const NO_LOCATION = { location: 'denied' };

export const states: readonly ScreenState[] = [
  { name: 'home-nearest', href: '/' },
  { name: 'home-fresh', href: '/', simulation: { network: 'valid', position: NEAR_MARACANAU } },
  {
    name: 'home-starred',
    href: '/',
    simulation: NO_LOCATION,
    profile: { starredStationIds: ['sao-joao-do-tauape', 'campo-dos-velhos'] },
  },
  { name: 'home-no-location', href: '/', simulation: NO_LOCATION },
  { name: 'home-far-away', href: '/', simulation: { position: '-7.0,-39.0' } },
  {
    name: 'home-sunday',
    href: '/',
    simulation: { now: '2027-01-10T15:20', position: NEAR_MARACANAU },
  },
  { name: 'home-holiday', href: '/', simulation: { now: '2027-04-21T10:00' } },
  {
    name: 'home-line-closed',
    href: '/',
    simulation: { now: '2027-01-23T10:00', position: '-3.7795,-38.5415' },
  },
  {
    name: 'home-announced-closure',
    href: '/',
    simulation: { now: '2027-01-16T10:00', position: '-3.683,-40.353' },
  },
  { name: 'home-last-trains', href: '/', simulation: { now: '2027-01-12T23:25' } },
  { name: 'home-service-ended', href: '/', simulation: { now: '2027-01-12T23:58' } },
  { name: 'home-holiday-night', href: '/', simulation: { now: '2027-04-21T23:58' } },
  { name: 'home-old-source', href: '/', simulation: { now: '2027-03-16T10:00' } },
  { name: 'home-expired', href: '/', simulation: { now: '2028-01-04T10:00' } },
];
