import { and, eq } from 'drizzle-orm';
import { ApiError, requireFound } from '../../platform/errors.js';
import { emitInvalidation, getUserRoom } from '../../platform/realtime/emit.js';
import { users } from '../accounts/tables.js';
import { isConversationMembership, isOwnConversation } from './access.js';
import { getPersonFields, serializePerson } from './records.js';
import { blocks, conversationMembers, conversations } from './tables.js';

const MAX_BLOCK_COUNT = 500;

const invalidateBlocks = (context, userIds) =>
  emitInvalidation(context, userIds.map(getUserRoom), ['Conversations']);

export async function listBlockedPeople({ db }, userId) {
  const rows = await db
    .select(getPersonFields(users))
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(eq(blocks.blockerId, userId))
    .orderBy(users.publicSearchName);
  return { items: rows.map(serializePerson), next: null };
}

/** Only a member of one of the user's conversations can be blocked: the list reveals their name. */
export async function blockPerson(context, userId, blockedId) {
  const { db } = context;
  const [sharedConversation] = await db
    .select({ id: conversations.id })
    .from(conversationMembers)
    .innerJoin(conversations, isConversationMembership)
    .where(and(eq(conversationMembers.userId, blockedId), isOwnConversation(db)))
    .limit(1)
    .execute({ userId });
  requireFound(blockedId.toLowerCase() !== userId && sharedConversation);
  if ((await db.$count(blocks, eq(blocks.blockerId, userId))) >= MAX_BLOCK_COUNT) {
    throw new ApiError(409, 'too_many_blocks', `At most ${MAX_BLOCK_COUNT} users can be blocked.`);
  }
  await db.insert(blocks).values({ blockerId: userId, blockedId }).onConflictDoNothing();
  invalidateBlocks(context, [userId]);
}

export async function unblockPerson(context, userId, blockedId) {
  await context.db
    .delete(blocks)
    .where(and(eq(blocks.blockerId, userId), eq(blocks.blockedId, blockedId)));
  invalidateBlocks(context, [userId]);
}

/** Refreshes the block list of everyone who has blocked `blockedId`. */
export async function invalidateBlockers(context, blockedId) {
  const rows = await context.db.select().from(blocks).where(eq(blocks.blockedId, blockedId));
  const blockerIds = rows.map((row) => row.blockerId);
  invalidateBlocks(context, blockerIds);
}
