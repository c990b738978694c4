import {
  addProtocol,
  LngLat,
  MapLibreMap,
  setWorkerUrl,
  type TransformConstrainFunction,
} from 'maplibre-gl';
import { PMTiles, Protocol } from 'pmtiles';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';

import type { MapAssetUrls, MapLimits, MapViewProps } from '@/core/devices/map-view';

const TILES_KEY = 'tiles';
const ASSET_URLS: MapAssetUrls = {
  tiles: `pmtiles://${TILES_KEY}`,
  glyphs: '/map/{fontstack}-{range}.pbf',
};

/** Points maplibre-gl at the files that `copyMapWorker` publishes. */
function configureMaplibre(): void {
  // The archive is small, and reading it whole works on servers without range requests.
  let archive: Promise<ArrayBuffer> | undefined;
  const protocol = new Protocol();
  protocol.add(
    new PMTiles({
      getKey: () => TILES_KEY,
      async getBytes(offset, length) {
        archive ??= fetch('/map/tiles.pmtiles').then((response) => response.arrayBuffer());
        return { data: (await archive).slice(offset, offset + length) };
      },
    }),
  );
  addProtocol('pmtiles', protocol.tile);
  setWorkerUrl('/maplibre-gl-worker.mjs');
}

function clampNumber(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(value, max));
}

/** Confines the centre, as the phone does. The `maxBounds` option confines the visible area. */
function createConstraint({
  minZoom,
  maxZoom,
  centerBounds,
}: MapLimits): TransformConstrainFunction {
  const [west, south, east, north] = centerBounds;
  return ({ lng, lat }, zoom) => ({
    center: new LngLat(clampNumber(lng, west, east), clampNumber(lat, south, north)),
    zoom: clampNumber(zoom, minZoom, maxZoom),
  });
}

configureMaplibre();

export function BrowserMapView({
  createStyle,
  overlay,
  camera,
  cameraDurationMs,
  limits,
  onPress,
}: MapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(undefined);

  const reportPress = useEffectEvent(onPress);
  const createMap = useEffectEvent((container: HTMLDivElement) => {
    const map = new MapLibreMap({
      container,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      keyboard: false,
      transformConstrain: createConstraint(limits),
    });
    map.touchZoomRotate.disableRotation();
    map.getCanvas().tabIndex = -1;
    map.jumpTo(camera);
    // Screenshots wait for this attribute.
    map.on('render', () => container.removeAttribute('data-map-idle'));
    map.on('idle', () => container.setAttribute('data-map-idle', ''));
    return map;
  });
  const moveCamera = useEffectEvent(() => {
    mapRef.current?.easeTo({ ...camera, duration: cameraDurationMs });
  });

  useEffect(() => {
    if (containerRef.current === null) return undefined;
    try {
      const map = createMap(containerRef.current);
      map.on('click', ({ lngLat }) =>
        reportPress({ lat: lngLat.lat, lon: lngLat.lng }, map.getZoom()),
      );
      mapRef.current = map;
      return () => map.remove();
    } catch (error) {
      console.warn('The map is not shown: the browser has no WebGL', error);
      return undefined;
    }
  }, []);

  useEffect(() => {
    const style = createStyle(ASSET_URLS);
    mapRef.current?.setStyle({
      ...style,
      sources: { ...style.sources, [overlay.sourceId]: { type: 'geojson', data: overlay.data } },
      layers: [...style.layers, ...overlay.layers],
    });
  }, [createStyle, overlay]);

  const cameraKey = JSON.stringify(camera);
  useEffect(() => moveCamera(), [cameraKey]);

  return (
    <div
      ref={containerRef}
      data-testid="map"
      style={{ position: 'absolute', inset: 0, touchAction: 'none' }}
    />
  );
}
