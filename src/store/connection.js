import { CACHE_TAGS } from '@larkway/domain/cacheTags';
import { createSlice } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { combineCleanups } from '../utils/cleanup.js';
import { api } from './api.js';

// The Date header has one-second resolution and arrives late on a slow link.
const CLOCK_TOLERANCE_MS = 5000;

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true, isForeground: true, socketStatus: 'closed' },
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
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectIsForeground: (state) => state.isForeground,
    selectSocketStatus: (state) => state.socketStatus,
  },
});

/** The server's time minus the phone's. It is stored, so it also corrects a start without a connection. */
export const clockOffsetSlice = createSlice({
  name: 'clockOffsetMs',
  initialState: 0,
  reducers: {
    updateClockOffset: (offsetMs, { payload: measuredMs }) =>
      Math.abs(measuredMs - offsetMs) > CLOCK_TOLERANCE_MS ? measuredMs : offsetMs,
  },
});

const { setOnline, setForeground } = connectionSlice.actions;
export const { setSocketStatus } = connectionSlice.actions;
export const { selectIsOnline, selectIsForeground, selectSocketStatus } = connectionSlice.selectors;
export const { updateClockOffset } = clockOffsetSlice.actions;
export const selectClockOffsetMs = clockOffsetSlice.selectSlice;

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
