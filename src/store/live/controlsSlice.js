import { createSlice } from '@reduxjs/toolkit';
import { receiveSnapshot, resetRoom } from './roomSlice.js';

const initialState = {
  requestedInputs: { microphone: false, camera: true },
  // False while another screen covers this one.
  isScreenFocused: true,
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
    setInputRequested(state, { payload: { kind, isOn } }) {
      state.requestedInputs[kind] = isOn;
      if (state.requestedInputs.microphone && state.notice?.kind === 'muted') state.notice = null;
    },
    receiveMute(state) {
      state.requestedInputs.microphone = false;
      state.notice = { kind: 'muted' };
    },
    setScreenFocused(state, { payload }) {
      state.isScreenFocused = payload;
    },
    setSoundOnly(state, { payload }) {
      state.isSoundOnly = payload;
      if (payload) state.requestedInputs.camera = false;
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
  extraReducers: (builder) =>
    builder
      .addCase(resetRoom, () => initialState)
      .addCase(receiveSnapshot, (state) => {
        if (state.notice?.kind === 'error') state.notice = null;
      }),
  selectors: {
    selectIsInputRequested: (state, kind) => state.requestedInputs[kind],
    selectIsScreenFocused: (state) => state.isScreenFocused,
    selectIsSoundOnly: (state) => state.isSoundOnly,
    selectRecentSpeakerIds: (state) => state.recentSpeakerIds,
    selectNotice: (state) => state.notice,
    selectDraft: (state, name) => state.drafts[name],
  },
});

export const {
  setInputRequested,
  receiveMute,
  setScreenFocused,
  setSoundOnly,
  recordSpeakers,
  setNotice,
  setDraft,
} = liveControlsSlice.actions;

export const {
  selectIsInputRequested,
  selectIsScreenFocused,
  selectIsSoundOnly,
  selectRecentSpeakerIds,
  selectNotice,
  selectDraft,
} = liveControlsSlice.selectors;
