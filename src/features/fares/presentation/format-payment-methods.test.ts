import { loadBundledData } from '@/features/transit-data/data/bundled-data';

import { formatPaymentMethods } from './format-payment-methods';

test.each([
  ['sul', 'dinheiro, Pix ou cartão Metrofor'],
  ['oeste', 'dinheiro'],
  ['nordeste', ''],
])('the payment methods of %s read "%s"', (lineId, expected) => {
  const fare = loadBundledData().rules.fares.find((candidate) => candidate.lineId === lineId)!;
  expect(formatPaymentMethods(fare, 'pt')).toBe(expected);
});
