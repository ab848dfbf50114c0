import { generatedApi } from './api.generated';

export const accountApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getMe: { providesTags: ['CurrentUser'] },
    updateMe: { invalidatesTags: (updatedUser) => (updatedUser ? ['CurrentUser'] : []) },
  },
});

export const {
  useDeleteMeMutation,
  useRequestSignInCodeMutation,
  useUpdateMeMutation,
  useVerifySignInCodeMutation,
} = accountApi;
