import { createSlice } from '@reduxjs/toolkit';
import { combineCleanups } from '../utils/cleanup.js';
import { api } from './api.js';
import { selectIsOnline } from './connection.js';
import { createOfflineQueryHook } from './persistence/queries.js';
import { watchState } from './watchState.js';

const AUTOSAVE_DELAY_MS = 600;
const ADMISSION_TAGS = ['Application', 'Enrollment', 'Dashboard', 'Me'];

const defineTransition = (url) => ({
  query: () => ({ method: 'POST', url }),
  invalidatesTags: ADMISSION_TAGS,
});

const applicationApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPrograms: build.query({ query: () => '/programs', providesTags: ['College'] }),
    getApplication: build.query({ query: () => '/application', providesTags: ['Application'] }),
    getEnrollment: build.query({ query: () => '/enrollment', providesTags: ['Enrollment'] }),
    submitApplication: build.mutation(defineTransition('/application/submit')),
    withdrawApplication: build.mutation(defineTransition('/application/withdraw')),
    restartApplication: build.mutation(defineTransition('/application/restart')),
    confirmEnrollment: build.mutation(defineTransition('/enrollment/confirm')),
    withdrawEnrollment: build.mutation(defineTransition('/enrollment/withdraw')),
  }),
});

const { endpoints } = applicationApi;
export const useGetProgramsQuery = createOfflineQueryHook(endpoints.getPrograms);
export const useGetApplicationQuery = createOfflineQueryHook(endpoints.getApplication);
export const useGetEnrollmentQuery = createOfflineQueryHook(endpoints.getEnrollment);
export const {
  useWithdrawApplicationMutation,
  useRestartApplicationMutation,
  useConfirmEnrollmentMutation,
  useWithdrawEnrollmentMutation,
} = applicationApi;

const draftSlice = createSlice({
  name: 'applicationDraft',
  // `unsavedFields` holds only the edits that the server has not acknowledged.
  initialState: { unsavedFields: {}, stepIndex: 0 },
  reducers: {
    editDraft(state, { payload }) {
      Object.assign(state.unsavedFields, payload);
    },
    markFieldsSaved(state, { payload: savedFields }) {
      for (const [name, value] of Object.entries(savedFields)) {
        if (state.unsavedFields[name] === value) delete state.unsavedFields[name];
      }
    },
    setStepIndex(state, { payload }) {
      state.stepIndex = payload;
    },
  },
  selectors: {
    selectUnsavedFields: (state) => state.unsavedFields,
    selectHasUnsavedFields: (state) => Object.keys(state.unsavedFields).length > 0,
    selectStepIndex: (state) => state.stepIndex,
  },
});

const { markFieldsSaved } = draftSlice.actions;
export const { editDraft, setStepIndex } = draftSlice.actions;
export const { selectUnsavedFields, selectHasUnsavedFields, selectStepIndex } =
  draftSlice.selectors;

async function sendUnsavedFields(dispatch, getState, http) {
  if (!selectHasUnsavedFields(getState())) return;
  const fields = selectUnsavedFields(getState());
  try {
    const application = await http.request({ method: 'PATCH', url: '/application', data: fields });
    await dispatch(applicationApi.util.upsertQueryData('getApplication', undefined, application));
  } catch (error) {
    // A submitted application wins over local edits. After any other failure they are kept.
    if (error.code !== 'application_locked') throw error;
    dispatch(api.util.invalidateTags(['Application']));
  }
  dispatch(markFieldsSaved(fields));
}

const lastSaveByClient = new WeakMap();

/** Saves run one at a time, so that an older value cannot arrive after a newer one. */
const saveDraft =
  () =>
  (dispatch, getState, { http }) => {
    const runSave = () => sendUnsavedFields(dispatch, getState, http);
    const save = Promise.resolve(lastSaveByClient.get(http)).then(runSave, runSave);
    lastSaveByClient.set(http, save);
    return save;
  };

export const submitApplication = () => async (dispatch) => {
  await dispatch(saveDraft());
  await dispatch(endpoints.submitApplication.initiate()).unwrap();
};

function startAutosave(store, { socket }) {
  let timer = null;
  function scheduleSave() {
    clearTimeout(timer);
    // The form shows unsaved fields as saved on the phone, and submitting reports any failure.
    timer = setTimeout(() => store.dispatch(saveDraft()).catch(() => {}), AUTOSAVE_DELAY_MS);
  }

  scheduleSave();
  return combineCleanups([
    watchState(store, selectUnsavedFields, scheduleSave),
    watchState(store, selectIsOnline, scheduleSave),
    socket.subscribe('connect', scheduleSave),
    () => clearTimeout(timer),
  ]);
}

export const applicationModule = { slices: { draft: [draftSlice] }, start: startAutosave };
