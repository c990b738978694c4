import { type ReactElement, useCallback } from 'react';

import type { Instant } from '@/core/time/time';
import { useTimedValue } from '@/core/time/use-timed-value';
import type { Commute } from '@/features/commutes/domain/commute';
import { listCommuteLineIds } from '@/features/commutes/domain/commute-status';
import { LineBadges } from '@/features/transit-data/presentation/components/line-badge';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

export function CommuteLines({ commute }: { readonly commute: Commute }): ReactElement {
  const data = useTransitData();
  const lineIds = useTimedValue(
    useCallback((now: Instant) => listCommuteLineIds(data, commute, now), [data, commute]),
  );
  return <LineBadges lineIds={lineIds} />;
}
