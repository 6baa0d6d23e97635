import { CACHE_TAGS } from '@larkway/domain/cacheTags';
import { createApi } from '@reduxjs/toolkit/query/react';

/** An endpoint's `query` returns a URL or an axios config. */
async function sendQuery(request, { extra: { http }, signal }) {
  const config = typeof request === 'string' ? { url: request } : request;
  try {
    return { data: await http.request({ ...config, signal }) };
  } catch (error) {
    return { error };
  }
}

/** Each store module adds its own endpoints with `api.injectEndpoints`. */
export const api = createApi({
  baseQuery: sendQuery,
  tagTypes: CACHE_TAGS,
  // The default would hold every refetch until the slowest pending request ends.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

/** Returns an `onQueryStarted` that shows a saved change without waiting for the refetch. */
export const applyResponseTo =
  (endpointName, updateData = (_data, response) => response) =>
  async (_argument, { dispatch, queryFulfilled }) => {
    // The control that sent the request shows a failure.
    const result = await queryFulfilled.catch(() => null);
    if (!result) return;
    dispatch(
      api.util.updateQueryData(endpointName, undefined, (data) => updateData(data, result.data))
    );
  };
