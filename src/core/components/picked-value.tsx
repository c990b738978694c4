import type { ReactElement } from 'react';

import { AppText } from './app-text';
import { Column } from './stack';

interface PickedValueProps {
  readonly text: string;
  readonly detail?: string;
  /** True when `text` is a prompt, because nothing has been picked. */
  readonly isEmpty?: boolean;
}

export function PickedValue({ text, detail, isEmpty = false }: PickedValueProps): ReactElement {
  return (
    <Column isFlexible>
      <AppText variant={isEmpty ? 'body' : 'headline'} tone={isEmpty ? 'secondaryText' : 'text'}>
        {text}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" tone="secondaryText">
          {detail}
        </AppText>
      )}
    </Column>
  );
}
