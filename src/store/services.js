import { createContext, use } from 'react';

export const ServicesContext = createContext(null);

/**
 * Returns the current account's `services`, as createAccountStore builds them.
 * Thunks receive the same object as their third argument, and store modules in `start`.
 */
export const useServices = () => use(ServicesContext);

export const useDevice = () => useServices().device;
