import { ROUTES } from '@/core/navigation/routes';

export function getFareCardHref(cardId: string): string {
  return `${ROUTES.fares}/${encodeURIComponent(cardId)}`;
}
