import { loadBundledData } from '@/features/transit-data/data/bundled-data';

import { listTransferPrices } from './transfer-prices';

test('directions with different prices are listed separately', () => {
  const transfers = listTransferPrices(loadBundledData(), 'Fortaleza');
  expect(transfers.filter(({ stationId }) => stationId === 'parangaba')).toMatchObject([
    { fromLine: 'sul', priceCents: 0, isTwoWay: false },
    { fromLine: 'nordeste', priceCents: 360, isTwoWay: false },
  ]);
});

test('directions with the same price are listed once', () => {
  expect(listTransferPrices(loadBundledData(), 'Sobral')).toMatchObject([{ isTwoWay: true }]);
});
