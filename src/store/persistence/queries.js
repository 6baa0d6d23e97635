import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query/react';
import { api } from '../api.js';
import { useServices } from '../services.js';
import { watchState } from '../watchState.js';
import { getKeyPrefix, readEntries } from './keys.js';

const offlineEndpointNames = new Set();

const getQueryPrefix = (userId) => `${getKeyPrefix(userId, 'cache')}query/`;

/**
 * Stores the results of `endpoint` on the phone and returns its query hook.
 * Until a fresh result arrives, the hook's `data` is the stored result for the same argument.
 */
export function createOfflineQueryHook(endpoint) {
  offlineEndpointNames.add(endpoint.name);
  return function useOfflineQuery(queryArgs, options) {
    const { offlineResults } = useServices();
    const query = endpoint.useQuery(queryArgs, options);
    if (query.currentData !== undefined) return query;
    const cacheKey = defaultSerializeQueryArgs({ endpointName: endpoint.name, queryArgs });
    return { ...query, data: offlineResults.get(cacheKey) };
  };
}

/** Returns the stored results as a Map by query cache key. */
export const readOfflineResults = async (storage, userId) =>
  new Map(Object.entries(await readEntries(storage, getQueryPrefix(userId))));

/** Copies each new result to `offlineResults` and to its own storage key. Returns the stop function. */
export function persistQueries(store, writer, { userId, offlineResults }) {
  return watchState(
    store,
    (state) => state[api.reducerPath].queries,
    (queries) => {
      for (const [cacheKey, { endpointName, data }] of Object.entries(queries)) {
        const isNewResult = data !== undefined && data !== offlineResults.get(cacheKey);
        if (isNewResult && offlineEndpointNames.has(endpointName)) {
          offlineResults.set(cacheKey, data);
          writer.enqueueWrite(getQueryPrefix(userId) + cacheKey, data);
        }
      }
    }
  );
}
