import type { ReactElement } from 'react';

import { DividedList } from '@/core/components/divided-list';
import { Column } from '@/core/components/stack';
import { useDevices } from '@/core/devices/use-devices';
import type { Coordinates } from '@/core/geo/geo';
import { useMessages } from '@/core/i18n/use-messages';
import { useNotices } from '@/core/notices/use-notices';
import { findNearestBikeStations } from '@/features/bikes/domain/bike-stations';
import { bikeMessages } from '@/features/bikes/messages';
import { BikeStationRow } from '@/features/bikes/presentation/components/bike-station-row';
import { NoBikeStationRow } from '@/features/bikes/presentation/components/no-bike-station-row';
import { SourceLine } from '@/features/transit-data/presentation/components/source-line';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

interface BikeShareListProps {
  readonly origins: readonly Coordinates[];
  readonly region: string | undefined;
}

const BIKE_STATION_COUNT = 4;

export function BikeShareList({ origins, region }: BikeShareListProps): ReactElement {
  const data = useTransitData();
  const { links } = useDevices();
  const { showError } = useNotices();
  const { directionsHint } = useMessages(bikeMessages);
  const nearbyStations = findNearestBikeStations(data, origins, BIKE_STATION_COUNT);
  if (nearbyStations.length === 0) return <NoBikeStationRow region={region} />;
  return (
    <Column>
      <DividedList>
        {nearbyStations.map(({ bikeStation, walk }) => (
          <BikeStationRow
            key={bikeStation.id}
            bikeStation={bikeStation}
            walk={walk}
            actionHint={directionsHint}
            onPress={() => {
              const { lat, lon } = bikeStation;
              void links.openWalkingDirections({ lat, lon }).orTee(showError);
            }}
          />
        ))}
      </DividedList>
      <SourceLine source={data.timetable.bikeStationSource} />
    </Column>
  );
}
