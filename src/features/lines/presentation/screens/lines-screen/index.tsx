import type { ReactElement } from 'react';

import { DividedList } from '@/core/components/divided-list';
import { Page } from '@/core/components/page';
import { Section } from '@/core/components/section';
import { useMessages } from '@/core/i18n/use-messages';
import { useToday } from '@/core/time/use-now';
import { useRiderStation } from '@/features/stations/presentation/use-rider-station';
import { getLineService } from '@/features/timetable/domain/line-service';
import { listRegions } from '@/features/transit-data/domain/transit-data';
import { SourceLines } from '@/features/transit-data/presentation/components/source-lines';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { lineMessages } from '../../../messages';
import { LineRow } from './_line-row';

export function LinesScreen(): ReactElement {
  const data = useTransitData();
  const messages = useMessages(lineMessages);
  const today = useToday();
  const { lines } = data.timetable;
  const statusSources = lines.flatMap((line) => {
    const { service, operation } = getLineService(data, line.id, today);
    return (service ?? operation)?.source ?? [];
  });

  return (
    <Page title={messages.title}>
      {listRegions(data, useRiderStation()?.region).map((region) => (
        <Section key={region} title={region}>
          <DividedList>
            {lines
              .filter((line) => line.region === region)
              .map((line) => (
                <LineRow key={line.id} line={line} />
              ))}
          </DividedList>
        </Section>
      ))}
      <SourceLines
        sources={statusSources.length > 0 ? statusSources : lines.map((line) => line.source)}
      />
    </Page>
  );
}
