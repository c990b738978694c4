import { Platform } from 'react-native';

import type { DevContext } from '../dev-context';

/** On a phone the system owns the permissions, the screen and the delivered notifications. */
export const IS_BROWSER = Platform.OS === 'web';

export interface SectionProps {
  readonly context: DevContext;
  /** Runs `change`, lets the app catch up as after a resume, and redraws the panel. */
  readonly applyChange: (change: () => unknown) => void;
}
