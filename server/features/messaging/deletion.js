import { and, eq, isNull } from 'drizzle-orm';
import { runTransaction } from '../../platform/database/transaction.js';
import { requireFound } from '../../platform/errors.js';
import { emitInvalidation, getRoleRoom } from '../../platform/realtime/emit.js';
import { emitChange, startChanges } from './changes.js';
import { messageFields, serializeMessage } from './records.js';
import { conversations, messages, reports } from './tables.js';

export const invalidateReports = (context) =>
  emitInvalidation(context, [getRoleRoom('advisor')], ['Reports']);

/** Erases the matching messages as part of the change that their conversations have just started. */
export const eraseMessages = ({ db, clock }, condition) =>
  db
    .update(messages)
    .set({ body: '', deletedAt: clock.now(), deletedSequence: conversations.sequence })
    .from(conversations)
    .where(
      and(eq(conversations.id, messages.conversationId), isNull(messages.deletedAt), condition)
    );

/** Erases a message for every member. The caller has authorized it. */
export function deleteMessage(context, { id, conversationId }) {
  return runTransaction(context, async (transaction) => {
    const [change] = await startChanges(transaction, eq(conversations.id, conversationId));
    const [row] = await eraseMessages(transaction, eq(messages.id, id)).returning(messageFields);
    if (!row) {
      // The message was already deleted, but clients must still account for the sequence number.
      emitChange(transaction, 'conversation:changed', requireFound(change));
      return;
    }
    emitChange(transaction, 'message:deleted', { ...change, message: serializeMessage(row) });
    const reportCount = await transaction.db.$count(reports, eq(reports.messageId, id));
    if (reportCount > 0) invalidateReports(transaction);
  });
}

export async function deleteOwnMessage(context, userId, messageId) {
  const [message] = await context.db
    .select(messageFields)
    .from(messages)
    .where(and(eq(messages.id, messageId), eq(messages.senderId, userId)));
  if (!requireFound(message).deletedAt) await deleteMessage(context, message);
}
