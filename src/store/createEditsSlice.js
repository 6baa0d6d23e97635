import { createSlice } from '@reduxjs/toolkit';

/** Returns a slice of the typed values, by field name, that the server has not acknowledged. */
export const createEditsSlice = (name) =>
  createSlice({
    name,
    initialState: {},
    reducers: {
      addEdits(edits, { payload }) {
        Object.assign(edits, payload);
      },
      /** Keeps a field that was edited again after `sentEdits` were sent. */
      removeEdits(edits, { payload: sentEdits }) {
        for (const [fieldName, value] of Object.entries(sentEdits)) {
          if (edits[fieldName] === value) delete edits[fieldName];
        }
      },
    },
    selectors: {
      selectHasEdits: (edits) => Object.keys(edits).length > 0,
    },
  });
