import Accessibility from 'lucide-react-native/icons/accessibility';

import { getAccessFlag } from '@/features/routing/domain/access-flags';
import { stationMessages } from '@/features/stations/messages';
import { ACCESS_FACILITIES } from '@/features/stations/presentation/components/accessibility-summary';
import type { Station } from '@/features/transit-data/domain/timetable';

import { itineraryMessages } from '../../../messages/itinerary-messages';
import type { TripContext } from '../../trip-context';
import type { Note } from '../../trip-notes';

/** Says what a flagged station lacks and how to get help. Undefined when it has no flag. */
export function formatAccessWarning(
  { profile, language }: TripContext,
  station: Station,
): string | undefined {
  const flag = getAccessFlag(station, profile.access);
  if (flag === undefined) return undefined;
  const messages = itineraryMessages[language];
  const help = station.helpNote?.[language] ?? messages.defaultHelp;
  if (flag === 'assisted') return help;

  const lack = profile.access === 'wheelchair' ? messages.noElevator : messages.noStepFreeAccess;
  return [
    flag === 'unknown' ? messages.unknownAccess : lack,
    ...(station.hasRamp === 'yes' ? [messages.hasRamp] : []),
    help,
  ].join(' ');
}

/** For a rider with an access need: the station's known facilities and the year of that data. */
export function listFacilityNotes({ profile, language }: TripContext, station: Station): Note[] {
  const messages = stationMessages[language];
  if (profile.access === 'none' || station.accessibilityYear === undefined) return [];
  const names = ACCESS_FACILITIES.filter(({ field }) => station[field] === 'yes').map(
    ({ field }) => messages[field],
  );
  const text = [...names, messages.accessYear(station.accessibilityYear)].join(' · ');
  return [{ icon: Accessibility, tone: 'secondaryText', text }];
}
