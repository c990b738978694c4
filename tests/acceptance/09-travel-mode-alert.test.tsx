import { simulateTrip } from '@dev/ride-simulation/simulate-trip';
import { startServices } from '@tests/support/start-services';
import { parseTuesdayTime, planTestTrip } from '@tests/support/travel';

import { getDistanceMeters } from '@/core/geo/geo';
import { listRides } from '@/features/routing/domain/itinerary';
import { loadBundledData } from '@/features/transit-data/data/bundled-data';
import { getStation } from '@/features/transit-data/domain/transit-data';

const data = loadBundledData();
const START_AT = parseTuesdayTime('07:01');

/**
 * Starts a trip from Maracanaú and rides it with the screen off. No component is mounted, and the
 * fixes reach a new process, as when the system starts the app for its tracking task alone.
 */
async function rideWithScreenOff(toId, profile) {
  const { itinerary } = planTestTrip('maracanau', toId, '07:00');
  const { devices, services } = await startServices({ now: START_AT, profile });
  await services.travel.service.start(itinerary);
  devices.lifecycle.setActive(false);
  devices.terminateApp();
  await startServices({ devices });

  const options = { seed: 1, startAt: START_AT, fixIntervalSeconds: 3 };
  const trip = simulateTrip(data, itinerary.serviceDate, listRides(itinerary), options);
  for (const fix of trip.fixes) {
    devices.clock.setNow(fix.at);
    await devices.location.deliverFixes([fix]);
  }
  const alerts = devices.notifications.getDelivered();
  const alertFix = trip.fixes.find(({ at }) => at === alerts[0]?.deliveredAt);
  const getAlertDistance = (stationId) => getDistanceMeters(alertFix, getStation(data, stationId));
  return { devices, alerts, getAlertDistance };
}

describe('on the 5 stations from Maracanaú to Aracapé', () => {
  test('one alert fires at station 3', async () => {
    const { alerts, getAlertDistance } = await rideWithScreenOff('aracape');
    expect(alerts).toMatchObject([{ title: 'Aracapé in 2 stations' }]);
    expect(getAlertDistance('rachel-de-queiroz')).toBeLessThanOrEqual(300);
  });

  test('the alert is spoken when voice is on', async () => {
    const { devices } = await rideWithScreenOff('aracape', { voice: true });
    expect(devices.speech.getSpoken()).toEqual([
      {
        text: 'Aracapé in 2 stations. Get off after Rachel de Queiroz and Alto Alegre.',
        language: 'en',
      },
    ]);
  });

  test('the alert is not spoken when voice is off', async () => {
    const { devices } = await rideWithScreenOff('aracape', { voice: false });
    expect(devices.speech.getSpoken()).toEqual([]);
  });

  test('tracking stops on arrival', async () => {
    const { devices } = await rideWithScreenOff('aracape');
    expect(devices.location.getTracking()).toBeUndefined();
  });
});

test.each([
  ['virgilio-tavora', 'Virgílio Távora is the next station'],
  ['rachel-de-queiroz', 'Rachel de Queiroz in 2 stations'],
])('the short ride to %s alerts at departure', async (toId, title) => {
  const { alerts, getAlertDistance } = await rideWithScreenOff(toId);
  expect(alerts).toMatchObject([{ title }]);
  expect(getAlertDistance('maracanau')).toBeLessThanOrEqual(300);
});
