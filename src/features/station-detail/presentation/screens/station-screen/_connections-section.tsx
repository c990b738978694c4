import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { AppIcon } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { Card } from '@/core/components/card';
import { Divider } from '@/core/components/divided-list';
import { Section } from '@/core/components/section';
import { SentenceView } from '@/core/components/sentence-view';
import { Column, Row } from '@/core/components/stack';
import { commonMessages } from '@/core/i18n/common-messages';
import { formatDuration, formatMoney, formatSpokenDuration } from '@/core/i18n/format';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { sizes } from '@/core/theme/tokens';
import { formatInstantTime } from '@/core/time/time';
import { useNow, useToday } from '@/core/time/use-now';
import { timetableMessages } from '@/features/timetable/messages';
import { isFareWaived } from '@/features/transit-data/domain/fare-waiver';
import type { Integration } from '@/features/transit-data/domain/timetable';
import { getLine, getStation } from '@/features/transit-data/domain/transit-data';
import { LineBadge } from '@/features/transit-data/presentation/components/line-badge';
import { SourceLines } from '@/features/transit-data/presentation/components/source-lines';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import {
  type ConnectingTrain,
  listConnectingTrains,
  listStationIntegrations,
} from '../../../domain/connections';
import { stationDetailMessages } from '../../../messages';

interface IntegrationProps {
  readonly integration: Integration;
}

function TrainRow({ train }: { readonly train: ConnectingTrain }): ReactElement {
  const data = useTransitData();
  const { catchable, noMoreTrains } = useMessages(stationDetailMessages);
  const { closedToday, expired, unpublished } = useMessages(timetableMessages);
  const { estimate, towards } = useMessages(commonMessages);
  const departure = train.status === 'catchable' ? train.departure : undefined;
  const heading = `${towards} ${getStation(data, (departure ?? train.direction).terminusId).name}`;
  const statusTexts = {
    catchable: departure?.isEstimate ? estimate : catchable,
    ended: noMoreTrains,
    closed: closedToday,
    unpublished,
    expired,
  };
  const statusText = statusTexts[train.status];
  const time = departure && formatInstantTime(departure.at);

  return (
    <SentenceView label={[heading, statusText, time].filter(Boolean).join(', ')}>
      <Row justify="space-between" stacksOnLargeText>
        <AppText variant="callout">{heading}</AppText>
        <Row>
          <AppText variant="caption" tone="secondaryText">
            {statusText}
          </AppText>
          {time !== undefined && <AppText variant="headline">{time}</AppText>}
        </Row>
      </Row>
    </SentenceView>
  );
}

function ConnectingTrains({ integration }: IntegrationProps): ReactElement[] {
  return listConnectingTrains(useTransitData(), integration, useNow()).map((train) => (
    <TrainRow key={train.direction.directionId} train={train} />
  ));
}

function TransferSummary({ integration }: IntegrationProps): ReactElement {
  const data = useTransitData();
  const language = useLanguage();
  const messages = useMessages(stationDetailMessages);
  const { fromLine, toLine, stationId, toStationId, paid, priceCents, minTransferMin } =
    integration;
  const isWaived = isFareWaived(data, toLine, useToday());
  const paidText = isWaived
    ? messages.waivedTransfer
    : messages.paidTransfer(formatMoney(priceCents));
  const price = paid ? paidText : messages.freeTransfer;

  function describeTransfer(duration: string): string {
    if (toStationId !== stationId) {
      return messages.transferWalk(duration, getStation(data, toStationId).name);
    }
    return minTransferMin === 0 ? messages.noWaitGuarantee : messages.transferTime(duration);
  }

  const label = [
    messages.transfer(getLine(data, fromLine).name, getLine(data, toLine).name),
    price,
    describeTransfer(formatSpokenDuration(minTransferMin, language)),
  ].join(', ');
  return (
    <SentenceView label={label}>
      <Column gap="sm">
        <Row wraps justify="space-between">
          <Row wraps gap="xs" isFlexible>
            <LineBadge lineId={fromLine} />
            <AppIcon icon={ChevronRight} size={sizes.iconSmall} tone="secondaryText" />
            <LineBadge lineId={toLine} />
          </Row>
          <AppText variant="label" tone={paid && !isWaived ? 'text' : 'success'}>
            {price}
          </AppText>
        </Row>
        <AppText variant="caption" tone="secondaryText">
          {describeTransfer(formatDuration(minTransferMin))}
        </AppText>
      </Column>
    </SentenceView>
  );
}

export function ConnectionsSection({
  stationId,
}: {
  readonly stationId: string;
}): ReactElement | null {
  const messages = useMessages(stationDetailMessages);
  const integrations = listStationIntegrations(useTransitData(), stationId);
  if (integrations.length === 0) return null;

  return (
    <Section title={messages.connections}>
      {integrations.map((integration) => (
        <Card key={`${integration.fromLine}/${integration.toLine}`}>
          <TransferSummary integration={integration} />
          <Divider />
          <ConnectingTrains integration={integration} />
        </Card>
      ))}
      <SourceLines sources={integrations.map(({ source }) => source)} />
    </Section>
  );
}
