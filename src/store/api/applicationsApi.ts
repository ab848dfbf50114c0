import { generatedApi } from './api.generated';

const { invalidateTags, upsertQueryEntries } = generatedApi.util;

export const applicationsApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getMyApplication: {
      providesTags: ['Application'],
      // An approval changes the user's role.
      async onQueryStarted(_arg, { dispatch, queryFulfilled }) {
        const response = await queryFulfilled.catch(() => undefined);
        if (response?.data.status === 'approved') dispatch(invalidateTags(['CurrentUser']));
      },
    },
    createApplication: {
      // The application's name becomes the display name of a user who has none.
      invalidatesTags: ['Application', 'CurrentUser'],
      async onQueryStarted(_arg, { dispatch, queryFulfilled }) {
        const response = await queryFulfilled.catch(() => undefined);
        if (!response) return;
        dispatch(
          upsertQueryEntries([
            { endpointName: 'getMyApplication', arg: undefined, value: response.data },
          ]),
        );
      },
    },
  },
});

export const { useCreateApplicationMutation, useGetMyApplicationQuery } = applicationsApi;
