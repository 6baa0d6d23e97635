import { and, eq, inArray, sql } from 'drizzle-orm';
import { runTransaction } from '../../platform/database/transaction.js';
import { ApiError, requireFound } from '../../platform/errors.js';
import { defineRateLimit } from '../../platform/rateLimits/limits.js';
import { users } from '../accounts/tables.js';
import { runIdempotently } from '../idempotency/service.js';
import { canAddUser } from './access.js';
import { emitChange, startChanges } from './changes.js';
import { getConversation } from './conversations.js';
import { conversationMembers, conversations } from './tables.js';

const startLimit = defineRateLimit({ name: 'conversation_start', maxCount: 60, windowSeconds: 60 });

/** Does not say why, so that neither a block nor an account's existence is revealed. */
export const createRecipientError = () =>
  new ApiError(403, 'recipient_unavailable', 'A recipient cannot be messaged by this user.');

async function assertCanAddUsers({ db }, userId, memberIds) {
  const allowedUsers = await db
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, memberIds), canAddUser(db)))
    .for('key share')
    .execute({ userId });
  if (allowedUsers.length < memberIds.length) throw createRecipientError();
}

/** Returns the new conversation's id, or undefined if one with the same `directKey` exists. */
async function insertConversation(transaction, userId, memberIds, values) {
  const { db, clock } = transaction;
  const [conversation] = await db
    .insert(conversations)
    .values({ ...values, lastMessageAt: clock.now() })
    .onConflictDoNothing()
    .returning();
  if (!conversation) return undefined;
  await assertCanAddUsers(transaction, userId, memberIds);
  await db
    .insert(conversationMembers)
    .values([userId, ...memberIds].map((id) => ({ conversationId: conversation.id, userId: id })));
  return conversation.id;
}

// When both people start the chat at once, the second insert waits for the first and then reuses it.
async function openDirectChat(transaction, userId, memberIds) {
  const directKey = [userId, ...memberIds].sort().join(' ');
  await insertConversation(transaction, userId, memberIds, { type: 'direct', directKey });
  const [{ id }] = await transaction.db
    .select({ id: conversations.id })
    .from(conversations)
    .where(eq(conversations.directKey, directKey));
  return id;
}

async function createGroup(transaction, userId, memberIds, title) {
  const id = await insertConversation(transaction, userId, memberIds, { type: 'group', title });
  const [change] = await startChanges(transaction, eq(conversations.id, id));
  emitChange(transaction, 'conversation:changed', change);
  return id;
}

/** Opens or reuses the direct chat with one person, or creates a group of several. */
export async function startConversation(context, userId, { memberIds, title }, idempotencyKey) {
  await startLimit.consume(context, userId);
  const { id } = await runIdempotently(context, userId, idempotencyKey, async (transaction) => ({
    id:
      memberIds.length === 1
        ? await openDirectChat(transaction, userId, memberIds)
        : await createGroup(transaction, userId, memberIds, title),
  }));
  return getConversation(context, userId, id);
}

/** Deletes the conversations of `changes` in which `userId` is the last member. */
export async function deleteAbandonedConversations({ db }, changes, userId) {
  const ids = changes
    .filter(({ memberIds }) => memberIds.every((memberId) => memberId === userId))
    .map((change) => change.conversationId);
  await db.delete(conversations).where(sql`${conversations.id} = any(${sql.param(ids)})`);
}

export async function leaveGroup(context, userId, conversationId) {
  const { type } = await getConversation(context, userId, conversationId);
  if (type !== 'group') throw new ApiError(409, 'not_a_group', 'Only a group can be left.');
  await runTransaction(context, async (transaction) => {
    const [change] = await startChanges(transaction, eq(conversations.id, conversationId));
    await transaction.db
      .update(conversationMembers)
      .set({ leftAt: context.clock.now() })
      .where(
        and(
          eq(conversationMembers.conversationId, conversationId),
          eq(conversationMembers.userId, userId)
        )
      );
    await deleteAbandonedConversations(transaction, [requireFound(change)], userId);
    emitChange(transaction, 'conversation:changed', change);
  });
}
