import { formatLocalDateTime } from '@dev/local-date-time';
import { getRoutePoint } from '@dev/ride-simulation/track-point';
import { parseInstant } from '@tests/support/instants';

import { getItem } from '@/core/collections';
import { MINUTE_MS } from '@/core/time/time';
import { findBestItinerary } from '@/features/routing/domain/find-itineraries';
import { loadBundledData } from '@/features/transit-data/data/bundled-data';
import { SESSION_KEY } from '@/features/travel/data/session-schema';
import {
  advanceSession,
  createSession,
  type TravelEvent,
} from '@/features/travel/domain/advance-session';
import { getRideRoute } from '@/features/travel/domain/ride-route';
import { getStopInstant, type TravelSession } from '@/features/travel/domain/travel-session';

import type { ScreenState } from '../screen-state';

interface TripSetup {
  readonly fromId?: string;
  readonly toId?: string;
  readonly departTime?: string;
  readonly rideIndex?: number;
  /** The rider's last known stop. */
  readonly stopIndex: number;
  /** How long after that stop's scheduled time the rider was there. */
  readonly delayMinutes?: number;
  /** The time since the last fix. */
  readonly silenceMinutes?: number;
  readonly isAlertDismissed?: boolean;
}

const data = loadBundledData();
const DATE = '2027-01-12';

/** Returns a stored session in which the rider was last located at a stop, and the matching time. */
function createTripState(
  name: string,
  setup: TripSetup,
  overrides: Partial<ScreenState> = {},
): ScreenState {
  const { fromId = 'maracanau', toId = 'jose-de-alencar', departTime = '07:00' } = setup;
  const { rideIndex = 0, stopIndex, delayMinutes = 0, silenceMinutes = 0 } = setup;
  const departAt = parseInstant(`${DATE} ${departTime}`);
  const itinerary = findBestItinerary(data, { fromId, toId, departAt });
  const initialSession = itinerary && createSession(itinerary, departAt);
  if (initialSession === undefined) throw new Error(`No ride from "${fromId}" to "${toId}"`);

  const ride = getItem(initialSession.rides, rideIndex);
  const route = getRideRoute(data, ride);
  const at = getStopInstant(ride, stopIndex) + delayMinutes * MINUTE_MS;
  const fix = { ...getRoutePoint(route, getItem(route.stopMeters, stopIndex)), accuracy: 10, at };
  const events: TravelEvent[] = [
    { type: 'correction', stop: { rideIndex, stopIndex } },
    { type: 'fixes', fixes: [fix] },
  ];
  if (setup.isAlertDismissed === true) events.push({ type: 'alert_dismissed' });
  const session = events.reduce(
    (current: TravelSession, event) => advanceSession(current, event, { data, now: at }).session,
    initialSession,
  );
  const now = formatLocalDateTime(at + silenceMinutes * MINUTE_MS);
  return {
    name: `travel-${name}`,
    href: '/travel',
    records: { [SESSION_KEY]: session },
    ...overrides,
    simulation: { now, ...overrides.simulation },
  };
}

const TRANSFER_TRIP = { toId: 'papicu', departTime: '09:00' };
/** The 19:27 train instead of the 18:47, which has the day's last connection. */
const LATE_TRIP = { fromId: 'papicu', toId: 'caucaia', departTime: '18:40', delayMinutes: 40 };

export const states: readonly ScreenState[] = [
  createTripState('before-boarding', { stopIndex: 0, delayMinutes: -3 }),
  createTripState('riding', { stopIndex: 12 }),
  createTripState('no-signal', { stopIndex: 10, silenceMinutes: 3 }, { profile: { voice: true } }),
  createTripState('before-transfer', { ...TRANSFER_TRIP, stopIndex: 6 }),
  createTripState('transfer', { ...TRANSFER_TRIP, rideIndex: 1, stopIndex: 0, delayMinutes: -15 }),
  createTripState('missed-connection', {
    ...TRANSFER_TRIP,
    rideIndex: 1,
    stopIndex: 0,
    delayMinutes: 4,
  }),
  createTripState('last-train-missed', {
    toId: 'papicu',
    departTime: '22:10',
    rideIndex: 1,
    stopIndex: 0,
    delayMinutes: 4,
  }),
  createTripState('no-connection', { ...LATE_TRIP, stopIndex: 4 }),
  createTripState('no-connection-alert', { ...LATE_TRIP, stopIndex: 6 }),
  createTripState('no-connection-transfer', { ...LATE_TRIP, stopIndex: 8 }),
  createTripState('late-for-connection', { ...LATE_TRIP, stopIndex: 0, delayMinutes: 9 }),
  createTripState('alert', { stopIndex: 14 }),
  createTripState(
    'alert-estimate',
    { ...TRANSFER_TRIP, stopIndex: 6, silenceMinutes: 2 },
    { simulation: { notifications: 'blocked' } },
  ),
  createTripState('after-alert', { stopIndex: 15, isAlertDismissed: true }),
  createTripState(
    'location-denied',
    { fromId: 'cohab-iii', toId: 'novo-recanto', stopIndex: 1, silenceMinutes: 1 },
    { simulation: { location: 'denied' } },
  ),
  createTripState('home-card', { stopIndex: 12 }, { href: '/' }),
  createTripState(
    'arrived',
    { stopIndex: 15, isAlertDismissed: true },
    {
      prepare: (page) =>
        page.evaluate(() =>
          globalThis.chegadinhoDev.services.travel.service.dispatch({
            type: 'correction',
            stop: { rideIndex: 0, stopIndex: 16 },
          }),
        ),
    },
  ),
  createTripState('expired', { stopIndex: 12, silenceMinutes: 60 }),
  { name: 'travel-none', href: '/travel' },
];
