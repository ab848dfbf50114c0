import { generatedApi, type PhotoDto } from './api.generated';

/** Allows a photo of the maximum size on a slow mobile connection. */
const UPLOAD_TIMEOUT_MS = 5 * 60_000;

interface PhotoUploadRequest {
  body: FormData;
  /** Receives the fraction of `body` that has been sent, from 0 to 1. */
  onProgress: (progress: number) => void;
}

export const editorApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      listMyPlans: { providesTags: ['OwnPlan'] },
      // The editor must not start from a response that a decision or another phone has outdated.
      getMyPlan: { providesTags: ['OwnPlan'], keepUnusedDataFor: 0 },
      saveMyPlan: { invalidatesTags: ['OwnPlan'] },
      submitMyPlan: { invalidatesTags: ['OwnPlan'] },
      discardMyPlanRevision: { invalidatesTags: ['OwnPlan'] },
      deleteMyPlan: { invalidatesTags: ['OwnPlan', 'Plan', 'SavedPlan'] },
      cancelOccurrence: { invalidatesTags: ['OwnPlan', 'Plan', 'SavedPlan'] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      // The generated `uploadPhoto` can neither take a FormData nor report progress.
      uploadPhotoWithProgress: build.mutation<PhotoDto, PhotoUploadRequest>({
        query: ({ body, onProgress }) => ({
          url: '/media',
          method: 'POST',
          body,
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress: ({ progress = 0 }) => onProgress(progress),
        }),
      }),
    }),
  });

export const {
  useCancelOccurrenceMutation,
  useDeleteMyPlanMutation,
  useDiscardMyPlanRevisionMutation,
  useGeocodeAddressQuery,
  useGetMyPlanQuery,
  useLazyGetMyPlanQuery,
  useListMyPlansQuery,
  useSaveMyPlanMutation,
  useSubmitMyPlanMutation,
  useUploadPhotoWithProgressMutation,
} = editorApi;
