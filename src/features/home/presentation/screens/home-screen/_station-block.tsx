import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Footprints from 'lucide-react-native/icons/footprints';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { IconLabel } from '@/core/components/icon-label';
import { Row } from '@/core/components/stack';
import { Touchable } from '@/core/components/touchable';
import { formatDuration, formatSpokenWalk } from '@/core/i18n/format';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { getStationHref } from '@/core/navigation/routes';
import type { RiderStation } from '@/features/stations/domain/rider-station';
import { DepartureBoard } from '@/features/timetable/presentation/components/departure-board';

import { homeMessages } from '../../../messages';

const REASON_ICONS = { nearest: Footprints, starred: Star, home: House, picked: MapPin };

export function StationBlock({ entry }: { readonly entry: RiderStation }): ReactElement {
  const messages = useMessages(homeMessages);
  const language = useLanguage();
  const { station } = entry;
  const caption =
    entry.reason === 'nearest'
      ? messages.asEstimate(formatDuration(entry.walk.minutes))
      : `${messages.stationReasons[entry.reason]} · ${station.city}`;
  const spokenCaption =
    entry.reason === 'nearest' ? formatSpokenWalk(entry.walk, language) : caption;

  return (
    <View testID={`station-${station.id}`}>
      <Touchable
        label={`${station.name}, ${spokenCaption}`}
        onPress={() => router.push(getStationHref(station.id))}
      >
        <Row justify="space-between" gap="xs" wraps>
          <Row gap="xxs" isFlexible>
            <AppText variant="heading">{station.name}</AppText>
            <AppIcon icon={ChevronRight} tone="secondaryText" />
          </Row>
          <IconLabel icon={REASON_ICONS[entry.reason]} text={caption} />
        </Row>
      </Touchable>
      <DepartureBoard stationId={station.id} />
    </View>
  );
}
