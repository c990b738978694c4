import type { ScreenState } from '../screen-state';

export const states: readonly ScreenState[] = [
  { name: 'home-nearest', href: '/' },
  { name: 'not-found', href: '/no-such-page' },
];
