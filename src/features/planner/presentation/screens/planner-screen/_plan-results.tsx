import Bike from 'lucide-react-native/icons/bike';
import Footprints from 'lucide-react-native/icons/footprints';
import Split from 'lucide-react-native/icons/split';
import { type ReactElement, useState } from 'react';

import { getItem } from '@/core/collections';
import { Banner } from '@/core/components/banner';
import { Button } from '@/core/components/button';
import { DividedList } from '@/core/components/divided-list';
import { IconLabel } from '@/core/components/icon-label';
import { SentenceView } from '@/core/components/sentence-view';
import { Column } from '@/core/components/stack';
import { formatSpokenWalk, formatWalk } from '@/core/i18n/format';
import { formatRelativeDate } from '@/core/i18n/format-day';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { formatClockTime, getLocalDate } from '@/core/time/time';
import { useNow, useToday } from '@/core/time/use-now';
import { useProfile } from '@/features/profile/presentation/use-profile';
import { getDepartureInstant, type Itinerary } from '@/features/routing/domain/itinerary';
import { getStation } from '@/features/transit-data/domain/transit-data';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { findBikeAlternative } from '../../../domain/bike-check';
import { getFinalArrival } from '../../../domain/final-walk';
import type { FinalWalk, PlanRequest, PlanTime } from '../../../domain/plan-request';
import { planTrip, RESULT_PAGE_SIZE } from '../../../domain/plan-trip';
import { plannerMessages } from '../../../messages/planner-messages';
import { LastWayBackCard } from '../../components/last-way-back-card';
import { LongWalkBanner, ServiceBanner } from '../../components/trip-banners';
import { insertNoBreakSpaces } from '../../format-trip';
import { openItinerary } from '../../open-itinerary';
import { EmptyPlanState } from './_empty-plan-state';
import { DifferentRegionsState, SameStationState } from './_impossible-trip-states';
import type { PlanActions } from './_plan-actions';
import { ResultRow, TwoPartRow } from './_result-row';

interface TripProps {
  readonly itinerary: Itinerary;
  readonly finalWalk: FinalWalk | undefined;
}

function BikeAlternativeBanner({ itinerary, finalWalk }: TripProps): ReactElement | null {
  const data = useTransitData();
  const language = useLanguage();
  const today = useToday();
  const messages = plannerMessages[language];
  const alternative = findBikeAlternative(data, itinerary);
  if (alternative === undefined) return null;
  return (
    <Banner
      icon={Bike}
      variant="neutral"
      title={messages.bikeAlternativeTitle}
      text={messages.bikeAlternative(
        formatRelativeDate(getLocalDate(getDepartureInstant(alternative)), today, language),
        formatClockTime(alternative.departure),
        formatClockTime(getFinalArrival(alternative, finalWalk)),
      )}
      onPress={() => openItinerary(alternative, finalWalk)}
    />
  );
}

function FinalWalkNotice({ itinerary, finalWalk }: TripProps): ReactElement | null {
  const language = useLanguage();
  const { walkIncluded } = plannerMessages[language];
  const { name } = getStation(useTransitData(), itinerary.toId);
  if (finalWalk === undefined) return null;
  return (
    <>
      <SentenceView label={walkIncluded(name, formatSpokenWalk(finalWalk, language))}>
        <IconLabel
          icon={Footprints}
          text={insertNoBreakSpaces(walkIncluded(name, formatWalk(finalWalk, language)))}
        />
      </SentenceView>
      <LongWalkBanner walk={finalWalk} />
    </>
  );
}

interface PlanResultsProps {
  readonly route: Omit<PlanRequest, 'time' | 'now'>;
  /** Undefined means now. */
  readonly time: PlanTime | undefined;
  readonly actions: PlanActions;
}

export function PlanResults({ route, time, actions }: PlanResultsProps): ReactElement {
  const data = useTransitData();
  const messages = useMessages(plannerMessages);
  const { bike } = useProfile();
  const now = useNow();
  const [count, setCount] = useState(RESULT_PAGE_SIZE);
  const request: PlanRequest = { ...route, time: time ?? { type: 'depart', at: now }, now };
  // One extra itinerary tells whether there is another page.
  const plan = planTrip(data, request, count + 1);

  if (plan.status === 'same_station')
    return <SameStationState request={request} actions={actions} />;
  if (plan.status === 'different_regions') {
    return <DifferentRegionsState request={request} actions={actions} />;
  }
  if (plan.status === 'empty')
    return <EmptyPlanState plan={plan} request={request} actions={actions} />;

  const best = { itinerary: getItem(plan.itineraries, 0), finalWalk: route.finalWalk };
  const ItineraryRow = plan.status === 'two_parts' ? TwoPartRow : ResultRow;
  return (
    <Column gap="sm">
      <ServiceBanner itinerary={best.itinerary} />
      {plan.status === 'two_parts' && (
        <Banner
          icon={Split}
          variant="neutral"
          title={messages.twoPartsTitle}
          text={messages.twoPartsText(best.itinerary.transferCount)}
        />
      )}
      {bike && <BikeAlternativeBanner {...best} />}
      <FinalWalkNotice {...best} />
      <DividedList>
        {plan.itineraries.slice(0, count).map((itinerary) => (
          <ItineraryRow
            key={getDepartureInstant(itinerary)}
            itinerary={itinerary}
            finalWalk={route.finalWalk}
            now={now}
          />
        ))}
      </DividedList>
      <LastWayBackCard itinerary={best.itinerary} />
      {plan.itineraries.length > count && (
        <Button
          variant="plain"
          title={messages.moreResults[request.time.type]}
          onPress={() => setCount(count + RESULT_PAGE_SIZE)}
        />
      )}
    </Column>
  );
}
