import { getItem } from '@/core/collections';
import { commonMessages } from '@/core/i18n/common-messages';
import { formatList } from '@/core/i18n/format';
import type { Language } from '@/core/i18n/messages';
import { getExitStop, type Itinerary, listRides } from '@/features/routing/domain/itinerary';
import { getLine, getStation, type TransitData } from '@/features/transit-data/domain/transit-data';

import { commuteCardMessages } from '../messages';

/** Formats as `Linha Sul, sentido Chico da Silva · troca em Parangaba`. Needs at least one ride. */
export function formatRides(data: TransitData, itinerary: Itinerary, language: Language): string {
  const { walkTo, changeAt } = commuteCardMessages[language];
  const getName = (stationId: string): string => getStation(data, stationId).name;
  const rides = listRides(itinerary);
  const { lineId, terminusId } = getItem(rides, 0);
  const firstLeg = getItem(itinerary.legs, 0);
  const transferNames = rides.slice(0, -1).map((ride) => getName(getExitStop(ride).stationId));
  return [
    ...(firstLeg.type === 'walk' ? [walkTo(getName(firstLeg.toId))] : []),
    `${getLine(data, lineId).name}, ${commonMessages[language].towards} ${getName(terminusId)}`,
    ...(transferNames.length > 0 ? [changeAt(formatList(transferNames, language))] : []),
  ].join(' · ');
}
