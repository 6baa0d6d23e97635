import { api } from './api.js';
import { createOfflineQueryHook } from './persistence/queries.js';

const advisingApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAdvisingOverview: build.query({
      query: () => '/advising/overview',
      providesTags: ['Applicants'],
    }),
  }),
});

export const useGetAdvisingOverviewQuery = createOfflineQueryHook(
  advisingApi.endpoints.getAdvisingOverview
);
