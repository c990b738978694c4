import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';

import { DividedList } from '@/core/components/divided-list';
import { ListRow } from '@/core/components/list-row';
import { Section } from '@/core/components/section';
import { useMessages } from '@/core/i18n/use-messages';
import { getLineHref } from '@/core/navigation/routes';
import type { Station } from '@/features/transit-data/domain/timetable';
import { getLine } from '@/features/transit-data/domain/transit-data';
import { SourceLine } from '@/features/transit-data/presentation/components/source-line';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { stationDetailMessages } from '../../../messages';

export function AboutSection({ station }: { readonly station: Station }): ReactElement {
  const data = useTransitData();
  const messages = useMessages(stationDetailMessages);
  const { address, city } = station;
  return (
    <Section title={messages.about}>
      <DividedList>
        <ListRow
          icon={MapPin}
          title={address.includes(city) ? address : `${address} – ${city}`}
          subtitle={station.isUnderground ? messages.underground : undefined}
        />
        {station.lineIds.map((lineId) => (
          <ListRow
            key={lineId}
            icon={Route}
            title={getLine(data, lineId).name}
            subtitle={messages.lineDetails}
            onPress={() => router.push(getLineHref(lineId))}
          />
        ))}
      </DividedList>
      <SourceLine source={station.source} />
    </Section>
  );
}
