import type { ReactElement, ReactNode } from 'react';

import { AppText } from './app-text';
import { Column, Row } from './stack';

interface SectionProps {
  readonly title: string;
  /** Shown at the end of the title's row. */
  readonly accessory?: ReactNode;
  readonly children: ReactNode;
}

export function Section({ title, accessory, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm">
      <Row justify="space-between" wraps>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {accessory}
      </Row>
      {children}
    </Column>
  );
}
