import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { getMapView } from '@/lib/services/device/map';

const mockGetCamera = jest.fn();
const mockSetCamera = jest.fn();

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function NativeMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ getCamera: mockGetCamera, setCamera: mockSetCamera }));
    return <View testID="native-map" {...props} />;
  }
  return { __esModule: true, default: NativeMapView, PROVIDER_GOOGLE: 'google' };
});

const CENTER = { latitude: 42.38, longitude: -82.93 };

function renderMap() {
  Constants.expoConfig.extra.hasMapKey = { [Platform.OS]: true };
  const MapView = getMapView();
  const callbacks = { onTilesLoaded: jest.fn(), onZoomClamped: jest.fn() };
  const createMap = (zoom: number) => (
    <MapView
      camera={{ center: [42.38, -82.93], zoom, headingDeg: 20 }}
      padding={{ horizontal: 10, vertical: 150 }}
      {...callbacks}
    />
  );
  render(createMap(20.6));
  const setZoom = (zoom: number) => screen.rerender(createMap(zoom));
  return { nativeMap: screen.getByTestId('native-map'), setZoom, ...callbacks };
}

test('there is no map without a key for this platform', () => {
  Constants.expoConfig.extra.hasMapKey = { ios: true, android: true, [Platform.OS]: false };

  expect(getMapView()).toBeNull();
});

test('the map is passive Google satellite imagery', () => {
  expect(renderMap().nativeMap.props).toMatchObject({
    provider: 'google',
    mapType: 'satellite',
    scrollEnabled: false,
    zoomEnabled: false,
    rotateEnabled: false,
    pitchEnabled: false,
  });
});

test('the map gets the camera with its heading', () => {
  const { camera } = renderMap().nativeMap.props;

  expect(camera).toEqual({ center: CENTER, zoom: 20.6, heading: 20, pitch: 0 });
});

test('the map gets no padding before it is ready', () => {
  expect(renderMap().nativeMap.props.mapPadding).toBeUndefined();
});

test('a ready map gets symmetric padding', () => {
  const { nativeMap } = renderMap();

  fireEvent(nativeMap, 'mapReady');

  expect(nativeMap.props.mapPadding).toEqual({ top: 150, bottom: 150, left: 10, right: 10 });
});

test('a camera change is also sent as a command', () => {
  const { nativeMap, setZoom } = renderMap();
  fireEvent(nativeMap, 'mapReady');

  setZoom(19);

  expect(mockSetCamera).toHaveBeenLastCalledWith(expect.objectContaining({ zoom: 19 }));
});

test('loaded tiles are reported', () => {
  const { nativeMap, onTilesLoaded } = renderMap();

  fireEvent(nativeMap, 'mapLoaded');

  expect(onTilesLoaded).toHaveBeenCalledTimes(1);
});

test.each([
  ['a clamped zoom is reported', { center: CENTER, zoom: 20 }, [[20]]],
  ['float rounding is not a clamp', { center: CENTER, zoom: 20.59999 }, []],
  ['an earlier camera is not a clamp', { center: { ...CENTER, latitude: 42.3 }, zoom: 18 }, []],
])('%s', async (_, actualCamera, expectedCalls) => {
  const { nativeMap, onZoomClamped } = renderMap();
  mockGetCamera.mockResolvedValue(actualCamera);

  await act(nativeMap.props.onRegionChangeComplete);

  expect(onZoomClamped.mock.calls).toEqual(expectedCalls);
});
