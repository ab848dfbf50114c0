import { MAX_ZOOM } from '@/constants/map';
import { getBounds, isInBounds } from '@/utils/geo/bounds';
import {
  type Camera,
  centerCamera,
  clampZoom,
  fitCamera,
  getVisibleBounds,
  type Viewport,
} from '@/utils/geo/camera';
import { projectPosition } from '@/utils/geo/mercator';

import {
  createFrame,
  getMarkerFrame,
  hasCollision,
  mergeCollisions,
  type PlacedGroup,
} from './collisions';
import type { LabelOptions } from './markerSize';
import type { PinGroup } from './pinGroup';
import { findPinGroups, type PinIndex } from './pinIndex';

const MAX_MARKER_COUNT = 60;

const MIN_MARKER_GAP = 2;
const MARKER_GAP_STEP = 16;

/** Markers this many points outside the viewport are mounted, ready for the next pan. */
const MOUNT_MARGIN = 60;

/** Groups this far outside the viewport take part in merging, so edge clusters are complete. */
const MERGE_MARGIN = 280;

/** A tap on a cluster zooms in by at most this many levels, unless it takes more to split it. */
const EXPANSION_ZOOM_LEVELS = 2;

export interface MarkerLayoutInput {
  index: PinIndex;
  camera: Camera;
  viewport: Viewport;
  labelOptions: LabelOptions;
}

/**
 * Returns one group for each marker to mount, from north to south. No two markers overlap, each
 * pin in view is in exactly one, and there are at most MAX_MARKER_COUNT.
 */
export function layoutMarkers({
  index,
  camera,
  viewport,
  labelOptions,
}: MarkerLayoutInput): PinGroup[] {
  const { center, zoom } = camera;
  const groups = findPinGroups(index, getVisibleBounds(camera, viewport, MERGE_MARGIN), zoom);
  const visibleBounds = getVisibleBounds(camera, viewport);
  const visibleFrame = createFrame(projectPosition(center, zoom), viewport, { x: 0.5, y: 0.5 });
  const placeGroup = (group: PinGroup): PlacedGroup => ({
    group,
    frame: getMarkerFrame(group, zoom, labelOptions),
  });

  let placedGroups = groups.map(placeGroup);
  for (let gap = MIN_MARKER_GAP; ; gap += MARKER_GAP_STEP) {
    placedGroups = mergeCollisions(placedGroups, gap, placeGroup);
    const mounted = placedGroups.filter(
      ({ group, frame }) =>
        hasCollision(frame, visibleFrame, MOUNT_MARGIN) ||
        group.pins.some((pin) => isInBounds(pin, visibleBounds)),
    );
    if (mounted.length <= MAX_MARKER_COUNT) {
      return mounted.map(({ group }) => group).sort((a, b) => b.lat - a.lat);
    }
  }
}

/** Returns a camera at which `cluster` splits, or null if it is one marker even at MAX_ZOOM. */
export function findExpansionCamera(cluster: PinGroup, input: MarkerLayoutInput): Camera | null {
  const { viewport } = input;
  const bounds = getBounds(cluster.pins);
  const clusterPins = new Set(cluster.pins);
  const isWholeCluster = (group: PinGroup): boolean =>
    group.pins.filter((pin) => clusterPins.has(pin)).length === clusterPins.size;

  let { zoom } = input.camera;
  const fittedZoom = fitCamera(bounds, viewport, zoom + EXPANSION_ZOOM_LEVELS).zoom;
  while (zoom < MAX_ZOOM) {
    zoom = clampZoom(Math.max(zoom + 0.5, fittedZoom));
    const camera = centerCamera(bounds, viewport, zoom);
    if (!layoutMarkers({ ...input, camera }).some(isWholeCluster)) return camera;
  }
  return null;
}
