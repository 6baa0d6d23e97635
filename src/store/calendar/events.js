import { addMonthsToKey, getFirstDayKey } from '@larkway/domain/calendarGrid';
import { DAY_MS, parseDayKey } from '@larkway/domain/time';
import { api } from '../api.js';
import { createOfflineQueryHook } from '../persistence/queries.js';
import { useServices } from '../services.js';

// A grid shows up to six days of each adjacent month, and a zone is less than a day from UTC. So one
// stored month serves every zone and first weekday.
const MONTH_MARGIN_MS = 7 * DAY_MS;
const MONTH_ENDPOINT_NAME = 'getCalendarMonth';

function getMonthRange(monthKey) {
  const getStartMs = (key) => parseDayKey(getFirstDayKey(key));
  return {
    from: new Date(getStartMs(monthKey) - MONTH_MARGIN_MS).toISOString(),
    to: new Date(getStartMs(addMonthsToKey(monthKey, 1)) + MONTH_MARGIN_MS).toISOString(),
  };
}

/** In every cached month, removes the events with the ids of `oldEvents` and adds `newEvents`. */
function replaceCachedEvents({ dispatch, getState }, oldEvents, newEvents) {
  const oldIds = oldEvents.map(({ id }) => id);
  for (const monthKey of api.util.selectCachedArgsForQuery(getState(), MONTH_ENDPOINT_NAME)) {
    dispatch(
      api.util.updateQueryData(MONTH_ENDPOINT_NAME, monthKey, (month) => {
        month.items = [...month.items.filter(({ id }) => !oldIds.includes(id)), ...newEvents];
      })
    );
  }
}

/** Shows saved events without waiting for the refetch. */
async function cacheSavedEvents(_argument, lifecycle) {
  // The form shows a failure.
  const result = await lifecycle.queryFulfilled.catch(() => null);
  if (!result) return;
  const savedEvents = result.data.items ?? [result.data];
  replaceCachedEvents(lifecycle, savedEvents, savedEvents);
  for (const event of savedEvents) {
    lifecycle.dispatch(api.util.updateQueryData('getEvent', event.id, () => event));
  }
}

const listChangedTags = (_result, error) => (error ? [] : ['Calendar', 'Dashboard']);

const defineSaveMutation = (query) => ({
  query,
  onQueryStarted: cacheSavedEvents,
  invalidatesTags: listChangedTags,
});

const eventsApi = api.injectEndpoints({
  endpoints: (build) => ({
    [MONTH_ENDPOINT_NAME]: build.query({
      query: (monthKey) => ({ url: '/calendar', params: getMonthRange(monthKey) }),
      providesTags: ['Calendar', 'Deadlines'],
    }),
    getEvent: build.query({ query: (eventId) => `/events/${eventId}`, providesTags: ['Calendar'] }),
    createEvent: build.mutation(
      defineSaveMutation(({ fields, idempotencyKey }) => ({
        method: 'POST',
        url: '/events',
        data: fields,
        headers: { 'Idempotency-Key': idempotencyKey },
      }))
    ),
    copyEvent: build.mutation(
      defineSaveMutation(({ eventId, periods }) => ({
        method: 'POST',
        url: `/events/${eventId}/copies`,
        data: { periods },
      }))
    ),
    updateEvent: build.mutation(
      defineSaveMutation(({ eventId, fields }) => ({
        method: 'PATCH',
        url: `/events/${eventId}`,
        data: fields,
      }))
    ),
    deleteEvent: build.mutation({
      query: (event) => ({ method: 'DELETE', url: `/events/${event.id}` }),
      onQueryStarted(event, lifecycle) {
        replaceCachedEvents(lifecycle, [event], []);
        // Undoing the patch would also undo every change that came after it.
        lifecycle.queryFulfilled.catch(() => replaceCachedEvents(lifecycle, [event], [event]));
      },
      invalidatesTags: listChangedTags,
    }),
  }),
});

export const { getCalendarMonth, createEvent, copyEvent, updateEvent, deleteEvent } =
  eventsApi.endpoints;

export const useGetCalendarMonthQuery = createOfflineQueryHook(getCalendarMonth);

const findStoredEvent = (offlineResults, eventId) =>
  [...offlineResults]
    .flatMap(([cacheKey, month]) => (cacheKey.startsWith(MONTH_ENDPOINT_NAME) ? month.items : []))
    .find(({ id }) => id === eventId);

/** Until the event arrives, `data` is its copy in a stored month, so that it opens offline. */
export function useGetEventQuery(eventId) {
  const { offlineResults } = useServices();
  const query = eventsApi.useGetEventQuery(eventId);
  return { ...query, data: query.currentData ?? findStoredEvent(offlineResults, eventId) };
}
