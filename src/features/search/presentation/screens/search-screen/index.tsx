import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { BackButton } from '@/core/components/back-button';
import { Row } from '@/core/components/stack';
import { getPlannerHref } from '@/core/navigation/routes';
import type { Destination } from '@/features/search/domain/destination';
import { DestinationFinder } from '@/features/search/presentation/components/destination-finder';
import {
  SAVED_STATION_KINDS,
  SavedStationButton,
} from '@/features/search/presentation/components/saved-station-button';
import { useRecentDestinations } from '@/features/search/presentation/use-recent-destinations';
import { useDestinationSuggestions } from '@/features/search/presentation/use-suggestions';

function openPlanner(destination: Destination): void {
  // This screen stays in the stack, where its field would keep the keyboard open.
  Keyboard.dismiss();
  router.push(
    getPlannerHref(
      destination.type === 'station'
        ? { toId: destination.station.id }
        : { placeId: destination.place.id },
    ),
  );
}

export function SearchScreen(): ReactElement {
  const { addDestination } = useRecentDestinations();

  function selectDestination(destination: Destination): void {
    addDestination(destination);
    openPlanner(destination);
  }

  return (
    <DestinationFinder
      leading={<BackButton />}
      shortcuts={
        <Row align="stretch" stacksOnLargeText>
          {SAVED_STATION_KINDS.map((kind) => (
            <SavedStationButton
              key={kind}
              kind={kind}
              onOpen={(station) => openPlanner({ type: 'station', station })}
            />
          ))}
        </Row>
      }
      suggestions={useDestinationSuggestions()}
      onSelect={selectDestination}
    />
  );
}
