import type { ReviewDto } from '@/store/api/api.generated';

interface ReviewViewer {
  userId?: string;
  /** Comes from its own query, because it may be on a page that is not loaded. */
  ownReview?: ReviewDto;
  blockedAuthorIds: string[];
}

/** Puts the viewer's own review first and leaves out blocked authors. */
export function getVisibleReviews(
  loadedReviews: ReviewDto[],
  { userId, ownReview, blockedAuthorIds }: ReviewViewer,
): ReviewDto[] {
  const excludedAuthorIds = new Set([userId, ...blockedAuthorIds]);
  const otherReviews = loadedReviews.filter(({ author }) => !excludedAuthorIds.has(author.id));
  return ownReview ? [ownReview, ...otherReviews] : otherReviews;
}
