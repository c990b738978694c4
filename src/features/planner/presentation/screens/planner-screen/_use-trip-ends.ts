import { useState } from 'react';

import { type Destination, findNearestStation } from '@/features/search/domain/destination';
import { useRiderStations } from '@/features/stations/presentation/use-rider-station';
import type { Place, Station } from '@/features/transit-data/domain/timetable';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import type { TripParams } from '../../use-trip-params';

export type TripEnd = 'from' | 'to';

export interface TripEnds {
  readonly from: Station | undefined;
  /** With `place`, the station at which the final walk starts. */
  readonly to: Station | undefined;
  readonly place: Place | undefined;
  /** Keeps `place`. */
  readonly setStation: (end: TripEnd, stationId: string) => void;
  readonly setDestination: (destination: Destination) => void;
  readonly swapEnds: () => void;
  /** Stops the origin from following the rider's station. */
  readonly pinOrigin: () => void;
}

/** `null` is an origin left empty by a swap; undefined follows the rider's station until pinned. */
interface Selection {
  readonly fromId: string | null | undefined;
  readonly toId: string | undefined;
  readonly place: Place | undefined;
}

export function useTripEnds({ fromId, toId, place }: TripParams): TripEnds {
  const data = useTransitData();
  const [riderStation] = useRiderStations();
  const [selection, setSelection] = useState<Selection>({ fromId, toId, place });

  // A refresh can remove a selected station, which then has to be chosen again.
  const findStation = (id: string | null | undefined): Station | undefined =>
    typeof id === 'string' ? data.stationsById.get(id) : undefined;
  const from =
    selection.fromId === undefined ? riderStation?.station : findStation(selection.fromId);
  const to =
    findStation(selection.toId) ??
    (selection.place && findNearestStation(data, selection.place).station);

  function pinOrigin(): void {
    if (from !== undefined) setSelection({ ...selection, fromId: from.id });
  }

  // Later fixes, and the loss of the position in the background, must not change the trip.
  if (selection.fromId === undefined && riderStation?.reason === 'nearest') pinOrigin();

  return {
    from,
    to,
    place: selection.place,
    setStation: (end, stationId) =>
      setSelection({ ...selection, [end === 'from' ? 'fromId' : 'toId']: stationId }),
    setDestination: (destination) =>
      setSelection(
        destination.type === 'station'
          ? { ...selection, toId: destination.station.id, place: undefined }
          : { ...selection, toId: undefined, place: destination.place },
      ),
    pinOrigin,
    swapEnds: () => setSelection({ fromId: to?.id ?? null, toId: from?.id, place: undefined }),
  };
}
