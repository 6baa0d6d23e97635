import { useDeferredValue } from 'react';
import { useDebouncedValue } from '../../hooks/useDebouncedValue.js';
import { TURN_DURATION_MS } from './Pager/usePager.js';

/**
 * Returns null, then `value` once a page turn has had time to end. Content that is not yet visible
 * renders from it, at low priority, so that it neither delays a change nor interrupts its animation.
 */
export const useSettledValue = (value) =>
  useDeferredValue(useDebouncedValue(value, TURN_DURATION_MS, null));
