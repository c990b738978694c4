/** Prints the timing tables of docs/travel-mode.md. */
import { getItem } from '@/core/collections';
import { loadBundledData } from '@/features/transit-data/data/bundled-data';

import { type AlertMeasurement, isInAlertWindow, measureLineAlerts } from './measure-alerts';

const RIDES_PER_LINE = 500;

function summarizeMeasurements(measurements: readonly AlertMeasurement[]): Record<string, number> {
  const offsets = measurements.map(({ offsetSeconds }) => offsetSeconds).sort((a, b) => a - b);
  const getPercentile = (fraction: number): number =>
    Math.round(getItem(offsets, Math.round(fraction * (offsets.length - 1))));
  const failures = measurements.filter(
    ({ alertCount, secondsBeforeExit }) => alertCount !== 1 || secondsBeforeExit <= 0,
  );
  const windowFraction = measurements.filter(isInAlertWindow).length / measurements.length;
  return {
    rides: measurements.length,
    'not one alert before exit': failures.length,
    'in window %': Number((100 * windowFraction).toFixed(1)),
    min: getPercentile(0),
    p5: getPercentile(0.05),
    median: getPercentile(0.5),
    p95: getPercentile(0.95),
    max: getPercentile(1),
  };
}

async function printAlertTiming(): Promise<void> {
  const data = loadBundledData();
  const measurementsByLineId = new Map<string, AlertMeasurement[]>();
  for (const { id } of data.timetable.lines) {
    measurementsByLineId.set(id, await measureLineAlerts(data, id, RIDES_PER_LINE));
  }
  measurementsByLineId.set('all', [...measurementsByLineId.values()].flat());

  for (const isDepartureAlert of [false, true]) {
    const rows = [...measurementsByLineId].flatMap(([lineId, measurements]) => {
      const selected = measurements.filter((other) => other.isDepartureAlert === isDepartureAlert);
      return selected.length === 0 ? [] : [[lineId, summarizeMeasurements(selected)]];
    });
    console.log(isDepartureAlert ? 'Rides of 2 or 3 stations' : 'Rides of 4 or more stations');
    console.table(Object.fromEntries(rows));
  }
}

void printAlertTiming();
