import type { ReactElement } from 'react';

import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/stack';
import { getReadableTextColor } from '@/core/theme/contrast';

import type { TripSummary } from '../trip-summary';

/** The next action in large type, then the exit and its time. It sits on the line's colour. */
export function TripHeadline({ summary }: { readonly summary: TripSummary }): ReactElement {
  const { lead, value, unit, exitName, exitTime, finalArrival } = summary;
  const color = getReadableTextColor(summary.lineColor);
  return (
    <Column gap="xxs">
      <AppText variant={value === undefined ? 'title' : 'body'} color={color}>
        {lead}
      </AppText>
      {value !== undefined && (
        <Row align="baseline" wraps>
          <AppText variant="display" color={color}>
            {value}
          </AppText>
          {unit !== undefined && (
            <AppText variant="title" weight="semibold" color={color}>
              {unit}
            </AppText>
          )}
        </Row>
      )}
      {exitTime !== undefined && (
        <Row justify="space-between" align="baseline" wraps>
          <AppText variant="heading" color={color}>
            {exitName}
          </AppText>
          <AppText variant="heading" color={color} isNumeric>{`~${exitTime}`}</AppText>
        </Row>
      )}
      {finalArrival !== undefined && (
        <AppText variant="callout" color={color}>
          {finalArrival}
        </AppText>
      )}
    </Column>
  );
}
