import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { useMessages } from '@/core/i18n/use-messages';
import { getBikeHref } from '@/core/navigation/routes';
import type { Station } from '@/features/transit-data/domain/timetable';
import { SourceLine } from '@/features/transit-data/presentation/components/source-line';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { findNearestBikeStations } from '../../domain/bike-stations';
import { bikeMessages } from '../../messages';
import { BikeStationRow } from './bike-station-row';
import { NoBikeStationRow } from './no-bike-station-row';

/** The bike-share station nearest to `station`, with its source, or why there is none. */
export function NearestBikeStationRow({ station }: { readonly station: Station }): ReactElement {
  const data = useTransitData();
  const { moreStationsHint } = useMessages(bikeMessages);
  const [nearest] = useMemo(
    () => findNearestBikeStations(data, station.entrances, 1),
    [data, station],
  );
  if (nearest === undefined) return <NoBikeStationRow region={station.region} />;
  return (
    <>
      <BikeStationRow
        {...nearest}
        actionHint={moreStationsHint}
        onPress={() => router.push(getBikeHref(station.id))}
      />
      <SourceLine source={data.timetable.bikeStationSource} />
    </>
  );
}
