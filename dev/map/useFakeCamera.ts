import { type Dispatch, type SetStateAction, useEffect, useEffectEvent, useState } from 'react';
import { Easing } from 'react-native';

import type { Camera } from '@/utils/geo/camera';

import { interpolateCamera } from './cameraMoves';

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
    let frame = requestAnimationFrame(function drawFrame() {
      const progress = Math.min((performance.now() - startedAt) / durationMs, 1);
      setCamera(
        progress < 1 ? interpolateCamera(from, to, Easing.out(Easing.cubic)(progress)) : to,
      );
      if (progress < 1) frame = requestAnimationFrame(drawFrame);
      else setAnimation(null);
    });
    return () => cancelAnimationFrame(frame);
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
