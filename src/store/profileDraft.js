import { updateMe } from './account.js';
import { createEditsSlice } from './createEditsSlice.js';

const editsSlice = createEditsSlice('profileEdits');

export const editProfile = editsSlice.actions.addEdits;
export const selectProfileEdits = editsSlice.selectSlice;
export const selectHasProfileEdits = editsSlice.selectors.selectHasEdits;

export const saveProfileEdits = () => async (dispatch, getState) => {
  if (!selectHasProfileEdits(getState())) return;
  const edits = selectProfileEdits(getState());
  try {
    await dispatch(updateMe.initiate(edits)).unwrap();
    dispatch(editsSlice.actions.removeEdits(edits));
  } catch (error) {
    // An application submitted from another phone wins over the edits that it has locked.
    if (error.code !== 'identity_locked') throw error;
    dispatch(editsSlice.actions.removeEdits({ legalName: edits.legalName, dob: edits.dob }));
  }
};

export const profileDraftModule = { slices: { draft: [editsSlice] } };
