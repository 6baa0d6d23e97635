import { api } from '../api.js';
import { liveControlsSlice } from './controlsSlice.js';
import { liveRoomSlice } from './roomSlice.js';

export const { useGetLiveRoomQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getLiveRoom: build.query({
      query: (liveRoomId) => `/live-rooms/${encodeURIComponent(liveRoomId)}`,
      providesTags: ['LiveRoom', 'Calendar'],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const liveModule = { slices: { memory: [liveRoomSlice, liveControlsSlice] } };
