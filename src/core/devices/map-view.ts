import type { CircleLayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';
import type { FeatureCollection } from 'geojson';

import type { Coordinates } from '@/core/geo/geo';

/** The names of the bundled glyph sets, in assets/map. Each covers code points 0 to 255. */
export const MAP_FONTS = { regular: 'inter-medium', bold: 'inter-semibold' } as const;

/** Where the view has put the bundled files, in the forms that a MapLibre style takes. */
export interface MapAssetUrls {
  /** `pmtiles://…` */
  readonly tiles: string;
  /** A template with `{fontstack}` and `{range}`. */
  readonly glyphs: string;
}

export type MapBounds = [west: number, south: number, east: number, north: number];

/** In whole points: the phone's camera takes integers. */
export interface MapPadding {
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
  readonly left: number;
}

export interface MapCamera {
  /** Drawn in the middle of the area that `padding` leaves. */
  readonly center: [lon: number, lat: number];
  readonly zoom: number;
  readonly padding: MapPadding;
}

export interface MapLimits {
  readonly minZoom: number;
  readonly maxZoom: number;
  /** Confines the camera's centre, not the visible area. */
  readonly centerBounds: MapBounds;
}

/** Circles above the style. They can change often: a new style reloads the phone's whole map. */
export interface MapOverlay {
  readonly sourceId: string;
  readonly data: FeatureCollection;
  readonly layers: readonly CircleLayerSpecification[];
}

/** The view fills its parent. It draws and reports presses; the map feature decides the rest. */
export interface MapViewProps {
  /** `assetUrls` is undefined when the bundled files could not be loaded. */
  readonly createStyle: (assetUrls: MapAssetUrls | undefined) => StyleSpecification;
  readonly overlay: MapOverlay;
  /** The view moves when a value changes, and the rider can pan and zoom in between. */
  readonly camera: MapCamera;
  /** 0 moves the camera with no animation. */
  readonly cameraDurationMs: number;
  /** Read on mount. */
  readonly limits: MapLimits;
  readonly onPress: (point: Coordinates, zoom: number) => void;
}
