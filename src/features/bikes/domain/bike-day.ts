import type { LocalDate } from '@/core/time/time';
import { type BoardingHours, getBoardingHours } from '@/features/timetable/domain/boarding-hours';
import {
  getLineService,
  type LineService,
  listLineOperations,
} from '@/features/timetable/domain/line-service';
import type { BikeRule, SpecialOperation, TimeWindow } from '@/features/transit-data/domain/rules';
import type { TransitData } from '@/features/transit-data/domain/transit-data';
import { listDayWindows } from '@/features/transit-data/domain/weekly-hours';

/** What the sources say about bikes on one line on one service day. */
export interface BikeDay {
  readonly date: LocalDate;
  readonly serviceStatus: LineService['status'];
  /** Absent without trips. An estimate unless `serviceStatus` is `running`. */
  readonly hours?: BoardingHours;
  /** Absent when the line has no published rule. */
  readonly rule?: BikeRule;
  /** The special operation that closes the line, or that allows or forbids bikes. */
  readonly operation?: SpecialOperation;
  /** When bikes may board, provided that trains run. */
  readonly windows: readonly TimeWindow[];
}

const WHOLE_DAY: readonly TimeWindow[] = [{ from: 0 }];

/** Both files carry bike rules, and the rules file wins. */
function findBikeRule({ rules, timetable }: TransitData, lineId: string): BikeRule | undefined {
  const coversLine = (rule: BikeRule): boolean => rule.lineIds.includes(lineId);
  return rules.bikeRules.find(coversLine) ?? timetable.bikeRules.find(coversLine);
}

export function getBikeDay(data: TransitData, lineId: string, date: LocalDate): BikeDay {
  const lineService = getLineService(data, lineId, date);
  const rule = findBikeRule(data, lineId);
  const day = {
    date,
    serviceStatus: lineService.status,
    hours: getBoardingHours(data, lineId, date),
    rule,
  };
  if (lineService.status === 'closed') {
    return { ...day, operation: lineService.operation, windows: [] };
  }

  const operations = listLineOperations(data, lineId, date);
  const ban = operations.find(({ bikes }) => bikes === 'forbidden');
  if (ban !== undefined) return { ...day, operation: ban, windows: [] };
  const exemption = operations.find(({ bikes }) => bikes === 'allowed');
  if (exemption !== undefined) return { ...day, operation: exemption, windows: WHOLE_DAY };
  return { ...day, windows: listDayWindows(rule?.allowedHours ?? [], date) };
}
