import { useLocalSearchParams } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { AppIcon } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Page } from '@/core/components/page';
import { Section } from '@/core/components/section';
import { Column, Row } from '@/core/components/stack';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { useOpenWebPage } from '@/core/navigation/use-open-web-page';
import { NotFoundScreen } from '@/core/screens/not-found-screen';
import { fareMessages } from '@/features/fares/messages';
import { getStation, listRegions } from '@/features/transit-data/domain/transit-data';
import { LineBadges } from '@/features/transit-data/presentation/components/line-badge';
import { SourceLine } from '@/features/transit-data/presentation/components/source-line';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { DeskCard } from './_desk-card';
import { DocumentChecklist } from './_document-checklist';

export function FareCardScreen({ riderRegion }: { readonly riderRegion?: string }): ReactElement {
  const data = useTransitData();
  const language = useLanguage();
  const messages = useMessages(fareMessages);
  const openWebPage = useOpenWebPage();
  const { cardId } = useLocalSearchParams<{ cardId: string }>();
  const card = data.rules.cards.find(({ id }) => id === cardId);
  if (card === undefined) return <NotFoundScreen />;

  const { url } = card;
  const desks = listRegions(data, riderRegion).flatMap((region) =>
    card.desks.filter(({ stationId }) => getStation(data, stationId).region === region),
  );
  return (
    <Page
      title={card.name[language]}
      footer={
        url && (
          <Button
            title={messages.openWebsite}
            icon={ArrowUpRight}
            onPress={() => openWebPage(url)}
          />
        )
      }
    >
      <Column gap="md">
        {card.lineIds.length > 0 && <LineBadges lineIds={card.lineIds} />}
        {card.terms.map((term, index) => (
          <Row key={index} gap="md">
            <AppIcon icon={Info} tone="secondaryText" />
            <AppText variant="callout">{term[language]}</AppText>
          </Row>
        ))}
      </Column>
      {card.documents.length > 0 && <DocumentChecklist documents={card.documents} />}
      {desks.length > 0 && (
        <Section title={messages.desks}>
          {desks.map((desk) => (
            <DeskCard key={desk.stationId} desk={desk} />
          ))}
        </Section>
      )}
      <SourceLine source={card.source} />
    </Page>
  );
}
