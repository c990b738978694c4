import type { ReactElement } from 'react';

import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/stack';
import { useIsLargeText } from '@/core/theme/use-theme';
import { AccessibilitySummary } from '@/features/stations/presentation/components/accessibility-summary';
import { StarButton } from '@/features/stations/presentation/components/star-button';
import type { Station } from '@/features/transit-data/domain/timetable';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

export function StationHeader({ station }: { readonly station: Station }): ReactElement {
  // At large text sizes a long word fits only in a smaller style, on a row of its own.
  const isLargeText = useIsLargeText();
  const isNameShared = useTransitData().timetable.stations.some(
    ({ id, name }) => name === station.name && id !== station.id,
  );
  const title = (
    <AppText variant={isLargeText ? 'heading' : 'title'} role="heading">
      {station.name}
    </AppText>
  );

  return (
    <Column>
      {isLargeText && title}
      <Row align="flex-start">
        <Column isFlexible gap="xs">
          {!isLargeText && title}
          {isNameShared && (
            <AppText variant="label" tone="secondaryText">
              {station.city}
            </AppText>
          )}
          <AccessibilitySummary station={station} />
        </Column>
        <StarButton station={station} />
      </Row>
    </Column>
  );
}
