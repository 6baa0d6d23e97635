import { createSlice } from '@reduxjs/toolkit';

/** The text in each conversation's composer, by conversation id. */
export const draftsSlice = createSlice({
  name: 'messageDrafts',
  initialState: {},
  reducers: {
    setDraft(drafts, { payload: { conversationId, text } }) {
      if (text) drafts[conversationId] = text;
      else delete drafts[conversationId];
    },
  },
});

export const { setDraft } = draftsSlice.actions;

export const selectDrafts = (state) => state.messageDrafts;
export const selectDraft = (state, conversationId) => state.messageDrafts[conversationId] ?? '';
