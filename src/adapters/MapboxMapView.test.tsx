// The library's own components run here. Only its native modules are mocked, so the tests read
// the props that reach native code and send the events that native code emits.
import '@rnmapbox/maps/setup-jest';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, type ReactElement } from 'react';
import { NativeModules, Text } from 'react-native';

import type { MapViewHandle, MapViewProps } from '@/services/mapView';
import { type Appearance, ThemeProvider } from '@/theme';

import { CAMERA_DEBOUNCE_MS, createMapboxMapView, LOAD_TIMEOUT_MS } from './MapboxMapView';

const { RNMBXModule, RNMBXCameraModule } = NativeModules;
// Both native modules export these two event types, which the library's mock omits.
Object.assign(RNMBXModule.EventTypes, {
  CameraChanged: 'camerachanged',
  MapLoadingError: 'maploadingerror',
});

const BEACH_CAMERA = { center: { lat: 39.478, lon: -0.323 }, zoom: 15 };
const onStatusChange = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  RNMBXModule.setAccessToken.mockResolvedValue('pk.test');
});

afterEach(() => jest.useRealTimers());

function findNativeViews(name: string): (typeof screen.root)[] {
  return screen.UNSAFE_root.findAll((node) => node.type === name);
}

function getNativeProps(name: string): (typeof screen.root)['props'] {
  return findNativeViews(name)[0].props;
}

/** The library mounts its native map after the first layout. */
async function completeLayout(): Promise<void> {
  await act(async () => undefined);
  for (const view of findNativeViews('View')) {
    fireEvent(view, 'layout', { nativeEvent: { layout: { width: 390, height: 760 } } });
  }
}

async function renderMap(
  props: Partial<MapViewProps> = {},
  MapView = createMapboxMapView('pk.test'),
): Promise<{ setAppearance: (appearance: Appearance) => Promise<void> }> {
  const createElement = (appearance: Appearance): ReactElement => (
    <ThemeProvider appearance={appearance}>
      <MapView
        initialCamera={{ center: { lat: 39.47, lon: -0.376 }, zoom: 12 }}
        markers={[]}
        onStatusChange={onStatusChange}
        {...props}
      />
    </ThemeProvider>
  );
  render(createElement('light'));
  await completeLayout();
  return {
    setAppearance(appearance) {
      screen.rerender(createElement(appearance));
      return completeLayout();
    },
  };
}

/** Native code sends payloads as JSON strings. */
function emitNativeEvent(handlerName: string, payload: object, type?: string): void {
  const nativeEvent = { type, payload: JSON.stringify(payload) };
  act(() => getNativeProps('RNMBXMapView')[handlerName]({ nativeEvent }));
}

function finishLoading(): void {
  emitNativeEvent('onMapChange', {}, RNMBXModule.EventTypes.DidFinishLoadingStyle);
  emitNativeEvent('onMapChange', {}, RNMBXModule.EventTypes.DidFinishLoadingMap);
}

function emitCameraChange(center: [lon: number, lat: number], zoom: number): void {
  emitNativeEvent('onCameraChanged', {
    properties: { center, zoom, bounds: { ne: center, sw: center }, heading: 0, pitch: 0 },
    gestures: { isGestureActive: true },
  });
}

function advanceTime(durationMs: number): void {
  act(() => jest.advanceTimersByTime(durationMs));
}

function parseCameraStop(stop: { centerCoordinate: string; zoom: number }): typeof BEACH_CAMERA {
  const [lon, lat] = JSON.parse(stop.centerCoordinate).geometry.coordinates;
  return { center: { lat, lon }, zoom: stop.zoom };
}

