import { addOperation } from '@tests/support/transit-data';

import { loadBundledData } from '@/features/transit-data/data/bundled-data';
import { indexTransitData } from '@/features/transit-data/domain/transit-data';

import { getLineService } from './line-service';

const data = loadBundledData();

function addException(serviceId, exception) {
  const services = data.timetable.services.map((service) =>
    service.serviceId === serviceId ? { ...service, exceptions: [exception] } : service,
  );
  return indexTransitData({ ...data.timetable, services }, data.rules);
}

test.each([
  ['a weekday', 'sul', '2027-01-12', 'running', 'weekday'],
  ['a Saturday', 'sul', '2027-01-23', 'running', 'saturday'],
  ['a Sunday', 'sul', '2027-01-17', 'closed', undefined],
  ['a Saturday without Airport service', 'aeroporto', '2027-01-23', 'closed', undefined],
  ['an announced closure', 'cariri', '2027-01-16', 'closed', undefined],
  ["another line's closure", 'sul', '2027-01-16', 'running', 'saturday'],
  ['a holiday without an announcement', 'sul', '2027-04-21', 'unconfirmed', 'weekday'],
  ["another region's holiday", 'cariri', '2027-04-13', 'running', 'weekday'],
  ['announced hours without a timetable', 'sul', '2026-12-24', 'unconfirmed', 'weekday'],
  ["a weekday past the timetable's end", 'sul', '2028-01-03', 'expired', undefined],
  ["a Sunday past the timetable's end", 'sul', '2028-01-02', 'expired', undefined],
])('%s: %s on %s is %s', (_, lineId, date, expectedStatus, expectedServiceId) => {
  const { status, service } = getLineService(data, lineId, date);
  expect([status, service?.serviceId]).toEqual([expectedStatus, expectedServiceId]);
});

test('a special operation replaces the service', () => {
  const { status, service, operation } = getLineService(data, 'sul', '2026-11-15');
  expect([status, service.serviceId]).toEqual(['running', operation.effect.serviceId]);
});

test('an informative operation leaves a holiday unconfirmed', () => {
  const informed = addOperation(data, { date: '2027-04-21', effect: { type: 'information' } });
  expect(getLineService(informed, 'sul', '2027-04-21').status).toBe('unconfirmed');
});

test('a closure wins over a special service on the same date', () => {
  const closed = addOperation(data, { date: '2026-11-15', lineIds: ['sul'] });
  expect(getLineService(closed, 'sul', '2026-11-15').status).toBe('closed');
});

test('a special service without trips on the line is unconfirmed', () => {
  const effect = { type: 'special_service', serviceId: 'saturday' };
  const special = addOperation(data, { date: '2027-01-12', effect });
  expect(getLineService(special, 'aeroporto', '2027-01-12').status).toBe('unconfirmed');
});

test('a removed date closes the service', () => {
  const changed = addException('weekday', { date: '2027-01-12', added: false });
  expect(getLineService(changed, 'sul', '2027-01-12').status).toBe('closed');
});

test('an added date runs the service', () => {
  const changed = addException('saturday', { date: '2027-01-17', added: true });
  expect(getLineService(changed, 'sul', '2027-01-17').service.serviceId).toBe('saturday');
});
