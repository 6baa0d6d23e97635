import { CACHE_TAGS } from '@larkway/domain/cacheTags';
import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { combineCleanups } from '../utils/cleanup.js';
import { api } from './api.js';
import { selectIsOnline } from './connection.js';
import { createOfflineQueryHook } from './persistence/queries.js';
import { selectLanguage } from './preferences.js';
import { watchState } from './watchState.js';

const LOGOUT_TIMEOUT_MS = 4000;

const createPostQuery = (url) => (data) => ({ method: 'POST', url, data });

const defineSignInMutation = (url) => ({
  query: createPostQuery(url),
  async onQueryStarted(_body, { queryFulfilled, extra: { session } }) {
    // The form shows a failure.
    const result = await queryFulfilled.catch(() => null);
    if (result) await session.start(result.data);
  },
});

const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    register: build.mutation(defineSignInMutation('/auth/register')),
    logIn: build.mutation(defineSignInMutation('/auth/login')),
    resetPassword: build.mutation(defineSignInMutation('/auth/reset-password')),
    acceptInvitation: build.mutation(defineSignInMutation('/auth/accept-invitation')),
    requestPasswordReset: build.mutation({ query: createPostQuery('/auth/forgot-password') }),
    getMe: build.query({ query: () => '/me', providesTags: ['Me'] }),
    updateMe: build.mutation({ query: (data) => ({ method: 'PATCH', url: '/me', data }) }),
    confirmEmail: build.mutation({ query: createPostQuery('/me/email/confirm') }),
    resendEmailCode: build.mutation({ query: createPostQuery('/me/email/code') }),
    changeEmail: build.mutation({ query: createPostQuery('/me/email') }),
    changePassword: build.mutation({ query: createPostQuery('/me/password') }),
    getCollege: build.query({ query: () => '/college', providesTags: ['College'] }),
  }),
});

export const {
  useRegisterMutation,
  useLogInMutation,
  useResetPasswordMutation,
  useAcceptInvitationMutation,
  useRequestPasswordResetMutation,
  useUpdateMeMutation,
  useConfirmEmailMutation,
  useResendEmailCodeMutation,
  useChangeEmailMutation,
  useChangePasswordMutation,
} = accountApi;
export const useGetCollegeQuery = createOfflineQueryHook(accountApi.endpoints.getCollege);

export const { updateMe } = accountApi.endpoints;
const { getMe, confirmEmail, changeEmail } = accountApi.endpoints;

const accountSlice = createSlice({
  name: 'account',
  // `endReason` tells a signed-out app why the previous session ended.
  initialState: { user: null, endReason: null },
  reducers: {
    updateAccount(state, { payload }) {
      Object.assign(state, payload);
    },
  },
  extraReducers(builder) {
    const userEndpoints = [getMe, updateMe, confirmEmail, changeEmail];
    builder.addMatcher(
      isAnyOf(...userEndpoints.map((endpoint) => endpoint.matchFulfilled)),
      (state, { payload }) => {
        state.user = Object.assign(state.user, payload);
      }
    );
  },
  selectors: {
    selectUser: (state) => state.user,
    selectEndReason: (state) => state.endReason,
  },
});

export const { updateAccount } = accountSlice.actions;
export const { selectUser, selectEndReason } = accountSlice.selectors;

export const signOut =
  () =>
  async (_dispatch, _getState, { http, session }) => {
    // Signing out must work without a connection too; the tokens are then only discarded.
    await http
      .request({ method: 'POST', url: '/auth/logout', timeout: LOGOUT_TIMEOUT_MS })
      .catch(() => {});
    await session.end('signed_out');
  };

export const deleteAccount =
  (password) =>
  async (_dispatch, _getState, { http, session }) => {
    await http.request({ method: 'DELETE', url: '/me', data: { password } });
    await session.end('deleted');
  };

/** Keeps the user fresh, the college's texts in the app's language, and mail in that language too. */
function startAccountSync(store, { socket }) {
  function syncMailLanguage() {
    const state = store.getState();
    const language = selectLanguage(state);
    if (language === selectUser(state).language || !selectIsOnline(state)) return;
    store.dispatch(updateMe.initiate({ language }));
  }

  syncMailLanguage();
  // The college's phone number is needed most when there is no connection.
  store.dispatch(accountApi.util.prefetch('getCollege', undefined, {}));
  return combineCleanups([
    store.dispatch(getMe.initiate()).unsubscribe,
    watchState(store, selectLanguage, () => store.dispatch(api.util.invalidateTags(CACHE_TAGS))),
    watchState(store, selectLanguage, syncMailLanguage),
    watchState(store, selectIsOnline, syncMailLanguage),
    socket.subscribe('connect', syncMailLanguage),
  ]);
}

export const accountModule = {
  slices: { cache: [accountSlice] },
  start: startAccountSync,
};
