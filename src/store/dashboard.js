import { api } from './api.js';
import { createOfflineQueryHook } from './persistence/queries.js';

const dashboardApi = api.injectEndpoints({
  endpoints: (build) => ({
    getDashboard: build.query({ query: () => '/dashboard', providesTags: ['Dashboard'] }),
  }),
});

export const useGetDashboardQuery = createOfflineQueryHook(dashboardApi.endpoints.getDashboard);

/** True after a decline or a withdrawal, until the user applies again. */
export const useHasAdmissionEnded = () => Boolean(useGetDashboardQuery().data?.journey.outcome);
