import type { PendingRevisionDto, ReviewQueueDto } from '@/store/api/api.generated';
import { getErrorCode } from '@/utils/errors/apiError';

export const QUEUE_TABS = ['revisions', 'applications', 'reports'] as const;
export type QueueTab = (typeof QUEUE_TABS)[number];
export type QueueItem = ReviewQueueDto[QueueTab][number];

/** A resubmission is a revision of an archived plan. */
export type RevisionKind = 'new' | 'edit' | 'resubmission';

export function getRevisionKind({ livePlan }: PendingRevisionDto): RevisionKind {
  if (!livePlan) return 'new';
  return livePlan.isAvailable ? 'edit' : 'resubmission';
}

export function countQueueItems(queue: ReviewQueueDto): number {
  return QUEUE_TABS.reduce((itemCount, tab) => itemCount + queue[tab].length, 0);
}

export function omitQueueItem(queue: ReviewQueueDto, itemId: string): ReviewQueueDto {
  const isOtherItem = ({ id }: QueueItem): boolean => id !== itemId;
  return {
    revisions: queue.revisions.filter(isOtherItem),
    applications: queue.applications.filter(isOtherItem),
    reports: queue.reports.filter(isOtherItem),
  };
}

/** Omits every report of the review that the report `reportId` is about. */
export function omitReportedReview(queue: ReviewQueueDto, reportId: string): ReviewQueueDto {
  const reviewId = queue.reports.find(({ id }) => id === reportId)?.review.id;
  return { ...queue, reports: queue.reports.filter(({ review }) => review.id !== reviewId) };
}

/** Returns true if `error` means that the item has left the queue, so that a retry cannot succeed. */
export function isItemClosedError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'ALREADY_DECIDED' || code === 'REVISION_WITHDRAWN' || code === 'NOT_FOUND';
}
