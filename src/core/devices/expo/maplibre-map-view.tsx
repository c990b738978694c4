import { Camera, GeoJSONSource, Layer, Map as NativeMap } from '@maplibre/maplibre-react-native';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';

import type { MapAssetUrls, MapViewProps } from '@/core/devices/map-view';

import { loadMapAssetUrls } from './map-assets';

type AssetState =
  | { readonly status: 'loading' }
  | { readonly status: 'ready'; readonly urls: MapAssetUrls }
  | { readonly status: 'failed' };

export function MaplibreMapView({
  createStyle,
  overlay,
  camera,
  cameraDurationMs,
  limits,
  onPress,
}: MapViewProps): ReactElement | null {
  const [assets, setAssets] = useState<AssetState>({ status: 'loading' });
  const currentZoom = useRef(camera.zoom);
  const mapStyle = useMemo(() => {
    if (assets.status === 'loading') return undefined;
    return createStyle(assets.status === 'ready' ? assets.urls : undefined);
  }, [assets, createStyle]);

  useEffect(() => {
    loadMapAssetUrls().then(
      (urls) => setAssets({ status: 'ready', urls }),
      () => setAssets({ status: 'failed' }),
    );
  }, []);

  if (mapStyle === undefined) return null;
  return (
    <NativeMap
      mapStyle={mapStyle}
      // The default surface view does not follow Android's screen transitions.
      androidView="texture"
      attribution={false}
      compass={false}
      logo={false}
      touchPitch={false}
      touchRotate={false}
      onDidFailLoadingMap={() => {
        if (assets.status === 'ready') setAssets({ status: 'failed' });
      }}
      onRegionDidChange={({ nativeEvent }) => {
        currentZoom.current = nativeEvent.zoom;
      }}
      // The event's `point` is unusable: it is in pixels on Android and in points on iOS.
      onPress={({ nativeEvent: { lngLat } }) =>
        onPress({ lon: lngLat[0], lat: lngLat[1] }, currentZoom.current)
      }
    >
      <Camera
        {...camera}
        initialViewState={camera}
        duration={cameraDurationMs}
        easing={cameraDurationMs > 0 ? 'ease' : undefined}
        minZoom={limits.minZoom}
        maxZoom={limits.maxZoom}
        maxBounds={limits.centerBounds}
      />
      <GeoJSONSource id={overlay.sourceId} data={overlay.data}>
        {overlay.layers.map((layer) => (
          <Layer key={layer.id} {...layer} />
        ))}
      </GeoJSONSource>
    </NativeMap>
  );
}
