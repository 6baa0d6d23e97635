import { createSlice } from '@reduxjs/toolkit';
import { isTransientError } from '../network/errors.js';
import { combineCleanups } from '../utils/cleanup.js';
import { api } from './api.js';
import { cacheApplication } from './application.js';
import { selectIsOnline } from './connection.js';
import { createEditsSlice } from './createEditsSlice.js';
import { saveProfileEdits, selectHasProfileEdits, selectProfileEdits } from './profileDraft.js';
import { watchState } from './watchState.js';

const AUTOSAVE_DELAY_MS = 600;
const RETRY_DELAY_MS = 10_000;

const editsSlice = createEditsSlice('applicationEdits');
const stepSlice = createSlice({
  name: 'applicationStep',
  initialState: 'personal',
  reducers: { setStepName: (_stepName, { payload }) => payload },
});

const { selectHasEdits } = editsSlice.selectors;
export const editApplication = editsSlice.actions.addEdits;
export const selectApplicationEdits = editsSlice.selectSlice;
export const { setStepName } = stepSlice.actions;
export const selectStepName = stepSlice.selectSlice;

export const selectHasUnsavedEdits = (state) =>
  selectHasEdits(state) || selectHasProfileEdits(state);

const saveApplicationEdits =
  () =>
  async (dispatch, getState, { http }) => {
    if (!selectHasEdits(getState())) return;
    const edits = selectApplicationEdits(getState());
    try {
      const application = await http.request({ method: 'PATCH', url: '/application', data: edits });
      await dispatch(cacheApplication(application));
    } catch (error) {
      // A submitted application wins over local edits. After any other failure they are kept.
      if (error.code !== 'application_locked') throw error;
      dispatch(api.util.invalidateTags(['Application']));
    }
    dispatch(editsSlice.actions.removeEdits(edits));
  };

const lastSaveByClient = new WeakMap();

/** Saves run one at a time, so that an older value cannot arrive after a newer one. */
export const saveDraft =
  () =>
  (dispatch, getState, { http }) => {
    async function runSave() {
      await dispatch(saveApplicationEdits());
      // A profile cannot hold invalid values, and leaving its step is what validates it.
      if (selectStepName(getState()) !== 'personal') await dispatch(saveProfileEdits());
    }
    const save = Promise.resolve(lastSaveByClient.get(http)).then(runSave, runSave);
    lastSaveByClient.set(http, save);
    return save;
  };

function startAutosave(store, { socket }) {
  let timer = null;
  let isStopped = false;

  function scheduleSave(delayMs) {
    clearTimeout(timer);
    timer = setTimeout(() => store.dispatch(saveDraft()).catch(scheduleRetry), delayMs);
  }

  // The form shows unsaved edits as saved on the phone, and submitting reports any failure.
  function scheduleRetry(error) {
    const canRetry = !isStopped && isTransientError(error) && selectIsOnline(store.getState());
    if (canRetry) scheduleSave(RETRY_DELAY_MS);
  }

  const handleChange = () => scheduleSave(AUTOSAVE_DELAY_MS);
  const selectors = [selectApplicationEdits, selectProfileEdits, selectStepName, selectIsOnline];

  handleChange();
  return combineCleanups([
    ...selectors.map((selector) => watchState(store, selector, handleChange)),
    socket.subscribe('connect', handleChange),
    () => {
      isStopped = true;
      clearTimeout(timer);
    },
  ]);
}

export const applicationDraftModule = {
  slices: { draft: [editsSlice, stepSlice] },
  start: startAutosave,
};
