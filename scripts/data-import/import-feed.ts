import { readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { getItem, groupItems } from '@/core/collections';
import { getWeekday, type LocalDate } from '@/core/time/time';

import { attributeErrors, DataError } from '../data-build/data-error';
import { WEEKDAY_NAMES } from '../data-build/maintained-fields';
import { readNetwork } from '../data-build/read-network';
import {
  getServiceFileName,
  listServiceIds,
  readService,
  type Service,
  type ServicePattern,
} from '../data-build/service-file';
import { describeLineChange, listSuspiciousLosses } from './compare-services';
import { formatService } from './format-service';
import { MAX_TABLE_BYTES, openGtfsArchive } from './gtfs-archive';
import { type Feed, type FeedTrip, readFeed } from './read-feed';

const FEED_SOURCE = { label: 'Metrofor', url: 'https://www.ce.gov.br/metrofor/gtfs/' };

export interface ImportOptions {
  readonly feedPath: string;
  readonly serviceId: string;
  /** The day on which the feed was downloaded, which is the day whose timetable it holds. */
  readonly checkedAt: LocalDate;
  readonly isForced: boolean;
}

function readArchive(feedPath: string): Buffer {
  return attributeErrors(feedPath, () => {
    const stats = statSync(feedPath);
    if (stats.isFile() && stats.size <= MAX_TABLE_BYTES) return readFileSync(feedPath);
    throw new Error(`expected a ZIP file of at most ${MAX_TABLE_BYTES} bytes`);
  });
}

/** Sorts the patterns, so the order of the feed's rows does not affect the file. */
function groupIntoPatterns(trips: readonly FeedTrip[], lineIds: string[]): ServicePattern[] {
  const groups = groupItems(
    trips,
    (trip) => `${trip.lineId} ${trip.directionId} ${trip.stationIds}`,
  );
  return [...groups]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, patternTrips]) => {
      const { lineId, directionId, stationIds } = getItem(patternTrips, 0);
      return {
        line: lineId,
        direction: directionId,
        stations: stationIds,
        trips: Object.fromEntries(patternTrips.map((trip) => [trip.id, trip.stopTimes])),
      };
    })
    .sort((a, b) => lineIds.indexOf(a.line) - lineIds.indexOf(b.line));
}

/** A regular service keeps its weekdays and start. A special one is the timetable of one day. */
function getCalendar(
  oldService: Service | undefined,
  feed: Feed,
  checkedAt: LocalDate,
): Omit<Service, 'source' | 'patterns'> {
  if (oldService === undefined || oldService.weekdays.length === 0) {
    const exceptions = oldService?.exceptions ?? [];
    return { weekdays: [], start: checkedAt, end: checkedAt, exceptions };
  }
  const { weekdays, start, exceptions } = oldService;
  if (feed.endDate < checkedAt || feed.endDate < start) {
    throw new DataError(
      `calendar.txt: end_date ${feed.endDate} is before --checked-at ${checkedAt} or the service's start, ${start}`,
    );
  }
  return { weekdays, start, end: feed.endDate, exceptions };
}

function listNotes(oldService: Service | undefined, options: ImportOptions): string[] {
  const { serviceId, checkedAt } = options;
  if (oldService === undefined) {
    return [
      `"${serviceId}" is a new special service. It runs once data/special-operations.yaml names it.`,
    ];
  }
  const weekday = getItem(WEEKDAY_NAMES, getWeekday(checkedAt));
  if (oldService.weekdays.length === 0 || oldService.weekdays.includes(weekday)) return [];
  return [
    `Warning: a feed holds the timetable of its download day, and "${serviceId}" does not run on ${checkedAt} (${weekday}).`,
  ];
}

/** Replaces or adds one service and returns the report's lines. A refusal changes nothing. */
export function importFeed(dataDirectory: string, options: ImportOptions): string[] {
  const { feedPath, serviceId, checkedAt } = options;
  const network = readNetwork(dataDirectory);
  const lineIds = Object.keys(network.lines);
  const feed = readFeed(openGtfsArchive(readArchive(feedPath), path.basename(feedPath)), network);
  const oldService = listServiceIds(dataDirectory).includes(serviceId)
    ? readService(dataDirectory, serviceId, network)
    : undefined;
  const service: Service = {
    ...getCalendar(oldService, feed, checkedAt),
    source: { ...FEED_SOURCE, checkedAt, isEstimate: false },
    patterns: groupIntoPatterns(feed.trips, lineIds),
  };

  const oldPatterns = oldService?.patterns ?? [];
  const changes = lineIds.map((id) => describeLineChange(id, oldPatterns, service.patterns));
  const losses = listSuspiciousLosses(oldPatterns, service.patterns);
  if (losses.length > 0 && !options.isForced) {
    const refusal = `Refused: with this trips.txt, service "${serviceId}" loses ${losses.join('; ')}. If that is right, add --force.`;
    throw new DataError([...changes, refusal].join('\n'));
  }

  const fileName = getServiceFileName(serviceId);
  const filePath = path.join(dataDirectory, fileName);
  writeFileSync(`${filePath}.tmp`, formatService(service));
  renameSync(`${filePath}.tmp`, filePath);
  return [
    ...changes,
    ...listNotes(oldService, options),
    `Wrote data/${fileName}. Run "npm run data:build" next.`,
  ];
}
