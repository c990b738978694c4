import { loadBundledData } from '@/features/transit-data/data/bundled-data';

import { answerQuery } from './replay-query';

const REQUEST = {
  fromId: 'maracanau',
  toId: 'jose-de-alencar',
  departAt: '2027-01-12T07:03:00-03:00',
  fixes: [],
};

test('a replay without fixes reports the scheduled notification', async () => {
  const { alertTimes } = await answerQuery(loadBundledData(), REQUEST);
  expect(alertTimes.map(Date.parse)).toEqual([Date.parse('2027-01-12T07:33:30-03:00')]);
});

test('a replay between two regions names the missing itinerary', async () => {
  await expect(answerQuery(loadBundledData(), { ...REQUEST, toId: 'crato' })).rejects.toThrow(
    'No itinerary from "maracanau" to "crato"',
  );
});
