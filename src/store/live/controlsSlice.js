import { createSlice } from '@reduxjs/toolkit';
import { resetRoom } from './roomSlice.js';

const initialState = {
  isMicRequested: false,
  isCameraRequested: true,
  isSoundOnly: false,
  recentSpeakerIds: [],
  // `{ kind: 'muted' | 'moved' | 'announcement' | 'error' }`, with the values that its text needs.
  notice: null,
  // Unsent text by form name, which outlives the panel that it was typed in.
  drafts: {},
};

/** The user's own choices in the live room that is on screen. */
export const liveControlsSlice = createSlice({
  name: 'liveControls',
  initialState,
  reducers: {
    setMicRequested(state, { payload }) {
      state.isMicRequested = payload;
      if (payload && state.notice?.kind === 'muted') state.notice = null;
    },
    setCameraRequested(state, { payload }) {
      state.isCameraRequested = payload;
    },
    setSoundOnly(state, { payload }) {
      state.isSoundOnly = payload;
      if (payload) state.isCameraRequested = false;
    },
    recordSpeakers(state, { payload: speakerIds }) {
      state.recentSpeakerIds = [...new Set([...speakerIds, ...state.recentSpeakerIds])];
    },
    setNotice(state, { payload }) {
      state.notice = payload;
    },
    setDraft(state, { payload: { name, value } }) {
      state.drafts[name] = value;
    },
  },
  extraReducers: (builder) => builder.addCase(resetRoom, () => initialState),
  selectors: {
    selectIsMicRequested: (state) => state.isMicRequested,
    selectIsCameraRequested: (state) => state.isCameraRequested,
    selectIsSoundOnly: (state) => state.isSoundOnly,
    selectRecentSpeakerIds: (state) => state.recentSpeakerIds,
    selectNotice: (state) => state.notice,
    selectDraft: (state, name) => state.drafts[name],
  },
});

export const {
  setMicRequested,
  setCameraRequested,
  setSoundOnly,
  recordSpeakers,
  setNotice,
  setDraft,
} = liveControlsSlice.actions;

export const {
  selectIsMicRequested,
  selectIsCameraRequested,
  selectIsSoundOnly,
  selectRecentSpeakerIds,
  selectNotice,
  selectDraft,
} = liveControlsSlice.selectors;
