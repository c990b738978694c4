import { settingsMessages } from '@/features/settings/messages';

import type { ScreenState } from '../screen-state';

function pressButton(key: 'access' | 'erase'): ScreenState['prepare'] {
  return (page, language) =>
    page.getByRole('button', { name: settingsMessages[language][key] }).click();
}

function scrollToHeading(key: 'permissions' | 'alert'): ScreenState['prepare'] {
  return (page, language) =>
    page
      .getByRole('heading', { name: settingsMessages[language][key] })
      .evaluate((heading) => heading.scrollIntoView());
}

export const states: readonly ScreenState[] = [
  {
    name: 'settings-profile',
    href: '/settings',
    profile: { bike: true, access: 'wheelchair', homeStationId: 'juscelino-kubitschek' },
    simulation: { network: 'valid' },
  },
  { name: 'settings-alert', href: '/settings', prepare: scrollToHeading('alert') },
  {
    name: 'settings-denied-offline',
    href: '/settings',
    simulation: { location: 'blocked', notifications: 'denied', exactAlarms: 'denied' },
    prepare: scrollToHeading('permissions'),
  },
  { name: 'settings-access', href: '/settings', prepare: pressButton('access') },
  { name: 'settings-erase', href: '/settings', prepare: pressButton('erase') },
  { name: 'settings-about', href: '/settings/about' },
  { name: 'settings-privacy', href: '/settings/privacy' },
  { name: 'settings-data-sources', href: '/settings/data-sources' },
  { name: 'settings-open-source', href: '/settings/open-source' },
  {
    name: 'settings-open-source-expanded',
    href: '/settings/open-source',
    prepare: (page) => page.getByRole('button', { expanded: false }).first().click(),
  },
];
