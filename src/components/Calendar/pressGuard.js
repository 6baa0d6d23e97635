import { createContext, use, useCallback } from 'react';

const BLOCK_DURATION_MS = 200;

/** Holds a shared value: the epoch milliseconds until which presses are ignored. */
export const PressGuardContext = createContext(null);

/** Call it as a drag, or a touch that caught a moving view, ends. */
export function blockPresses(pressGuard) {
  'worklet';
  pressGuard.set(Date.now() + BLOCK_DURATION_MS);
}

export function allowPresses(pressGuard) {
  'worklet';
  pressGuard.set(0);
}

/** Returns `onPress` wrapped so that the release of a drag does not call it. */
export function useGuardedPress(onPress) {
  const pressGuard = use(PressGuardContext);
  return useCallback(
    (...args) => {
      if (!pressGuard || Date.now() >= pressGuard.get()) onPress(...args);
    },
    [pressGuard, onPress]
  );
}
