import { fareMessages } from '@/features/fares/messages';

import type { ScreenState } from '../screen-state';

export const states: readonly ScreenState[] = [
  { name: 'fares-prices', href: '/fares' },
  { name: 'fares-waived', href: '/fares', simulation: { now: '2026-11-15T10:00' } },
  {
    name: 'fares-benefits',
    href: '/fares',
    prepare: (page, language) =>
      page.getByRole('radio', { name: fareMessages[language].tabs.benefits }).click(),
  },
  {
    name: 'fares-card-student',
    href: '/fares/student',
    simulation: { now: '2027-01-12T12:30' },
    prepare: (page) => page.getByRole('checkbox').first().click(),
  },
  {
    name: 'fares-card-holiday',
    href: '/fares/gratuidade',
    simulation: { now: '2027-04-21T10:00' },
  },
  { name: 'fares-card-online', href: '/fares/multiplo' },
  { name: 'fares-card-shops', href: '/fares/cariri' },
];
