import { type DaySeconds, getDaySeconds, getLocalDate, type Instant } from '@/core/time/time';
import type { CardDesk } from '@/features/transit-data/domain/rules';
import { getStation, type TransitData } from '@/features/transit-data/domain/transit-data';
import { findWindow, listDayWindows } from '@/features/transit-data/domain/weekly-hours';

export type DeskStatus =
  | { readonly status: 'open'; readonly until?: DaySeconds }
  /** `opensAt` is set when the desk opens again on the same day. */
  | { readonly status: 'closed'; readonly opensAt?: DaySeconds }
  /** On a holiday or a day of special service, for which no desk hours are published. */
  | { readonly status: 'unconfirmed' }
  | { readonly status: 'unpublished' };

export function getDeskStatus(data: TransitData, desk: CardDesk, now: Instant): DeskStatus {
  if (desk.hours.length === 0) return { status: 'unpublished' };
  const today = getLocalDate(now);
  const seconds = getDaySeconds(now);
  const windows = listDayWindows(desk.hours, today);
  const currentWindow = findWindow(windows, seconds);
  const nextWindow = windows.find(({ from }) => from > seconds);
  if (currentWindow === undefined && nextWindow === undefined) return { status: 'closed' };

  const { region, lineIds } = getStation(data, desk.stationId);
  const isHoliday = data.rules.holidays.some(
    (holiday) => holiday.date === today && (holiday.region ?? region) === region,
  );
  const hasSpecialService = data.rules.specialOperations.some(
    (operation) =>
      operation.date === today &&
      operation.effect.type !== 'information' &&
      operation.lineIds.some((lineId) => lineIds.includes(lineId)),
  );
  if (isHoliday || hasSpecialService) return { status: 'unconfirmed' };
  return currentWindow === undefined
    ? { status: 'closed', opensAt: nextWindow?.from }
    : { status: 'open', until: currentWindow.to };
}
