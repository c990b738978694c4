import { useMemo } from 'react';

import type { Instant } from './time';
import { useClockValue } from './use-now';

/** Returns a function that maps the time to the instant at which `compute`'s result last changed. */
function createChangeTracker(compute: (now: Instant) => unknown): (now: Instant) => Instant {
  let checkedAt: Instant | undefined;
  let change: { readonly at: Instant; readonly json: string } | undefined;
  return (now) => {
    if (change !== undefined && now === checkedAt) return change.at;
    checkedAt = now;
    const json = JSON.stringify(compute(now));
    if (change === undefined || change.json !== json) change = { at: now, json };
    return change.at;
  };
}

/**
 * Like `useClockValue`, for plain data: re-renders only when the result differs in content.
 * `compute` must be memoized with `useCallback`.
 */
export function useTimedValue<Value>(compute: (now: Instant) => Value): Value {
  const changedAt = useClockValue(useMemo(() => createChangeTracker(compute), [compute]));
  return useMemo(() => compute(changedAt), [compute, changedAt]);
}
