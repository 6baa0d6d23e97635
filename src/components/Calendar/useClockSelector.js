import { SECOND_MS } from '@larkway/domain/time';
import { useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import { selectClockOffsetMs } from '../../store/connection.js';

const listeners = new Set();
let timer;

function subscribeToTicks(listener) {
  if (listeners.size === 0) {
    timer = setInterval(() => listeners.forEach((notify) => notify()), SECOND_MS);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/**
 * Returns `selectValue(now)`, a primitive, for the server's time. Unlike `useNow`, it renders only
 * when that value changes, so a clock tick does not interrupt a drag.
 */
export function useClockSelector(selectValue) {
  const clockOffsetMs = useSelector(selectClockOffsetMs);
  return useSyncExternalStore(subscribeToTicks, () => selectValue(Date.now() + clockOffsetMs));
}
