import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { formatList, formatWalk } from '@/core/i18n/format';
import { useLanguage } from '@/core/i18n/use-messages';
import { getStation, listRegions } from '@/features/transit-data/domain/transit-data';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import type { PlanRequest } from '../../../domain/plan-request';
import { emptyPlanMessages } from '../../../messages/empty-plan-messages';
import { LongWalkBanner } from '../../components/trip-banners';
import { WalkingDirectionsButton } from '../../components/walking-directions-button';
import type { PlanActions } from './_plan-actions';

interface StateProps {
  readonly request: PlanRequest;
  readonly actions: PlanActions;
}

export function SameStationState({ request, actions }: StateProps): ReactElement {
  const language = useLanguage();
  const messages = emptyPlanMessages[language];
  const station = getStation(useTransitData(), request.toId);
  const { finalWalk } = request;
  if (finalWalk === undefined) {
    return (
      <EmptyState
        icon={MapPin}
        title={messages.sameStationTitle}
        description={messages.sameStationText}
        action={{ title: messages.chooseOtherDestination, onPress: () => actions.pickEnd('to') }}
      />
    );
  }
  const walk = formatWalk(finalWalk, language);
  return (
    <EmptyState
      icon={Footprints}
      title={messages.noTrainNeededTitle}
      description={messages.noTrainNeededText(station.name, finalWalk.place.name, walk)}
    >
      <LongWalkBanner walk={finalWalk} />
      <WalkingDirectionsButton destination={finalWalk.place} />
    </EmptyState>
  );
}

export function DifferentRegionsState({ request, actions }: StateProps): ReactElement {
  const data = useTransitData();
  const language = useLanguage();
  const messages = emptyPlanMessages[language];
  return (
    <EmptyState
      icon={RouteOff}
      isInterrupted
      title={messages.regionsTitle(
        getStation(data, request.fromId).region,
        getStation(data, request.toId).region,
      )}
      description={messages.regionsText(formatList(listRegions(data), language))}
      action={{ title: messages.chooseOtherOrigin, onPress: () => actions.pickEnd('from') }}
    />
  );
}
