import {
  Camera as MapboxCamera,
  type MapState,
  MapView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
} from '@rnmapbox/maps';
import {
  type ComponentType,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';

import { CITY_BOUNDS, MAX_ZOOM, MIN_ZOOM } from '@/constants/map';
import type { MapViewProps } from '@/services/mapView';
import { spacing, useTheme } from '@/theme';
import type { Camera } from '@/utils/geo/camera';

export const LOAD_TIMEOUT_MS = 12_000;
export const CAMERA_DEBOUNCE_MS = 80;

const LIGHT_STYLE_URL = 'mapbox://styles/mapbox/streets-v12';
const DARK_STYLE_URL = 'mapbox://styles/mapbox/dark-v11';

const MAX_BOUNDS = {
  ne: [CITY_BOUNDS.east, CITY_BOUNDS.north],
  sw: [CITY_BOUNDS.west, CITY_BOUNDS.south],
};

/** Returns the Mapbox map, or a map that reports `unavailable` when `accessToken` is missing. */
export function createMapboxMapView(accessToken: string | undefined): ComponentType<MapViewProps> {
  if (!accessToken) return UnavailableMapView;

  let configuration: Promise<void> | undefined;
  // On Android setTelemetryEnabled constructs a map, so it needs the token and is kept out of
  // the app's start.
  const configureMapbox = (): Promise<void> =>
    (configuration ??= setAccessToken(accessToken).then(() => setTelemetryEnabled(false)));

  return function ConfiguredMapView(props: MapViewProps): ReactElement {
    return <MapboxMapView {...props} configureMapbox={configureMapbox} />;
  };
}

function UnavailableMapView({ onStatusChange }: MapViewProps): null {
  useEffect(() => {
    onStatusChange('unavailable');
  }, [onStatusChange]);
  return null;
}

function MapboxMapView({
  ref,
  initialCamera,
  markers,
  isStatic = false,
  bottomInset = 0,
  onCameraChange,
  onPress,
  onStatusChange,
  configureMapbox,
}: MapViewProps & { configureMapbox: () => Promise<void> }): ReactElement | null {
  const styleUrl = useTheme().isDark ? DARK_STYLE_URL : LIGHT_STYLE_URL;
  const [isConfigured, setIsConfigured] = useState(false);
  const [loadedStyleUrl, setLoadedStyleUrl] = useState<string>();
  const [renderedStyleUrl, setRenderedStyleUrl] = useState<string>();
  // A native map that mounts late, or again after a theme change, starts from this camera.
  const [lastCamera, setLastCamera] = useState(initialCamera);
  const cameraRef = useRef<MapboxCamera>(null);
  const debounceTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const reportFailure = useEffectEvent(() => onStatusChange('failed'));

  useEffect(() => {
    configureMapbox().then(
      () => setIsConfigured(true),
      () => reportFailure(),
    );
  }, [configureMapbox]);

  // onMapLoadingError never fires on Android, and fires for single tiles on iOS.
  useEffect(() => {
    if (renderedStyleUrl === styleUrl) return;
    const timer = setTimeout(() => reportFailure(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [renderedStyleUrl, styleUrl]);

  useEffect(() => () => clearTimeout(debounceTimer.current), []);

  useImperativeHandle(ref, () => ({
    moveCamera(camera, durationMs) {
      clearTimeout(debounceTimer.current);
      setLastCamera(camera);
      cameraRef.current?.setCamera({
        ...toCameraStop(camera),
        animationMode: durationMs > 0 ? 'easeTo' : 'none',
        animationDuration: durationMs,
      });
    },
  }));

  // onMapIdle can stay silent offline, so the end of a move is detected by debouncing.
  function handleCameraChanged({ properties: { center, zoom } }: MapState): void {
    // Until the style has loaded, events can carry the SDK's default camera.
    if (loadedStyleUrl !== styleUrl) return;
    const camera = { center: { lat: center[1], lon: center[0] }, zoom };
    clearTimeout(debounceTimer.current);
    debounceTimer.current = setTimeout(() => {
      setLastCamera(camera);
      onCameraChange?.(camera);
    }, CAMERA_DEBOUNCE_MS);
  }

  function handleMapLoaded(): void {
    setRenderedStyleUrl(styleUrl);
    onStatusChange('ready');
  }

  if (!isConfigured) return null;

  const ornamentBottom = bottomInset + spacing.xs;
  return (
    <MapView
      // iOS drops its markers when the style changes, so each style gets a map of its own.
      key={styleUrl}
      style={styles.map}
      styleURL={styleUrl}
      projection="mercator"
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ left: spacing.md, bottom: ornamentBottom }}
      attributionPosition={{ right: spacing.sm, bottom: ornamentBottom }}
      // Android: a TextureView is clipped by rounded corners, and a parent must not take the drag.
      surfaceView={false}
      requestDisallowInterceptTouchEvent={!isStatic}
      onDidFinishLoadingStyle={() => setLoadedStyleUrl(styleUrl)}
      onDidFinishLoadingMap={handleMapLoaded}
      onCameraChanged={handleCameraChanged}
      onPress={() => onPress?.()}
    >
      <MapboxCamera
        ref={cameraRef}
        defaultSettings={toCameraStop(lastCamera)}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
        maxBounds={MAX_BOUNDS}
      />
      {markers.map(({ id, position, anchor, isSelected, isInert, element }) => (
        <MarkerView
          key={id}
          coordinate={[position.lon, position.lat]}
          anchor={anchor}
          isSelected={isSelected}
          pointerEvents={isInert ? 'none' : 'auto'}
          allowOverlap
        >
          {element}
        </MarkerView>
      ))}
    </MapView>
  );
}

function toCameraStop({ center, zoom }: Camera): { centerCoordinate: number[]; zoomLevel: number } {
  return { centerCoordinate: [center.lon, center.lat], zoomLevel: zoom };
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
