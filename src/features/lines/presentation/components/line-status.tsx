import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { AppIcon } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/stack';
import { sizes } from '@/core/theme/tokens';

import type { LineDayText } from '../format-line-day';

const APPEARANCES = {
  running: { icon: CircleCheck, tone: 'success' },
  stopped: { icon: CircleMinus, tone: 'text' },
  uncertain: { icon: TriangleAlert, tone: 'warning' },
} as const;

export function LineStatus({ kind, status, detail }: LineDayText): ReactElement {
  const { icon, tone } = APPEARANCES[kind];
  return (
    <Row gap="xs" align="flex-start">
      <AppIcon icon={icon} tone={tone} size={sizes.iconSmall} />
      <AppText variant="caption" tone="secondaryText">
        <AppText variant="caption" weight="semibold" tone={tone}>
          {status}
        </AppText>
        {detail !== undefined && ` · ${detail}`}
      </AppText>
    </Row>
  );
}
