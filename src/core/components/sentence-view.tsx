import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

interface SentenceViewProps extends ViewProps {
  readonly label: string;
}

/** Content without controls that a screen reader reads as one element, `label`. */
export function SentenceView({ label, ...viewProps }: SentenceViewProps): ReactElement {
  return <View {...viewProps} accessible role="group" aria-label={label} />;
}
