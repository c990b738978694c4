import MapPin from 'lucide-react-native/icons/map-pin';
import TrainFront from 'lucide-react-native/icons/train-front';
import { type ReactElement, useState } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { Page } from '@/core/components/page';
import { Column } from '@/core/components/stack';
import { useMessages } from '@/core/i18n/use-messages';
import { DestinationPickerModal } from '@/features/search/presentation/components/destination-picker-modal';
import { StationPickerModal } from '@/features/search/presentation/components/station-picker-modal';

import { estimateFinalWalk } from '../../../domain/final-walk';
import type { PlanTime } from '../../../domain/plan-request';
import { emptyPlanMessages } from '../../../messages/empty-plan-messages';
import { plannerMessages } from '../../../messages/planner-messages';
import type { TripParams } from '../../use-trip-params';
import { EndsCard } from './_ends-card';
import { PlanResults } from './_plan-results';
import { TimeChips } from './_time-chips';
import { type TripEnd, useTripEnds } from './_use-trip-ends';

interface MissingEndProps {
  readonly end: TripEnd;
  readonly onPick: () => void;
}

function MissingEnd({ end, onPick }: MissingEndProps): ReactElement {
  const messages = useMessages(emptyPlanMessages);
  return end === 'from' ? (
    <EmptyState
      icon={TrainFront}
      title={messages.noOriginTitle}
      description={messages.noOriginText}
      action={{ title: messages.chooseOrigin, onPress: onPick }}
    />
  ) : (
    <EmptyState
      icon={MapPin}
      title={messages.noDestinationTitle}
      description={messages.noDestinationText}
      action={{ title: messages.chooseDestination, onPress: onPick }}
    />
  );
}

export function Planner({ params }: { readonly params: TripParams }): ReactElement {
  const messages = useMessages(plannerMessages);
  const ends = useTripEnds(params);
  const { from, to, place } = ends;
  // "Now" is stored as undefined, never as an instant, so it cannot become stale.
  const [time, setTime] = useState<PlanTime | undefined>(
    params.departAt === undefined ? undefined : { type: 'depart', at: params.departAt },
  );
  const [pickedEnd, setPickedEnd] = useState<TripEnd>();
  const closePicker = (): void => setPickedEnd(undefined);
  const missingEnd = to === undefined ? 'to' : 'from';

  function chooseTime(chosenTime: PlanTime | undefined): void {
    ends.pinOrigin();
    setTime(chosenTime);
  }

  return (
    <Page title={messages.title}>
      <Column gap="sm">
        <EndsCard ends={ends} onPick={setPickedEnd} />
        <TimeChips time={time} onChange={chooseTime} />
        {from === undefined || to === undefined ? (
          <MissingEnd end={missingEnd} onPick={() => setPickedEnd(missingEnd)} />
        ) : (
          <PlanResults
            // Another request starts again with the first page of results.
            key={JSON.stringify([from.id, to.id, time])}
            route={{
              fromId: from.id,
              toId: to.id,
              finalWalk: place && estimateFinalWalk(to, place),
            }}
            time={time}
            actions={{ pickEnd: setPickedEnd, setStation: ends.setStation, setTime: chooseTime }}
          />
        )}
      </Column>
      {pickedEnd === 'from' && (
        <StationPickerModal
          title={messages.fromPrompt}
          onSelect={(stationId) => {
            ends.setStation('from', stationId);
            closePicker();
          }}
          onClose={closePicker}
        />
      )}
      {pickedEnd === 'to' && (
        <DestinationPickerModal
          title={messages.toPrompt}
          onSelect={(destination) => {
            ends.setDestination(destination);
            closePicker();
          }}
          onClose={closePicker}
        />
      )}
    </Page>
  );
}
