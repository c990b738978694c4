import type { Coordinates } from '@/core/geo/geo';

export interface MapRide {
  readonly lineId: string;
  readonly fromId: string;
  readonly toId: string;
}

export interface MapPlace extends Coordinates {
  readonly name: string;
}

/** What a screen is about: the map frames and highlights it. Unknown ids are ignored. */
export type MapSubject =
  | { readonly type: 'region'; readonly region: string }
  | {
      readonly type: 'stations';
      readonly stationIds: readonly string[];
      /** Also frames the rider's position. */
      readonly includesRider?: boolean;
    }
  | { readonly type: 'line'; readonly lineId: string }
  | { readonly type: 'route'; readonly rides: readonly MapRide[]; readonly place?: MapPlace };
