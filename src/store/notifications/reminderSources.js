import { getJoinState } from '@larkway/domain/events';
import { DAY_MS } from '@larkway/domain/time';
import { createSlice } from '@reduxjs/toolkit';
import { combineCleanups } from '../../utils/cleanup.js';
import { api } from '../api.js';
import { selectClockOffsetMs } from '../connection.js';
import { getDeadlines } from '../deadlines.js';
import { watchState } from '../watchState.js';

const SESSION_RANGE_MS = 35 * DAY_MS;

const { getReminderSessions } = api.injectEndpoints({
  endpoints: (build) => ({
    getReminderSessions: build.query({
      async queryFn(_argument, { getState }, _options, sendQuery) {
        const now = Date.now() + selectClockOffsetMs(getState());
        const [from, to] = [now, now + SESSION_RANGE_MS].map((time) =>
          new Date(time).toISOString()
        );
        const { data, error } = await sendQuery({ url: '/calendar', params: { from, to } });
        if (error) return { error };
        const sessions = data.items.filter((event) =>
          ['upcoming', 'open'].includes(getJoinState(event, now))
        );
        return { data: sessions.map(({ startAt, liveRoomId }) => ({ startAt, liveRoomId })) };
      },
      providesTags: ['Calendar'],
    }),
  }),
}).endpoints;

/** Stored on the phone, so that starting offline does not cancel the reminders. */
export const reminderSourcesSlice = createSlice({
  name: 'reminderSources',
  initialState: { deadlines: [], sessions: [] },
  reducers: {},
  extraReducers(builder) {
    builder
      .addMatcher(getDeadlines.matchFulfilled, (state, { payload }) => {
        state.deadlines = payload.items;
      })
      .addMatcher(getReminderSessions.matchFulfilled, (state, { payload }) => {
        state.sessions = payload;
      });
  },
});

/** Keeps deadlines and sessions loaded whichever screen is open. Returns the stop function. */
export function watchReminderSources(store) {
  const deadlinesQuery = store.dispatch(getDeadlines.initiate());
  const sessionsQuery = store.dispatch(getReminderSessions.initiate());
  return combineCleanups([
    deadlinesQuery.unsubscribe,
    sessionsQuery.unsubscribe,
    watchState(store, selectClockOffsetMs, sessionsQuery.refetch),
  ]);
}
