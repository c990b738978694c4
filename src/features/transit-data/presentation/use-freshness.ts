import { useCallback } from 'react';

import { formatDayMonth, formatInstantTime, getLocalDate, type Instant } from '@/core/time/time';
import { useTimedValue } from '@/core/time/use-timed-value';

import { type Freshness, getFreshness } from '../domain/freshness';
import { useTransitData, useTransitDataState } from './use-transit-data';

export function useFreshness(): Freshness {
  const data = useTransitData();
  const versions = useTransitDataState((state) => state.versions);
  return useTimedValue(useCallback((now) => getFreshness(data, versions, now), [data, versions]));
}

/** Formats as `dd/mm hh:mm`. */
export function formatFetchedAt(fetchedAt: Instant): string {
  return `${formatDayMonth(getLocalDate(fetchedAt))} ${formatInstantTime(fetchedAt)}`;
}
