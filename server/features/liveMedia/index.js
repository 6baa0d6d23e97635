import {
  mediaAnswerSchema,
  mediaConnectSchema,
  mediaDisconnectSchema,
  mediaSubscribeSchema,
} from '@larkway/domain/media';
import { ROLES } from '@larkway/domain/roles';
import { runAfterCommit } from '../../platform/database/transaction.js';
import { deleteExpiredLeases } from './leases.js';
import { startSignalling } from './signalling.js';

// Keyed by `io`, which a server's context shares with its transactions.
const signallingByServer = new WeakMap();

const getSignalling = (context) => signallingByServer.get(context.io);

const socketEvents = [
  {
    name: 'media:connect',
    roles: ROLES,
    schema: mediaConnectSchema,
    handle: (context, socket, input) => getSignalling(context).connectPeer(socket, input),
  },
  {
    name: 'media:answer',
    roles: ROLES,
    schema: mediaAnswerSchema,
    handle: (context, socket, input) =>
      getSignalling(context).runPeerCommand(socket, 'answer', input),
  },
  {
    name: 'media:subscribe',
    roles: ROLES,
    schema: mediaSubscribeSchema,
    handle: (context, socket, input) =>
      getSignalling(context).runPeerCommand(socket, 'subscribe', input),
  },
  {
    name: 'media:disconnect',
    roles: ROLES,
    schema: mediaDisconnectSchema,
    handle: (context, socket, input) => getSignalling(context).disconnectPeer(socket, input),
  },
];

/**
 * Returns the media part of the live feature. `listMembers(context, liveRoomId)` is its whole access
 * rule, and resolves with `{ userId, socketId, breakoutRoomId, isMicOn, isCameraOn }` for each person.
 */
export const createLiveMedia = ({ listMembers }) => ({
  socketEvents,
  async start(context) {
    await deleteExpiredLeases(context);
    const signalling = startSignalling(context, listMembers);
    signallingByServer.set(context.io, signalling);
    return signalling.stop;
  },
});

/** Applies the room's member list to its media once the current transaction commits. */
export function refreshRoomMedia(context, liveRoomId) {
  // The lease holder also refreshes on each renewal, which covers failures and operator commands.
  runAfterCommit(context, () =>
    getSignalling(context)
      ?.refreshRoom(liveRoomId)
      .catch((error) => context.logger.warn({ error }, 'Media refresh failed'))
  );
}
