import type { Instant } from '@/core/time/time';

type QueryValues = Readonly<Record<string, string | number | undefined>>;

function buildHref(path: string, values: QueryValues): string {
  const query = Object.entries(values)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
  return query === '' ? path : `${path}?${query}`;
}

export const ROUTES = {
  home: '/',
  onboarding: '/onboarding',
  search: '/search',
  travel: '/travel',
  lines: '/lines',
  routines: '/routines',
  commutes: '/commutes',
  fares: '/fares',
  bike: '/bike',
  announcements: '/announcements',
  settings: '/settings',
} as const;

export function getStationHref(stationId: string): string {
  return `/station/${encodeURIComponent(stationId)}`;
}

export function getLineHref(lineId: string): string {
  return `${ROUTES.lines}/${encodeURIComponent(lineId)}`;
}

export function getBikeHref(stationId: string): string {
  return buildHref(ROUTES.bike, { stationId });
}

/** The destination is `toId` (a station) or `placeId`. Without `departAt` the trip leaves now. */
export function getPlannerHref(values: {
  readonly fromId?: string;
  readonly toId?: string;
  readonly placeId?: string;
  readonly departAt?: Instant;
}): string {
  return buildHref('/planner', values);
}

/** Opens the best itinerary from `departAt` on. `placeId` adds the final walk from `toId`. */
export function getItineraryHref(values: {
  readonly fromId: string;
  readonly toId: string;
  readonly departAt: Instant;
  readonly placeId?: string;
}): string {
  return buildHref('/itinerary', values);
}

/** Edits the routine `id`, or creates one from the other values. `departTime` is `HH:MM`. */
export function getRoutineEditorHref(values: {
  readonly id?: string;
  readonly fromId?: string;
  readonly toId?: string;
  readonly departTime?: string;
}): string {
  return buildHref(`${ROUTES.routines}/edit`, values);
}

/** Edits the commute `id`, or creates one from the other values. */
export function getCommuteEditorHref(values: {
  readonly id?: string;
  readonly fromId?: string;
  readonly toId?: string;
}): string {
  return buildHref(`${ROUTES.commutes}/edit`, values);
}
