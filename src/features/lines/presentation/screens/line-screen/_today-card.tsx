import type { ReactElement } from 'react';

import { getItem } from '@/core/collections';
import { AppText } from '@/core/components/app-text';
import { Card } from '@/core/components/card';
import { Divider } from '@/core/components/divided-list';
import { SentenceView } from '@/core/components/sentence-view';
import { Column, Row } from '@/core/components/stack';
import { commonMessages } from '@/core/i18n/common-messages';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { formatClockTime, type LocalDate } from '@/core/time/time';
import { useNow } from '@/core/time/use-now';
import { listDepartures } from '@/features/timetable/domain/departures';
import { getLineService } from '@/features/timetable/domain/line-service';
import type { Line } from '@/features/transit-data/domain/timetable';
import { getStation } from '@/features/transit-data/domain/transit-data';
import { SourceLine } from '@/features/transit-data/presentation/components/source-line';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { getLineDay } from '../../../domain/line-day';
import { lineMessages } from '../../../messages';
import { LineStatus } from '../../components/line-status';
import { formatLineDay, formatSpokenLineDay } from '../../format-line-day';

interface DirectionHoursProps {
  readonly line: Line;
  readonly directionId: 0 | 1;
  readonly serviceDate: LocalDate;
}

/** The first and last trains from the end of the line at which the direction starts. */
function DirectionHours({
  line,
  directionId,
  serviceDate,
}: DirectionHoursProps): ReactElement | null {
  const data = useTransitData();
  const messages = useMessages(lineMessages);
  const { towards } = useMessages(commonMessages);
  const stationIds = directionId === 0 ? line.stationIds : [...line.stationIds].reverse();
  const origin = getStation(data, getItem(stationIds, 0));
  const terminus = getStation(data, getItem(stationIds, stationIds.length - 1));
  const departures = listDepartures(data, { stationId: origin.id, lineId: line.id }, serviceDate)
    // A later train that stops short is no way to reach the terminus.
    .filter((departure) => departure.terminusId === terminus.id);
  if (departures.length === 0) return null;

  const heading = `${towards} ${terminus.name}`;
  const times = [
    { name: messages.first, departure: getItem(departures, 0) },
    { name: messages.last, departure: getItem(departures, departures.length - 1) },
  ].map(({ name, departure }) => ({ name, time: formatClockTime(departure.seconds) }));
  const spokenTimes = times.map(({ name, time }) => `${name} ${time}`);

  return (
    <>
      <Divider />
      <SentenceView label={[heading, messages.leaving(origin.name), ...spokenTimes].join(', ')}>
        <Row gap="md" stacksOnLargeText>
          <Column isFlexible>
            <AppText variant="label">{heading}</AppText>
            <AppText variant="caption" tone="secondaryText">
              {messages.leaving(origin.name)}
            </AppText>
          </Column>
          <Row gap="md">
            {times.map(({ name, time }) => (
              <Column key={name}>
                <AppText variant="label" isNumeric>
                  {time}
                </AppText>
                <AppText variant="caption" tone="secondaryText">
                  {name}
                </AppText>
              </Column>
            ))}
          </Row>
        </Row>
      </SentenceView>
    </>
  );
}

export function TodayCard({ line }: { readonly line: Line }): ReactElement {
  const data = useTransitData();
  const now = useNow();
  const day = getLineDay(data, line.id, now);
  const dayText = formatLineDay(day, now, useLanguage());
  const serviceDate = 'hours' in day ? day.hours.serviceDate : undefined;
  const service =
    serviceDate === undefined ? undefined : getLineService(data, line.id, serviceDate).service;

  return (
    <Column>
      <Card>
        <SentenceView label={formatSpokenLineDay(dayText)}>
          <LineStatus {...dayText} />
        </SentenceView>
        {serviceDate !== undefined && (
          <>
            <DirectionHours line={line} directionId={0} serviceDate={serviceDate} />
            <DirectionHours line={line} directionId={1} serviceDate={serviceDate} />
          </>
        )}
      </Card>
      {service !== undefined && <SourceLine source={service.source} />}
    </Column>
  );
}
