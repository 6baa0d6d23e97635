import {
  assignBreakoutSchema,
  createBreakoutsSchema,
  visitBreakoutSchema,
} from '@larkway/domain/breakouts';
import {
  deviceChangesSchema,
  joinRoomSchema,
  participantCommandSchema,
  roomCommandSchema,
  roomMessageSchema,
} from '@larkway/domain/liveRooms';
import { createPollSchema, pollCommandSchema, pollVoteSchema } from '@larkway/domain/polls';
import { ROLES, STAFF_ROLES } from '@larkway/domain/roles';
import { ApiError } from '../../platform/errors.js';
import { closeBreakouts, createBreakouts, moveParticipant } from './breakouts.js';
import { listRoomMessages, sendRoomMessage } from './chat.js';
import { enqueueSocketTask, handleJoin, handleLeave } from './connections.js';
import { closeRoom } from './lifecycle.js';
import { findSocketParticipant } from './membership.js';
import {
  lowerAllHands,
  lowerHand,
  muteParticipant,
  raiseHand,
  readmitParticipant,
  removeParticipant,
  updateDevices,
} from './participants.js';
import { castVote, closePoll, createPoll } from './polls.js';
import { assertHost, changeRoom } from './roomChanges.js';
import { loadRoom } from './roomQueries.js';

function requireActor(room, socket) {
  const actor = findSocketParticipant(room, socket);
  if (!actor) throw new ApiError(409, 'not_in_room', 'Requires room:join for liveRoomId.');
  return actor;
}

/** Declares an event for anyone in the room. `run(transaction, room, input, actor)` holds the room's lock. */
const defineCommand = (name, schema, run) => ({
  name,
  roles: ROLES,
  schema,
  handle: (context, socket, input) =>
    enqueueSocketTask(socket, () =>
      changeRoom(context, input.liveRoomId, (transaction, room) =>
        run(transaction, room, input, requireActor(room, socket))
      )
    ),
});

const defineHostCommand = (name, schema, run) => ({
  ...defineCommand(name, schema, (transaction, room, input, actor) => {
    assertHost(room, actor);
    return run(transaction, room, input, actor);
  }),
  roles: STAFF_ROLES,
});

async function handleChatList(context, socket, { liveRoomId }) {
  const room = await loadRoom(context, liveRoomId);
  return { messages: await listRoomMessages(context, room, requireActor(room, socket)) };
}

const visitBreakout = (transaction, room, { breakoutRoomId }, { userId }) =>
  moveParticipant(transaction, room, { userId, breakoutRoomId });

const endRoom = (transaction, room) => closeRoom(transaction, room, 'ended');

export const liveSocketEvents = [
  { name: 'room:join', roles: ROLES, schema: joinRoomSchema, handle: handleJoin },
  { name: 'room:leave', roles: ROLES, schema: roomCommandSchema, handle: handleLeave },
  { name: 'chat:list', roles: ROLES, schema: roomCommandSchema, handle: handleChatList },
  defineCommand('room:devices', deviceChangesSchema, updateDevices),
  defineCommand('hand:raise', roomCommandSchema, raiseHand),
  defineCommand('hand:lower', participantCommandSchema, lowerHand),
  defineCommand('chat:send', roomMessageSchema, sendRoomMessage),
  defineCommand('poll:vote', pollVoteSchema, castVote),
  defineHostCommand('hand:lower-all', roomCommandSchema, lowerAllHands),
  defineHostCommand('poll:create', createPollSchema, createPoll),
  defineHostCommand('poll:close', pollCommandSchema, closePoll),
  defineHostCommand('breakout:create', createBreakoutsSchema, createBreakouts),
  defineHostCommand('breakout:assign', assignBreakoutSchema, moveParticipant),
  defineHostCommand('breakout:visit', visitBreakoutSchema, visitBreakout),
  defineHostCommand('breakout:close', roomCommandSchema, closeBreakouts),
  defineHostCommand('participant:mute', participantCommandSchema, muteParticipant),
  defineHostCommand('participant:remove', participantCommandSchema, removeParticipant),
  defineHostCommand('participant:readmit', participantCommandSchema, readmitParticipant),
  defineHostCommand('room:end', roomCommandSchema, endRoom),
];
