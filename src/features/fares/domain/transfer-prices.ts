import type { Integration } from '@/features/transit-data/domain/timetable';
import { getLine, type TransitData } from '@/features/transit-data/domain/transit-data';

export interface TransferPrice extends Integration {
  /** True when the opposite direction costs the same and is not listed separately. */
  readonly isTwoWay: boolean;
}

function isSamePriceReverse(first: Integration, second: Integration): boolean {
  return (
    first.fromLine === second.toLine &&
    first.toLine === second.fromLine &&
    first.stationId === second.toStationId &&
    first.priceCents === second.priceCents
  );
}

export function listTransferPrices(data: TransitData, region: string): TransferPrice[] {
  const integrations = data.timetable.integrations.filter(
    ({ fromLine }) => getLine(data, fromLine).region === region,
  );
  return integrations.flatMap((integration, index) => {
    const reverseIndex = integrations.findIndex((other) => isSamePriceReverse(integration, other));
    const isTwoWay = reverseIndex !== -1;
    return isTwoWay && reverseIndex < index ? [] : [{ ...integration, isTwoWay }];
  });
}
