import { createSlice } from '@reduxjs/toolkit';
import { clockOffsetSlice, connectionSlice } from './connection.js';
import { chosenLanguageSlice, localeSlice, preferencesSlice } from './preferences.js';

const tipsSlice = createSlice({
  name: 'tips',
  initialState: {},
  reducers: {
    setTipDismissed(state, { payload: { tipName, isDismissed } }) {
      state[tipName] = isDismissed;
    },
  },
});

const linksSlice = createSlice({
  name: 'links',
  initialState: { pendingPath: null },
  reducers: {
    /** Opens a link path, such as 'documents/<requirementId>', as soon as the navigator is ready. */
    openLink(state, { payload }) {
      state.pendingPath = payload;
    },
    clearPendingLink(state) {
      state.pendingPath = null;
    },
  },
});

export const { setTipDismissed } = tipsSlice.actions;
export const { openLink, clearPendingLink } = linksSlice.actions;

export const selectIsTipDismissed = (state, tipName) => Boolean(state.tips[tipName]);
export const selectPendingLinkPath = (state) => state.links.pendingPath;

export const shellModule = {
  slices: {
    memory: [connectionSlice, localeSlice, linksSlice],
    device: [preferencesSlice, clockOffsetSlice],
    draft: [tipsSlice, chosenLanguageSlice],
  },
};
