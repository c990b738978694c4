import type { ReactElement } from 'react';

import { AppText } from '@/core/components/app-text';
import { BackButton } from '@/core/components/back-button';
import { Section } from '@/core/components/section';
import { Column, Row } from '@/core/components/stack';
import { useMessages } from '@/core/i18n/use-messages';
import { NotFoundScreen } from '@/core/screens/not-found-screen';
import { AnnouncementBanner } from '@/features/announcements/presentation/components/announcement-banner';
import { MapSheetLayout } from '@/features/map/presentation/components/map-sheet-layout';
import { usePosition } from '@/features/stations/presentation/use-rider-station';
import { LineBadge } from '@/features/transit-data/presentation/components/line-badge';
import { SourceLine } from '@/features/transit-data/presentation/components/source-line';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { lineMessages } from '../../../messages';
import { LineDiagram } from './_line-diagram';
import { TodayCard } from './_today-card';

const MAP_HEIGHT_RATIO = 0.4;

export function LineScreen({ lineId }: { readonly lineId: string }): ReactElement {
  const line = useTransitData().linesById.get(lineId);
  const messages = useMessages(lineMessages);
  const position = usePosition();
  if (line === undefined) return <NotFoundScreen />;

  const facts = [
    line.region,
    messages.modes[line.mode],
    messages.stationCount(line.stationIds.length),
  ];
  return (
    <MapSheetLayout
      subject={{ type: 'line', lineId }}
      riderPosition={position}
      mapHeightRatio={MAP_HEIGHT_RATIO}
      controls={<BackButton variant="floating" />}
    >
      <Column gap="lg">
        <Column gap="xs">
          <AppText variant="title" role="heading">
            {line.name}
          </AppText>
          <Row wraps>
            <LineBadge lineId={lineId} />
            <AppText variant="callout" tone="secondaryText">
              {facts.join(' · ')}
            </AppText>
          </Row>
        </Column>
        <TodayCard line={line} />
        <AnnouncementBanner lineIds={[lineId]} />
        <Section title={messages.stations}>
          <LineDiagram line={line} />
          <SourceLine source={line.source} />
        </Section>
      </Column>
    </MapSheetLayout>
  );
}
