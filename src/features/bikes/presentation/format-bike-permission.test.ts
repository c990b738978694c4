import { parseInstant } from '@tests/support/instants';

import { loadBundledData } from '@/features/transit-data/data/bundled-data';

import { getBikePermission } from '../domain/bike-permission';
import { formatBikePermission } from './format-bike-permission';

test.each([
  ['2027-01-12 07:00', 'only allowed from 09:00'],
  ['2027-01-12 10:00', 'until 15:00'],
  ['2027-01-12 21:00', 'until the last train'],
  ['2027-01-17 10:00', 'only allowed tomorrow from 09:00'],
  ['2027-01-16 23:59', 'only allowed Monday from 09:00'],
  ['2027-04-21 07:00', 'only allowed from 09:00 (estimate)'],
])('at %s the change reads "%s"', (dateTime, expected) => {
  const permission = getBikePermission(loadBundledData(), 'nordeste', parseInstant(dateTime));
  expect(formatBikePermission(permission, dateTime.slice(0, 10), 'en').change).toBe(expected);
});
