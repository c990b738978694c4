import type { ReactElement } from 'react';

import { Page } from '@/core/components/page';
import { Section } from '@/core/components/section';
import { useRiderStations } from '@/features/stations/presentation/use-rider-station';
import { DepartureBoard } from '@/features/timetable/presentation/components/departure-board';

export function HomeScreen(): ReactElement {
  return (
    <Page leading={null}>
      {useRiderStations().map(({ station }) => (
        <Section key={station.id} title={station.name}>
          <DepartureBoard stationId={station.id} />
        </Section>
      ))}
    </Page>
  );
}
