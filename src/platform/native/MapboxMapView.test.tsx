import '@rnmapbox/maps/setup-jest';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { NativeModules } from 'react-native';
import { ClusterBubble } from '../../components/map/ClusterBubble';
import { i18n } from '../../i18n/i18n';
import { usePreferencesStore } from '../../store/preferences';
import type { MapViewProps } from '../mapView';
import { configureMapbox, MapboxMapView, MapboxMarker } from './MapboxMapView';

// The library's mock lacks two event types that its iOS and Android modules export.
Object.assign(NativeModules.RNMBXModule.EventTypes, {
  MapLoadingError: 'MapLoadingError',
  CameraChanged: 'CameraChanged',
});

const TARGET = { lat: 41.03, lng: 28.98, zoom: 11 };

/** The library's own components render here; these are the native views under them. */
function findNativeViews(type: string) {
  return screen.container.queryAll((instance) => instance.type === type);
}

function getNativeMap() {
  return findNativeViews('RNMBXMapView')[0]!;
}

function createMap(props: Partial<MapViewProps> = {}): ReactElement {
  return <MapboxMapView target={TARGET} {...props} />;
}

async function renderMap(props: Partial<MapViewProps> = {}) {
  await render(createMap(props));
  await fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 760 } },
  });
}

async function emitNativeEvent(handlerName: string, nativeEvent: { type?: string; payload: object }) {
  await act(() =>
    getNativeMap().props[handlerName]({
      nativeEvent: { ...nativeEvent, payload: JSON.stringify(nativeEvent.payload) },
    }),
  );
}

it('turns telemetry off once the token is set', async () => {
  const { setAccessToken, setTelemetryEnabled } = NativeModules.RNMBXModule;
  const configuration = configureMapbox('pk.test');
  expect(setAccessToken).toHaveBeenCalledWith('pk.test');
  expect(setTelemetryEnabled).not.toHaveBeenCalled();
  await configuration;
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

it.each(['light', 'dark'] as const)('uses the %s style in that theme', async (appearance) => {
  usePreferencesStore.setState({ appearance });
  await renderMap();
  expect(getNativeMap().props.styleURL).toBe(`mapbox://styles/mapbox/${appearance}-v11`);
});

it('keeps the logo and the attribution above the overlays', async () => {
  await renderMap({ bottomInset: 200 });
  expect(getNativeMap().props).toMatchObject({
    logoEnabled: true,
    attributionEnabled: true,
    logoPosition: { bottom: 208 },
    attributionPosition: { bottom: 208 },
  });
});

it('asks for labels in the chosen language', async () => {
  await i18n.changeLanguage('ru');
  await renderMap();
  expect(getNativeMap().props.localizeLabels).toEqual({ locale: 'ru' });
});

it('shows local names in Turkish', async () => {
  await i18n.changeLanguage('tr');
  await renderMap();
  expect(getNativeMap().props.localizeLabels).toBeUndefined();
  expect(findNativeViews('RNMBXSymbolLayer').map(({ props }) => props.id)).toContain(
    'settlement-major-label',
  );
});

it('starts at the target, longitude first', async () => {
  await renderMap();
  const { defaultStop } = findNativeViews('RNMBXCamera')[0]!.props;
  expect(defaultStop.zoom).toBe(11);
  expect(JSON.parse(defaultStop.centerCoordinate).geometry.coordinates).toEqual([28.98, 41.03]);
});

it('eases to a new target', async () => {
  await renderMap();
  await screen.rerender(createMap({ target: { lat: 39.92, lng: 32.85, zoom: 13 } }));
  const [, stop] = NativeModules.RNMBXCameraModule.updateCameraStop.mock.lastCall;
  expect(stop).toMatchObject({
    zoom: 13,
    duration: 450,
    centerCoordinate: expect.stringContaining('[32.85,39.92]'),
  });
});

it('reports camera changes', async () => {
  const onCameraChange = jest.fn();
  await renderMap({ onCameraChange });
  await emitNativeEvent('onCameraChanged', {
    payload: { properties: { center: [29.1, 40.9], zoom: 12.5 }, gestures: { isGestureActive: true } },
  });
  expect(onCameraChange).toHaveBeenCalledWith({ lat: 40.9, lng: 29.1, zoom: 12.5 }, true);
});

it('reports the coordinate of a press', async () => {
  const onPress = jest.fn();
  await renderMap({ onPress });
  await emitNativeEvent('onPress', { payload: { geometry: { coordinates: [29.1, 40.9] } } });
  expect(onPress).toHaveBeenCalledWith({ lat: 40.9, lng: 29.1 });
});

it('reports an error before the style has loaded', async () => {
  const onLoadError = jest.fn();
  await renderMap({ onLoadError });
  await emitNativeEvent('onMapChange', { type: 'MapLoadingError', payload: {} });
  expect(onLoadError).toHaveBeenCalledTimes(1);
});

it('ignores a tile error after the style has loaded', async () => {
  const onLoadError = jest.fn();
  await renderMap({ onLoadError });
  await emitNativeEvent('onMapChange', { type: 'DidFinishLoadingStyle', payload: {} });
  await emitNativeEvent('onMapChange', { type: 'MapLoadingError', payload: { tileId: 'x:1 y:2 z:3' } });
  expect(onLoadError).not.toHaveBeenCalled();
});

it("mounts the location puck, which would prompt on iOS, only with the user's location", async () => {
  await renderMap();
  expect(findNativeViews('RNMBXNativeUserLocation')).toHaveLength(0);
  await screen.rerender(createMap({ userLocation: TARGET }));
  expect(findNativeViews('RNMBXNativeUserLocation')).toHaveLength(1);
});

it('disables gestures on a static map', async () => {
  await renderMap({ isStatic: true });
  expect(getNativeMap().props).toMatchObject({
    scrollEnabled: false,
    zoomEnabled: false,
    rotateEnabled: false,
  });
});

it("places the app's own pressable components as markers", async () => {
  const onPress = jest.fn();
  await renderMap({
    children: (
      <MapboxMarker lat={41} lng={29} anchor="center">
        <ClusterBubble eventCount={12} onPress={onPress} />
      </MapboxMarker>
    ),
  });
  await userEvent.press(screen.getByRole('button', { name: '12 events, zoom in' }));
  expect(findNativeViews('RNMBXMarkerView')[0]?.props).toMatchObject({
    coordinate: [29, 41],
    allowOverlap: true,
  });
  expect(onPress).toHaveBeenCalledTimes(1);
});
