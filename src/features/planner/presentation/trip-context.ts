import type { Language } from '@/core/i18n/messages';
import { useLanguage } from '@/core/i18n/use-messages';
import type { Profile } from '@/features/profile/domain/profile';
import { useProfile } from '@/features/profile/presentation/use-profile';
import type { Itinerary } from '@/features/routing/domain/itinerary';
import type { TransitData } from '@/features/transit-data/domain/transit-data';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import type { FinalWalk } from '../domain/plan-request';

/** An itinerary with all that is needed to describe it to the rider. */
export interface TripContext {
  readonly data: TransitData;
  readonly itinerary: Itinerary;
  readonly finalWalk: FinalWalk | undefined;
  readonly profile: Pick<Profile, 'access' | 'bike'>;
  readonly language: Language;
}

export function endsOnFoot({ itinerary, finalWalk }: TripContext): boolean {
  return finalWalk !== undefined || itinerary.legs.at(-1)?.type === 'walk';
}

export function useTripContext(
  itinerary: Itinerary,
  finalWalk: FinalWalk | undefined,
): TripContext {
  return {
    data: useTransitData(),
    itinerary,
    finalWalk,
    profile: useProfile(),
    language: useLanguage(),
  };
}
