import { skipToken } from '@reduxjs/toolkit/query';

import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { showErrorToast } from '@/services/errorToast';
import type { ReviewDto } from '@/store/api/api.generated';
import {
  useListBlocksQuery,
  useListMyReviewsQuery,
  useListReviewPagesInfiniteQuery,
} from '@/store/api/reviewsApi';
import { getVisibleReviews } from '@/utils/reviews/getVisibleReviews';

export interface PlanReviews {
  /** Undefined until a member's blocks have loaded too, so a blocked author never flashes by. */
  reviews: ReviewDto[] | undefined;
  ownReview: ReviewDto | undefined;
  hasBlockedReviews: boolean;
  /** Set only when there is no cached data to show. */
  error: unknown;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  loadNextPage: () => Promise<void>;
  refetch: () => void;
}

export function usePlanReviews(planId: string): PlanReviews {
  const userId = useCurrentUser()?.id;
  const pagesQuery = useListReviewPagesInfiniteQuery({ planId });
  const myReviewsQuery = useListMyReviewsQuery(userId ? undefined : skipToken);
  const blocksQuery = useListBlocksQuery(userId ? undefined : skipToken);
  const queries = userId ? [pagesQuery, myReviewsQuery, blocksQuery] : [pagesQuery];

  const isLoaded = queries.every((query) => query.currentData !== undefined);
  const loadedReviews = pagesQuery.currentData?.pages.flatMap((page) => page.items) ?? [];
  const ownReview = myReviewsQuery.currentData?.items.find((review) => review.planId === planId);
  const blockedAuthorIds = blocksQuery.currentData?.items.map(({ id }) => id) ?? [];
  const viewer = { userId, ownReview, blockedAuthorIds };

  async function loadNextPage(): Promise<void> {
    const { error } = await pagesQuery.fetchNextPage();
    if (error) showErrorToast(error);
  }

  return {
    reviews: isLoaded ? getVisibleReviews(loadedReviews, viewer) : undefined,
    ownReview,
    hasBlockedReviews: loadedReviews.some(({ author }) => blockedAuthorIds.includes(author.id)),
    error: queries.find((query) => query.isError && !query.currentData)?.error,
    hasNextPage: pagesQuery.hasNextPage,
    isFetchingNextPage: pagesQuery.isFetchingNextPage,
    loadNextPage,
    refetch: () => queries.forEach((query) => void query.refetch()),
  };
}