describe('configuration', () => {
  it('sets the token and turns telemetry off', async () => {
    await renderMap();

    expect(RNMBXModule.setAccessToken).toHaveBeenCalledWith('pk.test');
    expect(RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
  });

  it('touches no native map until the token is set', async () => {
    RNMBXModule.setAccessToken.mockReturnValue(new Promise(() => undefined));

    await renderMap();

    expect(RNMBXModule.setTelemetryEnabled).not.toHaveBeenCalled();
    expect(findNativeViews('RNMBXMapView')).toHaveLength(0);
  });

  it.each([undefined, ''])('reports unavailable for the token %p', async (accessToken) => {
    await renderMap({}, createMapboxMapView(accessToken));

    expect(onStatusChange.mock.calls).toEqual([['unavailable']]);
  });

  it('keeps the logo and the attribution above the bottom inset', async () => {
    await renderMap({ bottomInset: 34 });

    expect(getNativeProps('RNMBXMapView')).toMatchObject({
      logoEnabled: true,
      attributionEnabled: true,
      logoPosition: { bottom: 38 },
      attributionPosition: { bottom: 38 },
    });
  });

  it('keeps the map flat and north up, as the marker layout assumes', async () => {
    await renderMap();

    expect(getNativeProps('RNMBXMapView')).toMatchObject({
      projection: 'mercator',
      rotateEnabled: false,
      pitchEnabled: false,
    });
  });

  it('passes markers longitude first, and stops Mapbox from hiding them', async () => {
    const anchor = { x: 0.5, y: 1 };
    const marker = { id: 'pin', position: BEACH_CAMERA.center, anchor, element: <Text>Free</Text> };

    await renderMap({ markers: [{ ...marker, isSelected: true }] });

    expect(getNativeProps('RNMBXMarkerView')).toMatchObject({
      coordinate: [-0.323, 39.478],
      anchor,
      isSelected: true,
      allowOverlap: true,
    });
  });
});

describe('loading', () => {
  it.each([
    [LOAD_TIMEOUT_MS - 1, ['ready']],
    [LOAD_TIMEOUT_MS, ['failed', 'ready']],
  ])('for tiles that arrive after %i ms, reports %j', async (delayMs, expectedStatuses) => {
    await renderMap();

    advanceTime(delayMs);
    finishLoading();
    advanceTime(LOAD_TIMEOUT_MS);

    expect(onStatusChange.mock.calls.flat()).toEqual(expectedStatuses);
  });

  it('ignores the error of a single tile', async () => {
    await renderMap();

    emitNativeEvent('onMapChange', { tileId: 'x:1' }, RNMBXModule.EventTypes.MapLoadingError);

    expect(onStatusChange).not.toHaveBeenCalled();
  });
});

describe('camera and taps', () => {
  it('reports only the last camera of a gesture', async () => {
    const onCameraChange = jest.fn();
    await renderMap({ onCameraChange });
    finishLoading();

    emitCameraChange([-0.35, 39.47], 13);
    emitCameraChange([-0.323, 39.478], 15);
    advanceTime(CAMERA_DEBOUNCE_MS);

    expect(onCameraChange.mock.calls).toEqual([[BEACH_CAMERA]]);
  });

  it('ignores the camera of a map that has no style yet', async () => {
    const onCameraChange = jest.fn();
    await renderMap({ onCameraChange });

    emitCameraChange([0, 0], 0);
    advanceTime(CAMERA_DEBOUNCE_MS);

    expect(onCameraChange).not.toHaveBeenCalled();
  });

  it('sends moveCamera to the native camera', async () => {
    const ref = createRef<MapViewHandle>();
    await renderMap({ ref });

    await act(async () => ref.current?.moveCamera(BEACH_CAMERA, 450));

    const [, stop] = RNMBXCameraModule.updateCameraStop.mock.lastCall;
    expect([parseCameraStop(stop), stop.duration]).toEqual([BEACH_CAMERA, 450]);
  });

  it('mounts a new dark map at the same camera when the theme changes', async () => {
    const { setAppearance } = await renderMap();
    const [lightMap] = findNativeViews('RNMBXMapView');
    finishLoading();
    emitCameraChange([-0.323, 39.478], 15);
    advanceTime(CAMERA_DEBOUNCE_MS);

    await setAppearance('dark');

    expect(findNativeViews('RNMBXMapView').includes(lightMap)).toBe(false);
    expect(getNativeProps('RNMBXMapView').styleURL).toBe('mapbox://styles/mapbox/dark-v11');
    expect(parseCameraStop(getNativeProps('RNMBXCamera').defaultStop)).toEqual(BEACH_CAMERA);
  });

  it('reports a tap on the map', async () => {
    const onPress = jest.fn();
    await renderMap({ onPress });

    emitNativeEvent('onPress', {
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [0, 0] },
    });

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});
