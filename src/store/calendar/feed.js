import { api } from '../api.js';

const FEED_URL = '/calendar/feed';
const FEED_TAGS = [{ type: 'Calendar', id: 'feed' }];

export const {
  useGetCalendarFeedQuery,
  useCreateCalendarFeedMutation,
  useRevokeCalendarFeedMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getCalendarFeed: build.query({ query: () => FEED_URL, providesTags: FEED_TAGS }),
    createCalendarFeed: build.mutation({
      query: () => ({ method: 'POST', url: FEED_URL }),
      invalidatesTags: FEED_TAGS,
    }),
    revokeCalendarFeed: build.mutation({
      query: () => ({ method: 'DELETE', url: FEED_URL }),
      invalidatesTags: FEED_TAGS,
    }),
  }),
});
