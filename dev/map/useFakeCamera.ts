import { type Dispatch, type SetStateAction, useEffect, useEffectEvent, useState } from 'react';
import { Easing } from 'react-native';

import type { Camera } from '@/utils/geo/camera';

import { interpolateCamera } from './cameraMoves';

const FRAME_INTERVAL_MS = 16;
const CAMERA_DEBOUNCE_MS = 80;

export interface FakeCamera {
  camera: Camera;
  /** Cancels a running animation and applies the camera at once. */
  updateCamera: Dispatch<SetStateAction<Camera>>;
  animateCamera: (target: Camera, durationMs: number) => void;
}

interface CameraAnimation {
  from: Camera;
  to: Camera;
  durationMs: number;
}

export function useFakeCamera(
  initialCamera: Camera,
  onCameraChange?: (camera: Camera) => void,
): FakeCamera {
  const [camera, setCamera] = useState(initialCamera);
  const [animation, setAnimation] = useState<CameraAnimation | null>(null);
  const reportCamera = useEffectEvent(() => onCameraChange?.(camera));

  useEffect(() => {
    if (animation) return;
    const timer = setTimeout(() => reportCamera(), CAMERA_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [animation, camera]);

  useEffect(() => {
    if (!animation) return;
    const { from, to, durationMs } = animation;
    const startedAt = performance.now();
    const timer = setInterval(() => {
      const progress = (performance.now() - startedAt) / durationMs;
      if (progress < 1) {
        setCamera(interpolateCamera(from, to, Easing.out(Easing.cubic)(progress)));
      } else {
        setCamera(to);
        setAnimation(null);
      }
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [animation]);

  function updateCamera(update: SetStateAction<Camera>): void {
    setAnimation(null);
    setCamera(update);
  }

  function animateCamera(target: Camera, durationMs: number): void {
    if (durationMs > 0) setAnimation({ from: camera, to: target, durationMs });
    else updateCamera(target);
  }

  return { camera, updateCamera, animateCamera };
}
