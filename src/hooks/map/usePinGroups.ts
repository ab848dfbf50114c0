import { useMemo } from 'react';

import type { PlanPinDto } from '@/store/api/api.generated';
import { findExpansionCamera, layoutMarkers } from '@/utils/clustering/markerLayout';
import type { PinGroup } from '@/utils/clustering/pinGroup';
import { buildPinIndex } from '@/utils/clustering/pinIndex';
import type { Camera, Viewport } from '@/utils/geo/camera';

import { useLabelOptions } from './useLabelOptions';

interface PinGroups {
  groups: PinGroup[];
  /** Null for a cluster that no zoom splits. */
  getExpansionCamera: (cluster: PinGroup) => Camera | null;
}

export function usePinGroups(
  pins: readonly PlanPinDto[],
  camera: Camera,
  viewport: Viewport,
): PinGroups {
  // React Compiler would cache the index together with the layout, and rebuild it on every move.
  const index = useMemo(() => buildPinIndex(pins), [pins]);
  const labelOptions = useLabelOptions();
  const input = { index, camera, viewport, labelOptions };

  return {
    groups: layoutMarkers(input),
    getExpansionCamera: (cluster) => findExpansionCamera(cluster, input),
  };
}
