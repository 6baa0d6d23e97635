import { createContext, use } from 'react';

/** Holds a shared value that is true while the current touch is a drag, or has caught a moving view. */
export const PressGuardContext = createContext(null);

/** Returns `onPress` wrapped so that it ignores the end of a drag. */
export function useGuardedPress(onPress) {
  const isPressBlocked = use(PressGuardContext);
  return (...args) => {
    if (!isPressBlocked?.get()) onPress(...args);
  };
}
