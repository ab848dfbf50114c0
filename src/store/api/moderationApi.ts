import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import { omitQueueItem, omitReportedReview } from '@/utils/moderation/reviewQueue';

import { generatedApi, type ReviewQueueDto } from './api.generated';

type ApiState = { [generatedApi.reducerPath]: ReturnType<typeof generatedApi.reducer> };

interface MutationLifecycle {
  dispatch: ThunkDispatch<ApiState, unknown, UnknownAction>;
  queryFulfilled: Promise<object>;
}

/** Updates the cached queue as soon as a decision succeeds, ahead of the refetch. */
async function updateQueueOnSuccess(
  { dispatch, queryFulfilled }: MutationLifecycle,
  updateQueue: (queue: ReviewQueueDto) => ReviewQueueDto,
): Promise<void> {
  const response = await queryFulfilled.catch(() => undefined);
  if (!response) return;
  dispatch(generatedApi.util.updateQueryData('getReviewQueue', undefined, updateQueue));
}

function removeDecidedItem({ id }: { id: string }, lifecycle: MutationLifecycle): Promise<void> {
  return updateQueueOnSuccess(lifecycle, (queue) => omitQueueItem(queue, id));
}

/** Tags are invalidated after an error too, so a 409 refetches the queue. */
export const moderationApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getReviewQueue: { providesTags: ['ReviewQueue'] },
    approveRevision: {
      invalidatesTags: ['ReviewQueue', 'Plan'],
      onQueryStarted: removeDecidedItem,
    },
    rejectRevision: { invalidatesTags: ['ReviewQueue'], onQueryStarted: removeDecidedItem },
    approveApplication: { invalidatesTags: ['ReviewQueue'], onQueryStarted: removeDecidedItem },
    rejectApplication: { invalidatesTags: ['ReviewQueue'], onQueryStarted: removeDecidedItem },
    archivePlan: { invalidatesTags: ['ReviewQueue', 'Plan'] },
    resolveReport: {
      invalidatesTags: (_result, _error, { resolveReportDto: { action } }) =>
        action === 'remove' ? ['ReviewQueue', 'Review', 'Plan'] : ['ReviewQueue'],
      onQueryStarted: ({ id, resolveReportDto: { action } }, lifecycle) =>
        updateQueueOnSuccess(lifecycle, (queue) =>
          action === 'remove' ? omitReportedReview(queue, id) : omitQueueItem(queue, id),
        ),
    },
  },
});

export const {
  useApproveApplicationMutation,
  useApproveRevisionMutation,
  useArchivePlanMutation,
  useGetReviewQueueQuery,
  useRejectApplicationMutation,
  useRejectRevisionMutation,
  useResolveReportMutation,
} = moderationApi;
