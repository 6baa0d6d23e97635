import { createContext, use } from 'react';

export const ServicesContext = createContext(null);

/**
 * Returns `{ device, http, socket, session, serverUrl, userId, offlineResults, flushStorage }`.
 * Thunks receive the same object as their third argument, and store modules in `start`.
 */
export const useServices = () => use(ServicesContext);

export const useDevice = () => useServices().device;
