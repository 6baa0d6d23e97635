import { combineCleanups } from '../../utils/cleanup.js';
import { receiveMute, setNotice } from './controlsSlice.js';
import {
  markDisconnected,
  receiveClosure,
  receiveMessages,
  receivePoll,
  receiveRoom,
} from './roomSlice.js';

/** Applies the server's events for `liveRoomId` to the store. Returns the unsubscribe function. */
export function subscribeToRoomEvents({ dispatch }, { socket, userId }, liveRoomId) {
  function handleMessage(message) {
    dispatch(receiveMessages([message]));
    if (
      message.liveRoomId === liveRoomId &&
      message.isAnnouncement &&
      message.senderId !== userId
    ) {
      dispatch(setNotice({ kind: 'announcement', name: message.senderName, body: message.body }));
    }
  }

  function handleMuted(payload) {
    if (payload.liveRoomId === liveRoomId) dispatch(receiveMute());
  }

  return combineCleanups([
    socket.subscribe('room:state', (room) => dispatch(receiveRoom(room))),
    socket.subscribe('room:closed', (closure) => dispatch(receiveClosure(closure))),
    socket.subscribe('room:muted', handleMuted),
    socket.subscribe('poll:update', (poll) => dispatch(receivePoll(poll))),
    socket.subscribe('chat:message', handleMessage),
    socket.subscribe('disconnect', () => dispatch(markDisconnected())),
  ]);
}
