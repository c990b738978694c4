import type { ScreenState } from '../screen-state';

const RECENT_DESTINATIONS = [
  { type: 'place', id: 'hospital-geral-de-fortaleza' },
  { type: 'station', id: 'parangaba' },
];

function createQueryState(name: string, text: string): ScreenState {
  return { name, href: '/search', prepare: (page) => page.getByRole('searchbox').fill(text) };
}

export const states: readonly ScreenState[] = [
  { name: 'search-first-use', href: '/search' },
  {
    name: 'search-recent',
    href: '/search',
    profile: { homeStationId: 'maracanau', workStationId: 'juscelino-kubitschek' },
    records: { 'recent-destinations': RECENT_DESTINATIONS },
  },
  createQueryState('search-results', 'parangaba'),
  createQueryState('search-alias', 'hospital das clinicas'),
  createQueryState('search-no-match', 'pizzaria'),
  {
    name: 'search-station-picker',
    href: '/search',
    prepare: (page) => page.getByRole('button', { name: /^(Casa|Home),/ }).tap(),
  },
];
