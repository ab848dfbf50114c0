import { generatedApi } from './api.generated';

export const accountApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getMe: { providesTags: ['CurrentUser'] },
    updateMe: {
      invalidatesTags: (updatedUser, _error, { updateUserDto }) => {
        if (!updatedUser) return [];
        // Plans, creator pages and reviews show their author's name.
        return updateUserDto.displayName
          ? ['CurrentUser', 'Plan', 'Creator', 'Review']
          : ['CurrentUser'];
      },
    },
  },
});

export const {
  useDeleteMeMutation,
  useRequestSignInCodeMutation,
  useUpdateMeMutation,
  useVerifySignInCodeMutation,
} = accountApi;
