import {
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useState,
  type WheelEvent,
} from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useLayoutSize } from '@/hooks/map/useLayoutSize';
import type { MapMarker, MapViewProps } from '@/services/mapView';
import { type Camera, type Size, toScreenPoint } from '@/utils/geo/camera';

import { hasScenario } from '../scenario';
import { Basemap } from './Basemap';
import { panCamera, zoomCamera } from './cameraMoves';
import { useFakeCamera } from './useFakeCamera';

const DOUBLE_TAP_DURATION_MS = 250;
const MAX_TAP_DISTANCE = 8;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;

/** A stand-in for Mapbox that runs in a browser and on a phone. */
export function FakeMapView(props: MapViewProps): ReactElement {
  const { isStatic, onStatusChange } = props;
  const { size, onLayout } = useLayoutSize();
  const hasFailed = hasScenario('tilesFailed');

  useEffect(() => {
    onStatusChange(hasFailed ? 'failed' : 'ready');
  }, [hasFailed, onStatusChange]);

  return (
    <View style={[styles.map, isStatic && styles.staticMap]} onLayout={onLayout}>
      {size && !hasFailed && <MapCanvas {...props} size={size} />}
    </View>
  );
}

function MapCanvas({
  ref,
  initialCamera,
  markers,
  onCameraChange,
  onPress,
  size,
}: MapViewProps & { size: Size }): ReactElement {
  const { camera, updateCamera, animateCamera } = useFakeCamera(initialCamera, onCameraChange);
  useImperativeHandle(ref, () => ({ moveCamera: animateCamera }));
  // A browser clicks the marker on which a mouse drag began, unless it is remounted first.
  const [dragCount, setDragCount] = useState(0);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .minDistance(MAX_TAP_DISTANCE)
    .onChange(({ changeX, changeY }) =>
      updateCamera((current) => panCamera(current, { x: -changeX, y: -changeY })),
    )
    .onEnd(() => setDragCount((count) => count + 1));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX: x, focalY: y }) =>
      updateCamera((current) => zoomCamera(current, size, Math.log2(scaleChange), { x, y })),
    );
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onStart((focus) => animateCamera(zoomCamera(camera, size, 1, focus), DOUBLE_TAP_DURATION_MS));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(() => onPress?.());

  // React Native's types omit onWheel: the browser's View forwards it, and a phone's ignores it.
  const browserProps = {
    onWheel({ currentTarget, clientX, clientY, deltaY }: WheelEvent): void {
      const { left, top } = currentTarget.getBoundingClientRect();
      const focus = { x: clientX - left, y: clientY - top };
      const zoomDelta = -deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL;
      updateCamera((current) => zoomCamera(current, size, zoomDelta, focus));
    },
  };

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View collapsable={false} style={[StyleSheet.absoluteFill, browserStyle]} {...browserProps}>
        <GestureDetector gesture={Gesture.Simultaneous(doubleTap, tap)}>
          <View testID="basemap" collapsable={false} style={StyleSheet.absoluteFill}>
            <Basemap markers={markers} camera={camera} size={size} />
          </View>
        </GestureDetector>
        {markers.map((marker) => (
          <View key={`${marker.id}:${dragCount}`} style={getMarkerStyle(marker, camera, size)}>
            {marker.element}
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

function getMarkerStyle(marker: MapMarker, camera: Camera, size: Size): ViewStyle {
  const { x, y } = toScreenPoint(marker.position, camera, size);
  return {
    position: 'absolute',
    zIndex: marker.isSelected ? 1 : 0,
    pointerEvents: marker.isInert ? 'none' : 'auto',
    transform: [
      { translateX: Math.round(x) },
      { translateY: Math.round(y) },
      { translateX: `${-100 * marker.anchor.x}%` },
      { translateY: `${-100 * marker.anchor.y}%` },
    ],
  };
}

// Unlike `overflow: hidden`, this stops a browser from scrolling to a focused marker.
const browserStyle: object = { contain: 'paint' };

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  staticMap: { pointerEvents: 'none' },
});
