import { isFareWaived } from '@/features/transit-data/domain/fare-waiver';
import type { Fare } from '@/features/transit-data/domain/rules';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import { type Itinerary, listRides } from './itinerary';
import { listTransfers } from './transfers';

/** What the rider pays to board one ride. */
export interface RideCharge {
  readonly lineId: string;
  /** Undefined when the line has no published fare. */
  readonly cents: number | undefined;
  /** True when a special operation cancels a charge that normally applies. */
  readonly isWaived: boolean;
  readonly fare: Fare | undefined;
}

export interface ItineraryFare {
  /** One for each ride, in order. */
  readonly charges: readonly RideCharge[];
  /** At the full fare. Undefined when a charge is unknown. */
  readonly totalCents: number | undefined;
}

/** Adds the first line's fare and the price of each paid transfer. */
export function getItineraryFare(data: TransitData, itinerary: Itinerary): ItineraryFare {
  const transfers = listTransfers(data, itinerary);
  const charges = listRides(itinerary).map((ride): RideCharge => {
    const { lineId } = ride;
    const fare = data.rules.fares.find((candidate) => candidate.lineId === lineId);
    const transfer = transfers.find(({ nextRide }) => nextRide === ride);
    const cents =
      transfer === undefined ? fare?.fullCents : (transfer.integration?.priceCents ?? 0);
    const isWaived = cents !== 0 && isFareWaived(data, lineId, itinerary.serviceDate);
    return { lineId, cents: isWaived ? 0 : cents, isWaived, fare };
  });
  const totalCents = charges.some(({ cents }) => cents === undefined)
    ? undefined
    : charges.reduce((sum, { cents = 0 }) => sum + cents, 0);
  return { charges, totalCents };
}
