import { router } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactElement } from 'react';

import { DividedList } from '@/core/components/divided-list';
import { ListRow } from '@/core/components/list-row';
import { Section } from '@/core/components/section';
import { formatList } from '@/core/i18n/format';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { fareMessages } from '@/features/fares/messages';
import { getFareCardHref } from '@/features/fares/presentation/fare-card-href';
import { getLine } from '@/features/transit-data/domain/transit-data';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

export function CardList(): ReactElement | null {
  const data = useTransitData();
  const language = useLanguage();
  const messages = useMessages(fareMessages);
  if (data.rules.cards.length === 0) return null;
  return (
    <Section title={messages.cards}>
      <DividedList>
        {data.rules.cards.map((card) => {
          const lineNames = card.lineIds.map((lineId) => getLine(data, lineId).shortName);
          return (
            <ListRow
              key={card.id}
              icon={IdCard}
              title={card.name[language]}
              subtitle={lineNames.length > 0 ? formatList(lineNames, language) : undefined}
              onPress={() => router.push(getFareCardHref(card.id))}
            />
          );
        })}
      </DividedList>
    </Section>
  );
}
