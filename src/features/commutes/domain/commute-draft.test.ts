import { MORNING_COMMUTE, NIGHT_COMMUTE } from '@tests/support/commutes';

import { loadBundledData } from '@/features/transit-data/data/bundled-data';

import { createCommuteDraft, validateCommute } from './commute-draft';

const data = loadBundledData();

test.each([
  [{ fromId: '' }, { fromId: 'stationRequired' }],
  [{ fromId: 'removed' }, { fromId: 'stationRemoved' }],
  [{ toId: 'maracanau' }, { toId: 'sameStation' }],
  [{ toId: 'crato' }, { toId: 'differentRegions' }],
  [{ weekdays: Array(7).fill(false) }, { weekdays: 'weekdayRequired' }],
  [{ windowEnd: '06:00' }, { windowEnd: 'emptyWindow' }],
])('%j has the error %j', (change, expectedErrors) => {
  expect(validateCommute(data, { ...MORNING_COMMUTE, ...change })).toEqual(expectedErrors);
});

test('a window may cross midnight', () => {
  expect(validateCommute(data, NIGHT_COMMUTE)).toEqual({});
});

test('the way back of a morning commute takes its weekdays and the afternoon', () => {
  const outbound = { ...MORNING_COMMUTE, weekdays: [false, true, false, true, false, false, true] };
  const stations = { fromId: outbound.toId, toId: outbound.fromId };

  expect(createCommuteDraft('return', stations, [outbound])).toMatchObject({
    weekdays: outbound.weekdays,
    windowStart: '16:30',
  });
});
