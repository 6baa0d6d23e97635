import { createValidationError } from '../../platform/errors.js';
import { emitRoomClosed } from './lifecycle.js';
import { assertHost, changeParticipants, emitToParticipants } from './roomChanges.js';
import { requireParticipant } from './roomQueries.js';

export async function updateDevices(transaction, room, input, actor) {
  const { isMicOn = actor.isMicOn, isCameraOn = actor.isCameraOn } = input;
  await changeParticipants(transaction, room, [actor], { isMicOn, isCameraOn });
}

/** A hand that is already raised keeps its position in the queue. */
export async function raiseHand(transaction, room, _input, actor) {
  const handSequence = actor.handSequence ?? room.version;
  await changeParticipants(transaction, room, [actor], { handSequence });
}

export async function lowerHand(transaction, room, { userId }, actor) {
  if (userId !== actor.userId) assertHost(room, actor);
  const participant = requireParticipant(room, userId);
  await changeParticipants(transaction, room, [participant], { handSequence: null });
}

export async function lowerAllHands(transaction, room) {
  await changeParticipants(transaction, room, room.participants, { handSequence: null });
}

export async function muteParticipant(transaction, room, { userId }) {
  const participant = requireParticipant(room, userId);
  emitToParticipants(transaction, [participant], 'room:muted', { liveRoomId: room.id });
  await changeParticipants(transaction, room, [participant], { isMicOn: false });
}

/** A removed participant cannot join again until the host readmits them. */
export async function removeParticipant(transaction, room, { userId }, actor) {
  if (userId === actor.userId) throw createValidationError({ userId: 'cannot_remove_host' });
  const participant = requireParticipant(room, userId);
  emitRoomClosed(transaction, room, [participant], 'removed');
  const changes = { status: 'removed', handSequence: null };
  await changeParticipants(transaction, room, [participant], changes);
}

export async function readmitParticipant(transaction, room, { userId }) {
  const participant = requireParticipant(room, userId);
  if (participant.status !== 'removed') return;
  await changeParticipants(transaction, room, [participant], { status: 'left' });
}
