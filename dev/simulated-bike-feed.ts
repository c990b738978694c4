import { okAsync } from 'neverthrow';

import type { BikeCount, BikeFeed } from '@/core/devices/bike-feed';
import type { Clock } from '@/core/devices/clock';
import { loadBundledData } from '@/features/transit-data/data/bundled-data';

export interface SimulatedBikeFeed extends BikeFeed {
  readonly isOn: () => boolean;
  /** While off, the feed has no counts, so the app looks as the release does. */
  readonly setOn: (isOn: boolean) => void;
}

/** Invents a current count, from 0 to 12, for each bundled bike-share station. */
function generateCounts(clock: Clock): BikeCount[] {
  return loadBundledData().timetable.bikeStations.map(({ id }, index) => ({
    bikeStationId: id,
    bikes: (index * 5) % 13,
    updatedAt: clock.now(),
  }));
}

export function createSimulatedBikeFeed(clock: Clock, isInitiallyOn = false): SimulatedBikeFeed {
  let isOn = isInitiallyOn;
  return {
    fetchCounts: () => okAsync(isOn ? generateCounts(clock) : []),
    isOn: () => isOn,
    setOn: (nextIsOn) => {
      isOn = nextIsOn;
    },
  };
}
