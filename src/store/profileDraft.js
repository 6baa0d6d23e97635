import { updateMe } from './account.js';
import { createEditsSlice } from './createEditsSlice.js';

const editsSlice = createEditsSlice('profileEdits');

const { removeEdits } = editsSlice.actions;
export const editProfile = editsSlice.actions.addEdits;
export const selectProfileEdits = editsSlice.selectSlice;
export const selectHasProfileEdits = editsSlice.selectors.selectHasEdits;

/** Saves `changes`, which supersede the earlier edits of the same fields. */
export const saveProfile = (changes) => async (dispatch, getState) => {
  const edits = Object.entries(selectProfileEdits(getState()));
  await dispatch(updateMe.initiate(changes)).unwrap();
  dispatch(removeEdits(Object.fromEntries(edits.filter(([name]) => name in changes))));
};

export const saveProfileEdits = () => async (dispatch, getState) => {
  if (!selectHasProfileEdits(getState())) return;
  const edits = selectProfileEdits(getState());
  try {
    await dispatch(saveProfile(edits));
  } catch (error) {
    // An application submitted from another phone wins over the edits that it has locked.
    if (error.code !== 'identity_locked') throw error;
    dispatch(removeEdits({ legalName: edits.legalName, dob: edits.dob }));
  }
};

export const profileDraftModule = { slices: { draft: [editsSlice] } };
