import { api } from './api.js';
import { definePagedQuery } from './paging.js';
import { createOfflineQueryHook } from './persistence/queries.js';

const noticesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getNotices: build.infiniteQuery({
      ...definePagedQuery(() => ({ url: '/notices' })),
      providesTags: ['Notices'],
    }),
    getNoticeSummary: build.query({ query: () => '/notices/summary', providesTags: ['Notices'] }),
    markNoticesRead: build.mutation({
      query: (throughId) => ({ method: 'POST', url: '/notices/read', data: { throughId } }),
      invalidatesTags: (_result, error) => (error ? [] : ['Notices', 'Dashboard']),
    }),
  }),
});

const { getNotices, getNoticeSummary } = noticesApi.endpoints;

export const useGetNoticesQuery = createOfflineQueryHook({
  name: getNotices.name,
  useQuery: getNotices.useInfiniteQuery,
});
export const useGetNoticeSummaryQuery = createOfflineQueryHook(getNoticeSummary);
export const { useMarkNoticesReadMutation } = noticesApi;
