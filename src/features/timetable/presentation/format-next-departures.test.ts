import { parseInstant } from '@tests/support/instants';

import { loadBundledData } from '@/features/transit-data/data/bundled-data';

import { findNextDepartures, listStationDirections } from '../domain/station-board';
import { formatNextDepartures } from './format-next-departures';

const data = loadBundledData();

function listCaptions(dateTime) {
  const now = parseInstant(dateTime);
  return listStationDirections(data, 'papicu').flatMap(
    (direction) =>
      formatNextDepartures(findNextDepartures(data, direction, now), now, 'en').captions,
  );
}

test('after the last train of a regular day, the caption gives its time', () => {
  expect(listCaptions('2027-04-20 23:40')).toContain('last one at 23:25');
});

test('after the usual last train of an unannounced holiday, the caption gives no time', () => {
  expect(listCaptions('2027-04-21 23:59')).toEqual(['today unconfirmed', 'today unconfirmed']);
});
