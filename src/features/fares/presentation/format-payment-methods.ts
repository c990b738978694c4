import type { Language } from '@/core/i18n/messages';
import type { Fare } from '@/features/transit-data/domain/rules';

import { fareMessages } from '../messages';

/** Formats as `cash, Pix or Metrofor card`. Returns an empty string for a free line. */
export function formatPaymentMethods(fare: Fare, language: Language): string {
  const { paymentMethods, disjunction } = fareMessages[language];
  const names = fare.paymentMethods.map((method) => paymentMethods[method]);
  if (names.length < 2) return names.join('');
  return `${names.slice(0, -1).join(', ')} ${disjunction} ${names.at(-1)}`;
}
