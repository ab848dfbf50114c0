import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { STREET_ZOOM } from '@/constants/map';
import type { MapViewHandle } from '@/services/mapView';
import type { Bounds } from '@/utils/geo/bounds';
import { type Camera, fitCamera, type Viewport } from '@/utils/geo/camera';

import { useLayoutSize } from './useLayoutSize';

const MOVE_DURATION_MS = 450;

interface MapCameraOptions extends Pick<Viewport, 'topInset' | 'bottomInset'> {
  /** The camera fits these bounds at first, and again whenever their identity changes. */
  focusBounds: Bounds;
}

export interface MapCamera {
  camera: Camera;
  viewport: Viewport;
  moveCamera: (camera: Camera) => void;
  onCameraChange: (camera: Camera) => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useMapCamera(
  mapRef: RefObject<MapViewHandle | null>,
  { focusBounds, topInset, bottomInset }: MapCameraOptions,
): MapCamera {
  const isMotionReduced = useReducedMotion();
  const windowSize = useWindowDimensions();
  const { size, onLayout } = useLayoutSize();
  const { width, height } = size ?? windowSize;
  const viewport = { width, height, topInset, bottomInset };
  const hasLayout = size !== null;

  const fittedCamera = fitCamera(focusBounds, viewport, STREET_ZOOM);
  const [camera, setCamera] = useState(fittedCamera);
  const canAnimate = useRef(false);

  function moveCamera(target: Camera): void {
    // The target's markers are mounted before the move, so they are there when it ends.
    setCamera(target);
    mapRef.current?.moveCamera(
      target,
      canAnimate.current && !isMotionReduced ? MOVE_DURATION_MS : 0,
    );
  }

  const fitFocusBounds = useEffectEvent(() => moveCamera(fittedCamera));
  useEffect(() => {
    fitFocusBounds();
    // The first layout corrects a camera that was fitted to the window, which must not be seen.
    canAnimate.current = hasLayout;
  }, [focusBounds, hasLayout]);

  return { camera, viewport, moveCamera, onCameraChange: setCamera, onLayout };
}
