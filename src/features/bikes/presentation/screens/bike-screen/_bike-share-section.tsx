import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { ChipGroup } from '@/core/components/chip-group';
import { Section } from '@/core/components/section';
import { useMessages } from '@/core/i18n/use-messages';
import { bikeMessages } from '@/features/bikes/messages';
import { findRiderStations } from '@/features/stations/domain/nearest-stations';
import { usePosition, useRiderStation } from '@/features/stations/presentation/use-rider-station';
import type { Station } from '@/features/transit-data/domain/timetable';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { BikeShareList } from './_bike-share-list';

interface BikeShareSectionProps {
  readonly chosenStation: Station | undefined;
  readonly onChooseStation: () => void;
  readonly onClearStation: () => void;
}

/** Lists bike share near the chosen station, else near the rider, else near the rider's station. */
export function BikeShareSection({
  chosenStation,
  onChooseStation,
  onClearStation,
}: BikeShareSectionProps): ReactElement {
  const data = useTransitData();
  const messages = useMessages(bikeMessages);
  const position = usePosition();
  const riderStation = useRiderStation();
  const station = chosenStation ?? (position === undefined ? riderStation : undefined);
  const origins = station?.entrances ?? (position && [position]);

  if (origins === undefined) {
    return (
      <Section title={messages.bikeShare}>
        <AppText variant="callout" tone="secondaryText">
          {messages.noOrigin}
        </AppText>
        <Button
          title={messages.chooseStation}
          icon={MapPin}
          variant="secondary"
          onPress={onChooseStation}
        />
      </Section>
    );
  }

  const regionStation = station ?? (position && findRiderStations(data, position)[0]?.station);
  const positionOptions = position ? [{ value: 'position', title: messages.nearYou }] : [];
  // The selected chip comes first, so that it never starts off screen.
  const options = station
    ? [
        { value: 'station', title: station.name, label: messages.nearStation(station.name) },
        { value: 'other', title: messages.changeStation },
        ...positionOptions,
      ]
    : [...positionOptions, { value: 'other', title: messages.chooseStation }];
  return (
    <Section title={messages.bikeShare}>
      <ChipGroup
        label={messages.bikeShare}
        options={options}
        value={station === undefined ? 'position' : 'station'}
        onChange={(value) => (value === 'position' ? onClearStation() : onChooseStation())}
      />
      <BikeShareList origins={origins} region={regionStation?.region} />
    </Section>
  );
}
