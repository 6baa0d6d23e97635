import { getDayKey } from '@larkway/domain/time';
import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectClockOffsetMs, selectIsForeground } from '../store/connection.js';
import { selectLocale } from '../store/preferences.js';

const DEFAULT_INTERVAL_MS = 20_000;

/** Returns the server's time in epoch milliseconds, updated every `intervalMs` while on screen. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS) {
  const clockOffsetMs = useSelector(selectClockOffsetMs);
  const isForeground = useSelector(selectIsForeground);
  const [deviceTime, setDeviceTime] = useState(Date.now);
  const updateTimeRef = useRef(deviceTime);

  useFocusEffect(
    useCallback(() => {
      if (!isForeground) return undefined;
      function updateTime() {
        updateTimeRef.current = Date.now();
        // A transition does not delay the response to a tap.
        startTransition(() => setDeviceTime(updateTimeRef.current));
      }
      if (Date.now() - updateTimeRef.current >= intervalMs) updateTime();
      const timer = setInterval(updateTime, intervalMs);
      return () => clearInterval(timer);
    }, [intervalMs, isForeground])
  );

  return deviceTime + clockOffsetMs;
}

/** Returns today's day key in the device's zone. */
export const useToday = () => getDayKey(useNow(), useSelector(selectLocale).timeZone);
