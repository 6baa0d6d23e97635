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
