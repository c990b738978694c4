import Bike from 'lucide-react-native/icons/bike';
import type { ReactElement } from 'react';

import { AppText } from '@/core/components/app-text';
import { ListRow } from '@/core/components/list-row';
import { formatSpokenWalk, formatWalk } from '@/core/i18n/format';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';

import type { NearbyBikeStation } from '../../domain/bike-stations';
import { bikeMessages } from '../../messages';
import { useAvailableBikes } from '../use-available-bikes';

interface BikeStationRowProps extends NearbyBikeStation {
  /** Tells a screen reader what `onPress` does. */
  readonly actionHint: string;
  readonly onPress: () => void;
}

export function BikeStationRow({
  bikeStation,
  walk,
  actionHint,
  onPress,
}: BikeStationRowProps): ReactElement {
  const language = useLanguage();
  const { bikeCount } = useMessages(bikeMessages);
  const bikes = useAvailableBikes(bikeStation.id);
  const countText = bikes === undefined ? undefined : bikeCount(bikes);
  const labelParts = [bikeStation.name, formatSpokenWalk(walk, language), countText, actionHint];
  return (
    <ListRow
      icon={Bike}
      title={bikeStation.name}
      subtitle={formatWalk(walk, language)}
      label={labelParts.filter((part) => part !== undefined).join(', ')}
      onPress={onPress}
    >
      {countText !== undefined && (
        <AppText variant="caption" weight="semibold" tone={bikes === 0 ? 'danger' : 'success'}>
          {countText}
        </AppText>
      )}
    </ListRow>
  );
}
