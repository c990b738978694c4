import type { ReactElement } from 'react';

import { AppText } from '@/core/components/app-text';
import { useLanguage } from '@/core/i18n/use-messages';
import type { Instant } from '@/core/time/time';
import { useNow } from '@/core/time/use-now';

import { formatCountdown } from '../format-countdown';

/** These figures are large at the default text size, and would leave no room for names at 200%. */
const MAX_FONT_SCALE = 1.5;

interface CountdownProps {
  readonly at: Instant;
  readonly variant?: 'countdown' | 'display';
  /** For a countdown on a line's colour. */
  readonly color?: string;
}

/** The parent's accessibility label carries the spoken form, from `formatCountdown`. */
export function Countdown({ at, variant = 'countdown', color }: CountdownProps): ReactElement {
  const { prefix, value, unit } = formatCountdown(at, useNow(), useLanguage());
  const smallText = {
    variant: variant === 'display' ? 'heading' : 'label',
    weight: 'semibold',
    color,
  } as const;
  return (
    <AppText variant={variant} color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {prefix !== undefined && <AppText {...smallText}>{`${prefix}\u00A0`}</AppText>}
      {value}
      {unit !== undefined && <AppText {...smallText}>{`\u00A0${unit}`}</AppText>}
    </AppText>
  );
}
