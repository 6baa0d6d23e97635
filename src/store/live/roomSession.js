import { findParticipant } from '@larkway/domain/liveRooms';
import { isTransientError } from '../../network/errors.js';
import { createMediaSession } from '../../network/media/session.js';
import { combineCleanups } from '../../utils/cleanup.js';
import { watchState } from '../watchState.js';
import { setInputRequested, setNotice } from './controlsSlice.js';
import { syncDevices } from './deviceSync.js';
import { subscribeToRoomEvents } from './roomEvents.js';
import {
  markDisconnected,
  receiveClosure,
  receiveMessages,
  receiveSnapshot,
  resetRoom,
} from './roomSlice.js';
import {
  selectMembershipStatus,
  selectOwnBreakoutRoomId,
  selectStatusVersion,
} from './selectors.js';

const REJOIN_RETRY_DELAY_MS = 2000;

const CLOSE_REASON_BY_ERROR_CODE = {
  room_ended: 'ended',
  room_cancelled: 'cancelled',
  room_upcoming: 'moved',
  room_full: 'full',
  joined_elsewhere: 'replaced',
};

/** One visit to a live room, from the lobby until its screen closes. `start()` returns its stop function. */
export function createRoomSession(store, services, liveRoomId) {
  const { dispatch, getState } = store;
  const { device, socket, userId } = services;
  const media = createMediaSession({ device, socket });
  const getStatus = () => selectMembershipStatus(getState());
  let reportedDevices = {};
  let rejoinTimer = null;
  let hasLeft = false;

  /** Resolves with the acknowledgement, or rejects with `{ code }`. */
  const request = (eventName, payload) => socket.request(eventName, { liveRoomId, ...payload });

  async function join({ resumeVersion } = {}) {
    const { isMicOn, isCameraOn } = media.getState();
    const snapshot = await request('room:join', { isMicOn, isCameraOn, resumeVersion });
    if (hasLeft) return;
    reportedDevices = { isMicOn: findParticipant(snapshot.room, userId).isMicOn, isCameraOn };
    if (isMicOn && !reportedDevices.isMicOn) {
      dispatch(setInputRequested({ kind: 'microphone', isOn: false }));
    }
    dispatch(receiveSnapshot(snapshot));
    if (getStatus() !== 'joined') return;
    reportDevices();
    media.connect(liveRoomId);
  }

  async function rejoin() {
    clearTimeout(rejoinTimer);
    if (hasLeft || getStatus() !== 'reconnecting') return;
    try {
      await join({ resumeVersion: selectStatusVersion(getState()) });
    } catch (error) {
      const reason = CLOSE_REASON_BY_ERROR_CODE[error.code] ?? 'removed';
      if (isTransientError(error)) scheduleRejoin();
      else dispatch(receiveClosure({ liveRoomId, reason }));
    }
  }

  /** Joining again repairs whatever a failed background request left out of date. */
  function scheduleRejoin() {
    if (hasLeft) return;
    dispatch(markDisconnected());
    clearTimeout(rejoinTimer);
    rejoinTimer = setTimeout(rejoin, REJOIN_RETRY_DELAY_MS);
  }

  // Each device is reported by itself, so that a camera change cannot undo the host's mute.
  function reportDevices() {
    if (hasLeft || getStatus() !== 'joined') return;
    for (const name of ['isMicOn', 'isCameraOn']) {
      const isOn = media.getState()[name];
      if (isOn === reportedDevices[name]) continue;
      reportedDevices[name] = isOn;
      request('room:devices', { [name]: isOn }).catch(scheduleRejoin);
    }
  }

  function handleRoomChange() {
    if (getStatus() !== 'joined') return;
    dispatch(setNotice({ kind: 'moved' }));
    request('chat:list').then(
      ({ messages }) => dispatch(receiveMessages(messages)),
      scheduleRejoin
    );
  }

  function leave() {
    if (hasLeft) return;
    hasLeft = true;
    clearTimeout(rejoinTimer);
    media.close();
    // If the socket is down, the server has already recorded the departure.
    request('room:leave').catch(() => {});
  }

  function start() {
    hasLeft = false;
    dispatch(resetRoom({ liveRoomId, userId }));
    return combineCleanups([
      subscribeToRoomEvents(store, services, liveRoomId),
      socket.subscribe('connect', rejoin),
      syncDevices(store, media),
      media.subscribe(reportDevices),
      watchState(store, selectOwnBreakoutRoomId, handleRoomChange),
      leave,
      () => dispatch(resetRoom()),
    ]);
  }

  /** Like `request`, for a control without its own error display: a failure becomes the room's notice. */
  const sendCommand = (eventName, payload) =>
    request(eventName, payload).catch((error) => dispatch(setNotice({ kind: 'error', error })));

  return { media, start, join, leave, request, sendCommand };
}
