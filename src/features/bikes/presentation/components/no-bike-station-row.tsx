import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';

import { ListRow } from '@/core/components/list-row';
import { useMessages } from '@/core/i18n/use-messages';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { hasBikeShare, MAX_BIKE_STATION_DISTANCE_METERS } from '../../domain/bike-stations';
import { bikeMessages } from '../../messages';

/** Says why no bike-share station is listed. `region` is absent far from the network. */
export function NoBikeStationRow({ region }: { readonly region?: string }): ReactElement {
  const data = useTransitData();
  const messages = useMessages(bikeMessages);
  if (region !== undefined && !hasBikeShare(data, region)) {
    return (
      <ListRow
        icon={MapPinOff}
        title={messages.noBikeShare(region)}
        subtitle={messages.noBikeShareHint}
      />
    );
  }
  return (
    <ListRow
      icon={MapPinOff}
      title={messages.noneNearby(MAX_BIKE_STATION_DISTANCE_METERS / 1000)}
    />
  );
}
