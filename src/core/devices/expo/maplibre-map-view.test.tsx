import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { loadMapAssetUrls } from './map-assets';
import { MaplibreMapView } from './maplibre-map-view';

jest.mock('./map-assets', () => ({ loadMapAssetUrls: jest.fn() }));
jest.mock('@maplibre/maplibre-react-native', () => {
  const { View } = jest.requireActual('react-native');
  return {
    Map: (props) => <View {...props} testID="map" />,
    Camera: (props) => <View {...props} testID="camera" />,
    GeoJSONSource: (props) => <View {...props} testID="overlay" />,
    Layer: () => null,
  };
});

const assetUrls = { tiles: 'pmtiles://file:///tiles', glyphs: 'file:///{fontstack}-{range}.pbf' };
const camera = {
  center: [-38.56, -3.77],
  zoom: 12,
  padding: { top: 100, right: 0, bottom: 500, left: 0 },
};
const defaultProps = {
  createStyle: (urls) => ({ version: 8, sources: {}, layers: [], metadata: { urls } }),
  overlay: { sourceId: 'rider', data: { type: 'FeatureCollection', features: [] }, layers: [] },
  camera,
  cameraDurationMs: 450,
  limits: { minZoom: 9, maxZoom: 14, centerBounds: [-39, -4, -38, -3] },
  onPress: jest.fn(),
};

async function renderMap(props = {}) {
  await render(<MaplibreMapView {...defaultProps} {...props} />);
  await act(async () => {});
}

function getAssetUrls() {
  return screen.getByTestId('map').props.mapStyle.metadata.urls;
}

beforeEach(() => {
  loadMapAssetUrls.mockResolvedValue(assetUrls);
});

test('the style gets the local files', async () => {
  await renderMap();

  expect(getAssetUrls()).toBe(assetUrls);
});

test('the map is drawn without the files when they cannot be prepared', async () => {
  loadMapAssetUrls.mockRejectedValue(new Error('No space left on device'));

  await renderMap();

  expect(getAssetUrls()).toBeUndefined();
});

test('a style that fails to load is replaced by the one without files', async () => {
  await renderMap();

  await fireEvent(screen.getByTestId('map'), 'didFailLoadingMap');

  expect(getAssetUrls()).toBeUndefined();
});

test('a press reports its position and the zoom that the rider chose', async () => {
  await renderMap();

  await fireEvent(screen.getByTestId('map'), 'regionDidChange', { nativeEvent: { zoom: 13.5 } });
  await fireEvent.press(screen.getByTestId('map'), { nativeEvent: { lngLat: [-38.5, -3.7] } });

  expect(defaultProps.onPress).toHaveBeenCalledWith({ lon: -38.5, lat: -3.7 }, 13.5);
});

test('the camera starts at its target and eases afterwards', async () => {
  await renderMap();

  expect(screen.getByTestId('camera').props).toMatchObject({
    ...camera,
    initialViewState: camera,
    easing: 'ease',
    duration: 450,
  });
});

test('with no duration the camera has no easing, which makes it jump', async () => {
  await renderMap({ cameraDurationMs: 0 });

  expect(screen.getByTestId('camera').props.easing).toBeUndefined();
});
