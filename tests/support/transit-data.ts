import { parseClockTime } from '@/core/time/time';
import { loadBundledData } from '@/features/transit-data/data/bundled-data';
import type { SpecialOperation } from '@/features/transit-data/domain/rules';
import { indexTransitData, type TransitData } from '@/features/transit-data/domain/transit-data';

/** Returns `data` with one more special operation, which closes every line unless overridden. */
export function addOperation(
  data: TransitData,
  fields: Partial<SpecialOperation> & Pick<SpecialOperation, 'date'>,
): TransitData {
  const url = 'https://example.invalid/news';
  const operation: SpecialOperation = {
    id: `test-${data.rules.specialOperations.length}`,
    title: { en: 'Test operation', pt: 'Operação de teste' },
    lineIds: data.timetable.lines.map((line) => line.id),
    effect: { type: 'closed' },
    isFareWaived: false,
    url,
    publishedAt: '2027-01-10',
    source: { label: 'Test', url, checkedAt: '2027-01-10', isEstimate: false },
    ...fields,
  };
  const specialOperations = [...data.rules.specialOperations, operation];
  return indexTransitData(data.timetable, { ...data.rules, specialOperations });
}

/** Returns the bundled data with a Saturday train from Parangaba to Benfica at `time`. */
export function loadDataWithLateSaturdayTrain(time: string): TransitData {
  const { timetable, rules } = loadBundledData();
  const times = [parseClockTime(time), parseClockTime(time) + 600];
  const pattern = {
    serviceId: 'saturday',
    lineId: 'sul',
    directionId: 1,
    stationIds: ['parangaba', 'benfica'],
    trips: [{ id: 'late', arrivals: times, departures: times }],
  } as const;
  return indexTransitData({ ...timetable, patterns: [...timetable.patterns, pattern] }, rules);
}
