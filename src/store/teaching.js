import { api } from './api.js';
import { definePagedQuery } from './paging.js';
import { createOfflineQueryHook } from './persistence/queries.js';

const teachingApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTeachingOverview: build.query({
      query: () => '/teaching/overview',
      providesTags: ['Courses', 'Calendar'],
    }),
    getRoster: build.infiniteQuery({
      ...definePagedQuery((courseId) => ({ url: `/courses/${courseId}/students` })),
      providesTags: ['Courses'],
    }),
    getHostedSessions: build.infiniteQuery({
      ...definePagedQuery(() => ({ url: '/sessions' })),
      providesTags: ['Calendar'],
    }),
    addSession: build.mutation({
      query: ({ idempotencyKey, ...data }) => ({
        method: 'POST',
        url: '/sessions',
        headers: { 'Idempotency-Key': idempotencyKey },
        data,
      }),
      invalidatesTags: ['Calendar'],
    }),
    moveSession: build.mutation({
      query: ({ eventId, ...data }) => ({ method: 'PATCH', url: `/sessions/${eventId}`, data }),
      invalidatesTags: ['Calendar'],
    }),
    cancelSession: build.mutation({
      query: (eventId) => ({ method: 'POST', url: `/sessions/${eventId}/cancel` }),
      invalidatesTags: ['Calendar'],
    }),
  }),
});

export const useGetTeachingOverviewQuery = createOfflineQueryHook(
  teachingApi.endpoints.getTeachingOverview
);
export const {
  useGetRosterInfiniteQuery,
  useGetHostedSessionsInfiniteQuery,
  useAddSessionMutation,
  useMoveSessionMutation,
  useCancelSessionMutation,
} = teachingApi;
