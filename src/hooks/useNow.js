import { getDayKey } from '@larkway/domain/time';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectClockOffsetMs, selectIsForeground } from '../store/connection.js';
import { selectLocale } from '../store/preferences.js';

const DEFAULT_INTERVAL_MS = 20_000;

/** Returns the server's time in epoch milliseconds, updated every `intervalMs` while on screen. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS) {
  const clockOffsetMs = useSelector(selectClockOffsetMs);
  const isForeground = useSelector(selectIsForeground);
  const isVisible = useIsFocused() && isForeground;
  const [deviceTime, setDeviceTime] = useState(Date.now);

  useEffect(() => {
    const updateTime = () => setDeviceTime(Date.now());
    // While hidden, the cleanup runs as the screen shows again and catches up.
    if (!isVisible) return updateTime;
    const timer = setInterval(updateTime, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isVisible]);

  return deviceTime + clockOffsetMs;
}

/** Returns today's day key in the device's zone. */
export const useToday = () => getDayKey(useNow(), useSelector(selectLocale).timeZone);
