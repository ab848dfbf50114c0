import { skipToken } from '@reduxjs/toolkit/query';

import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import type { ReviewQueueDto } from '@/store/api/api.generated';
import { useGetReviewQueueQuery } from '@/store/api/moderationApi';
import { getErrorCode } from '@/utils/errors/apiError';

export interface ReviewQueueState {
  queue: ReviewQueueDto | undefined;
  /** True for anyone but a reviewer, and after a 403, which also hides a cached queue. */
  isForbidden: boolean;
  error: unknown;
  refetch: () => unknown;
}

export function useReviewQueue(): ReviewQueueState {
  const isReviewer = useCurrentUser()?.role === 'reviewer';
  const { currentData, error, refetch } = useGetReviewQueueQuery(
    isReviewer ? undefined : skipToken,
    { refetchOnMountOrArgChange: true },
  );
  const isForbidden = !isReviewer || getErrorCode(error) === 'FORBIDDEN';

  return { queue: isForbidden ? undefined : currentData, isForbidden, error, refetch };
}
