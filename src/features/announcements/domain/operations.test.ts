import { addOperation } from '@tests/support/transit-data';

import { loadBundledData } from '@/features/transit-data/data/bundled-data';

import {
  findRelevantOperation,
  listPastOperations,
  listUnannouncedHolidays,
  listUpcomingOperations,
} from './operations';

const TODAY = '2027-04-10';

function createData(...operations) {
  const data = loadBundledData();
  return operations.reduce(addOperation, {
    ...data,
    rules: { ...data.rules, specialOperations: [] },
  });
}

const listDates = (items) => items.map(({ date }) => date);
const unsortedData = createData(
  ...['2027-04-20', '2027-04-01', TODAY, '2027-04-09'].map((date) => ({ date })),
);

test("lists today's and later operations, soonest first", () => {
  expect(listDates(listUpcomingOperations(unsortedData, TODAY))).toEqual([TODAY, '2027-04-20']);
});

test('lists earlier operations, latest first', () => {
  expect(listDates(listPastOperations(unsortedData, TODAY))).toEqual(['2027-04-09', '2027-04-01']);
});

test.each([
  ['2027-04-09', false],
  [TODAY, true],
  ['2027-04-16', true],
  ['2027-04-17', false],
])('an operation on %s is relevant: %s', (date, expected) => {
  expect(findRelevantOperation(createData({ date }), ['sul'], TODAY) !== undefined).toBe(expected);
});

test('an operation on other lines is not relevant', () => {
  const data = createData({ date: TODAY, lineIds: ['cariri'] });
  expect(findRelevantOperation(data, ['sul', 'oeste'], TODAY)).toBeUndefined();
});

test('an operation after lastDate is not relevant', () => {
  const data = createData({ date: '2027-04-11' });
  expect(findRelevantOperation(data, ['sul'], TODAY, TODAY)).toBeUndefined();
});

test('a closure outranks a notice of the same day', () => {
  const data = createData({ date: TODAY, effect: { type: 'information' } }, { date: TODAY });
  expect(findRelevantOperation(data, ['sul'], TODAY).effect.type).toBe('closed');
});

test('a holiday is no longer unannounced once an operation has its date', () => {
  const holidays = listUnannouncedHolidays(createData({ date: '2027-04-13' }), TODAY);
  expect(holidays[0].date).toBe('2027-04-21');
});
