import { planTestTrip } from '@tests/support/travel';

import { loadBundledData } from '@/features/transit-data/data/bundled-data';

import { isInAlertWindow, measureLineAlerts, measureTripAlerts } from './measure-alerts';

const RIDES_PER_LINE = 60;
const data = loadBundledData();
const lineIds = data.timetable.lines.map((line) => line.id);
const measurementsByLineId = new Map();

function listFailures(measurements) {
  return measurements.filter(
    ({ alertCount, secondsBeforeExit }) => alertCount !== 1 || secondsBeforeExit <= 0,
  );
}

beforeAll(async () => {
  for (const lineId of lineIds) {
    measurementsByLineId.set(lineId, await measureLineAlerts(data, lineId, RIDES_PER_LINE));
  }
});

test.each(lineIds)('every simulated ride on %s gets one alert, before its exit', (lineId) => {
  const measurements = measurementsByLineId.get(lineId);
  expect(measurements).toHaveLength(RIDES_PER_LINE);
  expect(listFailures(measurements)).toEqual([]);
});

test('95% of alerts come from 180 s before to 30 s after the stop at the alert station', () => {
  const measurements = [...measurementsByLineId.values()]
    .flat()
    .filter(({ isDepartureAlert }) => !isDepartureAlert);
  const windowFraction = measurements.filter(isInAlertWindow).length / measurements.length;
  expect(windowFraction).toBeGreaterThanOrEqual(0.95);
});

test.each([
  ['maracanau', 'papicu'],
  ['maracanau', 'aeroporto'],
  ['aeroporto', 'benfica'],
  ['parangaba', 'caucaia'],
  ['caucaia', 'iate'],
  ['cohab-iii', 'sumare'],
])('each ride from %s to %s gets one alert, before its exit', async (fromId, toId) => {
  const { itinerary } = planTestTrip(fromId, toId, '08:00');
  expect(itinerary.transferCount).toBeGreaterThan(0);
  for (let seed = 1; seed <= 10; seed++) {
    expect(listFailures(await measureTripAlerts(data, itinerary, seed))).toEqual([]);
  }
});
