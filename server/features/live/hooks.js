import { findParticipant, isConnected } from '@larkway/domain/liveRooms';
import { and, eq } from 'drizzle-orm';
import { findVisibleEvent } from '../calendar/facts.js';
import { emitRoomClosed } from './lifecycle.js';
import { recordDeparture } from './membership.js';
import { changeRoom } from './roomChanges.js';
import { liveParticipants } from './tables.js';

const AUDIENCE_CHANGING_ACTIONS = [
  'application_declined',
  'application_withdrawn',
  'enrollment_withdrawn',
  'course_dropped',
];

const listJoinedRooms = ({ db }, userId) =>
  db
    .select({ liveRoomId: liveParticipants.liveRoomId })
    .from(liveParticipants)
    .where(and(eq(liveParticipants.userId, userId), eq(liveParticipants.status, 'connected')));

const ejectUser = (context, liveRoomId, userId) =>
  changeRoom(context, liveRoomId, async (transaction, room) => {
    const participant = findParticipant(room, userId);
    if (!isConnected(participant)) return;
    emitRoomClosed(transaction, room, [participant], 'removed');
    await recordDeparture(transaction, room, participant, 'left');
  });

export const liveHooks = {
  async onApplicantChanged(transaction, { userId, action }) {
    if (!AUDIENCE_CHANGING_ACTIONS.includes(action)) return;
    for (const { liveRoomId } of await listJoinedRooms(transaction, userId)) {
      const event = await findVisibleEvent(transaction, userId, { liveRoomId });
      if (!event) await ejectUser(transaction, liveRoomId, userId);
    }
  },

  async onAccountDeleting(transaction, { user }) {
    for (const { liveRoomId } of await listJoinedRooms(transaction, user.id)) {
      await ejectUser(transaction, liveRoomId, user.id);
    }
  },
};
