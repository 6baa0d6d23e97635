import { useDebouncedValue } from './useDebouncedValue.js';

const SPINNER_DELAY_MS = 400;

/** Returns true once `isPending` has lasted long enough to show a spinner. */
export const useIsSlow = (isPending) =>
  useDebouncedValue(isPending, SPINNER_DELAY_MS, false) && isPending;
