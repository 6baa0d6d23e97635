import { and, eq, exists, gte, lt, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../platform/database/queries.js';
import { createValidationError } from '../../platform/errors.js';
import { isConversationMembership, isOwnMembership } from './access.js';
import { emitChange, NEXT_SEQUENCE, selectMemberIds } from './changes.js';
import { getConversation } from './conversations.js';
import { conversationMembers, conversations } from './tables.js';

const { deliveredSequence, readSequence, deliveredAt, readAt } = conversationMembers;
const receiptSequence = sql.placeholder('sequence');
const now = sql`${sql.placeholder('now')}`;

const DELIVERED_VALUES = {
  deliveredSequence: sql`greatest(${deliveredSequence}, ${receiptSequence})`,
  deliveredAt: sql`case when ${lt(deliveredSequence, receiptSequence)} then ${now} else ${deliveredAt} end`,
};
const READ_VALUES = {
  ...DELIVERED_VALUES,
  readSequence: sql`greatest(${readSequence}, ${receiptSequence})`,
  readAt: now,
};

/** Numbers a change and sets `values`, if the receipt moves the member's `watermark` forward. */
function buildReceiptUpdate(db, watermark, values) {
  const isWatermarkBehind = exists(
    db
      .select({ watermark })
      .from(conversationMembers)
      .where(and(isConversationMembership, isOwnMembership, lt(watermark, receiptSequence)))
  );
  const change = db.$with('change').as(
    db
      .update(conversations)
      .set({ sequence: NEXT_SEQUENCE })
      .where(
        and(
          eq(conversations.id, sql.placeholder('conversationId')),
          gte(conversations.sequence, receiptSequence),
          isWatermarkBehind
        )
      )
      .returning({
        id: conversations.id,
        sequence: conversations.sequence,
        memberIds: selectMemberIds(db),
      })
  );
  return db
    .with(change)
    .update(conversationMembers)
    .set(values)
    .from(change)
    .where(and(eq(conversationMembers.conversationId, change.id), isOwnMembership))
    .returning({
      conversationId: change.id,
      sequence: change.sequence,
      memberIds: change.memberIds,
      receipt: {
        userId: conversationMembers.userId,
        deliveredSequence,
        readSequence,
        deliveredAt,
        readAt,
      },
    });
}

/** The handler returns `{ change }`: the payload of `receipt:update`, or null for a repeated receipt. */
function defineReceipt(name, watermark, values) {
  const updateReceipt = definePreparedQuery(name, (db) =>
    buildReceiptUpdate(db, watermark, values)
  );
  return async (context, userId, input) => {
    const [change] = await updateReceipt(context, { ...input, userId, now: context.clock.now() });
    if (change) {
      emitChange(context, 'receipt:update', change);
      const { memberIds, ...payload } = change;
      return { change: payload };
    }
    const conversation = await getConversation(context, userId, input.conversationId);
    if (input.sequence > conversation.sequence)
      throw createValidationError({ sequence: 'invalid' });
    return { change: null };
  };
}

export const markDelivered = defineReceipt('mark_delivered', deliveredSequence, DELIVERED_VALUES);
export const markRead = defineReceipt('mark_read', readSequence, READ_VALUES);
