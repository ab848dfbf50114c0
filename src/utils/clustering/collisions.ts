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
 * Merges `candidates` until the frames of all that remain are at least `gap` points apart. A group
 * merges into the first earlier one that it collides with.
 */
export function mergeCollisions(
  candidates: readonly PlacedGroup[],
  gap: number,
  placeGroup: (group: PinGroup) => PlacedGroup,
): PlacedGroup[] {
  const separateGroups: PlacedGroup[] = [];
  const mergedGroups = new Map<PlacedGroup, PinGroup>();
  for (const candidate of candidates) {
    const target = separateGroups.find(({ frame }) => hasCollision(frame, candidate.frame, gap));
    if (target) {
      const targetGroup = mergedGroups.get(target) ?? target.group;
      mergedGroups.set(target, mergePinGroups(targetGroup, candidate.group));
    } else {
      separateGroups.push(candidate);
    }
  }
  if (mergedGroups.size === 0) return separateGroups;

  // A merged marker has another size and position, so it can collide in turn. Updating frames
  // between passes, not after each merge, keeps a merge from propagating across the whole screen.
  const nextCandidates = separateGroups.map((placed) => {
    const mergedGroup = mergedGroups.get(placed);
    return mergedGroup ? placeGroup(mergedGroup) : placed;
  });
  return mergeCollisions(nextCandidates, gap, placeGroup);
}
