import { and, eq, sql } from 'drizzle-orm';
import { definePreparedQuery, isUniqueViolation } from '../../platform/database/queries.js';
import { defineRateLimit } from '../../platform/rateLimits/limits.js';
import { actingUserId, canWriteToConversation } from './access.js';
import { emitChange, NEXT_SEQUENCE, selectMemberIds } from './changes.js';
import { getConversation } from './conversations.js';
import { createRecipientError } from './membership.js';
import { messageFields, serializeMessage } from './records.js';
import { conversations, messages } from './tables.js';

const sendLimit = defineRateLimit({
  name: 'message_send',
  maxCount: 120,
  windowSeconds: 60,
  storage: 'memory',
});

// One statement authorizes, numbers and stores, so the row lock is never held across a round trip.
const insertMessage = definePreparedQuery('insert_message', (db) => {
  const change = db.$with('change').as(
    db
      .update(conversations)
      .set({
        sequence: NEXT_SEQUENCE,
        // Servers' clocks differ, and times must not run backwards within a conversation.
        lastMessageAt: sql`greatest(${conversations.lastMessageAt}, ${sql.placeholder('now')})`,
      })
      .where(
        and(eq(conversations.id, sql.placeholder('conversationId')), canWriteToConversation(db))
      )
      .returning({
        id: conversations.id,
        sequence: conversations.sequence,
        lastMessageAt: conversations.lastMessageAt,
        memberIds: selectMemberIds(db),
      })
  );
  const row = db
    .select({
      id: sql`gen_random_uuid()`,
      conversationId: change.id,
      senderId: sql`${actingUserId}`,
      clientId: sql`${sql.placeholder('clientId')}`,
      sequence: change.sequence,
      kind: sql`${sql.placeholder('kind')}`,
      body: sql`${sql.placeholder('body')}`,
      createdAt: change.lastMessageAt,
      deletedAt: sql`null`,
      deletedSequence: sql`null`,
    })
    .from(change);
  const memberIds = db.select({ memberIds: change.memberIds }).from(change);
  return db
    .with(change)
    .insert(messages)
    .select(row)
    .returning({ ...messageFields, memberIds: sql`${memberIds}` });
});

/** Returns the stored row, or undefined if the message is refused or its `clientId` is taken. */
async function storeMessage(context, userId, input) {
  try {
    return (await insertMessage(context, { ...input, userId, now: context.clock.now() }))[0];
  } catch (error) {
    if (isUniqueViolation(error)) return undefined;
    throw error;
  }
}

/** Returns the row that an earlier attempt stored, or throws the reason for the refusal. */
async function getResentMessage(context, userId, { conversationId, clientId }) {
  const { memberIds } = await getConversation(context, userId, conversationId);
  const [row] = await context.db
    .select(messageFields)
    .from(messages)
    .where(
      and(
        eq(messages.senderId, userId),
        eq(messages.conversationId, conversationId),
        eq(messages.clientId, clientId)
      )
    );
  if (!row) throw createRecipientError();
  return { ...row, memberIds };
}

/** Stores a message once per `clientId`. A resend is announced again, in case a crash lost the event. */
export async function sendMessage(context, userId, input) {
  await sendLimit.consume(context, userId);
  const { memberIds, ...row } =
    (await storeMessage(context, userId, input)) ??
    (await getResentMessage(context, userId, input));
  const message = serializeMessage(row);
  const { conversationId, sequence } = message;
  emitChange(context, 'message:new', { memberIds, conversationId, sequence, message });
  return message;
}
