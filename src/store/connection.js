import { CACHE_TAGS } from '@larkway/domain/cacheTags';
import { createSlice } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { combineCleanups } from '../utils/cleanup.js';
import { api } from './api.js';

// The Date header has one-second resolution and arrives late on a slow link.
const CLOCK_TOLERANCE_MS = 5000;

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true, isForeground: true, socketStatus: 'closed', clockOffsetMs: 0 },
  reducers: {
    setOnline(state, { payload }) {
      state.isOnline = payload;
    },
    setForeground(state, { payload }) {
      state.isForeground = payload;
    },
    setSocketStatus(state, { payload }) {
      state.socketStatus = payload;
    },
    updateClockOffset(state, { payload: offsetMs }) {
      if (Math.abs(offsetMs - state.clockOffsetMs) > CLOCK_TOLERANCE_MS) {
        state.clockOffsetMs = offsetMs;
      }
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectIsForeground: (state) => state.isForeground,
    selectSocketStatus: (state) => state.socketStatus,
    selectClockOffsetMs: (state) => state.clockOffsetMs,
  },
});

const { setOnline, setForeground } = connectionSlice.actions;
export const { setSocketStatus, updateClockOffset } = connectionSlice.actions;
export const { selectIsOnline, selectIsForeground, selectSocketStatus, selectClockOffsetMs } =
  connectionSlice.selectors;

/** Tracks connectivity and app state, keeps the socket open when signed in, and refetches stale data. */
export function watchConnection({ dispatch, getState }, { device, socket, userId }) {
  const invalidateTags = (tags) => dispatch(api.util.invalidateTags(tags));

  function handleConnectivity(isOnline) {
    const hasReconnected = isOnline && !selectIsOnline(getState());
    dispatch(setOnline(isOnline));
    if (isOnline && userId) socket.start();
    else socket.stop();
    // Some networks block WebSockets, so this cannot wait for the socket.
    if (hasReconnected) invalidateTags(CACHE_TAGS);
  }

  const appStateSubscription = AppState.addEventListener('change', (appState) =>
    dispatch(setForeground(appState === 'active'))
  );

  return combineCleanups([
    socket.subscribe('cache:invalidate', ({ tags }) => invalidateTags(tags)),
    // Events sent while the socket was down are lost.
    socket.subscribe('connect', () => invalidateTags(CACHE_TAGS)),
    device.connectivity.subscribe(handleConnectivity),
    () => appStateSubscription.remove(),
    () => socket.stop(),
  ]);
}
