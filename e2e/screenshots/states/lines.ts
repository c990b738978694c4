import { lineMessages } from '@/features/lines/messages';

import { scrollSheetTo } from '../../support/sheet';
import type { ScreenState } from '../screen-state';

export const states: readonly ScreenState[] = [
  { name: 'lines-weekday', href: '/lines' },
  { name: 'lines-saturday', href: '/lines', simulation: { now: '2027-01-16T10:00' } },
  { name: 'lines-holiday', href: '/lines', simulation: { now: '2027-04-21T10:00' } },
  { name: 'lines-expired', href: '/lines', simulation: { now: '2028-01-11T10:00' } },
  { name: 'line-sul', href: '/lines/sul' },
  { name: 'line-nordeste', href: '/lines/nordeste' },
  { name: 'line-sobral', href: '/lines/sobral-norte' },
  { name: 'line-closed', href: '/lines/cariri', simulation: { now: '2027-01-16T10:00' } },
  {
    name: 'line-diagram',
    href: '/lines/sul',
    prepare: (page, language) => scrollSheetTo(page, language, lineMessages[language].stations),
  },
  { name: 'line-unknown', href: '/lines/removed' },
];
