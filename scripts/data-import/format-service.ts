import { Document } from 'yaml';

import { getItem } from '@/core/collections';

import type { Service } from '../data-build/service-file';
import { formatStopTime } from '../data-build/stop-times';

/** Formats a service as `readService` reads it: one trip a line, in time order, for short diffs. */
export function formatService(service: Service): string {
  const document = new Document();
  document.commentBefore = ' Written by `npm run data:import`. One time per station in each trip.';
  document.contents = document.createNode(
    {
      ...service,
      weekdays: document.createNode(service.weekdays, { flow: true }),
      patterns: service.patterns.map((pattern) => ({
        ...pattern,
        stations: document.createNode(pattern.stations, { flow: true }),
        trips: new Map(
          Object.entries(pattern.trips)
            .sort(([, a], [, b]) => getItem(a, 0).departure - getItem(b, 0).departure)
            .map(([tripId, stopTimes]) => [tripId, stopTimes.map(formatStopTime).join(' ')]),
        ),
      })),
    },
    { aliasDuplicateObjects: false },
  );
  return document.toString({ lineWidth: 0, singleQuote: true, flowCollectionPadding: false });
}
