import type { PhotoDto } from '../media/dto/photo.dto';
import type { PlanDetailDto } from '../plans/dto/plan-detail.dto';
import { findNextOrLastOccurrence } from '../plans/plan-mappers';
import { getOccurrenceSpan } from '../plans/schedule/occurrence-span';
import { toOpenMinutes } from '../plans/schedule/open-minutes';
import { getOpenStatus } from '../plans/schedule/open-status';
import { omitOccurrences } from '../revisions/plan-draft';
import type { PendingRevision } from './pending-revisions.repository';

export interface PreviewContext {
  livePlan: PlanDetailDto | null;
  photosByKey: Map<string, PhotoDto>;
  now: Date;
}

/** Returns what GET /plans/:id would return if the revision were approved now. */
export function toPlanPreview(
  revision: PendingRevision,
  { livePlan, photosByKey, now }: PreviewContext,
): PlanDetailDto {
  const { photoKeys, ...content } = omitOccurrences(
    revision.content,
    revision.cancelledOccurrenceIds,
  );
  const photos = photoKeys.flatMap((photoKey) => photosByKey.get(photoKey) ?? []);
  const occurrences = content.occurrences
    .map((occurrence) => ({ ...occurrence, ...getOccurrenceSpan(occurrence), isCancelled: false }))
    .sort((first, second) => first.startsAt.localeCompare(second.startsAt));
  const openingHours = content.openingHours.toSorted(
    (first, second) => first.weekday - second.weekday || first.opens.localeCompare(second.opens),
  );

  return {
    ...content,
    id: revision.planId,
    creator: { id: revision.creatorId, displayName: revision.creatorName },
    creatorFollowerCount: revision.creatorFollowerCount,
    photos,
    coverPhoto: photos.at(0) ?? null,
    occurrences,
    occurrence: findNextOrLastOccurrence(occurrences, now),
    openingHours,
    openStatus: openingHours.length > 0 ? getOpenStatus(toOpenMinutes(openingHours), now) : null,
    dayHours: null,
    ratingAverage: livePlan?.ratingAverage ?? null,
    reviewCount: livePlan?.reviewCount ?? 0,
    isAvailable: true,
  };
}
