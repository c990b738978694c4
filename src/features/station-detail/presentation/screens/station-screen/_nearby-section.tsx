import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { DividedList } from '@/core/components/divided-list';
import { ListRow } from '@/core/components/list-row';
import { Section } from '@/core/components/section';
import { formatSpokenWalk, formatWalk } from '@/core/i18n/format';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { getPlannerHref } from '@/core/navigation/routes';
import { formatPlaceKind, getPlaceIcon } from '@/features/search/presentation/place-kind';
import type { Station } from '@/features/transit-data/domain/timetable';
import { SourceLine } from '@/features/transit-data/presentation/components/source-line';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import {
  listNearbyPlaces,
  MAX_WALK_MINUTES,
  selectMainPlaces,
} from '../../../domain/nearby-places';
import { stationDetailMessages } from '../../../messages';

export function NearbySection({ station }: { readonly station: Station }): ReactElement {
  const data = useTransitData();
  const language = useLanguage();
  const messages = useMessages(stationDetailMessages);
  const [isExpanded, setIsExpanded] = useState(false);
  const places = useMemo(() => listNearbyPlaces(data, station), [data, station]);
  const shownPlaces = isExpanded ? places : selectMainPlaces(places);

  return (
    <Section title={messages.nearby}>
      {places.length === 0 && (
        <AppText variant="callout" tone="secondaryText">
          {messages.noNearbyPlaces(MAX_WALK_MINUTES)}
        </AppText>
      )}
      <DividedList>
        {shownPlaces.map(({ place, walk }) => (
          <ListRow
            key={place.id}
            icon={getPlaceIcon(place)}
            title={place.name}
            subtitle={formatWalk(walk, language)}
            label={[
              place.name,
              formatPlaceKind(place, language),
              formatSpokenWalk(walk, language),
            ].join(', ')}
            onPress={() => router.push(getPlannerHref({ placeId: place.id }))}
          />
        ))}
      </DividedList>
      {shownPlaces.length < places.length && (
        <Button
          variant="secondary"
          title={messages.showAllPlaces(places.length)}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <SourceLine source={data.timetable.placeSource} />
    </Section>
  );
}
