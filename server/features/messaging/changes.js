import { and, inArray, isNull, sql } from 'drizzle-orm';
import { emitToRooms, getUserRoom } from '../../platform/realtime/emit.js';
import { isConversationMembership } from './access.js';
import { conversationMembers, conversations } from './tables.js';

// Every change to a conversation takes the next sequence number before it touches any other row,
// and is announced to the members with that number. Clients order events and detect gaps by it.

export const NEXT_SEQUENCE = sql`${conversations.sequence} + 1`;

/** The ids of the current members of the `conversations` row in scope, as an array. */
export const selectMemberIds = (db) =>
  sql`array${db
    .select({ userId: conversationMembers.userId })
    .from(conversationMembers)
    .where(and(isConversationMembership, isNull(conversationMembers.leftAt)))}`.as('member_ids');

/**
 * Locks each conversation that matches `condition` until the transaction ends, and numbers a change
 * in it. Returns `{ conversationId, sequence, memberIds }` for each.
 */
export function startChanges({ db }, condition) {
  // A fixed lock order prevents deadlocks between changes that span conversations.
  const lockedIds = db
    .select({ id: conversations.id })
    .from(conversations)
    .where(condition)
    .orderBy(conversations.id)
    .for('no key update');
  return db
    .update(conversations)
    .set({ sequence: NEXT_SEQUENCE })
    .where(inArray(conversations.id, lockedIds))
    .returning({
      conversationId: conversations.id,
      sequence: conversations.sequence,
      memberIds: selectMemberIds(db),
    });
}

export const emitChange = (context, eventName, { memberIds, ...change }) =>
  emitToRooms(context, memberIds.map(getUserRoom), eventName, change);
