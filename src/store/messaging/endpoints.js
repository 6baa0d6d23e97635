import { api } from '../api.js';
import { createOfflineQueryHook } from '../persistence/queries.js';

export const SEARCH_DEBOUNCE_MS = 250;

const getItems = (list) => list.items;

const messagingApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchPeople: build.query({
      query: (q) => ({ url: '/people', params: { q } }),
      transformResponse: ({ items }, _meta, q) => ({ people: items, isSuggested: q === '' }),
      providesTags: ['Conversations', 'Enrollment', 'Courses'],
    }),
    searchGifs: build.query({
      query: (q) => ({ url: '/gifs', params: { q } }),
      transformResponse: getItems,
      providesTags: ['Me'],
    }),
    getBlockedPeople: build.query({
      query: () => '/blocks',
      transformResponse: getItems,
      providesTags: ['Conversations'],
    }),
    setBlocked: build.mutation({
      query: ({ userId, isBlocked }) => ({
        method: isBlocked ? 'PUT' : 'DELETE',
        url: `/blocks/${userId}`,
      }),
      invalidatesTags: ['Conversations'],
    }),
    reportMessage: build.mutation({ query: (data) => ({ method: 'POST', url: '/reports', data }) }),
    getReports: build.query({ query: () => '/reports', providesTags: ['Reports'] }),
    decideReport: build.mutation({
      query: ({ id, status }) => ({
        method: 'POST',
        url: `/reports/${id}/decision`,
        data: { status },
      }),
      invalidatesTags: ['Reports'],
    }),
  }),
});

export const {
  useSearchPeopleQuery,
  useSearchGifsQuery,
  useSetBlockedMutation,
  useReportMessageMutation,
  useGetReportsQuery,
  useDecideReportMutation,
} = messagingApi;

const { getBlockedPeople } = messagingApi.endpoints;
const selectBlockedPeople = getBlockedPeople.select();
const includesPerson = (people, userId) => Boolean(people?.some(({ id }) => id === userId));

export const useGetBlockedPeopleQuery = createOfflineQueryHook(getBlockedPeople);
export const useIsBlocked = (userId) => includesPerson(useGetBlockedPeopleQuery().data, userId);

export const subscribeToBlockedPeople = () => getBlockedPeople.initiate();
export const selectIsBlocked = (state, userId) =>
  includesPerson(selectBlockedPeople(state).data, userId);
