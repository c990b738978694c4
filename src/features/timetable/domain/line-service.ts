import { getOrCompute, memoizeByObject } from '@/core/collections';
import { addLocalDays, getWeekday, type LocalDate } from '@/core/time/time';
import type { Holiday, SpecialOperation } from '@/features/transit-data/domain/rules';
import type { Line, ServiceDay } from '@/features/transit-data/domain/timetable';
import { getLine, type TransitData } from '@/features/transit-data/domain/transit-data';

export interface LineService {
  /**
   * `unconfirmed`: a holiday, or special hours, whose timetable is not published.
   * `expired`: the timetable does not cover the date, which is not the same as `closed`.
   */
  readonly status: 'running' | 'closed' | 'unconfirmed' | 'expired';
  /** The trips to show. When `unconfirmed`, the regular ones, to be labelled as estimates. */
  readonly service?: ServiceDay;
  /** The special operation that determined `status`. */
  readonly operation?: SpecialOperation;
  readonly holiday?: Holiday;
}

/** How far ahead `listServiceDates` looks. */
const LOOKAHEAD_DAY_COUNT = 31;
/** Among operations for one line and date, the most restrictive effect wins. */
const EFFECT_PRECEDENCE = ['closed', 'unconfirmed', 'special_service'] as const;

/** Returns each line's services: those in which it has trips. */
const getServicesByLineId = memoizeByObject(({ timetable }: TransitData) => {
  const servicesById = new Map(timetable.services.map((service) => [service.serviceId, service]));
  const servicesByLineId = new Map(timetable.lines.map((line) => [line.id, new Set<ServiceDay>()]));
  for (const pattern of timetable.patterns) {
    const service = servicesById.get(pattern.serviceId);
    if (service !== undefined) servicesByLineId.get(pattern.lineId)?.add(service);
  }
  return servicesByLineId;
});

function isRegular(service: ServiceDay): boolean {
  return service.weekdays.includes(true);
}

function coversDate(service: ServiceDay, date: LocalDate): boolean {
  return service.start <= date && date <= service.end;
}

function getRegularService(
  data: TransitData,
  services: readonly ServiceDay[],
  date: LocalDate,
): LineService {
  const findException = (service: ServiceDay): boolean | undefined =>
    service.exceptions.find((exception) => exception.date === date)?.added;
  const addedService = services.find((service) => findException(service) === true);
  if (addedService !== undefined) return { status: 'running', service: addedService };

  const weekday = getWeekday(date);
  const weekdayServices = services.filter((service) => service.weekdays[weekday]);
  const service = weekdayServices.find((candidate) => coversDate(candidate, date));
  if (service !== undefined) {
    return findException(service) === false ? { status: 'closed' } : { status: 'running', service };
  }
  const isDateCovered =
    weekdayServices.length === 0 &&
    data.timetable.services.some((other) => isRegular(other) && coversDate(other, date));
  return { status: isDateCovered ? 'closed' : 'expired' };
}

export function listLineOperations(
  data: TransitData,
  lineId: string,
  date: LocalDate,
): SpecialOperation[] {
  return data.rules.specialOperations.filter(
    (operation) => operation.date === date && operation.lineIds.includes(lineId),
  );
}

function resolveLineService(data: TransitData, line: Line, date: LocalDate): LineService {
  const services = [...(getServicesByLineId(data).get(line.id) ?? [])];
  const regular = getRegularService(data, services, date);
  const operations = listLineOperations(data, line.id, date);
  const [operation] = EFFECT_PRECEDENCE.flatMap((type) =>
    operations.filter(({ effect }) => effect.type === type),
  );
  const holiday = data.rules.holidays.find(
    (candidate) => candidate.date === date && (candidate.region ?? line.region) === line.region,
  );

  if (operation === undefined) {
    const isUnconfirmed = holiday !== undefined && regular.status === 'running';
    return isUnconfirmed ? { ...regular, status: 'unconfirmed', holiday } : regular;
  }
  const { effect } = operation;
  if (effect.type === 'closed') return { status: 'closed', operation, holiday };
  const specialService =
    effect.type === 'special_service'
      ? services.find((service) => service.serviceId === effect.serviceId)
      : undefined;
  return specialService === undefined
    ? { status: 'unconfirmed', service: regular.service, operation, holiday }
    : { status: 'running', service: specialService, operation, holiday };
}

const getLineServiceCache = memoizeByObject<TransitData, Map<string, LineService>>(() => new Map());

/** Decides what runs on one line on one service day. Every screen and notification relies on it. */
export function getLineService(data: TransitData, lineId: string, date: LocalDate): LineService {
  return getOrCompute(getLineServiceCache(data), `${date} ${lineId}`, () =>
    resolveLineService(data, getLine(data, lineId), date),
  );
}

/** Returns the operation that leaves the timetable of one of `lineIds` unconfirmed on `date`. */
export function findUnconfirmedOperation(
  data: TransitData,
  lineIds: readonly string[],
  date: LocalDate,
): SpecialOperation | undefined {
  return lineIds
    .map((lineId) => getLineService(data, lineId, date))
    .find(({ status, operation }) => status === 'unconfirmed' && operation !== undefined)
    ?.operation;
}

/** Yields `firstDate` and the following dates on which to look for the next train. */
export function* listServiceDates(firstDate: LocalDate): Generator<LocalDate> {
  for (let dayOffset = 0; dayOffset < LOOKAHEAD_DAY_COUNT; dayOffset++) {
    yield addLocalDays(firstDate, dayOffset);
  }
}
