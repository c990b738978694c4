import { splitIntoRoutes } from './pattern-routes';

const LEADING_TRIP = { id: 'leading', arrivals: [0, 100, 300], departures: [0, 200, 300] };

test.each([
  ['stays behind', [200, 300, 400], [['leading', 'following']]],
  ['overtakes', [10, 50, 90], [['leading'], ['following']]],
  // A rider can change from this trip to the leading one, which is still at the platform.
  ['catches up at a station', [10, 120, 400], [['leading'], ['following']]],
])('routes when the following trip %s', (_name, times, expectedTripIds) => {
  const trips = [LEADING_TRIP, { id: 'following', arrivals: times, departures: times }];
  const routes = splitIntoRoutes({ stationIds: ['a', 'b', 'c'], trips });
  expect(routes.map((route) => route.trips.map(({ id }) => id))).toEqual(expectedTripIds);
});
