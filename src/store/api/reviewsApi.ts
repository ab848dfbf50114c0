import { generatedApi, type ReviewPageDto } from './api.generated';

const FIRST_PAGE_SIZE = 5;

/** A review changes the rating on its plan's detail and cards. */
function getReviewTags(planId: string): ('Review' | 'PlanList' | { type: 'Plan'; id: string })[] {
  return ['Review', 'PlanList', { type: 'Plan', id: planId }];
}

export const reviewsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      listMyReviews: { providesTags: ['Review'] },
      writeMyReview: { invalidatesTags: (_review, _error, { id }) => getReviewTags(id) },
      deleteMyReview: { invalidatesTags: (_result, _error, { id }) => getReviewTags(id) },
      reportReview: { invalidatesTags: ['ReviewQueue'] },
      listBlocks: { providesTags: ['Block'] },
      blockUser: { invalidatesTags: ['Block'] },
      unblockUser: { invalidatesTags: ['Block'] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listReviewPages: build.infiniteQuery<ReviewPageDto, { planId: string }, string | null>({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (lastPage) => lastPage.nextCursor,
        },
        query: ({ queryArg, pageParam }) => ({
          url: `/plans/${queryArg.planId}/reviews`,
          params: pageParam ? { cursor: pageParam } : { limit: FIRST_PAGE_SIZE },
        }),
        providesTags: ['Review'],
      }),
    }),
  });

export const {
  useBlockUserMutation,
  useDeleteMyReviewMutation,
  useListBlocksQuery,
  useListMyReviewsQuery,
  useListReviewPagesInfiniteQuery,
  useReportReviewMutation,
  useUnblockUserMutation,
  useWriteMyReviewMutation,
} = reviewsApi;
