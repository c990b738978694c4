import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { Column, Row } from '@/core/components/stack';
import type { Language } from '@/core/i18n/messages';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { getPlannerHref } from '@/core/navigation/routes';
import { formatClockTime } from '@/core/time/time';
import { useNow } from '@/core/time/use-now';
import { type DeskStatus, getDeskStatus } from '@/features/fares/domain/desk-status';
import { fareMessages } from '@/features/fares/messages';
import type { CardDesk } from '@/features/transit-data/domain/rules';
import { getStation } from '@/features/transit-data/domain/transit-data';
import { WeeklyHoursTable } from '@/features/transit-data/presentation/components/weekly-hours-table';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

function formatDeskStatus(desk: DeskStatus, language: Language): string {
  const messages = fareMessages[language];
  switch (desk.status) {
    case 'open':
      return desk.until === undefined
        ? messages.openNow
        : messages.openUntil(formatClockTime(desk.until));
    case 'closed':
      return desk.opensAt === undefined
        ? messages.closedNow
        : messages.opensAt(formatClockTime(desk.opensAt));
    case 'unconfirmed':
      return messages.unconfirmedHours;
    case 'unpublished':
      return messages.noHours;
  }
}

export function DeskCard({ desk }: { readonly desk: CardDesk }): ReactElement {
  const data = useTransitData();
  const language = useLanguage();
  const messages = useMessages(fareMessages);
  const station = getStation(data, desk.stationId);
  const status = getDeskStatus(data, desk, useNow());
  return (
    <Card>
      <Row stacksOnLargeText>
        <Column gap="xxs" isFlexible accessible>
          <AppText variant="headline">
            {station.name}
            <AppText variant="callout" tone="secondaryText">{` · ${station.city}`}</AppText>
          </AppText>
          <AppText variant="label" tone={status.status === 'open' ? 'success' : 'secondaryText'}>
            {formatDeskStatus(status, language)}
          </AppText>
        </Column>
        <Button
          title={messages.route}
          label={messages.routeTo(station.name)}
          icon={Route}
          variant="raised"
          onPress={() => router.push(getPlannerHref({ toId: station.id }))}
        />
      </Row>
      {desk.hours.length > 0 && <WeeklyHoursTable hours={desk.hours} />}
    </Card>
  );
}
