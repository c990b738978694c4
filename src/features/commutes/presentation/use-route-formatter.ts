import { useMessages } from '@/core/i18n/use-messages';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import type { CommuteRoute } from '../domain/commute-status';
import { commuteMessages } from '../messages';

export interface RouteText {
  readonly text: string;
  readonly spoken: string;
}

/** Returns a formatter of `Maracanaú → Benfica` that tolerates a removed station. */
export function useRouteFormatter(): (route: CommuteRoute) => RouteText {
  const { stationsById } = useTransitData();
  const { removedStation, spokenRoute } = useMessages(commuteMessages);
  return ({ fromId, toId }) => {
    const from = stationsById.get(fromId)?.name ?? removedStation;
    const to = stationsById.get(toId)?.name ?? removedStation;
    return { text: `${from} → ${to}`, spoken: spokenRoute(from, to) };
  };
}
