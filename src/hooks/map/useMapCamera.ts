import { type RefObject, useEffect, useState } from 'react';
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
  const [move, setMove] = useState<{ target: Camera; durationMs: number } | null>(null);
  const [lastFit, setLastFit] = useState({ focusBounds, hasLayout });

  function moveCamera(target: Camera): void {
    // The first layout corrects a camera that was fitted to the window, which must not be seen.
    const isAnimated = lastFit.hasLayout && !isMotionReduced;
    setMove({ target, durationMs: isAnimated ? MOVE_DURATION_MS : 0 });
    // The target's markers are mounted before the move, so they are there when it ends.
    setCamera(target);
  }

  if (lastFit.focusBounds !== focusBounds || lastFit.hasLayout !== hasLayout) {
    setLastFit({ focusBounds, hasLayout });
    moveCamera(fittedCamera);
  }

  useEffect(() => {
    if (move) mapRef.current?.moveCamera(move.target, move.durationMs);
  }, [mapRef, move]);

  return { camera, viewport, moveCamera, onCameraChange: setCamera, onLayout };
}
