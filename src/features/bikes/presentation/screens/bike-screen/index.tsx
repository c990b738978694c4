import { useLocalSearchParams } from 'expo-router';
import { type ComponentType, type ReactElement, useState } from 'react';

import { Page } from '@/core/components/page';
import { Section } from '@/core/components/section';
import { useMessages } from '@/core/i18n/use-messages';
import { NotFoundScreen } from '@/core/screens/not-found-screen';
import { bikeMessages } from '@/features/bikes/messages';
import { useRiderStation } from '@/features/stations/presentation/use-rider-station';
import { listRegions } from '@/features/transit-data/domain/transit-data';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { BikeShareSection } from './_bike-share-section';
import { PermissionCards } from './_permission-cards';

interface BikeScreenProps {
  /** Passed in by the route, because `bikes` may not import `search`. */
  readonly StationPicker: ComponentType<{
    readonly title: string;
    readonly onSelect: (stationId: string) => void;
    readonly onClose: () => void;
  }>;
}

export function BikeScreen({ StationPicker }: BikeScreenProps): ReactElement {
  const data = useTransitData();
  const messages = useMessages(bikeMessages);
  const riderStation = useRiderStation();
  const parameters = useLocalSearchParams<{ stationId?: string }>();
  const [stationId, setStationId] = useState(parameters.stationId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const linkedStation =
    parameters.stationId === undefined ? undefined : data.stationsById.get(parameters.stationId);
  if (parameters.stationId !== undefined && linkedStation === undefined) return <NotFoundScreen />;
  // Choosing another station for bike share does not reorder the cards above it.
  const [firstRegion, ...otherRegions] = listRegions(data, (linkedStation ?? riderStation)?.region);

  const bikeShare = (
    <BikeShareSection
      chosenStation={stationId === undefined ? undefined : data.stationsById.get(stationId)}
      onChooseStation={() => setIsPickerOpen(true)}
      onClearStation={() => setStationId(undefined)}
    />
  );

  return (
    <Page title={messages.title}>
      {/* A link from a station asks for the bike share near it. */}
      {linkedStation !== undefined && bikeShare}
      {firstRegion !== undefined && (
        <Section title={messages.question}>
          <PermissionCards region={firstRegion} />
        </Section>
      )}
      {linkedStation === undefined && bikeShare}
      {otherRegions.map((region) => (
        <Section key={region} title={messages.regionQuestion(region)}>
          <PermissionCards region={region} />
        </Section>
      ))}
      {isPickerOpen && (
        <StationPicker
          title={messages.chooseStation}
          onSelect={(selectedId) => {
            setStationId(selectedId);
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Page>
  );
}
