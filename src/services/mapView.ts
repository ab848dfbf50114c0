import type { ReactElement, Ref } from 'react';

import type { Camera } from '@/utils/geo/camera';
import type { Position } from '@/utils/geo/position';

/** `failed` can recover or be retried; `unavailable` means that the build has no map provider. */
export type MapStatus = 'loading' | 'ready' | 'failed' | 'unavailable';

export interface MapMarker {
  id: string;
  position: Position;
  /** The point of `element` that lies on `position`, as fractions of its width and height. */
  anchor: { x: number; y: number };
  /** A selected marker is drawn in front of the others. */
  isSelected?: boolean;
  /** An inert marker lets taps through to what lies behind it. */
  isInert?: boolean;
  element: ReactElement;
}

export interface MapViewHandle {
  moveCamera(camera: Camera, durationMs: number): void;
}

/** A north-up Web Mercator map that fills its parent. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialCamera: Camera;
  markers: readonly MapMarker[];
  /** A static map ignores gestures, so a drag on it scrolls its parent. */
  isStatic?: boolean;
  /** Raises the provider's attribution above the bottom safe area. */
  bottomInset?: number;
  /** Called once the camera has come to rest. */
  onCameraChange?: (camera: Camera) => void;
  /** Called for a tap outside every marker. */
  onPress?: () => void;
  onStatusChange: (status: MapStatus) => void;
}

/** The strip above `bottomInset` that holds the attribution. Controls must leave it uncovered. */
export const ATTRIBUTION_HEIGHT = 34;
