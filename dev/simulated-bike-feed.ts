import { okAsync } from 'neverthrow';

import type { BikeFeed } from '@/core/devices/bike-feed';
import type { Clock } from '@/core/devices/clock';
import { loadBundledData } from '@/features/transit-data/data/bundled-data';

/** Invents a current count, from 0 to 12, for each bundled bike-share station. */
export function createSimulatedBikeFeed(clock: Clock): BikeFeed {
  const { bikeStations } = loadBundledData().timetable;
  return {
    fetchCounts: () =>
      okAsync(
        bikeStations.map(({ id }, index) => ({
          bikeStationId: id,
          bikes: (index * 5) % 13,
          updatedAt: clock.now(),
        })),
      ),
  };
}
