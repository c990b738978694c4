import { parseInstant } from '@tests/support/instants';
import { addOperation, loadDataWithLateSaturdayTrain } from '@tests/support/transit-data';

import { loadBundledData } from '@/features/transit-data/data/bundled-data';
import { indexTransitData } from '@/features/transit-data/domain/transit-data';

import { getBikePermission } from './bike-permission';
import { groupLinesByBikePermission } from './line-groups';

const bundledData = loadBundledData();
const TUESDAY = '2027-01-12';
const HOLIDAY = '2027-04-21';

function getPermission(lineId: string, dateTime: string, data = bundledData) {
  return getBikePermission(data, lineId, parseInstant(dateTime));
}

function addBikeOperation(bikes: 'allowed' | 'forbidden', data = bundledData, date = TUESDAY) {
  return addOperation(data, { date, bikes, effect: { type: 'information' } });
}

describe('the published rule', () => {
  test.each([
    ['sul', `${TUESDAY} 08:59:59`, 'no'],
    ['sul', `${TUESDAY} 09:00`, 'yes'],
    ['sul', `${TUESDAY} 14:59:59`, 'yes'],
    ['sul', `${TUESDAY} 15:00`, 'no'],
    ['nordeste', `${TUESDAY} 20:00`, 'yes'],
    ['sobral-sul', `${TUESDAY} 16:15`, 'yes'],
    ['sul', '2027-01-16 10:00', 'no'],
    ['sul', '2027-01-16 15:00', 'yes'],
  ])('%s at %s: %s', (lineId, dateTime, expectedStatus) => {
    expect(getPermission(lineId, dateTime).status).toBe(expectedStatus);
  });

  test('a line that no rule names is unknown', () => {
    expect(getPermission('oeste', `${TUESDAY} 10:00`)).toMatchObject({
      status: 'unknown',
      reason: 'no_rule',
    });
  });

  test('the rules file wins over the timetable file', () => {
    const bikeRules = bundledData.rules.bikeRules.map((rule) => ({ ...rule, allowedHours: [] }));
    const data = indexTransitData(bundledData.timetable, { ...bundledData.rules, bikeRules });
    expect(getPermission('sul', `${TUESDAY} 10:00`, data).status).toBe('no');
  });

  test('the timetable file supplies a rule that the rules file lacks', () => {
    const data = indexTransitData(bundledData.timetable, { ...bundledData.rules, bikeRules: [] });
    expect(getPermission('sul', `${TUESDAY} 10:00`, data).status).toBe('yes');
  });
});

describe('the next change', () => {
  test('yes lasts until the end of the window', () => {
    expect(getPermission('sul', `${TUESDAY} 10:00`)).toMatchObject({
      until: parseInstant(`${TUESDAY} 15:00`),
    });
  });

  test('yes has no end time when the window lasts until closing', () => {
    expect(getPermission('sul', `${TUESDAY} 21:00`)).toMatchObject({ until: undefined });
  });

  test.each([
    ['later on the same day', 'sul', `${TUESDAY} 15:00`, `${TUESDAY} 20:00`],
    ['on Monday after a Sunday', 'sul', '2027-01-17 10:00', '2027-01-18 09:00'],
    ['after an announced closure', 'sobral-sul', '2027-01-15 23:30', '2027-01-18 09:00'],
  ])('no ends %s', (_description, lineId, dateTime, expectedDateTime) => {
    expect(getPermission(lineId, dateTime)).toMatchObject({
      next: { at: parseInstant(expectedDateTime), isEstimate: false },
    });
  });

  test('a window on a holiday is an estimate', () => {
    expect(getPermission('sul', `${HOLIDAY} 07:00`)).toMatchObject({ next: { isEstimate: true } });
  });

  test('no window is promised after the timetable has expired', () => {
    expect(getPermission('sul', '2028-01-11 07:00')).toMatchObject({ next: undefined });
  });
});

describe('service', () => {
  test.each([
    ['on a Sunday', 'sul', '2027-01-17 16:00'],
    ['after the last train', 'nordeste', `${TUESDAY} 23:55`],
    ['during a closure', 'sobral-sul', '2027-01-16 14:00'],
    ['on a line without a rule', 'aeroporto', '2027-01-16 10:00'],
  ])('no trains means no %s', (_description, lineId, dateTime) => {
    expect(getPermission(lineId, dateTime)).toMatchObject({ status: 'no', reason: 'no_trains' });
  });

  test('a Saturday train after midnight follows the Saturday rule', () => {
    const data = loadDataWithLateSaturdayTrain('24:19');
    expect(getPermission('sul', '2027-01-17 00:19', data).status).toBe('yes');
  });

  test.each([
    [`${HOLIDAY} 10:00`, 'unconfirmed'],
    ['2028-01-11 10:00', 'expired'],
  ])('a window at %s is not a yes, because the timetable is %s', (dateTime, reason) => {
    expect(getPermission('sul', dateTime)).toMatchObject({ status: 'unknown', reason });
  });

  test('special Sunday service is outside the rule’s hours', () => {
    expect(getPermission('sul', '2026-11-15 12:00')).toMatchObject({ reason: 'outside_hours' });
  });
});

describe('special operations', () => {
  test('a ban overrides a window', () => {
    expect(getPermission('sul', `${TUESDAY} 10:00`, addBikeOperation('forbidden'))).toMatchObject({
      status: 'no',
      reason: 'forbidden',
      next: { at: parseInstant('2027-01-13 09:00') },
    });
  });

  test.each(['sul', 'oeste'])('an exemption allows the peak on %s', (lineId) => {
    expect(getPermission(lineId, `${TUESDAY} 07:00`, addBikeOperation('allowed')).status).toBe(
      'yes',
    );
  });

  test('a ban wins over an exemption', () => {
    const data = addBikeOperation('forbidden', addBikeOperation('allowed'));
    expect(getPermission('sul', `${TUESDAY} 10:00`, data).status).toBe('no');
  });

  test('an exemption adds no trains', () => {
    const data = addBikeOperation('allowed', bundledData, '2027-01-17');
    expect(getPermission('sul', '2027-01-17 10:00', data).status).toBe('no');
  });
});

test('lines with the same answer form one group', () => {
  const lineIds = ['sul', 'oeste', 'nordeste', 'aeroporto'];
  const groups = groupLinesByBikePermission(bundledData, lineIds, parseInstant(`${TUESDAY} 07:00`));
  expect(groups.map((group) => group.lineIds)).toEqual([
    ['sul', 'nordeste'],
    ['oeste', 'aeroporto'],
  ]);
});
