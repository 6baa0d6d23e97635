import fc from 'fast-check';
import {
  liveRoomSlice,
  receiveClosure,
  receiveMessages,
  receivePoll,
  receiveRoom,
  receiveSnapshot,
  resetRoom,
} from '../../../src/store/live/roomSlice.js';
import { createMessage, createPoll, createRoomState, LIVE_ROOM_ID } from './records.js';

const SNAPSHOT_ACTION = receiveSnapshot({
  room: createRoomState({ version: 10 }),
  polls: [createPoll({ version: 10, ownVote: null })],
  messages: [createMessage(7)],
});

const createClosureAction = (version, reason) =>
  receiveClosure({ liveRoomId: LIVE_ROOM_ID, version, reason });

const reduceActions = (actions) =>
  [resetRoom({ liveRoomId: LIVE_ROOM_ID }), ...actions].reduce(liveRoomSlice.reducer, undefined);

function expectInAnyOrder(actions, expectedState) {
  const ordersArbitrary = fc.shuffledSubarray(actions, { minLength: actions.length });
  const property = fc.property(ordersArbitrary, (shuffledActions) => {
    expect(reduceActions(shuffledActions)).toMatchObject(expectedState);
  });
  fc.assert(property, { seed: 7 });
}

test('events give the same room, poll and chat in any order of arrival', () => {
  const actions = [
    createClosureAction(9, 'replaced'),
    SNAPSHOT_ACTION,
    receiveRoom(createRoomState({ version: 11, handQueue: ['classmate'] })),
    receiveMessages([createMessage(12)]),
    receivePoll(createPoll({ version: 13, totals: [1, 0] })),
    receivePoll(createPoll({ version: 13, totals: [1, 0], ownVote: 0 })),
    receivePoll(createPoll({ version: 14, totals: [1, 1] })),
    receiveMessages([createMessage(15)]),
    receiveRoom(createRoomState({ version: 16 })),
  ];
  expectInAnyOrder(actions, {
    status: 'joined',
    room: { version: 16, handQueue: [] },
    pollsById: { poll: { totals: [1, 1], ownVote: 0 } },
    messages: [7, 12, 15].map(createMessage),
  });
});

test('a closure that overtakes the acknowledgement of the join still closes the room', () => {
  expectInAnyOrder([SNAPSHOT_ACTION, createClosureAction(11, 'ended')], { status: 'closed' });
});
