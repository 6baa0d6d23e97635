import { api } from './api.js';
import { definePagedQuery } from './paging.js';
import { createOfflineQueryHook } from './persistence/queries.js';

const MAX_LIVE_PAGE_COUNT = 5;

/**
 * Invalidation refetches every loaded page, and any applicant's progress causes one. A longer list
 * is therefore reloaded on returning to its top, and row by row as applicants are opened.
 */
export const isListLive = (list) => !list || list.pages.length <= MAX_LIVE_PAGE_COUNT;

const getApplicantTag = (userId) => ({ type: 'Applicant', id: userId });

const defineApplicantMutation = (method, path) => ({
  query: ({ userId, ...data }) => ({ method, url: `/applicants/${userId}/${path}`, data }),
  invalidatesTags: (result, error, { userId }) => ['Applicants', getApplicantTag(userId)],
});

/** Copies a freshly loaded applicant into their row of every cached list. */
async function updateListRows(userId, { dispatch, getState, queryFulfilled }) {
  // The query's own state reports a failure.
  const result = await queryFulfilled.catch(() => null);
  if (!result) return;
  const { profile, progress } = result.data;
  for (const filters of api.util.selectCachedArgsForQuery(getState(), 'getApplicants')) {
    dispatch(
      api.util.updateQueryData('getApplicants', filters, ({ pages }) => {
        const row = pages.flatMap(({ items }) => items).find((item) => item.userId === userId);
        if (row) Object.assign(row, progress, { legalName: profile.legalName });
      })
    );
  }
}

const advisingApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAdvisingOverview: build.query({
      query: () => '/advising/overview',
      providesTags: ['Applicants', 'ReviewQueue', 'Calendar'],
    }),
    getApplicants: build.infiniteQuery({
      ...definePagedQuery((filters) => ({ url: '/applicants', params: filters })),
      providesTags: (list) => (isListLive(list) ? ['Applicants'] : []),
      keepUnusedDataFor: 0,
    }),
    getApplicant: build.query({
      query: (userId) => `/applicants/${userId}`,
      providesTags: (result, error, userId) => [getApplicantTag(userId)],
      onQueryStarted: updateListRows,
    }),
    getApplicantHistory: build.infiniteQuery({
      ...definePagedQuery(({ userId, ...params }) => ({
        url: `/applicants/${userId}/history`,
        params,
      })),
      providesTags: (result, error, { userId }) => [getApplicantTag(userId)],
      keepUnusedDataFor: 0,
    }),
    startApplicationReview: build.mutation(defineApplicantMutation('POST', 'review')),
    decideApplication: build.mutation(defineApplicantMutation('POST', 'decision')),
    correctIdentity: build.mutation(defineApplicantMutation('PUT', 'identity')),
  }),
});

export const useGetAdvisingOverviewQuery = createOfflineQueryHook(
  advisingApi.endpoints.getAdvisingOverview
);
export const {
  useGetApplicantsInfiniteQuery,
  useGetApplicantQuery,
  useGetApplicantHistoryInfiniteQuery,
  useStartApplicationReviewMutation,
  useDecideApplicationMutation,
  useCorrectIdentityMutation,
} = advisingApi;
