import { hasCompleteProfile } from '@larkway/domain/profile';
import { createSlice } from '@reduxjs/toolkit';
import { combineCleanups } from '../../utils/cleanup.js';
import { selectUser } from '../account.js';
import { selectIsForeground } from '../connection.js';
import { watchState } from '../watchState.js';

export const permissionSlice = createSlice({
  name: 'notificationPermission',
  // `isGranted` is null until the system prompt has been answered on this phone.
  initialState: { isGranted: null },
  reducers: {
    setGranted(state, { payload }) {
      state.isGranted = payload;
    },
  },
  selectors: {
    selectIsGranted: (state) => state.isGranted,
    selectAreNotificationsDenied: (state) => state.isGranted === false,
  },
});

const { setGranted } = permissionSlice.actions;
export const { selectIsGranted, selectAreNotificationsDenied } = permissionSlice.selectors;

const selectHasProfile = (state) => hasCompleteProfile(selectUser(state));

/** Prompts again and, if the system no longer allows that, opens the system settings. */
export const enableNotifications =
  () =>
  async (dispatch, _getState, { device: { permissions } }) => {
    if (!(await permissions.request('notifications'))) await permissions.openSettings();
    dispatch(setGranted(await permissions.check('notifications')));
  };

/** Prompts once, after profile setup, and checks again whenever the app returns to the foreground. */
export function watchPermission(store, { device: { permissions } }) {
  async function refreshPermission() {
    const state = store.getState();
    if (!selectHasProfile(state) || !selectIsForeground(state)) return;
    const isGranted =
      (await permissions.check('notifications')) ||
      (selectIsGranted(store.getState()) === null && (await permissions.request('notifications')));
    store.dispatch(setGranted(isGranted));
  }

  refreshPermission();
  return combineCleanups([
    watchState(store, selectHasProfile, refreshPermission),
    watchState(store, selectIsForeground, refreshPermission),
  ]);
}
