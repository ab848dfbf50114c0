import type { Size } from '@/utils/geo/camera';
import { type Point, projectPosition } from '@/utils/geo/mercator';

import { getMarkerAnchor, type LabelOptions, measureMarker } from './markerSize';
import { mergePinGroups, type PinGroup } from './pinGroup';

/** A rectangle on the Web Mercator plane at one zoom, in points. */
export interface Frame {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface PlacedGroup {
  group: PinGroup;
  frame: Frame;
}

export function createFrame(point: Point, { width, height }: Size, anchor: Point): Frame {
  const left = point.x - anchor.x * width;
  const top = point.y - anchor.y * height;
  return { left, top, right: left + width, bottom: top + height };
}

export function getMarkerFrame(group: PinGroup, zoom: number, labelOptions: LabelOptions): Frame {
  const size = measureMarker(group, labelOptions);
  return createFrame(projectPosition(group, zoom), size, getMarkerAnchor(group));
}

/** Returns whether the frames overlap or are less than `gap` points apart. */
export function hasCollision(first: Frame, second: Frame, gap: number): boolean {
  return (
    first.left < second.right + gap &&
    second.left < first.right + gap &&
    first.top < second.bottom + gap &&
    second.top < first.bottom + gap
  );
}

/** Merges `groups` until the markers of all that remain are at least `gap` points apart. */
export function mergeCollisions(
  groups: readonly PinGroup[],
  zoom: number,
  gap: number,
  labelOptions: LabelOptions,
): PlacedGroup[] {
  const placedGroups: PlacedGroup[] = [];

  function placeGroup(group: PinGroup): void {
    const frame = getMarkerFrame(group, zoom, labelOptions);
    const index = placedGroups.findIndex((placed) => hasCollision(placed.frame, frame, gap));
    if (index === -1) {
      placedGroups.push({ group, frame });
      return;
    }
    // The merged marker has another size and position, so it can collide in turn.
    const [collided] = placedGroups.splice(index, 1);
    placeGroup(mergePinGroups(collided.group, group));
  }

  groups.forEach(placeGroup);
  return placedGroups;
}
