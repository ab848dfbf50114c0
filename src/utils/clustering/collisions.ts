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

/**
 * Merges `groups` until the markers of all that remain are at least `gap` points apart. A group
 * merges into the first earlier one that it collides with.
 */
export function mergeCollisions(
  groups: readonly PinGroup[],
  zoom: number,
  gap: number,
  labelOptions: LabelOptions,
): PlacedGroup[] {
  const placedGroups: PlacedGroup[] = [];
  for (const group of groups) {
    const frame = getMarkerFrame(group, zoom, labelOptions);
    const collided = placedGroups.find((placed) => hasCollision(placed.frame, frame, gap));
    if (collided) collided.group = mergePinGroups(collided.group, group);
    else placedGroups.push({ group, frame });
  }
  if (placedGroups.length === groups.length) return placedGroups;

  // A merged marker has another size and position, so it can collide in turn. Updating frames
  // between passes, not after each merge, keeps a merge from propagating across the whole screen.
  const mergedGroups = placedGroups.map(({ group }) => group);
  return mergeCollisions(mergedGroups, zoom, gap, labelOptions);
}
